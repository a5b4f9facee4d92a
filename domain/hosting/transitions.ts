import { AppError } from '../core/errors';
import type { EventStatus, PetEvent } from '../events/schemas';
import { hasEventEnded } from '../events/time-filter';

/** `reschedule` is an edit of the time or the pin; `edit` is any other. */
export type EventAction = 'edit' | 'reschedule' | 'cancel' | 'approve' | 'reject' | 'remove';

/** The status that each action leads to. An action that is absent is refused. */
const TRANSITIONS: Record<EventStatus, Partial<Record<EventAction, EventStatus>>> = {
  pending: {
    edit: 'pending',
    reschedule: 'pending',
    cancel: 'cancelled',
    approve: 'live',
    reject: 'rejected',
    remove: 'removed',
  },
  live: {
    edit: 'live',
    reschedule: 'pending',
    cancel: 'cancelled',
    approve: 'live',
    remove: 'removed',
  },
  rejected: { edit: 'pending', reschedule: 'pending', cancel: 'cancelled', remove: 'removed' },
  cancelled: { remove: 'removed' },
  removed: {},
};

/** An ended event is its attendees' history, so its host can no longer change it. */
const HOST_ACTIONS: EventAction[] = ['edit', 'reschedule', 'cancel'];

type EventState = Pick<PetEvent, 'id' | 'status' | 'endAt'>;

function findNextStatus(event: EventState, action: EventAction, now: number): EventStatus | null {
  if (HOST_ACTIONS.includes(action) && hasEventEnded(event, now)) return null;
  return TRANSITIONS[event.status][action] ?? null;
}

export function canApplyAction(event: EventState, action: EventAction, now: number): boolean {
  return findNextStatus(event, action, now) !== null;
}

/** Throws `event_closed` when `action` is not allowed. */
export function getNextStatus(event: EventState, action: EventAction, now: number): EventStatus {
  const status = findNextStatus(event, action, now);
  if (status) return status;
  throw new AppError(
    'event_closed',
    `Action ${action} is not allowed for event ${event.id} with status ${event.status} and endAt ${event.endAt}`
  );
}
