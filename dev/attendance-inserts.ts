// Writes RSVPs and comments directly, for the seed, tests and benchmarks.
import { randomUUID } from 'node:crypto';

import type { Comment } from '@/domain/comments/schemas';
import type { PetEvent } from '@/domain/events/schemas';
import type { Rsvp } from '@/domain/rsvps/schemas';
import { getComments, getRsvps } from '@/functions/src/core/collections';
import type { ServerContext } from '@/functions/src/core/context';

export function buildRsvp(event: PetEvent, userId: string, overrides: Partial<Rsvp> = {}): Rsvp {
  return {
    eventId: event.id,
    userId,
    state: 'going',
    petIds: [],
    eventStartAt: event.startAt,
    eventEndAt: event.endAt,
    eventStatus: event.status,
    updatedAt: Date.now(),
    ...overrides,
  };
}

export function buildComment(
  overrides: Partial<Comment> & Pick<Comment, 'eventId' | 'authorId'>
): Comment {
  return {
    id: randomUUID(),
    text: 'See you there',
    status: 'visible',
    isHidden: false,
    createdAt: Date.now(),
    ...overrides,
  };
}

/** Leaves the event's counts as they are. */
export async function insertRsvp(
  { db, now }: ServerContext,
  event: PetEvent,
  userId: string,
  overrides: Partial<Rsvp> = {}
): Promise<Rsvp> {
  const rsvp = buildRsvp(event, userId, { updatedAt: now, ...overrides });
  await getRsvps(db, rsvp.eventId).doc(rsvp.userId).set(rsvp);
  return rsvp;
}

export async function insertComment(
  { db }: ServerContext,
  overrides: Parameters<typeof buildComment>[0]
): Promise<Comment> {
  const comment = buildComment(overrides);
  await getComments(db, comment.eventId).doc(comment.id).set(comment);
  return comment;
}
