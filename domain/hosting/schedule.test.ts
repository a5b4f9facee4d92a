import { getEventDraft } from './draft';
import { addMinutes, resolveEditedTiming, resolveOccurrences } from './schedule';
import { buildEvent } from '../../dev/builders';
import { toEpochDay } from '../time/local-time';

const LONDON = { lat: 51.51, lng: -0.13 };
const NEW_YORK = { lat: 40.71, lng: -74.01 };
const NOW = Date.parse('2027-03-01T12:00Z');

function parseLocalTime(text) {
  const [date, hour, minute] = text.split(/[ :]/);
  return { epochDay: toEpochDay(date), minuteOfDay: Number(hour) * 60 + Number(minute) };
}

function buildSchedule(pin, startText, durationMinutes = 60) {
  const start = parseLocalTime(startText);
  return { pin, start, end: addMinutes(start, durationMinutes) };
}

function getStartTexts(timings) {
  return timings.map(({ startAt }) => new Date(startAt).toISOString());
}

describe('resolveOccurrences', () => {
  it('uses the offset of the event date, not of today', () => {
    const now = Date.parse('2027-03-20T12:00Z');

    const timings = resolveOccurrences(buildSchedule(LONDON, '2027-04-03 10:00'), 1, now);

    expect(getStartTexts(timings)).toEqual(['2027-04-03T09:00:00.000Z']);
  });

  it('keeps the local time of a series across a clock change', () => {
    const timings = resolveOccurrences(buildSchedule(NEW_YORK, '2027-03-13 09:00'), 2, NOW);

    expect(getStartTexts(timings)).toEqual([
      '2027-03-13T14:00:00.000Z',
      '2027-03-20T13:00:00.000Z',
    ]);
  });

  it('accepts a duration of exactly 24 hours', () => {
    const schedule = buildSchedule(LONDON, '2027-03-05 10:00', 1440);

    expect(resolveOccurrences(schedule, 1, NOW)).toHaveLength(1);
  });

  it.each([
    ['2027-03-14 02:30', 60, 1, 'start', 'time_skipped'],
    ['2027-03-14 01:30', 60, 1, 'end', 'time_skipped'],
    ['2027-03-05 10:00', -60, 1, 'end', 'end_before_start'],
    ['2027-03-05 10:00', 0, 1, 'end', 'end_before_start'],
    ['2027-03-05 10:00', 1441, 1, 'end', 'event_too_long'],
    ['2027-03-01 06:59', 60, 1, 'start', 'start_in_past'],
    ['2027-08-28 08:01', 60, 1, 'start', 'start_too_late'],
    ['2027-08-20 10:00', 60, 3, 'occurrenceCount', 'series_too_long'],
    ['2027-03-07 02:30', 60, 2, 'occurrenceCount', 'series_time_skipped'],
  ])('refuses %s for %i min, %i times, on %s with %s', (start, minutes, count, field, reason) => {
    const schedule = buildSchedule(NEW_YORK, start, minutes);

    expect(() => resolveOccurrences(schedule, count, NOW)).toThrow(
      expect.objectContaining({ field, reason })
    );
  });
});

describe('resolveEditedTiming', () => {
  const runningEvent = buildEvent({ ...LONDON, startAt: Date.parse('2027-03-01T11:00Z') });
  const draft = getEventDraft(runningEvent);

  it('extends an event that has started', () => {
    const timing = resolveEditedTiming(
      runningEvent,
      { ...draft, end: addMinutes(draft.end, 30) },
      NOW
    );

    expect(timing.endAt).toBe(Date.parse('2027-03-01T13:30Z'));
  });

  it('refuses an end in the past', () => {
    const end = parseLocalTime('2027-03-01 11:30');

    expect(() => resolveEditedTiming(runningEvent, { ...draft, end }, NOW)).toThrow(
      expect.objectContaining({ reason: 'end_in_past' })
    );
  });

  it('reads the same local time in the zone of a moved pin', () => {
    const timing = resolveEditedTiming(runningEvent, { ...draft, pin: NEW_YORK }, NOW);

    expect(timing).toMatchObject({
      startAt: Date.parse('2027-03-01T16:00Z'),
      timeZone: 'America/New_York',
    });
  });
});
