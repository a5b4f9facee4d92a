import type { Place, PlaceDetails } from './schemas';
import { getTimeZoneAt } from '../geo/time-zone';

type NewPlace = PlaceDetails & Pick<Place, 'id' | 'externalId' | 'attribution'>;

export function createPlace(newPlace: NewPlace, now: number): Place {
  return {
    ...newPlace,
    timeZone: getTimeZoneAt(newPlace),
    isRemoved: false,
    editedFields: [],
    starCounts: [0, 0, 0, 0, 0],
    thumbnailUrl: null,
    thumbnailOwnerId: null,
    cachedAt: now,
  };
}
