import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { openPhoto } from '@/components/photos/open-photo';
import { PlaceMap } from '@/components/places/PlaceMap';
import { Touchable } from '@/components/ui/Touchable';
import type { Photo } from '@/domain/photos/schemas';
import type { Place } from '@/domain/places/schemas';
import { useLinks } from '@/hooks/core/use-links';
import { t } from '@/locales/translate';
import { MOTION_MS } from '@/theme/tokens';

/** The header: `photo`, or the map for a place without one. */
export function PlacePicture({ place, photo }: { place: Place; photo: Photo | null }): ReactNode {
  const { openDirections } = useLinks();
  return (
    <Touchable
      aria-label={
        photo ? t('placeDetail.openPhoto', { name: place.name }) : t('placeDetail.openMap')
      }
      onPress={() => (photo ? openPhoto(photo.id) : openDirections(place))}
      style={StyleSheet.absoluteFill}
    >
      {photo ? (
        <Image
          source={photo.url}
          placeholder={photo.thumbnailUrl}
          placeholderContentFit="cover"
          transition={MOTION_MS.normal}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <PlaceMap isHeader position={place} category={place.category} />
      )}
    </Touchable>
  );
}
