import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { joinFacts } from '@/lib/format/text';
import { t } from '@/locales/translate';
import { FIXED_COLORS } from '@/theme/themes';
import { MOTION_MS, RADII, SPACE } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

import { formatPhotoStatus, type PhotoStatusFields, PhotoStatusStrip } from './PhotoStatusBadge';

interface PhotoTileProps {
  index: number;
  /** Null while the photo loads, and when it no longer exists. */
  photo: (PhotoStatusFields & { thumbnailUrl: string }) | null;
  isMain?: boolean;
  onPress: () => void;
}

/** A thumbnail that fills a cell of `PhotoGrid`. */
export function PhotoTile({ index, photo, isMain, onPress }: PhotoTileProps): ReactNode {
  const styles = useStyles();
  const label = joinFacts(
    t('photos.numbered', { number: index + 1 }),
    isMain && t('photos.main'),
    photo && formatPhotoStatus(photo)
  );

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
      <Icon name="image-outline" size={28} tone="secondary" />
      {photo && (
        <>
          <Image
            source={photo.thumbnailUrl}
            transition={MOTION_MS.fast}
            style={StyleSheet.absoluteFill}
          />
          <PhotoStatusStrip photo={photo} />
        </>
      )}
      {isMain && (
        <View style={styles.main}>
          <Icon name="star" size={12} color={FIXED_COLORS.white} />
          <AppText variant="micro" maxFontSizeMultiplier={1.3} style={styles.mainLabel}>
            {t('photos.main')}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.input,
    backgroundColor: colors.fill,
  },
  main: {
    position: 'absolute',
    top: SPACE.xs,
    left: SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: SPACE.xs,
    paddingRight: SPACE.sm,
    paddingVertical: 3,
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.black,
  },
  mainLabel: { color: FIXED_COLORS.white },
}));
