import { range, sumBy } from 'es-toolkit';

import { buildEvent, buildPlace } from '@/dev/builders';

import { createPinIndex, MAX_PIN_COUNT } from './pins';

const CENTER = { lat: 41.9, lng: -87.6 };
const REGION = { ...CENTER, latDelta: 0.2, lngDelta: 0.1 };
const GRID = range(1600).map(index =>
  buildPlace({
    lat: 41.81 + Math.floor(index / 40) * 0.0045,
    lng: -87.645 + (index % 40) * 0.00225,
  })
);

it('groups the items of one coordinate without calling them a cluster', () => {
  const items = [buildEvent(CENTER), buildEvent(CENTER), buildEvent(CENTER), buildPlace(CENTER)];

  const [pin] = createPinIndex(items).getPins(REGION, 390);

  expect({ isCluster: pin.isCluster, items: pin.getItems() }).toEqual({ isCluster: false, items });
});

it('represents a cluster by its soonest event', () => {
  const soonest = buildEvent({ ...CENTER, lat: 41.901 });

  const pins = createPinIndex([soonest, buildEvent(CENTER), buildPlace(CENTER)]).getPins(
    REGION,
    390
  );

  expect(pins).toMatchObject([{ isCluster: true, count: 3, firstItem: soonest }]);
});

it('limits the pin count on a large screen', () => {
  expect(createPinIndex(GRID).getPins(REGION, 1000).length).toBeLessThanOrEqual(MAX_PIN_COUNT);
});

it('counts every item in view exactly once', () => {
  expect(sumBy(createPinIndex(GRID).getPins(REGION, 390), pin => pin.count)).toBe(GRID.length);
});

it('returns the same pin object after a pan', () => {
  const index = createPinIndex([buildPlace(CENTER)]);

  expect(index.getPins({ ...REGION, lat: 41.91 }, 390)[0]).toBe(index.getPins(REGION, 390)[0]);
});

it('finds pins on both sides of the antimeridian', () => {
  const items = [179.9, -179.9].map(lng => buildPlace({ lat: -17, lng }));

  expect(
    createPinIndex(items).getPins({ lat: -17, lng: 180, latDelta: 1, lngDelta: 0.5 }, 390)
  ).toHaveLength(2);
});
