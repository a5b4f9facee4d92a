import { union } from 'es-toolkit';

import { getChangedFields, type PlaceChanges } from './draft';
import type { Place } from './schemas';
import { getTimeZoneAt } from '../geo/time-zone';

/** Applies a moderator's `changes`, and records them in `editedFields` so an import keeps them. */
export function applyPlaceChanges(place: Place, changes: PlaceChanges): Place {
  const editedPlace = { ...place, ...changes };
  return {
    ...editedPlace,
    timeZone: getTimeZoneAt(editedPlace),
    editedFields: union(place.editedFields, getChangedFields(place, editedPlace)),
  };
}
