import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { openPhoto } from '@/components/photos/open-photo';
import { PhotoStatusBadge } from '@/components/photos/PhotoStatusBadge';
import { Touchable } from '@/components/ui/Touchable';
import type { Pet } from '@/domain/pets/schemas';
import type { Photo } from '@/domain/photos/schemas';
import { t } from '@/locales/translate';
import { FIXED_COLORS } from '@/theme/themes';
import { RADII, SPACE } from '@/theme/tokens';

import { PetPicture } from './PetPicture';

const ILLUSTRATION_HEIGHT_RATIO = 0.22;

/** The pet's photos as pages with dots, or its species' illustration without any. */
export function PetHeader({ pet, photos }: { pet: Pet; photos: Photo[] }): ReactNode {
  const { width, height } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);
  const [pageHeight, setPageHeight] = useState(0);
  const currentPhoto = photos[pageIndex] ?? photos.at(-1);
  if (!currentPhoto) {
    return (
      <PetPicture species={pet.species} illustrationSize={height * ILLUSTRATION_HEIGHT_RATIO} />
    );
  }

  return (
    <>
      <FlatList
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        initialNumToRender={1}
        windowSize={3}
        data={photos}
        onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height)}
        getItemLayout={(_photos, index) => ({ index, length: width, offset: index * width })}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.max(0, Math.round(nativeEvent.contentOffset.x / width)))
        }
        renderItem={({ item, index }) => (
          <Touchable
            aria-label={t('pets.photoOf', { name: pet.name, number: index + 1 })}
            onPress={() => openPhoto(item.id)}
            style={{ width, height: pageHeight }}
          >
            <Image
              source={item.url}
              placeholder={item.thumbnailUrl}
              placeholderContentFit="cover"
              style={StyleSheet.absoluteFill}
            />
          </Touchable>
        )}
      />
      <View style={styles.overlay}>
        <PhotoStatusBadge photo={currentPhoto} />
        {photos.length > 1 && (
          <View aria-hidden style={styles.dots}>
            {photos.map(photo => (
              <View
                key={photo.id}
                style={[styles.dot, photo !== currentPhoto && styles.otherDot]}
              />
            ))}
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: SPACE.edge,
    right: SPACE.edge,
    bottom: RADII.sheet + SPACE.md,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  dots: {
    marginLeft: 'auto',
    flexDirection: 'row',
    gap: SPACE.xs,
    padding: SPACE.sm,
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.scrim,
  },
  dot: { width: 6, height: 6, borderRadius: RADII.pill, backgroundColor: FIXED_COLORS.white },
  otherDot: { opacity: 0.45 },
});
