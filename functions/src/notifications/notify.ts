import { createHash } from 'node:crypto';

import { chunk } from 'es-toolkit';
import { GrpcStatus } from 'firebase-admin/firestore';

import type { PetEvent } from '@/domain/events/schemas';
import type { InboxEntry, NotificationKind } from '@/domain/notifications/schemas';
import type { Rsvp } from '@/domain/rsvps/schemas';
import { excludeHiddenUsers } from '@/domain/safety/block-filter';

import { getInbox } from './collections';
import { pushInboxEntry } from './push';
import { getAccessRef, getRsvps } from '../core/collections';
import type { ServerContext } from '../core/context';
import { iteratePages } from '../core/paging';

export interface Notice {
  kind: NotificationKind;
  event: Pick<PetEvent, 'id' | 'title' | 'type' | 'startAt' | 'timeZone'>;
  /** Any text that tells notices of one kind and event apart, such as a revision or comment id. */
  dedupeKey: string;
  /** The member who caused it. They, and members blocked in either direction, are not notified. */
  actorId?: string;
  previousStartAt?: number;
}

const MAX_CONCURRENT_RECIPIENT_COUNT = 100;

function createInboxEntry(
  { kind, event, dedupeKey, actorId, previousStartAt }: Notice,
  now: number
): InboxEntry {
  return {
    id: createHash('sha256').update(`${kind}:${event.id}:${dedupeKey}`).digest('hex'),
    kind,
    eventId: event.id,
    eventTitle: event.title,
    eventType: event.type,
    eventStartAt: event.startAt,
    previousStartAt: previousStartAt ?? null,
    timeZone: event.timeZone,
    actorId: actorId ?? null,
    isRead: false,
    createdAt: now,
  };
}

/** Only the call that creates the inbox entry pushes, so repeated and concurrent calls send once. */
async function deliverEntry(
  context: ServerContext,
  userId: string,
  entry: InboxEntry
): Promise<void> {
  try {
    await getInbox(context.db, userId).doc(entry.id).create(entry);
  } catch (error) {
    if ((error as { code?: unknown }).code === GrpcStatus.ALREADY_EXISTS) return;
    throw error;
  }
  await pushInboxEntry(context, userId, entry);
}

async function readExcludedUserIds({ db }: ServerContext, actorId?: string): Promise<string[]> {
  if (!actorId) return [];
  const access = (await getAccessRef(db, actorId).get()).data();
  return [actorId, ...(access?.hiddenUserIds ?? [])];
}

/** Call it after the transaction has committed, and again on a retry: it completes the delivery. */
export async function notifyUsers(
  context: ServerContext,
  userIds: string[],
  notice: Notice
): Promise<void> {
  const entry = createInboxEntry(notice, context.now);
  const excludedUserIds = await readExcludedUserIds(context, notice.actorId);
  const recipientIds = excludeHiddenUsers(userIds, excludedUserIds, userId => userId);
  for (const batch of chunk(recipientIds, MAX_CONCURRENT_RECIPIENT_COUNT)) {
    await Promise.all(batch.map(userId => deliverEntry(context, userId, entry)));
  }
}

/** Notifies the members whose RSVP to `notice.event` passes `isRecipient`. */
export async function notifyRsvpHolders(
  context: ServerContext,
  notice: Notice,
  isRecipient: (rsvp: Rsvp) => boolean = () => true
): Promise<void> {
  for await (const page of iteratePages(getRsvps(context.db, notice.event.id))) {
    const userIds = page.filter(doc => isRecipient(doc.data())).map(doc => doc.id);
    await notifyUsers(context, userIds, notice);
  }
}
