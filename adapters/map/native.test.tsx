import { act, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { nativeMap } from './native';

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));

const REGION = { lat: 1, lng: 2, latDelta: 0.1, lngDelta: 0.2 };

function renderMarker(appearanceKey) {
  return (
    <nativeMap.Marker position={REGION} appearanceKey={appearanceKey}>
      <View />
    </nativeMap.Marker>
  );
}

beforeEach(() => jest.useFakeTimers());

it('reports a positive span across the antimeridian', () => {
  const onRegionChange = jest.fn();
  render(<nativeMap.View initialRegion={REGION} onRegionChange={onRegionChange} />);

  screen.root.props.onRegionChangeComplete({
    latitude: 0,
    longitude: 180,
    latitudeDelta: 1,
    longitudeDelta: -358,
  });

  expect(onRegionChange).toHaveBeenCalledWith({ lat: 0, lng: 180, latDelta: 1, lngDelta: 2 });
});

it('does not report a tap on a marker as a tap on the map', () => {
  const onPress = jest.fn();
  render(<nativeMap.View initialRegion={REGION} onPress={onPress} />);

  screen.root.props.onPress({ nativeEvent: { action: 'marker-press' } });

  expect(onPress).not.toHaveBeenCalled();
});

it('stops redrawing a marker once it has drawn', () => {
  render(renderMarker('Sat'));

  act(() => jest.runAllTimers());

  expect(screen.root.props.tracksViewChanges).toBe(false);
});

it('redraws a marker whose appearance changed', () => {
  render(renderMarker('Sat'));
  act(() => jest.runAllTimers());

  screen.rerender(renderMarker('Now'));

  expect(screen.root.props.tracksViewChanges).toBe(true);
});
