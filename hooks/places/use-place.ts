import type { UseQueryResult } from '@tanstack/react-query';

import type { Place } from '@/domain/places/schemas';
import { getPlaceSource } from '@/services/places';

import type { SourceOptions } from '../core/query-options';
import { useFirebase } from '../core/use-dependencies';
import { useDocument } from '../core/use-document';

export function usePlace(
  placeId: string | null,
  options?: SourceOptions
): UseQueryResult<Place | null> {
  const firebase = useFirebase();
  return useDocument(placeId ? getPlaceSource(firebase, placeId) : null, options);
}
