import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import type { PlaceSummary } from '@/domain/places/schemas';
import { useFormatContext } from '@/hooks/core/use-format-context';
import { describeOpenStatus } from '@/lib/format/open-status';

interface OpenStatusLineProps {
  place: Pick<PlaceSummary, 'hours' | 'timeZone'>;
  /** A further fact for the same line. */
  suffix?: string;
  numberOfLines?: number;
}

export function OpenStatusLine({ place, suffix, numberOfLines }: OpenStatusLineProps): ReactNode {
  const { tone, label, detail } = describeOpenStatus(place, useFormatContext());
  return (
    <AppText variant="secondary" tone="secondary" numberOfLines={numberOfLines}>
      <AppText variant={tone === 'secondary' ? 'secondary' : 'secondaryStrong'} tone={tone}>
        {label}
      </AppText>
      {detail}
      {suffix && ` · ${suffix}`}
    </AppText>
  );
}
