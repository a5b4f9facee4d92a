import { TZDate } from '@date-fns/tz';
import fc from 'fast-check';

import { getWeekdayIndex, toEpochDay, toInstant, toLocalDate, toLocalTime } from './local-time';

it('agrees with an uncached conversion in any zone', () => {
  const zones = fc.constantFrom('America/Chicago', 'Australia/Lord_Howe', 'Asia/Kathmandu');
  const instants = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2029, 0) });

  fc.assert(
    fc.property(instants, zones, (instant, timeZone) => {
      const expected = new TZDate(instant, timeZone).toISOString();
      const { epochDay, minuteOfDay } = toLocalTime(instant, timeZone);

      expect(toLocalDate(epochDay)).toBe(expected.slice(0, 10));
      expect(minuteOfDay).toBe(
        Number(expected.slice(11, 13)) * 60 + Number(expected.slice(14, 16))
      );
    }),
    { seed: 1, numRuns: 1000 }
  );
});

it.each([
  ['Europe/London', '2027-04-03', 600, Date.parse('2027-04-03T09:00Z')],
  ['America/New_York', '2027-03-14', 150, null],
  ['America/New_York', '2027-11-07', 90, Date.parse('2027-11-07T05:30Z')],
])('converts %s %s minute %d to an instant', (timeZone, localDate, minuteOfDay, expected) => {
  expect(toInstant({ epochDay: toEpochDay(localDate), minuteOfDay }, timeZone)).toBe(expected);
});

it('numbers Monday as weekday 0', () => {
  expect(getWeekdayIndex(toEpochDay('2027-01-11'))).toBe(0);
});
