import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { PlaceSummary } from '@/domain/places/schemas';
import { joinFacts } from '@/lib/format/text';

interface AttributionNoteProps {
  places: Pick<PlaceSummary, 'attribution'>[];
  style?: StyleProp<TextStyle>;
}

/** The credits that the licences of `places` require. Show it wherever they appear. */
export function AttributionNote({ places, style }: AttributionNoteProps): ReactNode {
  const text = joinFacts(...uniq(places.map(place => place.attribution)));
  if (!text) return null;
  return (
    <AppText variant="caption" tone="secondary" style={style}>
      {text}
    </AppText>
  );
}
