import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { PlaceSummary } from '@/domain/places/schemas';
import { useIsHiddenUser } from '@/hooks/members/use-hidden-users';
import { CATEGORY_ICONS } from '@/theme/icons';
import { getTint } from '@/theme/themes';
import { RADII } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

interface PlaceThumbnailProps {
  /** Undefined or null when reading it failed. */
  place: PlaceSummary | null | undefined;
  size: number;
}

export function PlaceThumbnail({ place, size }: PlaceThumbnailProps): ReactNode {
  const category = place?.category ?? 'other';
  const thumbnailUrl = useIsHiddenUser(place?.thumbnailOwnerId) ? null : place?.thumbnailUrl;
  const color = useTheme().categories[category];
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, backgroundColor: getTint(color) }]}
    >
      <Icon name={CATEGORY_ICONS[category]} size={size * 0.44} color={color} />
      {thumbnailUrl && (
        <Image source={thumbnailUrl} recyclingKey={thumbnailUrl} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    borderRadius: RADII.input + 2,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
