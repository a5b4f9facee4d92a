import type { ReactNode } from 'react';

import { Divider } from '@/components/ui/Divider';

import { PLACE_ROW_TEXT_INSET } from './PlaceRow';

export function PlaceDivider(): ReactNode {
  return <Divider inset={PLACE_ROW_TEXT_INSET} />;
}
