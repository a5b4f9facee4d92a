import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PlaceEventsSection } from '@/components/events/PlaceEventsSection';
import { PhotoGallery } from '@/components/photos/PhotoGallery';
import { AttributionNote } from '@/components/places/AttributionNote';
import { PlaceMap } from '@/components/places/PlaceMap';
import { SaveButton } from '@/components/places/SaveButton';
import { ReviewsSection } from '@/components/reviews/ReviewsSection';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { MenuButton } from '@/components/ui/MenuButton';
import { Section } from '@/components/ui/Section';
import { StaleBanner } from '@/components/ui/StaleBanner';
import { Touchable } from '@/components/ui/Touchable';
import { isPublicPhoto } from '@/domain/photos/schemas';
import type { Place } from '@/domain/places/schemas';
import { useLinks } from '@/hooks/core/use-links';
import { useGalleryPhotos } from '@/hooks/photos/use-photos';
import { usePlaceMenu } from '@/hooks/place-detail/use-place-menu';
import { t } from '@/locales/translate';

import { CheckInBar } from './CheckInBar';
import { KnownForSection } from './KnownForSection';
import { PlaceHeading } from './PlaceHeading';
import { PlaceLinks } from './PlaceLinks';
import { PlacePicture } from './PlacePicture';

export function PlaceDetail({ place, isStale }: { place: Place; isStale: boolean }): ReactNode {
  const queryClient = useQueryClient();
  const { openDirections } = useLinks();
  const menuItems = usePlaceMenu(place);
  const photos = useGalleryPhotos({ context: 'place', contextId: place.id });
  const photo = photos.items.find(isPublicPhoto) ?? null;
  // A thumbnail means that a photo is on its way, so the map would only flash.
  const isPhotoPending = !photo && photos.isPending && place.thumbnailUrl !== null;

  function refreshScreen(): Promise<void> {
    return queryClient.refetchQueries({
      type: 'active',
      predicate: ({ queryKey }) => queryKey.includes(place.id),
    });
  }

  return (
    <DetailScreen
      title={place.name}
      picture={!isPhotoPending && <PlacePicture place={place} photo={photo} />}
      headerActions={
        <>
          <SaveButton place={place} variant="floating" />
          <MenuButton title={place.name} items={menuItems} variant="floating" />
        </>
      }
      footer={<CheckInBar place={place} />}
      onRefresh={refreshScreen}
    >
      <PlaceHeading place={place} />
      {isStale && <StaleBanner onRetry={refreshScreen} />}
      <PlaceLinks place={place} />
      <KnownForSection knownFor={place.knownFor} />
      <PlaceEventsSection placeId={place.id} />
      <ReviewsSection place={place} />
      <PhotoGallery
        canAdd
        context="place"
        contextId={place.id}
        title={t('placeDetail.photos')}
        signInPrompt={t('placeDetail.photosPrompt', { name: place.name })}
      />
      {photo && (
        <Section title={t('placeDetail.location')}>
          <Touchable aria-label={t('placeDetail.openMap')} onPress={() => openDirections(place)}>
            <PlaceMap position={place} category={place.category} />
          </Touchable>
        </Section>
      )}
      <Divider />
      <View>
        {menuItems.map(item => !item.isDestructive && <ListRow key={item.title} {...item} />)}
      </View>
      <AttributionNote places={[place]} />
    </DetailScreen>
  );
}
