import { pick } from 'es-toolkit';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { MapHandle } from '@/adapters/map/types';
import { CitySearch } from '@/components/location/CitySearch';
import { AttributionNote } from '@/components/places/AttributionNote';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Overlay } from '@/components/ui/Overlay';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { getRegionAround } from '@/domain/geo/bounds';
import { type Coordinates, wrapLongitude } from '@/domain/geo/coordinates';
import { useAdapters } from '@/hooks/core/use-dependencies';
import { usePlacesNearPin } from '@/hooks/hosting/use-places-near-pin';
import { useDevicePosition } from '@/hooks/location/position-store';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

import { CenterPin } from './CenterPin';
import { PlacePin, PositionDot } from './PinDisc';

interface PinPickerProps {
  /** Null opens the city search first. */
  initialPosition: Coordinates | null;
  /** `placeId` names the place under the pin. The parent closes the picker after either callback. */
  onConfirm: (position: Coordinates, placeId: string | null) => void;
  onClose: () => void;
}

const STREET_RADIUS_M = 500;
const CITY_RADIUS_M = 3000;

/** The picker as the whole of a route, for a flow that starts with it. */
export function PinPickerScreen({
  initialPosition,
  onConfirm,
  onClose,
}: PinPickerProps): ReactNode {
  const { map } = useAdapters();
  const devicePosition = useDevicePosition();
  const mapRef = useRef<MapHandle>(null);
  const [initialRegion, setInitialRegion] = useState(
    initialPosition && getRegionAround(initialPosition, STREET_RADIUS_M)
  );
  const [position, setPosition] = useState(
    initialPosition && pick(initialPosition, ['lat', 'lng'])
  );
  const [isSearchOpen, setIsSearchOpen] = useState(initialPosition === null);
  const { places, placeUnderPin } = usePlacesNearPin(position);

  function moveMap({ lat, lng }: Coordinates, radiusM: number): void {
    const region = getRegionAround({ lat, lng }, radiusM);
    setPosition({ lat, lng });
    if (initialRegion) mapRef.current?.animateToRegion(region);
    else setInitialRegion(region);
  }

  return (
    <Screen
      isDismissible
      title={t('pinPicker.title')}
      onBack={onClose}
      headerAction={
        <IconButton
          icon="magnify"
          accessibilityLabel={t('pinPicker.searchCity')}
          onPress={() => setIsSearchOpen(true)}
        />
      }
      footer={
        <>
          <AppText
            variant={placeUnderPin ? 'captionStrong' : 'caption'}
            tone={placeUnderPin ? 'text' : 'secondary'}
            numberOfLines={1}
            aria-live="polite"
            style={styles.hint}
          >
            {placeUnderPin?.name ?? t('pinPicker.hint')}
          </AppText>
          <Button
            label={t('pinPicker.confirm')}
            isDisabled={!position}
            onPress={() => position && onConfirm(position, placeUnderPin?.id ?? null)}
          />
          <AttributionNote places={places} style={styles.hint} />
        </>
      }
    >
      {initialRegion && (
        <>
          <map.View
            ref={mapRef}
            initialRegion={initialRegion}
            onRegionChange={({ lat, lng }) => setPosition({ lat, lng: wrapLongitude(lng) })}
          >
            {places.map(place => (
              <map.Marker
                key={place.id}
                position={place}
                accessibilityLabel={place.name}
                onPress={() => moveMap(place, STREET_RADIUS_M)}
              >
                <PlacePin category={place.category} />
              </map.Marker>
            ))}
            {devicePosition && (
              <map.Marker position={devicePosition}>
                <PositionDot />
              </map.Marker>
            )}
          </map.View>
          <CenterPin />
        </>
      )}
      {devicePosition && (
        <IconButton
          icon="crosshairs-gps"
          variant="floating"
          accessibilityLabel={t('pinPicker.locate')}
          onPress={() => moveMap(devicePosition, STREET_RADIUS_M)}
          style={styles.locate}
        />
      )}
      {isSearchOpen && (
        <Sheet
          isFullHeight
          title={t('citySearch.title')}
          onClose={position ? () => setIsSearchOpen(false) : onClose}
        >
          <CitySearch
            onSelect={city => {
              moveMap(city, CITY_RADIUS_M);
              setIsSearchOpen(false);
            }}
          />
        </Sheet>
      )}
    </Screen>
  );
}

/** A full-screen map that moves under a fixed pin. Render it while it is open. */
export function PinPicker(props: PinPickerProps): ReactNode {
  return (
    <Overlay label={t('pinPicker.title')} onClose={props.onClose}>
      <PinPickerScreen {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  hint: { textAlign: 'center' },
  locate: { position: 'absolute', right: SPACE.edge, bottom: SPACE.xxl },
});
