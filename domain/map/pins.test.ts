import { range, sumBy } from 'es-toolkit';

import { buildEvent, buildPlace } from '@/dev/builders';

import { arePinsEqual, getPins, MAX_PIN_COUNT } from './pins';

const CENTER = { lat: 41.9, lng: -87.6 };
const REGION = { ...CENTER, latDelta: 0.2, lngDelta: 0.1 };
const GRID = range(1600).map(index =>
  buildPlace({
    lat: 41.81 + Math.floor(index / 40) * 0.0045,
    lng: -87.645 + (index % 40) * 0.00225,
  })
);

function getPlacePins(places, region = REGION, viewportWidthPx = 390) {
  return getPins({ events: [], places }, region, viewportWidthPx);
}

it('groups the items of one coordinate without calling them a cluster', () => {
  const events = [buildEvent(CENTER), buildEvent(CENTER), buildEvent(CENTER)];
  const places = [buildPlace(CENTER)];

  const pins = getPins({ events, places }, REGION, 390);

  expect(pins).toMatchObject([{ isCluster: false, items: [...events, ...places] }]);
});

it('represents a cluster by its soonest event', () => {
  const soonest = buildEvent({ ...CENTER, lat: 41.901 });

  const pins = getPins({ events: [soonest, buildEvent(CENTER)], places: [] }, REGION, 390);

  expect(pins).toMatchObject([{ isCluster: true, firstItem: soonest }]);
});

it('gives an event its own pin among clustered places', () => {
  const event = buildEvent(CENTER);

  const pins = getPins({ events: [event], places: GRID }, REGION, 390);

  expect(pins).toContainEqual(expect.objectContaining({ isCluster: false, items: [event] }));
});

it('moves a cluster of places out from under the pin of an event', () => {
  const places = [CENTER, { ...CENTER, lat: 41.901 }].map(point => buildPlace(point));

  const [eventPin, placePin] = getPins({ events: [buildEvent(CENTER)], places }, REGION, 390);

  expect((Math.abs(placePin.lng - eventPin.lng) / REGION.lngDelta) * 390).toBeGreaterThan(36);
});

it('limits the pin count on a large screen', () => {
  const events = GRID.map(({ lat, lng }) => buildEvent({ lat, lng: lng + 0.001 }));

  expect(getPins({ events, places: GRID }, REGION, 1000).length).toBeLessThanOrEqual(MAX_PIN_COUNT);
});

it('counts every item in view exactly once', () => {
  expect(sumBy(getPlacePins(GRID), pin => pin.items.length)).toBe(GRID.length);
});

it('returns an equal pin after a pan', () => {
  const places = [buildPlace(CENTER), buildPlace({ ...CENTER, lat: 41.905 })];
  const [pin] = getPlacePins(places);

  const [pannedPin] = getPlacePins(places, { ...REGION, lat: 41.91 });

  expect(arePinsEqual(pin, pannedPin)).toBe(true);
});

it('finds pins on both sides of the antimeridian', () => {
  const places = [179.9, -179.9].map(lng => buildPlace({ lat: -17, lng }));

  expect(getPlacePins(places, { lat: -17, lng: 180, latDelta: 1, lngDelta: 0.5 })).toHaveLength(2);
});
