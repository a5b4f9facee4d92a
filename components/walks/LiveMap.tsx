import { type ReactNode, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapHandle } from '@/adapters/map/types';
import { PositionDot } from '@/components/map/PinDisc';
import { getRegionContaining } from '@/domain/geo/bounds';
import type { Coordinates } from '@/domain/geo/coordinates';
import { useAdapters } from '@/hooks/core/use-dependencies';
import { RADII } from '@/theme/tokens';

import { ROUTE_COLOR, StartPin } from './RoutePins';

const MIN_RADIUS_M = 150;

interface LiveMapProps {
  position: Coordinates;
  route: Coordinates[];
}

/** Keeps the whole route and the position in view. */
export function LiveMap({ position, route }: LiveMapProps): ReactNode {
  const { map } = useAdapters();
  const mapRef = useRef<MapHandle>(null);
  const region = useMemo(
    () => getRegionContaining([position, ...route], MIN_RADIUS_M),
    [position, route]
  );
  useEffect(() => mapRef.current?.animateToRegion(region), [region]);
  const [start] = route;

  return (
    <View aria-hidden style={styles.frame}>
      <map.View ref={mapRef} initialRegion={region} isInteractive={false} bottomInset={RADII.sheet}>
        {start && <map.Route points={route} color={ROUTE_COLOR} />}
        {start && (
          <map.Marker position={start}>
            <StartPin />
          </map.Marker>
        )}
        <map.Marker position={position}>
          <PositionDot />
        </map.Marker>
      </map.View>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
