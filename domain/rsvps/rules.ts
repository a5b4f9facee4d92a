import type { RsvpState } from './schemas';
import { AppError } from '../core/errors';
import { isEventFull } from '../events/capacity';
import type { PetEvent } from '../events/schemas';
import { hasEventEnded } from '../events/time-filter';

/** Null stands for "None". */
export interface RsvpChange {
  userId: string;
  previousState: RsvpState | null;
  nextState: RsvpState | null;
}

type RsvpCounts = Pick<PetEvent, 'goingCount' | 'interestedCount'>;

export function isOpenForRsvps(event: PetEvent, now: number): boolean {
  return event.status === 'live' && !event.isHidden && !hasEventEnded(event, now);
}

/** Throws the reason why `change` is refused. Keeping or withdrawing an RSVP is always allowed. */
export function assertRsvpChange(event: PetEvent, change: RsvpChange, now: number): void {
  const { userId, previousState, nextState } = change;
  if (nextState === null || nextState === previousState) return;
  const { id, status, isHidden, endAt, goingCount, capacity } = event;

  if (event.hostId === userId) {
    throw new AppError('rsvp_by_host', `User ${userId} is the host of event ${id}`);
  }
  if (hasEventEnded(event, now)) {
    throw new AppError('rsvp_after_end', `endAt ${endAt} of event ${id} is not after ${now}`);
  }
  if (!isOpenForRsvps(event, now)) {
    throw new AppError('rsvps_closed', `Event ${id} has status ${status}, isHidden ${isHidden}`);
  }
  if (nextState === 'going' && isEventFull(event)) {
    throw new AppError(
      'event_full',
      `goingCount ${goingCount} has reached capacity ${capacity} for event ${id}`
    );
  }
}

export function computeRsvpCounts(counts: RsvpCounts, change: RsvpChange): RsvpCounts {
  function computeDelta(state: RsvpState): number {
    return Number(change.nextState === state) - Number(change.previousState === state);
  }
  return {
    goingCount: Math.max(0, counts.goingCount + computeDelta('going')),
    interestedCount: Math.max(0, counts.interestedCount + computeDelta('interested')),
  };
}

/** True when `change` frees a spot that another member can still take. */
export function opensSpot(event: PetEvent, change: RsvpChange, now: number): boolean {
  const changedEvent = { ...event, ...computeRsvpCounts(event, change) };
  return isOpenForRsvps(event, now) && isEventFull(event) && !isEventFull(changedEvent);
}

/** A member attended a live event that they hosted or were Going to when it ended. */
export function hasAttended(
  event: PetEvent,
  role: RsvpState | 'host' | null,
  now: number
): boolean {
  const wasPresent = role === 'host' || role === 'going';
  return wasPresent && event.status === 'live' && hasEventEnded(event, now);
}
