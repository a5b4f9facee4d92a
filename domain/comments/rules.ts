import type { PetEvent } from '../events/schemas';

/** `isParticipant` is true for the host and RSVP holders, who can still talk during screening. */
export function canComment(event: PetEvent, isParticipant: boolean): boolean {
  if (event.isHidden) return false;
  if (event.status === 'pending') return isParticipant;
  return event.status === 'live' || (event.status === 'cancelled' && event.wasLiveWhenCancelled);
}
