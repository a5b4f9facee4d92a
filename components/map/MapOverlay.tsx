import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LocationBanner } from '@/components/location/LocationBanner';
import { InboxButton } from '@/components/notifications/InboxButton';
import { StaleBanner } from '@/components/ui/StaleBanner';
import type { City } from '@/domain/cities/catalog';
import { SPACE } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { MapFilterChips } from './MapFilterChips';
import { MapSearchBar } from './MapSearchBar';

interface MapOverlayProps {
  city: City | null;
  /** From the deferred filters, so the row of time chips changes after the tapped chip. */
  hasCategory: boolean;
  /** Reading failed, and the map shows cached items. */
  isStale: boolean;
  onRetry: () => void;
}

/** The search bar, chips and banner at the top of the map. */
export const MapOverlay = memo(function MapOverlay({
  city,
  hasCategory,
  isStale,
  onRetry,
}: MapOverlayProps): ReactNode {
  const { land } = useTheme().map;
  return (
    <View style={[styles.overlay, { paddingTop: useSafeAreaInsets().top + SPACE.sm }]}>
      <LinearGradient
        colors={[`${land}F2`, `${land}B3`, `${land}00`]}
        locations={[0, 0.7, 1]}
        style={styles.fade}
      />
      <View style={styles.searchRow}>
        <MapSearchBar city={city} />
        <InboxButton />
      </View>
      <MapFilterChips hasCategory={hasCategory} />
      <View style={styles.banner}>
        {isStale ? <StaleBanner onRetry={onRetry} /> : <LocationBanner />}
      </View>
    </View>
  );
});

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
