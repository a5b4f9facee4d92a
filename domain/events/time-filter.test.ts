import fc from 'fast-check';

import { getStartRange, matchesTimeFilter, TIME_FILTERS } from './time-filter';

const HOUR_MS = 3_600_000;

function buildTiming(start, timeZone = 'UTC') {
  return { startAt: Date.parse(start), endAt: Date.parse(start) + 2 * HOUR_MS, timeZone };
}

it.each([
  ['now', '2027-01-13T11:00Z', true],
  ['now', '2027-01-13T10:00Z', false],
  ['now', '2027-01-13T12:01Z', false],
  ['today', '2027-01-13T23:59Z', true],
  ['today', '2027-01-13T08:00Z', false],
  ['today', '2027-01-14T00:00Z', false],
  ['weekend', '2027-01-15T23:00Z', false],
  ['weekend', '2027-01-16T00:00Z', true],
  ['weekend', '2027-01-17T23:59Z', true],
  ['weekend', '2027-01-23T10:00Z', false],
  ['week', '2027-01-20T12:00Z', true],
  ['week', '2027-01-20T12:01Z', false],
])('on Wednesday noon, %s matches a start at %s: %s', (filter, start, expected) => {
  const now = Date.parse('2027-01-13T12:00Z');

  expect(matchesTimeFilter(buildTiming(start), filter, now)).toBe(expected);
});

it('excludes next Saturday from the weekend on a Sunday', () => {
  const now = Date.parse('2027-01-17T09:00Z');

  expect(matchesTimeFilter(buildTiming('2027-01-23T10:00Z'), 'weekend', now)).toBe(false);
});

it('uses the weekday of the venue', () => {
  const walk = buildTiming('2027-03-05T22:00Z', 'Australia/Brisbane');

  expect(matchesTimeFilter(walk, 'weekend', Date.parse('2027-03-03T12:00-08:00'))).toBe(true);
});

it('starts the weekend range when Saturday begins in the earliest time zone', () => {
  const { minStartAt } = getStartRange('weekend', Date.parse('2027-01-13T12:00Z'));

  expect(minStartAt).toBe(Date.parse('2027-01-16T00:00+14:00'));
});

it('gives a start range that contains every match', () => {
  const instants = fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2028, 0) });
  const hourOffsets = fc.integer({ min: -30, max: 200 });
  const zones = fc.constantFrom(
    'Pacific/Kiritimati',
    'Pacific/Auckland',
    'America/Los_Angeles',
    'Pacific/Pago_Pago'
  );
  const filters = fc.constantFrom(...TIME_FILTERS);

  fc.assert(
    fc.property(instants, hourOffsets, zones, filters, (now, hourOffset, timeZone, filter) => {
      const startAt = now + hourOffset * HOUR_MS;
      fc.pre(matchesTimeFilter({ startAt, endAt: startAt + 24 * HOUR_MS, timeZone }, filter, now));
      const { minStartAt, maxStartAt } = getStartRange(filter, now);

      expect(startAt >= minStartAt && startAt <= maxStartAt).toBe(true);
    }),
    { seed: 1, numRuns: 1000 }
  );
});
