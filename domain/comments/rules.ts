import type { Comment } from './schemas';
import type { PetEvent } from '../events/schemas';

/** `isParticipant` is true for the host and RSVP holders, who can still talk during screening. */
export function canComment(event: PetEvent, isParticipant: boolean): boolean {
  if (event.isHidden) return false;
  if (event.status === 'pending') return isParticipant;
  return event.status === 'live' || (event.status === 'cancelled' && event.wasLiveWhenCancelled);
}

/**
 * True when posting `draft` would replace a listed comment, which happens after an attempt that
 * reached the server but timed out.
 */
export function wouldReplaceComment(
  listedComments: Pick<Comment, 'id' | 'text'>[],
  draft: Pick<Comment, 'id' | 'text'>
): boolean {
  return listedComments.some(({ id, text }) => id === draft.id && text !== draft.text.trim());
}
