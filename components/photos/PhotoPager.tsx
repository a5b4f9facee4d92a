import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import type { Photo } from '@/domain/photos/schemas';
import type { List } from '@/hooks/core/use-list';
import { goBack } from '@/lib/navigation';
import { t } from '@/locales/translate';
import { FIXED_COLORS } from '@/theme/themes';
import { SIZES, SPACE } from '@/theme/tokens';

import { PhotoCaption } from './PhotoCaption';
import { PhotoMenuButton } from './PhotoMenuButton';
import { PhotoStatusBadge } from './PhotoStatusBadge';

interface PhotoPagerProps {
  initialPhoto: Photo;
  /** The photos to swipe through. It may not have loaded as far as `initialPhoto`. */
  album?: List<Photo>;
}

const MAX_ZOOM_SCALE = 4;
/** The current photo and one on each side. */
const MOUNTED_PHOTO_COUNT = 3;

function FullPhoto({ photo }: { photo: Photo }): ReactNode {
  return (
    <Image
      source={photo.url}
      placeholder={photo.thumbnailUrl}
      placeholderContentFit="cover"
      // Downscaling to the view's size would blur the photo when zoomed.
      allowDownscaling={false}
      style={fitContainer(photo.width / photo.height, useWindowDimensions())}
    />
  );
}

/** Photos on black: swipe sideways to move, pinch or double tap to zoom, swipe down to close. */
export function PhotoPager({ initialPhoto, album }: PhotoPagerProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const galleryRef = useRef<GalleryRefType>(null);
  const [currentId, setCurrentId] = useState(initialPhoto.id);
  const albumPhotos = album?.items ?? [];
  const isInAlbum = albumPhotos.some(({ id }) => id === initialPhoto.id);
  const photos = isInAlbum ? albumPhotos : [initialPhoto, ...albumPhotos];
  const photoIds = photos.map(({ id }) => id);
  const index = Math.max(0, photoIds.indexOf(currentId));
  const photo = photos[index] ?? initialPhoto;
  const position = t(album?.hasNextPage ? 'photos.numbered' : 'photos.position', {
    number: index + 1,
    total: photos.length,
  });

  function showIndex(nextIndex: number): void {
    setCurrentId(photoIds[nextIndex] ?? initialPhoto.id);
    if (nextIndex === photos.length - 1) album?.fetchNextPage();
  }

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <Gallery
        // The gallery tracks an index, which a change to the list would point at another photo.
        key={photoIds.join()}
        ref={galleryRef}
        data={photos}
        keyExtractor={({ id }) => id}
        renderItem={item => <FullPhoto photo={item} />}
        initialIndex={index}
        windowSize={MOUNTED_PHOTO_COUNT}
        maxScale={MAX_ZOOM_SCALE}
        gap={SPACE.lg}
        onIndexChange={showIndex}
        onSwipe={direction => direction === 'down' && goBack()}
      />
      <LinearGradient
        colors={[FIXED_COLORS.scrim, 'transparent']}
        style={[styles.bar, styles.topBar, { paddingTop: insets.top + SPACE.sm }]}
      >
        <IconButton
          variant="floating"
          icon="close"
          accessibilityLabel={t('common.close')}
          onPress={goBack}
        />
        {photos.length > 1 && (
          <View
            accessible
            role="slider"
            aria-label={t('pets.photos')}
            aria-valuetext={position}
            accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
            onAccessibilityAction={({ nativeEvent }) =>
              galleryRef.current?.setIndex(
                index + (nativeEvent.actionName === 'increment' ? 1 : -1)
              )
            }
          >
            <AppText variant="secondaryStrong" style={styles.position}>
              {position}
            </AppText>
          </View>
        )}
        <View style={styles.menu}>
          <PhotoMenuButton photo={photo} />
        </View>
      </LinearGradient>
      <LinearGradient
        colors={['transparent', FIXED_COLORS.black]}
        style={[styles.bar, styles.bottomBar, { paddingBottom: insets.bottom + SPACE.lg }]}
      >
        <PhotoStatusBadge photo={photo} />
        <PhotoCaption photo={photo} />
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: FIXED_COLORS.black },
  bar: { position: 'absolute', left: 0, right: 0, padding: SPACE.lg },
  topBar: { top: 0, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  bottomBar: { bottom: 0, gap: SPACE.md, paddingTop: SPACE.xxl, pointerEvents: 'none' },
  position: { color: FIXED_COLORS.white },
  menu: { width: SIZES.touchTarget },
});
