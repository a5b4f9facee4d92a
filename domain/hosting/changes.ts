import { isEqual } from 'es-toolkit';

import { hasPinMoved } from './pin';
import type { DraftSchedule } from './schedule';
import type { EventContent } from '../events/schemas';
import { toLocalTime } from '../time/local-time';

const PLAIN_FIELDS = ['title', 'type', 'description', 'meetingPoint', 'capacity'] as const;

export type EventChange = 'time' | 'pin' | (typeof PLAIN_FIELDS)[number];

export function listChanges(before: EventContent, after: EventContent): EventChange[] {
  const changes: EventChange[] = [];
  if (before.startAt !== after.startAt || before.endAt !== after.endAt) changes.push('time');
  if (hasPinMoved(before, after)) changes.push('pin');
  return [...changes, ...PLAIN_FIELDS.filter(field => before[field] !== after[field])];
}

/** True when `draft` changes the time or the pin of `event`. */
export function isReschedule(event: EventContent, { pin, start, end }: DraftSchedule): boolean {
  return (
    hasPinMoved(event, pin) ||
    !isEqual(start, toLocalTime(event.startAt, event.timeZone)) ||
    !isEqual(end, toLocalTime(event.endAt, event.timeZone))
  );
}
