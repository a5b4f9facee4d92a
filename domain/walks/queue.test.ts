import { applyChanges, mergeQualifyingDates } from './queue';
import { getRecentWeeks, getWeekStart, groupByWeek } from './weeks';
import { toEpochDay } from '../time/local-time';

const walk = {
  id: 'walk',
  userId: 'member',
  petIds: [],
  startedAt: 0,
  localDate: '2027-01-10',
  durationSec: 600,
  distanceM: 800,
};
const change = { walk, isDeleted: false, syncedWalk: walk, refusalReason: null };

it('shows a queued edit in place of the synced walk', () => {
  const edit = { ...change, walk: { ...walk, distanceM: 900 } };

  expect(applyChanges([walk], [edit])).toMatchObject([{ distanceM: 900 }]);
});

it('hides a walk whose deletion is queued', () => {
  expect(applyChanges([walk], [{ ...change, isDeleted: true }])).toEqual([]);
});

it('shows a walk whose deletion was refused', () => {
  const refused = { ...change, isDeleted: true, refusalReason: 'not_allowed' };

  expect(applyChanges([walk], [refused])).toHaveLength(1);
});

it('takes the date of a queued deletion out of the streak', () => {
  expect(mergeQualifyingDates(['2027-01-10'], [{ ...change, isDeleted: true }], [])).toEqual([]);
});

it.each([
  [0, '2027-01-04'],
  [6, '2027-01-10'],
])('starts the week of a Sunday at weekday %d on %s', (firstWeekdayIndex, expected) => {
  expect(getWeekStart(toEpochDay('2027-01-10'), firstWeekdayIndex)).toBe(toEpochDay(expected));
});

it('totals each recent week, empty ones included', () => {
  const weeks = groupByWeek([walk, walk, { ...walk, localDate: '2026-12-27' }], 0);

  const totals = getRecentWeeks(weeks, toEpochDay('2027-01-04')).map(week => week.durationSec);

  expect(totals).toEqual([0, 0, 0, 600, 0, 1200]);
});
