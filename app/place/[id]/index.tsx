import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PlaceDetail } from '@/components/place-detail/PlaceDetail';
import { PlaceLoader } from '@/components/places/PlaceLoader';
import { DetailSkeleton } from '@/components/ui/DetailScreen';

export default function PlaceScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <PlaceLoader placeId={id} skeleton={<DetailSkeleton />}>
      {(place, isStale) => <PlaceDetail place={place} isStale={isStale} />}
    </PlaceLoader>
  );
}
