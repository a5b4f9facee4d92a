import { intersection } from 'es-toolkit';
import fc from 'fast-check';

import { getCellIds, getCoveringCellIds, MAX_CELL_IDS_PER_QUERY } from './cells';

const WORLD = { south: -90, north: 90, west: -180, east: 180 };
const CHICAGO = { south: 41.4, north: 42.4, west: -88.1, east: -87.3 };

const points = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});
const margins = fc.integer({ min: -8, max: 8 }).map(exponent => 2 ** exponent);

it('covers every point of the bounds with exactly one cell', () => {
  fc.assert(
    fc.property(points, margins, margins, (point, southWestMargin, northEastMargin) => {
      const cellIds = getCoveringCellIds({
        south: Math.max(WORLD.south, point.lat - southWestMargin),
        north: Math.min(WORLD.north, point.lat + northEastMargin),
        west: Math.max(WORLD.west, point.lng - southWestMargin),
        east: Math.min(WORLD.east, point.lng + northEastMargin),
      });

      expect(intersection(cellIds, getCellIds(point))).toHaveLength(1);
    }),
    { seed: 1, numRuns: 300 }
  );
});

it('covers the world within the limit of one query', () => {
  expect(getCoveringCellIds(WORLD).length).toBeLessThanOrEqual(MAX_CELL_IDS_PER_QUERY);
});

it('excludes a neighboring city from the cells of a metropolitan area', () => {
  const milwaukee = { lat: 43.04, lng: -87.91 };

  expect(intersection(getCoveringCellIds(CHICAGO), getCellIds(milwaukee))).toEqual([]);
});
