import { formatEventStart, formatEventTimeRange, getTimeBadge } from './event-time';

const HOUR_MS = 3_600_000;
const LOS_ANGELES_DEVICE = {
  now: Date.parse('2027-03-03T12:00-08:00'),
  timeZone: 'America/Los_Angeles',
  uses24HourClock: false,
};

function buildTiming(start, timeZone = 'America/Los_Angeles') {
  return { startAt: Date.parse(start), endAt: Date.parse(start) + 2 * HOUR_MS, timeZone };
}

it.each([
  ['2027-03-03T09:00-08:00', 'Past'],
  ['2027-03-03T11:00-08:00', 'Now'],
  ['2027-03-03T18:00-08:00', 'Today 6pm'],
  ['2027-03-04T00:00-08:00', 'Thu'],
  ['2027-03-09T23:00-08:00', 'Tue'],
  ['2027-03-10T08:00-08:00', '10 Mar'],
])('labels a start at %s as %s', (start, expected) => {
  expect(getTimeBadge(buildTiming(start), LOS_ANGELES_DEVICE).text).toBe(expected);
});

it.each([
  ['2027-02-20T09:00-08:00', 'Ended · 20 Feb'],
  ['2027-03-04T09:00-08:00', 'Tomorrow 9am'],
  ['2027-03-09T09:00-08:00', 'Tue 9am'],
  ['2027-03-10T09:00-08:00', 'Wed 10 Mar 9am'],
])('describes a start at %s on a card as %s', (start, expected) => {
  expect(formatEventStart(buildTiming(start), LOS_ANGELES_DEVICE)).toBe(expected);
});

it('labels an event with the weekday of its venue', () => {
  const walk = buildTiming('2027-03-05T22:00Z', 'Australia/Brisbane');

  expect(getTimeBadge(walk, LOS_ANGELES_DEVICE).text).toBe('Sat');
});

it('follows a 24-hour clock', () => {
  const device = { ...LOS_ANGELES_DEVICE, uses24HourClock: true };

  expect(getTimeBadge(buildTiming('2027-03-03T18:00-08:00'), device).text).toBe('Today 18:00');
});

it('names the zone when the device is in another', () => {
  const walk = buildTiming('2027-03-05T22:00Z', 'Australia/Brisbane');

  expect(formatEventTimeRange(walk, LOS_ANGELES_DEVICE)).toBe('8am to 10am · Brisbane time');
});
