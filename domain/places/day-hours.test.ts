import { getWeekdayIndexes, serializeDayHours } from './day-hours';
import { parseDayHours } from './opening-hours';

it.each(['', '09:00-12:30,14:00-18:00', '18:00-02:00', '16:00-24:00', '00:00-24:00'])(
  'serializes the parsed form of %j to the same text',
  dayHours => {
    expect(serializeDayHours(parseDayHours(dayHours))).toBe(dayHours);
  }
);

it('sorts intervals by their start', () => {
  expect(serializeDayHours(parseDayHours('14:00-18:00,09:00-12:00'))).toBe(
    '09:00-12:00,14:00-18:00'
  );
});

it('starts the week on the given day', () => {
  expect(getWeekdayIndexes(6)).toEqual([6, 0, 1, 2, 3, 4, 5]);
});
