import type { Firestore } from 'firebase-admin/firestore';

const MAX_ATTEMPT_COUNT = 5;
const patchedDatabases = new WeakSet<Firestore>();

/**
 * The SDK retries a transaction that lost a lock when production reports it. The emulator reports
 * the same thing with another message, so this adds the retry for that one.
 */
export function retryClosedTransactions(db: Firestore): Firestore {
  if (patchedDatabases.has(db)) return db;
  patchedDatabases.add(db);
  const runTransaction = db.runTransaction.bind(db);

  db.runTransaction = async (update, options) => {
    for (let attemptCount = 1; ; attemptCount += 1) {
      try {
        return await runTransaction(update, options);
      } catch (error) {
        const wasClosed = String(error).includes('Transaction is invalid or closed');
        if (!wasClosed || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      }
    }
  };
  return db;
}
