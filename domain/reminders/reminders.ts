import { sortBy } from 'es-toolkit';

import type { PetEvent } from '../events/schemas';
import type { NotificationData } from '../notifications/schemas';
import { MINUTE_MS } from '../time/durations';

/** The lead times that Settings offers besides 0 (off), and at which the server looks for RSVPs. */
export const REMINDER_LEAD_MINUTES = [15, 30, 60, 120, 1440] as const;

/** iOS keeps only 64 local notifications. The server pushes the later ones. */
const MAX_LOCAL_REMINDER_COUNT = 60;

/** The rules' limit for an entry of `localReminders`. */
const MAX_KEY_LENGTH = 200;

interface Reminder {
  key: string;
  event: PetEvent;
  dueAt: number;
}

/** Includes `startAt`, so a reminder for an earlier start time does not match. */
export function getReminderKey({ id, startAt }: Pick<PetEvent, 'id' | 'startAt'>): string {
  return `${startAt}_${id}`.slice(0, MAX_KEY_LENGTH);
}

/**
 * The keys among `keys` that a push makes wrong. The device cancels them and the server removes
 * them from the device's record, so the two agree without a request from the device.
 */
export function findObsoleteKeys(
  keys: string[],
  { kind, eventId, reminderKey }: NotificationData
): string[] {
  const eventKeys = keys.filter(key => key.slice(key.indexOf('_') + 1) === eventId);
  if (kind === 'cancelled' || kind === 'on_hold') return eventKeys;
  return kind === 'rescheduled' ? eventKeys.filter(key => key !== reminderKey) : [];
}

/** Null when reminders are off, or `event` is not live or has started. */
export function getReminder(
  event: PetEvent,
  reminderMinutes: number,
  now: number
): Reminder | null {
  const isUpcoming = event.status === 'live' && !event.isHidden && event.startAt > now;
  if (!isUpcoming || reminderMinutes === 0) return null;
  return { key: getReminderKey(event), event, dueAt: event.startAt - reminderMinutes * MINUTE_MS };
}

interface LocalReminderInput {
  /** The events that the member is going to. */
  events: PetEvent[];
  reminderMinutes: number;
  /** The `keys` of the previous plan. */
  previousKeys: string[];
  now: number;
}

interface LocalReminderPlan {
  remindersToSchedule: Reminder[];
  /** Every reminder that this device covers. A scheduled one that is not listed is obsolete. */
  keys: string[];
}

export function planLocalReminders({
  events,
  reminderMinutes,
  previousKeys,
  now,
}: LocalReminderInput): LocalReminderPlan {
  function findReminder(event: PetEvent): Reminder | null {
    // While a moved pin is screened, the reminder stays. Cancelling it would lose it whenever the
    // device then fails to update its record, since the approval leaves the key unchanged.
    const isKept = event.status === 'pending' && previousKeys.includes(getReminderKey(event));
    return getReminder(isKept ? { ...event, status: 'live' } : event, reminderMinutes, now);
  }

  const reminders = sortBy(events, ['startAt'])
    .flatMap(event => findReminder(event) ?? [])
    // A reminder that was shown stays listed until its event starts, or the server would repeat it.
    .filter(({ key, dueAt }) => dueAt > now || previousKeys.includes(key))
    .slice(0, MAX_LOCAL_REMINDER_COUNT);
  return {
    remindersToSchedule: reminders.filter(({ dueAt }) => dueAt > now),
    keys: reminders.map(({ key }) => key),
  };
}
