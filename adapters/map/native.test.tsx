import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { nativeMap } from './native';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Callout: 'Callout',
}));
jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));

const REGION = { lat: 1, lng: 2, latDelta: 0.1, lngDelta: 0.2 };
const NATIVE_REGION = { latitude: 1, longitude: 2, latitudeDelta: 0.1, longitudeDelta: 0.2 };
const INITIAL_REGION = { ...REGION, lat: 50 };

const commands = { animateToRegion: jest.fn(), redraw: jest.fn() };
const renderOptions = { createNodeMock: () => commands };

/** Returns the adapter's handle, and the props through which the native view sends its events. */
function renderMap(props = {}) {
  const ref = createRef();
  render(<nativeMap.View ref={ref} initialRegion={INITIAL_REGION} {...props} />, renderOptions);
  return { handle: ref.current, events: screen.root.props };
}

function renderReadyMap(props) {
  const map = renderMap(props);
  map.events.onMapReady();
  return map;
}

function createMarker(appearanceKey) {
  return (
    <nativeMap.Marker position={REGION} appearanceKey={appearanceKey} accessibilityLabel="Elm Park">
      <View />
    </nativeMap.Marker>
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
});

describe('the camera', () => {
  it('makes a movement that was requested while the map loaded', () => {
    const { handle, events } = renderMap();

    handle.animateToRegion(REGION);
    events.onRegionChangeComplete({ ...NATIVE_REGION, latitude: INITIAL_REGION.lat });
    events.onMapReady();

    expect(commands.animateToRegion.mock.calls).toEqual([[NATIVE_REGION, 0]]);
  });

  it('repeats an unfinished movement when the map is attached again', () => {
    const { handle, events } = renderReadyMap();

    handle.animateToRegion(REGION);
    events.onMapReady();

    expect(commands.animateToRegion).toHaveBeenLastCalledWith(NATIVE_REGION, 0);
  });

  it('does not repeat a finished movement', () => {
    const { handle, events } = renderReadyMap();

    handle.animateToRegion(REGION);
    events.onRegionChangeComplete(NATIVE_REGION);
    events.onMapReady();

    expect(commands.animateToRegion).toHaveBeenCalledTimes(1);
  });

  it('reports the target of a movement without a native event', () => {
    const onRegionChange = jest.fn();

    renderReadyMap({ onRegionChange }).handle.animateToRegion(REGION);

    expect(onRegionChange).toHaveBeenCalledWith(REGION);
  });

  it('moves without animation when the system asks for reduced motion', () => {
    useReducedMotion.mockReturnValue(true);

    renderReadyMap().handle.animateToRegion(REGION);

    expect(commands.animateToRegion).toHaveBeenCalledWith(NATIVE_REGION, 0);
  });

  it('limits a span to the globe', () => {
    renderReadyMap().handle.animateToRegion({ lat: 25, lng: 0, latDelta: 300, lngDelta: 400 });

    expect(commands.animateToRegion.mock.calls[0][0]).toMatchObject({
      latitudeDelta: 130,
      longitudeDelta: 359,
    });
  });

  it('reports a positive span across the antimeridian', () => {
    const onRegionChange = jest.fn();
    const { events } = renderReadyMap({ onRegionChange });

    events.onRegionChangeComplete({ ...NATIVE_REGION, longitude: 180, longitudeDelta: -358 });

    expect(onRegionChange).toHaveBeenCalledWith({ ...REGION, lng: 180, lngDelta: 2 });
  });
});

describe('taps', () => {
  it('does not report a tap on a marker as a tap on the map', () => {
    const onPress = jest.fn();
    const { events } = renderReadyMap({ onPress });

    events.onMarkerPress();
    jest.advanceTimersByTime(350);
    events.onPress();

    expect(onPress).not.toHaveBeenCalled();
  });

  it('reports a later tap on the map', () => {
    const onPress = jest.fn();
    const { events } = renderReadyMap({ onPress });

    events.onMarkerPress();
    jest.advanceTimersByTime(1000);
    events.onPress();

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

describe('a marker', () => {
  beforeEach(() => {
    render(createMarker('Sat'), renderOptions);
    commands.redraw.mockClear();
  });

  it('gives screen readers its label as the title', () => {
    expect(screen.root.props.title).toBe('Elm Park');
  });

  it('replaces the default callout, which would show the title', () => {
    expect(screen.root.findByType('Callout').props.tooltip).toBe(true);
  });

  it('is redrawn when its appearance changes', () => {
    screen.rerender(createMarker('Now'));

    expect(commands.redraw).toHaveBeenCalledTimes(1);
  });

  it('is not redrawn by a render with the same appearance', () => {
    screen.rerender(createMarker('Sat'));

    expect(commands.redraw).not.toHaveBeenCalled();
  });
});
