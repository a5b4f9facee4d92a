import type { ReactNode } from 'react';

import { ChipGroup } from '@/components/ui/ChipRow';
import { Section } from '@/components/ui/Section';
import { Tag } from '@/components/ui/Tag';
import { isPlaceFeature } from '@/domain/places/schemas';
import { formatKnownFor } from '@/lib/format/place';
import { t } from '@/locales/translate';
import { FEATURE_ICONS } from '@/theme/icons';

export function KnownForSection({ knownFor }: { knownFor: string[] }): ReactNode {
  if (knownFor.length === 0) return null;
  return (
    <Section title={t('placeDetail.knownFor')}>
      <ChipGroup>
        {knownFor.map(value => (
          <Tag
            key={value}
            label={formatKnownFor(value)}
            icon={isPlaceFeature(value) ? FEATURE_ICONS[value] : 'check'}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
