import { range } from 'es-toolkit';

import { buildSample, buildStraightWalk } from '@/dev/walk-samples';

import { computeWalkDistance } from './distance';

function buildStandstill(radiusM: number, accuracyM = 5) {
  return range(600).map(index =>
    buildSample(index * 1000, {
      northM: radiusM * Math.sin(index * 7),
      eastM: radiusM * Math.cos(index * 7),
      accuracyM,
    })
  );
}

it('measures a straight walk', () => {
  expect(computeWalkDistance(buildStraightWalk(0, 800))).toBeCloseTo(800);
});

it('returns 0 without samples', () => {
  expect(computeWalkDistance([])).toBe(0);
});

it.each([0, 300])('stays under 20 m for a standstill with (0, 0) at index %d', index => {
  const samples = buildStandstill(3);
  samples[index] = { ...samples[index], lat: 0, lng: 0 };

  expect(computeWalkDistance(samples)).toBeLessThan(20);
});

it('measures the whole walk after a first sample at (0, 0)', () => {
  const samples = [{ ...buildSample(0), lat: 0, lng: 0 }, ...buildStraightWalk(1000, 800)];

  expect(computeWalkDistance(samples)).toBeCloseTo(800);
});

it('ignores a 200 m jump late in a standstill', () => {
  const samples = buildStandstill(3);
  samples[500] = buildSample(500_000, { northM: 200 });

  expect(computeWalkDistance(samples)).toBe(0);
});

it('ignores slow drift of 12 m either way', () => {
  const samples = range(600).map(index =>
    buildSample(index * 1000, { northM: 12 * Math.sin(index / 80) })
  );

  expect(computeWalkDistance(samples)).toBe(0);
});

it('ignores scatter that lies within the reported accuracy', () => {
  expect(computeWalkDistance(buildStandstill(12, 20))).toBe(0);
});

it('ignores the convergence of a poor first position', () => {
  const samples = [buildSample(0, { northM: 45, accuracyM: 48 }), buildSample(10_000)];

  expect(computeWalkDistance(samples)).toBe(0);
});

it('loses no distance to frequent stops', () => {
  const samples = range(21).map(index =>
    buildSample(index * 15_000 + Math.floor((index + 1) / 2) * 120_000, { northM: index * 20 })
  );

  expect(computeWalkDistance(samples)).toBeCloseTo(400);
});

it('does not count a ride in a vehicle', () => {
  const ride = range(300).map(index => buildSample(index * 1000, { northM: index * 14 }));

  expect(computeWalkDistance([...ride, ...buildStraightWalk(300_000, 200, 4200)])).toBeCloseTo(200);
});

it.each([
  ['an accuracy above 50 m', { accuracyM: 65 }],
  ['a negative accuracy', { accuracyM: -1 }],
  ['a NaN latitude', { lat: NaN }],
])('skips a sample with %s', (_name, fields) => {
  const invalid = { ...buildSample(20_000, { northM: 30, eastM: 35 }), ...fields };

  expect(computeWalkDistance([...buildStraightWalk(0, 100), invalid])).toBeCloseTo(100);
});

it('gives the same result for repeated and reversed samples', () => {
  const samples = buildStraightWalk(0, 400);

  expect(computeWalkDistance([...samples, ...samples].reverse())).toBeCloseTo(400);
});
