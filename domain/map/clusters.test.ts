import fc from 'fast-check';

import { clusterPoints } from './clusters';
import { isInBounds } from '../geo/bounds';

/** 390 by 786 px. */
const BOUNDS = { south: 41.825, north: 41.975, west: -87.65, east: -87.55 };
const WORLD_WIDTH_PX = 390 * 3600;

function generatePoints({ south, north, west, east }, count) {
  const ratios = fc.noBias(fc.integer({ min: 0, max: 1_000_000 })).map(value => value / 1_000_000);
  return fc.sample(fc.tuple(ratios, ratios), { seed: 1, numRuns: count }).map(([y, x], index) => ({
    index,
    lat: south + y * (north - south),
    lng: west + x * (east - west),
  }));
}

it.each([1, 50, 3000])('puts each of %i points in view into exactly one cluster', count => {
  const points = generatePoints(BOUNDS, count);

  const clustered = clusterPoints(points, BOUNDS, WORLD_WIDTH_PX).flatMap(({ points }) => points);

  expect(clustered.sort((a, b) => a.index - b.index)).toEqual(points);
});

it('starts each cluster with its earliest point', () => {
  const clusters = clusterPoints(generatePoints(BOUNDS, 500), BOUNDS, WORLD_WIDTH_PX);

  expect(clusters.map(({ points }) => points[0].index)).toEqual(
    clusters.map(({ points }) => Math.min(...points.map(point => point.index)))
  );
});

it('keeps the clusters that stay in view after a pan', () => {
  const points = generatePoints({ south: 41.7, north: 42.1, west: -87.8, east: -87.4 }, 5000);
  const pannedBounds = { ...BOUNDS, west: BOUNDS.west + 0.03, east: BOUNDS.east + 0.03 };
  const remainingClusters = clusterPoints(points, BOUNDS, WORLD_WIDTH_PX).filter(cluster =>
    isInBounds(cluster, pannedBounds)
  );

  expect(clusterPoints(points, pannedBounds, WORLD_WIDTH_PX)).toEqual(
    expect.arrayContaining(remainingClusters)
  );
});
