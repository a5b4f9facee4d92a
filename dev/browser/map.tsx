// A stand-in for react-native-maps that draws the app's own pins over sample tiles.
import 'maplibre-gl/dist/maplibre-gl.css';

import type { MapAdapter, MapMarkerProps, MapRouteProps, MapViewProps } from '@/adapters/map/types';
import { getRegionBounds, type Region } from '@/domain/geo/bounds';
import { wrapLongitude } from '@/domain/geo/coordinates';
import { useStableCallback } from '@/hooks/core/use-stable-callback';
import { MOTION_MS } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';
import { type LngLatBoundsLike, Map as LibreMap, Marker, setWorkerUrl } from 'maplibre-gl';
import {
  createContext,
  type ReactNode,
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { createPortal } from 'react-dom';

import { getMapStyle } from './map-style';

setWorkerUrl('/map/maplibre-gl-worker.mjs');

const MapContext = createContext<LibreMap | null>(null);

function toLibreBounds(region: Region): LngLatBoundsLike {
  const { west, south, east, north } = getRegionBounds(region);
  return [west, south, east, north];
}

function readRegion(map: LibreMap): Region {
  const bounds = map.getBounds();
  const { lat, lng } = map.getCenter();
  return {
    lat,
    lng: wrapLongitude(lng),
    latDelta: bounds.getNorth() - bounds.getSouth(),
    lngDelta: bounds.getEast() - bounds.getWest(),
  };
}

function BrowserMapView(props: MapViewProps): ReactNode {
  const { ref, initialRegion, isInteractive = true, bottomInset = 0, children } = props;
  const theme = useTheme();
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<LibreMap | null>(null);
  useImperativeHandle(ref, () => ({
    animateToRegion: region =>
      map?.fitBounds(toLibreBounds(region), { duration: MOTION_MS.slow, linear: true }),
  }));

  const reportRegion = useStableCallback((libreMap: LibreMap) => {
    // A map in a hidden screen has no size.
    if (libreMap.getContainer().clientWidth > 0) props.onRegionChange?.(readRegion(libreMap));
  });
  const reportPress = useStableCallback(() => props.onPress?.());
  const createMap = useStableCallback((container: HTMLElement) => {
    const libreMap = new LibreMap({
      container,
      bounds: toLibreBounds(initialRegion),
      interactive: isInteractive,
      dragRotate: false,
      attributionControl: false,
      fadeDuration: 0,
    });
    // A screenshot waits until no map has this attribute.
    container.setAttribute('data-drawing', '');
    libreMap.on('dataloading', () => container.setAttribute('data-drawing', ''));
    libreMap.on('idle', () => container.removeAttribute('data-drawing'));
    libreMap.on('moveend', () => reportRegion(libreMap));
    libreMap.on(
      'click',
      ({ originalEvent }) => originalEvent.target === libreMap.getCanvas() && reportPress()
    );
    reportRegion(libreMap);
    setMap(libreMap);
    return () => libreMap.remove();
  });
  useEffect(
    () => (containerRef.current ? createMap(containerRef.current) : undefined),
    [createMap]
  );
  useEffect(() => void map?.setStyle(getMapStyle(theme)), [map, theme]);

  return (
    <div style={{ position: 'absolute', inset: 0, zIndex: 0, background: theme.map.land }}>
      <div ref={containerRef} style={{ height: '100%' }} />
      <small
        style={{
          position: 'absolute',
          left: 14,
          bottom: bottomInset + 4,
          fontSize: 8,
          color: theme.colors.secondary,
        }}
      >
        © OpenStreetMap contributors
      </small>
      <MapContext value={map}>{map && children}</MapContext>
    </div>
  );
}

function BrowserMarker({
  position: { lat, lng },
  zIndex = 0,
  accessibilityLabel,
  onPress,
  children,
}: MapMarkerProps): ReactNode {
  const map = use(MapContext);
  const [element] = useState(() => document.createElement('div'));
  useEffect(() => {
    if (!map) return;
    element.style.setProperty('z-index', String(zIndex));
    const marker = new Marker({ element }).setLngLat([lng, lat]).addTo(map);
    return () => void marker.remove();
  }, [map, element, lat, lng, zIndex]);

  return createPortal(
    <div role={onPress && 'button'} aria-label={accessibilityLabel} onClick={() => onPress?.()}>
      {children}
    </div>,
    element
  );
}

function BrowserRoute({ points, color }: MapRouteProps): ReactNode {
  const map = use(MapContext);
  const [, setMoveCount] = useState(0);
  useEffect(() => map?.on('move', () => setMoveCount(count => count + 1)).unsubscribe, [map]);
  if (!map) return null;

  const pixels = points.map(({ lat, lng }) => map.project([lng, lat]));
  return createPortal(
    <svg style={{ position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' }}>
      <polyline
        points={pixels.map(({ x, y }) => `${x},${y}`).join(' ')}
        style={{
          fill: 'none',
          stroke: color,
          strokeWidth: 5,
          strokeLinejoin: 'round',
          strokeLinecap: 'round',
        }}
      />
    </svg>,
    map.getCanvasContainer()
  );
}

export const browserMap: MapAdapter = {
  View: BrowserMapView,
  Marker: BrowserMarker,
  Route: BrowserRoute,
};
