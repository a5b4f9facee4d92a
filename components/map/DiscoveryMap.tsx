import { router } from 'expo-router';
import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { createPinIndex, isEvent } from '@/domain/map/pins';
import { useBottomInset } from '@/hooks/core/use-bottom-inset';
import { useAdapters } from '@/hooks/core/use-dependencies';
import { useFormatContext } from '@/hooks/core/use-format-context';
import { useDevicePosition } from '@/hooks/location/position-store';
import { useMapFilterStore } from '@/hooks/map/filter-store';
import { useMapCamera } from '@/hooks/map/use-map-camera';
import { useMapContent } from '@/hooks/map/use-map-content';
import { usePinSelection } from '@/hooks/map/use-pin-selection';
import { useMemberAction } from '@/hooks/session/use-member-action';
import { getTimeBadge } from '@/lib/format/event-time';
import { t } from '@/locales/translate';

import { MapEmptyState } from './MapEmptyState';
import { MapOverlay } from './MapOverlay';
import { MapSheet, SHEET_PEEK_HEIGHT } from './MapSheet';
import { PositionDot } from './PinDisc';
import { PinMarker } from './PinMarker';
import { PreviewCard } from './PreviewCard';

const ZOOM_OUT_FACTOR = 3;

export function DiscoveryMap(): ReactNode {
  const { map } = useAdapters();
  const { width } = useWindowDimensions();
  const formatContext = useFormatContext();
  const position = useDevicePosition();
  const { mapRef, initialRegion, region, needsCenter, handleRegionChange, moveTo, recenter } =
    useMapCamera();
  // A chip shows its new state at once, and the pins follow.
  const content = useMapContent(region, useDeferredValue(useMapFilterStore()));

  const items = useMemo(
    () => [...content.events, ...content.places],
    [content.events, content.places]
  );
  const pinIndex = useMemo(() => createPinIndex(items), [items]);
  const pins = useMemo(() => pinIndex.getPins(region, width), [pinIndex, region, width]);

  const { selectedItems, selectedKey, selectPin, clearSelection } = usePinSelection(
    items,
    region,
    moveTo
  );

  const hostEvent = useMemberAction(t('map.hostPrompt'), () =>
    router.push({
      pathname: '/host',
      params: content.detail === 'places' ? { lat: region.lat, lng: region.lng } : {},
    })
  );

  function zoomOut(): void {
    moveTo({
      ...region,
      latDelta: region.latDelta * ZOOM_OUT_FACTOR,
      lngDelta: region.lngDelta * ZOOM_OUT_FACTOR,
    });
  }

  return (
    <View style={styles.screen}>
      <map.View
        ref={mapRef}
        initialRegion={initialRegion}
        bottomInset={useBottomInset() + SHEET_PEEK_HEIGHT}
        onRegionChange={handleRegionChange}
        onPress={clearSelection}
      >
        {position && (
          <map.Marker position={position} accessibilityLabel={t('map.yourPosition')}>
            <PositionDot />
          </map.Marker>
        )}
        {pins.map(pin => (
          <PinMarker
            key={pin.key}
            pin={pin}
            badge={isEvent(pin.firstItem) ? getTimeBadge(pin.firstItem, formatContext) : null}
            isSelected={pin.key === selectedKey}
            onPress={selectPin}
          />
        ))}
      </map.View>
      <MapOverlay region={region} content={content} />
      {selectedItems.length > 0 ? (
        <PreviewCard items={selectedItems} onClose={clearSelection} />
      ) : (
        <MapSheet
          key={String(needsCenter)}
          content={content}
          region={region}
          needsAttention={needsCenter}
          emptyState={<MapEmptyState content={content} onZoomOut={zoomOut} onHost={hostEvent} />}
          floatingButtons={
            <>
              <IconButton
                variant="floating"
                icon="crosshairs-gps"
                accessibilityLabel={t('map.recenter')}
                onPress={recenter}
              />
              <Button
                isCompact
                icon="plus"
                label={t('map.host')}
                accessibilityLabel={t('map.hostEvent')}
                onPress={hostEvent}
              />
            </>
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } });
