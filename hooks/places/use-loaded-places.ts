import type { Place } from '@/domain/places/schemas';
import { getPlaceSource } from '@/services/places';

import { useFirebase } from '../core/use-dependencies';
import { useDocuments } from '../core/use-document';

/** Those of `placeIds` that have loaded. It shares its cache with `usePlace`. */
export function useLoadedPlaces(placeIds: string[]): Place[] {
  const firebase = useFirebase();
  const sources = placeIds.map(placeId => getPlaceSource(firebase, placeId));
  return useDocuments(sources, { isPersisted: true }).flatMap(query => query.data ?? []);
}
