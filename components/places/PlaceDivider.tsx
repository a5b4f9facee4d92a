import type { ReactNode } from 'react';

import { Divider } from '@/components/ui/Divider';
import { useTextWidth } from '@/components/ui/font-scale';

import { MIN_FULL_ROW_TEXT_WIDTH, PLACE_ROW_TEXT_INSET } from './PlaceRow';

export function PlaceDivider(): ReactNode {
  return <Divider inset={useTextWidth() < MIN_FULL_ROW_TEXT_WIDTH ? 0 : PLACE_ROW_TEXT_INSET} />;
}
