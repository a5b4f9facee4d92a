import type { ComponentType, ReactNode, Ref } from 'react';

import type { Region } from '@/domain/geo/bounds';
import type { Coordinates } from '@/domain/geo/coordinates';

export interface MapHandle {
  animateToRegion: (region: Region) => void;
}

/** The map fills its parent. Its children are `Marker` and `Route` elements. */
export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialRegion: Region;
  /** False for a map that is a picture inside a scrolling screen. */
  isInteractive?: boolean;
  /** The height covered at the bottom, which the provider's logo must stay above. */
  bottomInset?: number;
  /** Called with the region above `bottomInset` once the map has loaded and for each movement. */
  onRegionChange?: (region: Region) => void;
  onPress?: () => void;
  children?: ReactNode;
}

/** The child is centred on `position`. */
export interface MapMarkerProps {
  position: Coordinates;
  /** Android draws a marker as a bitmap, which is redrawn only when this value changes. */
  appearanceKey?: string;
  /** A marker covers those with a lower value. Android reads it only when the marker mounts. */
  zIndex?: number;
  accessibilityLabel?: string;
  onPress?: () => void;
  children: ReactNode;
}

export interface MapRouteProps {
  points: Coordinates[];
  color: string;
}

export interface MapAdapter {
  View: ComponentType<MapViewProps>;
  Marker: ComponentType<MapMarkerProps>;
  Route: ComponentType<MapRouteProps>;
}
