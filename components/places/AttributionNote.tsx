import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import type { PlaceSummary } from '@/domain/places/schemas';
import { joinFacts } from '@/lib/format/text';

/** The credits that the licences of `places` require. Show it wherever they appear. */
export function AttributionNote({
  places,
}: {
  places: Pick<PlaceSummary, 'attribution'>[];
}): ReactNode {
  const text = joinFacts(...uniq(places.map(place => place.attribution)));
  if (!text) return null;
  return (
    <AppText variant="caption" tone="secondary">
      {text}
    </AppText>
  );
}
