import type { NotificationKind } from '@/domain/notifications/schemas';
import { HOUR_MS } from '@/domain/time/durations';
import { getEvents } from '@/functions/src/core/collections';
import type { ServerContext } from '@/functions/src/core/context';
import { getInbox } from '@/functions/src/notifications/collections';
import { notifyUsers } from '@/functions/src/notifications/notify';

import type { SeedUserId } from './members';

type EntryRow = [ageHours: number, kind: NotificationKind, eventId: string, actorId?: SeedUserId];

const USER_ID: SeedUserId = 'priya';

const READ_ROWS: EntryRow[] = [
  [145, 'reminder', 'old-town-wander'],
  [76, 'approved', 'lakefront-loop'],
  [27, 'rescheduled', 'greyhound-stroll'],
];
const UNREAD_ROWS: EntryRow[] = [
  [3, 'capacity_available', 'bunny-dating'],
  [0.4, 'comment', 'lakefront-loop', 'sam'],
];

async function seedEntry(context: ServerContext, row: EntryRow): Promise<void> {
  const [ageHours, kind, eventId, actorId] = row;
  const event = (await getEvents(context.db).doc(eventId).get()).data();
  if (!event) throw new Error(`A seed notification has the unknown eventId ${eventId}`);
  const now = context.now - ageHours * HOUR_MS;
  await notifyUsers({ ...context, now }, [USER_ID], { kind, event, actorId, dedupeKey: 'seed' });
}

export async function seedNotifications(context: ServerContext): Promise<void> {
  await Promise.all(READ_ROWS.map(row => seedEntry(context, row)));
  const { docs } = await getInbox(context.db, USER_ID).get();
  await Promise.all(docs.map(({ ref }) => ref.update({ isRead: true })));
  await Promise.all(UNREAD_ROWS.map(row => seedEntry(context, row)));
}
