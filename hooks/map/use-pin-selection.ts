import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';

import { getRegionContaining, type Region } from '@/domain/geo/bounds';
import { getItemKey, type MapItem, type Pin } from '@/domain/map/pins';
import { getRegionAbovePreview } from '@/domain/map/viewport';

import type { MapContent } from './use-map-content';
import { useBackHandler } from '../core/use-back-handler';
import { useStableCallback } from '../core/use-stable-callback';

const MIN_CLUSTER_ZOOM_RADIUS_M = 40;
/** Chips and the sheet cover more than half of the map's height. */
const CLUSTER_ZOOM_MARGINS = { lat: 2.8, lng: 1.5 };

interface PinSelection {
  /** The items to preview, soonest event first. */
  selectedItems: MapItem[];
  selectedKey: string | null;
  /** Zooms in on a cluster, and previews any other pin. Its identity survives a pan. */
  selectPin: (pin: Pin) => void;
  clearSelection: () => void;
}

export function usePinSelection(
  { events, places }: MapContent,
  region: Region,
  moveTo: (region: Region) => void
): PinSelection {
  const [selectedPin, setSelectedPin] = useState<Pin | null>(null);
  // The pin holds the items as they were at the tap, and the content holds their current versions.
  const selectedItems = useMemo(() => {
    if (!selectedPin) return [];
    const keys = new Set(selectedPin.items.map(getItemKey));
    return [...events, ...places].filter(item => keys.has(getItemKey(item)));
  }, [events, places, selectedPin]);
  const [firstItem] = selectedItems;
  // A preview that a filter has closed must not reopen when the filter is cleared.
  if (selectedPin && !firstItem) setSelectedPin(null);

  const revealPin = useStableCallback((pin: Pin) => {
    const target = getRegionAbovePreview(region, pin);
    if (target) moveTo(target);
  });
  useEffect(() => {
    if (selectedPin && selectedPin.items.length > 1) revealPin(selectedPin);
  }, [revealPin, selectedPin]);

  const selectPin = useCallback(
    (pin: Pin) => {
      setSelectedPin(pin.isCluster ? null : pin);
      if (!pin.isCluster) return;
      moveTo(
        getRegionContaining(
          [pin.firstItem, ...pin.items],
          MIN_CLUSTER_ZOOM_RADIUS_M,
          CLUSTER_ZOOM_MARGINS
        )
      );
    },
    [moveTo]
  );

  function clearSelection(): void {
    setSelectedPin(null);
  }
  useBackHandler(useIsFocused() && selectedPin !== null, clearSelection);

  return {
    selectedItems,
    selectedKey: firstItem ? getItemKey(firstItem) : null,
    selectPin,
    clearSelection,
  };
}
