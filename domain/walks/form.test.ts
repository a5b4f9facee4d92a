import { createWalkFormSchema, toFormValues } from './form';
import { toEpochDay } from '../time/local-time';

const NOW = Date.parse('2027-03-15T12:00-04:00');
const TODAY = toEpochDay('2027-03-15');

function parseForm(values, context = {}) {
  const schema = createWalkFormSchema({
    timeZone: 'America/New_York',
    usesMiles: false,
    getNow: () => NOW,
    ...context,
  });
  return schema.safeParse({ minutes: '30', distance: '', start: null, petIds: [], ...values });
}

it.each([
  ['2,5', 2500],
  ['2.5', 2500],
  [' 2.5 ', 2500],
  [',5', 500],
  ['２．５', 2500],
  ['', 0],
])('reads the distance "%s" as %d m', (distance, expected) => {
  expect(parseForm({ distance }).data?.distanceM).toBe(expected);
});

it('reads the distance in miles on a device that uses them', () => {
  expect(parseForm({ distance: '2,5' }, { usesMiles: true }).data?.distanceM).toBe(4023);
});

it('starts a new walk its duration ago unless a start is picked', () => {
  expect(parseForm({ minutes: '45' }).data?.startedAt).toBe(NOW - 45 * 60_000);
});

it.each([
  [{ minutes: '' }, 'walk_duration_invalid'],
  [{ minutes: '0' }, 'walk_duration_invalid'],
  [{ minutes: '1441' }, 'walk_duration_invalid'],
  [{ distance: '-1' }, 'walk_distance_invalid'],
  [{ distance: '1,2,3' }, 'walk_distance_invalid'],
  [{ distance: '301' }, 'walk_distance_too_long'],
  [{ start: { epochDay: TODAY, minuteOfDay: 11 * 60 + 45 } }, 'walk_in_future'],
  [{ start: { epochDay: TODAY - 1, minuteOfDay: 2 * 60 + 30 } }, 'walk_time_skipped'],
])('rejects %j with %s', (values, reason) => {
  expect(parseForm(values).error?.issues).toMatchObject([{ params: { reason } }]);
});

it('keeps the exact figures and the date of a walk edited in another zone', () => {
  const fields = {
    petIds: [],
    startedAt: Date.parse('2027-03-10T07:00:31+09:00'),
    localDate: '2027-03-10',
    durationSec: 1234,
    distanceM: 1567,
  };
  const original = { id: 'walk', userId: 'member', ...fields };

  expect(parseForm(toFormValues(original, false), { original }).data).toEqual(fields);
});
