import type { ReactNode } from 'react';

import { AttributionNote } from '@/components/places/AttributionNote';
import { useContentInView } from '@/hooks/map/use-content-in-view';
import { RADII, SPACE, TEXT_VARIANTS } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

/** The credits of the places in view, for display over the map. */
export function MapCredits(): ReactNode {
  return <AttributionNote places={useContentInView().places} style={useStyles().credits} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  credits: {
    ...TEXT_VARIANTS.micro,
    fontWeight: '400',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADII.pill,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
}));
