import { range } from 'es-toolkit';

import { buildEvent } from '@/dev/builders';

import { findObsoleteKeys, getReminderKey, planLocalReminders } from './reminders';
import { HOUR_MS, MINUTE_MS } from '../time/durations';

const NOW = Date.parse('2027-01-16T12:00:00Z');

function createPlan(events, overrides = {}) {
  return planLocalReminders({
    events,
    reminderMinutes: 60,
    previousKeys: [],
    now: NOW,
    ...overrides,
  });
}

it('schedules a reminder reminderMinutes before the start', () => {
  const event = buildEvent({ startAt: NOW + 6 * HOUR_MS });

  expect(createPlan([event]).remindersToSchedule).toMatchObject([{ dueAt: NOW + 5 * HOUR_MS }]);
});

it('schedules the earliest 60 of 70 events', () => {
  const events = range(70).map(index => buildEvent({ startAt: NOW + (index + 2) * HOUR_MS }));

  const { remindersToSchedule } = createPlan([...events].reverse());

  expect(remindersToSchedule.map(({ event }) => event)).toEqual(events.slice(0, 60));
});

it.each([
  { status: 'rejected' },
  { status: 'cancelled' },
  { status: 'removed' },
  { isHidden: true },
  { startAt: NOW },
])('plans nothing for an event with %j', overrides => {
  const event = buildEvent({ startAt: NOW + 6 * HOUR_MS, ...overrides });

  expect(createPlan([event], { previousKeys: [getReminderKey(event)] }).keys).toEqual([]);
});

it('plans nothing when reminderMinutes is 0', () => {
  const event = buildEvent({ startAt: NOW + 6 * HOUR_MS });

  expect(createPlan([event], { reminderMinutes: 0 }).keys).toEqual([]);
});

it('keeps the key of a shown reminder without scheduling it again', () => {
  const event = buildEvent({ startAt: NOW + 59 * MINUTE_MS });
  const previousKeys = [getReminderKey(event)];

  expect(createPlan([event], { previousKeys })).toEqual({
    remindersToSchedule: [],
    keys: previousKeys,
  });
});

it('leaves an overdue reminder that it never scheduled to the server', () => {
  const event = buildEvent({ startAt: NOW + 59 * MINUTE_MS });

  expect(createPlan([event]).keys).toEqual([]);
});

describe('an event in screening', () => {
  const event = buildEvent({ startAt: NOW + 6 * HOUR_MS, status: 'pending' });

  it('keeps its reminder when the start is unchanged', () => {
    const previousKeys = [getReminderKey(event)];

    expect(createPlan([event], { previousKeys }).keys).toEqual(previousKeys);
  });

  it('has no reminder for a new start', () => {
    const previousKeys = [getReminderKey({ ...event, startAt: NOW + 4 * HOUR_MS })];

    expect(createPlan([event], { previousKeys }).keys).toEqual([]);
  });
});

it.each([
  [{ kind: 'cancelled' }, ['1000_series_2']],
  [{ kind: 'on_hold' }, ['1000_series_2']],
  [{ kind: 'rescheduled', reminderKey: '2000_series_2' }, ['1000_series_2']],
  [{ kind: 'rescheduled', reminderKey: '1000_series_2' }, []],
  [{ kind: 'confirmed' }, []],
  [{ kind: 'cancelled', eventId: '2' }, []],
])('finds for the push %j the obsolete keys %j', (overrides, expectedKeys) => {
  const push = { eventId: 'series_2', reminderKey: '1000_series_2', ...overrides };

  expect(findObsoleteKeys(['1000_series', '1000_series_2'], push)).toEqual(expectedKeys);
});
