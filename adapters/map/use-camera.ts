import { type RefObject, useRef } from 'react';
import type MapView from 'react-native-maps';
import type { Region as NativeRegion } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import type { Region } from '@/domain/geo/bounds';
import { MOTION_MS } from '@/theme/tokens';

import { toNativeRegion, toRegion } from './conversions';

interface Camera {
  animateToRegion: (region: Region) => void;
  handleMapReady: () => void;
  handleRegionChangeComplete: (region: NativeRegion) => void;
}

/**
 * The native map drops a movement while it loads, and on Android while another screen covers it.
 * Both end with `onMapReady`, so an unfinished movement is repeated then.
 */
export function useCamera(
  mapRef: RefObject<MapView | null>,
  onRegionChange?: (region: Region) => void
): Camera {
  const durationMs = useReducedMotion() ? 0 : MOTION_MS.slow;
  const isReadyRef = useRef(false);
  const pendingRegionRef = useRef<NativeRegion | null>(null);

  return {
    animateToRegion(region) {
      const nativeRegion = toNativeRegion(region);
      pendingRegionRef.current = nativeRegion;
      if (isReadyRef.current) mapRef.current?.animateToRegion(nativeRegion, durationMs);
      // iOS reports nothing when MapKit completes an animated movement without its animation.
      onRegionChange?.(toRegion(nativeRegion));
    },
    handleMapReady() {
      isReadyRef.current = true;
      if (pendingRegionRef.current) mapRef.current?.animateToRegion(pendingRegionRef.current, 0);
    },
    handleRegionChangeComplete(region) {
      if (isReadyRef.current) pendingRegionRef.current = null;
      if (!pendingRegionRef.current) onRegionChange?.(toRegion(region));
    },
  };
}
