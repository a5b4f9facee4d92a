// The event after each action that ends a review or the event itself.
import { uniqBy } from 'es-toolkit';

import { type EventAction, getNextStatus } from './transitions';
import { isEventFull } from '../events/capacity';
import { queueNotice } from '../events/notices';
import type { PetEvent } from '../events/schemas';
import { hasEventEnded } from '../events/time-filter';

function closeReview(event: PetEvent, action: EventAction, now: number): PetEvent {
  const status = getNextStatus(event, action, now);
  return { ...event, status, isAwaitingReview: false, reviewGroupId: null };
}

export function applyApproval(event: PetEvent, now: number): PetEvent {
  const approved = { ...closeReview(event, 'approve', now), approvedContent: null };
  // Nobody can join a pending event, so spots that were added or freed meanwhile open only now.
  const hasGainedSpot =
    event.status === 'pending' && event.wasFullBeforeScreening && !isEventFull(event);
  return hasGainedSpot ? queueNotice(approved, 'spot_opened', now) : approved;
}

/** The review group stays, so that the host can resubmit its dates together. */
export function applyRejection(event: PetEvent, now: number): PetEvent {
  return { ...closeReview(event, 'reject', now), reviewGroupId: event.reviewGroupId };
}

/** True for an event that ended before a moderator decided on it. Its status stays `pending`. */
export function hasEventExpired(event: PetEvent, now: number): boolean {
  return event.status === 'pending' && hasEventEnded(event, now);
}

export function applyExpiry(event: PetEvent, now: number): PetEvent {
  return queueNotice({ ...event, isAwaitingReview: false, reviewGroupId: null }, 'expired', now);
}

export function applyCancellation(event: PetEvent, now: number): PetEvent {
  const wasLiveWhenCancelled = event.status === 'live';
  const cancelled = { ...closeReview(event, 'cancel', now), wasLiveWhenCancelled };
  return queueNotice(cancelled, 'cancelled', now);
}

export function applyRemoval(event: PetEvent, now: number): PetEvent {
  const removed = queueNotice(closeReview(event, 'remove', now), 'removed', now);
  const wasStillPlanned = event.status !== 'cancelled' && !hasEventEnded(event, now);
  return wasStillPlanned ? queueNotice(removed, 'cancelled', now) : removed;
}

/** Keeps the first event of each review group, so a series is one entry of the queue. */
export function collapseReviewGroups(events: PetEvent[]): PetEvent[] {
  return uniqBy(events, ({ id, reviewGroupId }) => (reviewGroupId ? `group/${reviewGroupId}` : id));
}
