import { createActiveWalk } from './active-walk';
import { computeStreak, updateQualifyingDates } from './streak';

function buildWalks(...localDates: string[]) {
  return localDates.map(localDate => ({ localDate, durationSec: 300 }));
}

it.each([
  ['no walks', [], 0, 0],
  ['a run that reaches today', ['2027-01-09', '2027-01-10'], 2, 2],
  ['a run that reaches yesterday', ['2027-01-08', '2027-01-09'], 2, 2],
  ['a missed day', ['2027-01-07', '2027-01-08'], 0, 2],
  ['a longer run across a year', ['2027-01-10', '2026-12-31', '2027-01-01', '2026-12-30'], 1, 3],
  ['two walks in a day', ['2027-01-10', '2027-01-10'], 1, 1],
  ['a date far in the future', ['2027-06-01'], 0, 1],
])('counts %s', (_name, dates, currentDayCount, bestDayCount) => {
  expect(computeStreak(buildWalks(...dates), '2027-01-10')).toEqual({
    currentDayCount,
    bestDayCount,
  });
});

it('does not count a day with two 3-minute walks', () => {
  const walk = { localDate: '2027-01-10', durationSec: 180 };

  expect(computeStreak([walk, walk], '2027-01-10').currentDayCount).toBe(0);
});

it('counts New York walks across a clock change when Los Angeles is a day behind', () => {
  const starts = ['2027-03-13T23:55-05:00', '2027-03-14T12:00-04:00', '2027-03-15T00:15-04:00'];
  const fields = { id: 'walk', userId: 'member', petIds: [] };
  const dates = starts.map(
    start => createActiveWalk(fields, Date.parse(start), 'America/New_York').localDate
  );

  expect(computeStreak(buildWalks(...dates), '2027-03-14').currentDayCount).toBe(3);
});

describe('updateQualifyingDates', () => {
  const [monday, tuesday] = buildWalks('2027-01-04', '2027-01-05');

  it('keeps a date that another walk shares', () => {
    expect(updateQualifyingDates(['2027-01-04', '2027-01-04'], monday, null)).toEqual([
      '2027-01-04',
    ]);
  });

  it('moves the date of a moved walk', () => {
    expect(updateQualifyingDates(['2027-01-04'], monday, tuesday)).toEqual(['2027-01-05']);
  });

  it('removes the date of a walk shortened to 299 s', () => {
    const shortened = { ...monday, durationSec: 299 };

    expect(updateQualifyingDates(['2027-01-04'], monday, shortened)).toEqual([]);
  });

  it('keeps the date when a short walk is deleted', () => {
    const short = { ...monday, durationSec: 60 };

    expect(updateQualifyingDates(['2027-01-04'], short, null)).toEqual(['2027-01-04']);
  });
});
