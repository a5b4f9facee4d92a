import { type DocumentReference, FieldValue } from 'firebase-admin/firestore';

import type { InboxEntry, NotificationKind } from '@/domain/notifications/schemas';
import { HOUR_MS } from '@/domain/time/durations';

import { getAllInboxEntries } from './collections';
import { pushInboxEntry } from './push';
import type { ServerContext } from '../core/context';
import { defineJob } from '../core/job';
import { iteratePages } from '../core/paging';

const RETRY_WINDOW_MS = HOUR_MS;
const COMMENT_KINDS: NotificationKind[] = ['comment', 'host_comment'];

function isStillRelevant(entry: InboxEntry, now: number): boolean {
  const isLateReminder = entry.kind === 'reminder' && entry.eventStartAt <= now;
  return !entry.isRead && !isLateReminder && now - entry.createdAt < RETRY_WINDOW_MS;
}

async function retryPush(
  context: ServerContext,
  ref: DocumentReference<InboxEntry>
): Promise<void> {
  // Clearing `failedDeviceIds` first keeps an overlapping run from pushing too.
  const entry = await context.db.runTransaction(async transaction => {
    const stored = (await transaction.get(ref)).data();
    if (!stored?.failedDeviceIds) return null;
    transaction.update(ref, { failedDeviceIds: FieldValue.delete() });
    return stored;
  });
  const userId = ref.parent.parent?.id;
  if (!entry || !userId || !isStillRelevant(entry, context.now)) return;

  const newerEntries = await ref.parent
    .where('eventId', '==', entry.eventId)
    .where('createdAt', '>', entry.createdAt)
    .get();
  // A reminder must not follow the cancellation of its event, but a comment replaces nothing.
  const isReplaced = newerEntries.docs.some(doc => !COMMENT_KINDS.includes(doc.data().kind));
  if (!isReplaced) await pushInboxEntry(context, userId, entry);
}

export const retryFailedPushes = defineJob(
  'retryFailedPushes',
  'every 5 minutes',
  async context => {
    const failedEntries = getAllInboxEntries(context.db).where('failedDeviceIds', '!=', []);
    for await (const page of iteratePages(failedEntries)) {
      await Promise.all(page.map(({ ref }) => retryPush(context, ref)));
    }
  }
);
