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

/** A component of its own, so that the many places without a photo do not observe the block list. */
function ThumbnailPhoto({ url, ownerId }: { url: string; ownerId: string | null }): ReactNode {
  if (useIsHiddenUser(ownerId)) return null;
  return <Image source={url} style={StyleSheet.absoluteFill} />;
}

export function PlaceThumbnail({ place, size }: PlaceThumbnailProps): ReactNode {
  const category = place?.category ?? 'other';
  const color = useTheme().categories[category];
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, backgroundColor: getTint(color) }]}
    >
      <Icon name={CATEGORY_ICONS[category]} size={size * 0.44} color={color} />
      {place?.thumbnailUrl && (
        <ThumbnailPhoto url={place.thumbnailUrl} ownerId={place.thumbnailOwnerId} />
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
