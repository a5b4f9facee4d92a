import { type ReactNode, useEffect, useImperativeHandle, useState } from 'react';
import { Pressable, View } from 'react-native';

import type { MapAdapter, MapMarkerProps, MapViewProps } from '@/adapters/map/types';
import type { Region } from '@/domain/geo/bounds';
import { useStableCallback } from '@/hooks/core/use-stable-callback';

export interface FakeMap extends MapAdapter {
  /** The region of the interactive map that mounted or moved last. */
  getRegion: () => Region | null;
  /** Moves that map, as a pan would. */
  panTo: (region: Region) => void;
}

function FakeMarker({ accessibilityLabel, onPress, children }: MapMarkerProps): ReactNode {
  return (
    <Pressable role="button" aria-label={accessibilityLabel} onPress={() => onPress?.()}>
      {children}
    </Pressable>
  );
}

/** A map for screen tests: it draws nothing and renders its markers as buttons. */
export function createFakeMap(): FakeMap {
  let activeMap: { region: Region; setRegion: (region: Region) => void } | null = null;

  function FakeMapView({
    ref,
    initialRegion,
    isInteractive = true,
    onRegionChange,
    children,
  }: MapViewProps): ReactNode {
    const [region, setRegion] = useState(initialRegion);
    useImperativeHandle(ref, () => ({ animateToRegion: setRegion }));
    const reportRegion = useStableCallback(() => {
      if (isInteractive) activeMap = { region, setRegion };
      onRegionChange?.(region);
    });
    useEffect(() => reportRegion(), [region, reportRegion]);
    return <View testID="map">{children}</View>;
  }

  return {
    View: FakeMapView,
    Marker: FakeMarker,
    Route: () => null,
    getRegion: () => activeMap?.region ?? null,
    panTo: region => activeMap?.setRegion(region),
  };
}
