import { router } from 'expo-router';
import { memo, type ReactNode, useDeferredValue, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { MapFilters } from '@/domain/map/filters';
import { getPins, isEvent } from '@/domain/map/pins';
import { useBottomInset } from '@/hooks/core/use-bottom-inset';
import { useAdapters } from '@/hooks/core/use-dependencies';
import { useFormatContext } from '@/hooks/core/use-format-context';
import { useStableCallback } from '@/hooks/core/use-stable-callback';
import { useDevicePosition } from '@/hooks/location/position-store';
import { useMapFilterStore } from '@/hooks/map/filter-store';
import { useCityInView } from '@/hooks/map/use-city-in-view';
import { ContentInViewContext, useClippedContent } from '@/hooks/map/use-content-in-view';
import { useMapCamera } from '@/hooks/map/use-map-camera';
import { useMapContent } from '@/hooks/map/use-map-content';
import { usePinSelection } from '@/hooks/map/use-pin-selection';
import { usePostAction } from '@/hooks/session/use-member-action';
import { getTimeBadge } from '@/lib/format/event-time';
import { t } from '@/locales/translate';

import { MapOverlay } from './MapOverlay';
import { MapSheet, SHEET_PEEK_HEIGHT } from './MapSheet';
import { PositionDot } from './PinDisc';
import { MARKER_Z_INDEXES, PinMarker } from './PinMarker';
import { PreviewCard } from './PreviewCard';

const FilteredMap = memo(function FilteredMap({ filters }: { filters: MapFilters }): ReactNode {
  const { map } = useAdapters();
  const { width } = useWindowDimensions();
  const formatContext = useFormatContext();
  const position = useDevicePosition();
  const { mapRef, region, ...camera } = useMapCamera();
  const content = useMapContent(region, filters);

  const { events, places } = content;
  const pins = useMemo(
    () => getPins({ events, places }, region, width),
    [events, places, region, width]
  );
  const contentInView = useClippedContent(content, region);
  const city = useCityInView(region);

  const { selectedItems, selectedKey, selectPin, clearSelection } = usePinSelection(
    content,
    region,
    camera.moveTo
  );

  const hostEvent = useStableCallback(
    usePostAction(t('map.hostPrompt'), () =>
      router.push({
        pathname: '/host',
        params: content.detail === 'places' ? { lat: region.lat, lng: region.lng } : {},
      })
    )
  );
  const hasPreview = selectedItems.length > 0;

  return (
    <View style={styles.screen}>
      <map.View
        ref={mapRef}
        initialRegion={camera.initialRegion}
        bottomInset={useBottomInset() + SHEET_PEEK_HEIGHT}
        onRegionChange={camera.handleRegionChange}
        onPress={clearSelection}
      >
        {position && (
          <map.Marker
            position={position}
            zIndex={MARKER_Z_INDEXES.position}
            accessibilityLabel={t('map.yourPosition')}
          >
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
      <MapOverlay
        city={city}
        hasCategory={filters.category !== null}
        isStale={content.error !== null && events.length + places.length > 0}
        onRetry={content.refetch}
      />
      <ContentInViewContext value={contentInView}>
        <MapSheet
          key={String(camera.needsCenter)}
          needsAttention={camera.needsCenter}
          isHidden={hasPreview}
          onRecenter={camera.recenter}
          onHost={hostEvent}
          onZoomOut={camera.zoomOut}
        />
      </ContentInViewContext>
      {hasPreview && <PreviewCard items={selectedItems} onClose={clearSelection} />}
    </View>
  );
});

export function DiscoveryMap(): ReactNode {
  // A chip shows its new state at once, and the pins follow.
  return <FilteredMap filters={useDeferredValue(useMapFilterStore())} />;
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } });
