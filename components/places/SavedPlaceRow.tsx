import type { ReactNode } from 'react';

import { RowSkeletons } from '@/components/ui/Skeleton';
import { usePlace } from '@/hooks/places/use-place';

import { PlaceReferenceRow } from './PlaceReferenceRow';
import { PlaceRow } from './PlaceRow';
import { SaveButton } from './SaveButton';

export function SavedPlaceRow({ placeId }: { placeId: string }): ReactNode {
  const { data: place, isPending } = usePlace(placeId, { isPersisted: true });
  if (isPending) return <RowSkeletons count={1} />;
  if (place && !place.isRemoved) return <PlaceRow place={place} />;

  // A removed place has no detail screen on which to unsave it.
  const unsaveButton = place && <SaveButton key={placeId} place={place} />;
  return <PlaceReferenceRow placeId={placeId} place={place} trailing={unsaveButton} />;
}
