// The event after each action that ends a review or the event itself.
import { uniqBy } from 'es-toolkit';

import { isEventFull } from '../events/capacity';
import type { PetEvent } from '../events/schemas';
import { hasEventEnded } from '../events/time-filter';
import { queueNotice } from './edit';
import { type EventAction, getNextStatus } from './transitions';

function closeReview(event: PetEvent, action: EventAction, now: number): PetEvent {
  const status = getNextStatus(event, action, now);
  return { ...event, status, isAwaitingReview: false, reviewGroupId: null };
}

export function applyApproval(event: PetEvent, now: number): PetEvent {
  const approved = {
    ...closeReview(event, 'approve', now),
    approvedContent: null,
    rejectionReason: null,
  };
  // Nobody can join a pending event, so spots that were added meanwhile open only now.
  const wasFull = event.approvedContent?.capacity === event.goingCount;
  const hasGainedSpot = event.status === 'pending' && wasFull && !isEventFull(event);
  return hasGainedSpot ? queueNotice(approved, 'capacity_raised') : approved;
}

export function applyRejection(event: PetEvent, rejectionReason: string, now: number): PetEvent {
  return { ...closeReview(event, 'reject', now), rejectionReason };
}

export function applyCancellation(event: PetEvent, now: number): PetEvent {
  const wasLiveWhenCancelled = event.status === 'live';
  return queueNotice({ ...closeReview(event, 'cancel', now), wasLiveWhenCancelled }, 'cancelled');
}

export function applyRemoval(event: PetEvent, now: number): PetEvent {
  const removed = closeReview(event, 'remove', now);
  const wasStillPlanned = event.status !== 'cancelled' && !hasEventEnded(event, now);
  return queueNotice(removed, wasStillPlanned ? 'removed' : 'status_changed');
}

/** Keeps the first event of each review group, so a series is one entry of the queue. */
export function collapseReviewGroups(events: PetEvent[]): PetEvent[] {
  return uniqBy(events, ({ id, reviewGroupId }) => (reviewGroupId ? `group/${reviewGroupId}` : id));
}
