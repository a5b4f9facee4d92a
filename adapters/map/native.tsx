import { type ReactNode, useEffect, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Callout, type MapMarker, Marker, Polyline } from 'react-native-maps';

import { useTheme } from '@/theme/use-theme';

import { toLatLng, toNativeRegion } from './conversions';
import { getGoogleMapStyle } from './google-map-style';
import type { MapAdapter, MapMarkerProps, MapRouteProps, MapViewProps } from './types';
import { useCamera } from './use-camera';

/** iOS can report a marker's tap as the map's too, once it has ruled out a double tap. */
const DUPLICATE_PRESS_WINDOW_MS = 600;
/** For Android. iOS always centres a marker. */
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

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
  const markerPressedAtRef = useRef(0);
  const { animateToRegion, handleMapReady, handleRegionChangeComplete } = useCamera(
    mapRef,
    onRegionChange
  );
  useImperativeHandle(ref, () => ({ animateToRegion }));

  function handleMarkerPress(): void {
    markerPressedAtRef.current = Date.now();
  }

  function handlePress(): void {
    if (Date.now() - markerPressedAtRef.current > DUPLICATE_PRESS_WINDOW_MS) onPress?.();
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={toNativeRegion(initialRegion)}
      mapPadding={{ top: 0, right: 0, bottom: bottomInset, left: 0 }}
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
      onMapReady={handleMapReady}
      onRegionChangeComplete={handleRegionChangeComplete}
      onMarkerPress={handleMarkerPress}
      onPress={handlePress}
    >
      {children}
    </MapView>
  );
}

/**
 * Screen readers announce a marker's `title` and ignore its `accessibilityLabel`. A tap would show
 * that title in the default callout, which this replaces. Android needs a child with a size.
 */
function InvisibleCallout(): ReactNode {
  return (
    <Callout tooltip>
      <View collapsable={false} style={styles.calloutContent} />
    </Callout>
  );
}

function NativeMarker({
  position,
  appearanceKey,
  zIndex,
  accessibilityLabel,
  onPress,
  children,
}: MapMarkerProps): ReactNode {
  const { scheme } = useTheme();
  const markerRef = useRef<MapMarker>(null);
  // Android's `tracksViewChanges` stops a few frames after a layout, and misses other changes.
  useEffect(() => markerRef.current?.redraw(), [appearanceKey, scheme]);

  return (
    <Marker
      ref={markerRef}
      coordinate={toLatLng(position)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      title={accessibilityLabel}
      stopPropagation
      onPress={onPress}
    >
      {children}
      {accessibilityLabel !== undefined && <InvisibleCallout />}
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

const styles = StyleSheet.create({ calloutContent: { width: 1, height: 1 } });
