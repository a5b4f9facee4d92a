import { Mutex } from 'es-toolkit';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

const mutexesByEventId = new Map<string, Mutex>();

/**
 * Runs this instance's RSVP changes to one event in turn. Concurrent transactions would each take
 * a read lock on the event and then abort one another. The transaction alone guards the counts.
 */
export async function runRsvpTransaction(
  db: Firestore,
  eventId: string,
  change: (transaction: Transaction) => Promise<void>
): Promise<void> {
  const mutex = mutexesByEventId.get(eventId) ?? new Mutex();
  mutexesByEventId.set(eventId, mutex);
  await mutex.acquire();
  try {
    await db.runTransaction(change);
  } finally {
    mutex.release();
    if (!mutex.isLocked) mutexesByEventId.delete(eventId);
  }
}
