import { type ReactNode, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, {
  type LatLng,
  Marker,
  Polyline,
  type Region as NativeRegion,
} from 'react-native-maps';

import type { Region } from '@/domain/geo/bounds';
import type { Coordinates } from '@/domain/geo/coordinates';
import { MOTION_MS } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { getGoogleMapStyle } from './google-map-style';
import type { MapAdapter, MapMarkerProps, MapRouteProps, MapViewProps } from './types';

/** Long enough for a marker's layout and a decoded image to reach the bitmap. */
const REDRAW_DURATION_MS = 500;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function toNativeRegion(region: Region): NativeRegion {
  return { ...toLatLng(region), latitudeDelta: region.latDelta, longitudeDelta: region.lngDelta };
}

function toRegion({ latitude, longitude, latitudeDelta, longitudeDelta }: NativeRegion): Region {
  // Android reports a negative span across the antimeridian.
  const lngDelta = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return { lat: latitude, lng: longitude, latDelta: latitudeDelta, lngDelta };
}

function NativeMapView({
  ref,
  initialRegion,
  isInteractive = true,
  bottomInset = 0,
  onRegionChange,
  onPress,
  children,
}: MapViewProps): ReactNode {
  const theme = useTheme();
  const mapRef = useRef<MapView>(null);
  useImperativeHandle(ref, () => ({
    animateToRegion: region =>
      mapRef.current?.animateToRegion(toNativeRegion(region), MOTION_MS.slow),
  }));

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={toNativeRegion(initialRegion)}
      mapPadding={{ top: 0, right: 0, bottom: bottomInset, left: 0 }}
      userInterfaceStyle={theme.scheme}
      customMapStyle={getGoogleMapStyle(theme)}
      showsPointsOfInterests={false}
      showsCompass={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      onRegionChangeComplete={region => onRegionChange?.(toRegion(region))}
      onPress={({ nativeEvent }) => {
        // A tap on a marker also reaches the map.
        if (nativeEvent.action !== 'marker-press') onPress?.();
      }}
    >
      {children}
    </MapView>
  );
}

function NativeMarker({
  position,
  appearanceKey = '',
  accessibilityLabel,
  onPress,
  children,
}: MapMarkerProps): ReactNode {
  const currentKey = `${useTheme().scheme}:${appearanceKey}`;
  const [drawnKey, setDrawnKey] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setDrawnKey(currentKey), REDRAW_DURATION_MS);
    return () => clearTimeout(timer);
  }, [currentKey]);

  return (
    <Marker
      coordinate={toLatLng(position)}
      anchor={CENTER_ANCHOR}
      tracksViewChanges={drawnKey !== currentKey}
      accessibilityLabel={accessibilityLabel}
      stopPropagation
      onPress={onPress}
    >
      {children}
    </Marker>
  );
}

function NativeRoute({ points, color }: MapRouteProps): ReactNode {
  return <Polyline coordinates={points.map(toLatLng)} strokeColor={color} strokeWidth={5} />;
}

export const nativeMap: MapAdapter = {
  View: NativeMapView,
  Marker: NativeMarker,
  Route: NativeRoute,
};
