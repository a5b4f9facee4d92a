import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PlaceDetail } from '@/components/place-detail/PlaceDetail';
import { PlaceLoader } from '@/components/places/PlaceLoader';
import { DetailSkeleton } from '@/components/ui/DetailScreen';
import { useCachedPlace } from '@/hooks/places/use-cached-place';

export default function PlaceScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const cachedPlace = useCachedPlace(id);
  return (
    <PlaceLoader placeId={id} skeleton={<DetailSkeleton />} fallback={cachedPlace}>
      {(place, isStale) => <PlaceDetail place={place} isStale={isStale} />}
    </PlaceLoader>
  );
}
