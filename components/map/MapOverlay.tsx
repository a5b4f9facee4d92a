import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LocationBanner } from '@/components/location/LocationBanner';
import { InboxButton } from '@/components/notifications/InboxButton';
import { StaleBanner } from '@/components/ui/StaleBanner';
import type { Region } from '@/domain/geo/bounds';
import type { MapContent } from '@/hooks/map/use-map-content';
import { SPACE } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { MapFilterChips } from './MapFilterChips';
import { MapSearchBar } from './MapSearchBar';

/** The search bar, chips and banner at the top of the map. */
export function MapOverlay({
  region,
  content,
}: {
  region: Region;
  content: MapContent;
}): ReactNode {
  const { land } = useTheme().map;
  const isStale = content.error && content.events.length + content.places.length > 0;
  return (
    <View style={[styles.overlay, { paddingTop: useSafeAreaInsets().top + SPACE.sm }]}>
      <LinearGradient
        colors={[`${land}F2`, `${land}B3`, `${land}00`]}
        locations={[0, 0.7, 1]}
        style={styles.fade}
      />
      <View style={styles.searchRow}>
        <MapSearchBar region={region} />
        <InboxButton />
      </View>
      <MapFilterChips />
      <View style={styles.banner}>
        {isStale ? <StaleBanner onRetry={content.refetch} /> : <LocationBanner />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    gap: SPACE.xs,
    pointerEvents: 'box-none',
  },
  // Fades the pins that pass under the status bar and the chips.
  fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  searchRow: {
    paddingHorizontal: SPACE.edge,
    paddingBottom: 2,
    flexDirection: 'row',
    gap: SPACE.sm,
  },
  banner: { paddingHorizontal: SPACE.edge },
});
