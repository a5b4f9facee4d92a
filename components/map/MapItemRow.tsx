import { memo, type ReactNode } from 'react';

import { EventRow } from '@/components/events/EventRow';
import { PlaceRow } from '@/components/places/PlaceRow';
import { isEvent, type MapItem } from '@/domain/map/pins';

export const MapItemRow = memo(function MapItemRow({ item }: { item: MapItem }): ReactNode {
  return isEvent(item) ? <EventRow event={item} /> : <PlaceRow place={item} />;
});
