import fc from 'fast-check';

import { getBoundsAround, isInBounds } from './bounds';
import { getDistanceM, wrapLongitude } from './coordinates';
import { getTileId, getTileIds } from './tiles';

const centers = fc.record({
  lat: fc.double({ min: -70, max: 70, noNaN: true }),
  lng: fc.oneof(fc.double({ min: -180, max: 180, noNaN: true }), fc.constantFrom(179.99, -179.99)),
});
const offsets = fc.double({ min: -0.04, max: 0.04, noNaN: true });

it('lists the tile of every point within the radius, across the antimeridian too', () => {
  fc.assert(
    fc.property(centers, offsets, offsets, (center, latOffset, lngOffset) => {
      const point = { lat: center.lat + latOffset, lng: wrapLongitude(center.lng + lngOffset) };
      fc.pre(getDistanceM(center, point) < 4990);

      expect(getTileIds(getBoundsAround(center, 5000))).toContain(getTileId(point));
    }),
    { seed: 1, numRuns: 500 }
  );
});

it.each([
  [-179.5, true],
  [179.5, true],
  [178, false],
  [-178, false],
])('treats longitude %d as inside bounds across the antimeridian: %s', (lng, expected) => {
  expect(isInBounds({ lat: 0, lng }, { south: -1, north: 1, west: 179, east: 181 })).toBe(expected);
});
