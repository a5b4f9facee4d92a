import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapHandle } from '@/adapters/map/types';
import { PinDisc, PositionDot } from '@/components/map/PinDisc';
import { Icon } from '@/components/ui/Icon';
import { getRegionContaining } from '@/domain/geo/bounds';
import type { Coordinates } from '@/domain/geo/coordinates';
import { useAdapters } from '@/hooks/core/use-dependencies';
import { FIXED_COLORS, LIGHT_THEME } from '@/theme/themes';
import { RADII } from '@/theme/tokens';

const MIN_RADIUS_M = 150;
/** The status bar and the sheet's top edge cover part of the height. */
const MARGIN_FACTORS = { lat: 1.9, lng: 1.4 };

interface RouteMapProps {
  route: Coordinates[];
  /** The member's position, or where a finished walk ended. */
  end: Coordinates;
  isFinished?: boolean;
}

function FinishPin(): ReactNode {
  return (
    <PinDisc size={28} color={FIXED_COLORS.black}>
      <Icon name="flag-checkered" size={14} color={FIXED_COLORS.white} />
    </PinDisc>
  );
}

/** Keeps the whole route in view as it grows. `StaticMap` would remount for each new point. */
export function RouteMap({ route, end, isFinished = false }: RouteMapProps): ReactNode {
  const { map } = useAdapters();
  const mapRef = useRef<MapHandle>(null);
  const topInset = useSafeAreaInsets().top;
  const [height, setHeight] = useState(0);
  const [start] = route;

  const region = useMemo(() => {
    const centered = getRegionContaining([end, ...route], MIN_RADIUS_M, MARGIN_FACTORS);
    const offsetFraction = height > 0 ? (topInset - RADII.sheet) / 2 / height : 0;
    return { ...centered, lat: centered.lat + centered.latDelta * offsetFraction };
  }, [end, route, topInset, height]);
  useEffect(() => {
    mapRef.current?.animateToRegion(region);
  }, [region]);

  return (
    <View
      aria-hidden
      style={styles.frame}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {height > 0 && (
        <map.View
          ref={mapRef}
          initialRegion={region}
          isInteractive={false}
          bottomInset={RADII.sheet}
        >
          {start && <map.Route points={route} color={FIXED_COLORS.position} />}
          {start && (
            <map.Marker position={start}>
              <PinDisc size={18} color={LIGHT_THEME.colors.positive} />
            </map.Marker>
          )}
          <map.Marker position={end}>{isFinished ? <FinishPin /> : <PositionDot />}</map.Marker>
        </map.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, pointerEvents: 'none' } });
