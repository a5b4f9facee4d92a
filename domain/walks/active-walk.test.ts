import { range } from 'es-toolkit';

import { buildSample, buildStraightWalk } from '@/dev/walk-samples';

import {
  addSamples,
  completeWalk,
  createActiveWalk,
  findFinalStop,
  getElapsedMs,
  pauseWalk,
  resumeWalk,
} from './active-walk';
import { computeWalkDistance } from './distance';
import { findEndError } from './form';
import { MAX_ROUTE_POINT_COUNT, simplifyRoute } from './route';
import { HOUR_MS, MINUTE_MS } from '../time/durations';

const walk = createActiveWalk({ id: 'walk', userId: 'member', petIds: [] }, 0, 'UTC');

it('leaves a pause out of the elapsed time', () => {
  const resumed = resumeWalk(pauseWalk(walk, 10 * MINUTE_MS), 25 * MINUTE_MS);

  expect(getElapsedMs(resumed, 30 * MINUTE_MS)).toBe(15 * MINUTE_MS);
});

it('leaves movement during a pause out of the distance', () => {
  const paused = pauseWalk(addSamples(walk, buildStraightWalk(0, 200), 0), 5 * MINUTE_MS);

  const resumed = addSamples(resumeWalk(paused, HOUR_MS), buildStraightWalk(HOUR_MS, 100, 900), 0);

  expect(resumed.odometer.distanceM).toBeCloseTo(300);
});

it('ignores a cached position from before the start', () => {
  const samples = [buildSample(-HOUR_MS, { northM: -900 }), ...buildStraightWalk(0, 100)];

  expect(addSamples(walk, samples, 0).odometer.distanceM).toBeCloseTo(100);
});

it('shows the same distance live as computeWalkDistance', () => {
  const samples = range(500).map(index =>
    buildSample(index * 1000, { northM: index * 1.3, eastM: 40 * Math.sin(index / 30) })
  );

  const live = samples.reduce((current, sample) => addSamples(current, [sample], 0), walk);

  expect(live.odometer.distanceM).toBe(computeWalkDistance(samples));
});

it('keeps a first sample at (0, 0) off the route', () => {
  const samples = [{ ...buildSample(0), lat: 0, lng: 0 }, ...buildStraightWalk(1000, 40)];

  expect(addSamples(walk, samples, 0).routeTail.map(point => point.lat > 41)).toEqual([
    true,
    true,
    true,
  ]);
});

it('stops recording after 24 hours', () => {
  expect(addSamples(walk, [], 25 * HOUR_MS).status).toBe('interrupted');
});

describe('a walk left running', () => {
  const errand = buildStraightWalk(4 * HOUR_MS, 400, 800);
  const forgotten = addSamples(walk, [...buildStraightWalk(0, 800), ...errand], 5 * HOUR_MS);

  it('suggests the start of the first long stop as its end', () => {
    expect(findFinalStop(forgotten, forgotten.routeTail, 5 * HOUR_MS)).toBe(10 * MINUTE_MS);
  });

  it('does not take a pause for the end', () => {
    const paused = resumeWalk(pauseWalk(forgotten, 11 * MINUTE_MS), 4 * HOUR_MS);

    expect(findFinalStop(paused, paused.routeTail, 4 * HOUR_MS + 6 * MINUTE_MS)).toBeNull();
  });

  it('drops the time and distance after the chosen end', () => {
    expect(completeWalk(forgotten, forgotten.routeTail, 10 * MINUTE_MS).walk).toMatchObject({
      durationSec: 600,
      distanceM: 800,
    });
  });

  it.each([
    [-1, 'walk_end_before_start'],
    [25, 'walk_too_long'],
    [31, 'walk_in_future'],
    [2, null],
  ])('checks an end at hour %d of 30', (hour, expected) => {
    expect(findEndError(forgotten, hour * HOUR_MS, 30 * HOUR_MS)).toBe(expected);
  });
});

describe('simplifyRoute', () => {
  it('reduces a straight line to its ends', () => {
    expect(simplifyRoute(buildStraightWalk(0, 800))).toHaveLength(2);
  });

  it('fits a long, winding route into the point limit', () => {
    const route = range(5000).map(index =>
      buildSample(0, { northM: index * 10, eastM: 60 * Math.sin(index / 4) })
    );

    expect(simplifyRoute(route).length).toBeLessThanOrEqual(MAX_ROUTE_POINT_COUNT);
  });
});
