import { zip } from 'es-toolkit';
import {
  type CollectionReference,
  FieldValue,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { z } from 'zod';

import { AppError } from '@/domain/core/errors';
import { RATE_LIMITS, type RateLimitName } from '@/domain/core/rate-limits';
import { instantSchema } from '@/domain/core/schemas';
import { SECOND_MS } from '@/domain/time/durations';

import type { ServerContext } from './context';
import { createConverter } from './converter';
import { deleteExpiredDocuments } from './expiry';
import { defineJob } from './job';

/** `rateLimits/{name}:{subject}`: the uses inside a sliding window. */
const counterSchema = z.object({
  subject: z.string(),
  usedAts: z.array(instantSchema),
  expiresAt: instantSchema,
});

export function getRateLimits(db: Firestore): CollectionReference<z.infer<typeof counterSchema>> {
  return db.collection('rateLimits').withConverter(createConverter(counterSchema));
}

export interface RateLimitUse {
  name: RateLimitName;
  /** Whose use it is: a user id, or a hash of a phone number or address. */
  subject: string;
  /** Overrides the count in `RATE_LIMITS`, for a limit that the operator configures. */
  maxCount?: number;
}

function getCounterId({ name, subject }: RateLimitUse): string {
  return `${name}:${subject}`;
}

/**
 * Counts one use of each limit, or throws `limit_<name>`. It reads and then writes, so call it
 * after the transaction's other reads, and after the early return for a repeated request.
 */
export async function consumeRateLimits(
  { db, now }: ServerContext,
  transaction: Transaction,
  uses: RateLimitUse[]
): Promise<void> {
  const refs = uses.map(use => getRateLimits(db).doc(getCounterId(use)));
  // One read for all: a refusal while other reads are in flight would leave their locks held.
  const snapshots = await transaction.getAll(...refs);

  for (const [use, snapshot] of zip(uses, snapshots)) {
    const { name, subject, maxCount = RATE_LIMITS[name].maxCount } = use;
    const { windowMs } = RATE_LIMITS[name];
    const usedAts = snapshot.data()?.usedAts.filter(usedAt => usedAt > now - windowMs) ?? [];
    if (usedAts.length >= maxCount) {
      const retryAfterSec = Math.ceil(((usedAts[0] ?? now) + windowMs - now) / SECOND_MS);
      throw new AppError(`limit_${name}`, `${name} has reached maxCount ${maxCount}`, {
        maxCount,
        retryAfterSec,
      });
    }
    transaction.set(snapshot.ref, {
      subject,
      usedAts: [...usedAts, now],
      expiresAt: now + windowMs,
    });
  }
}

/** Reverts the `uses` that `consumeRateLimits` counted in the same request. */
export async function refundRateLimits(
  { db, now }: ServerContext,
  uses: RateLimitUse[]
): Promise<void> {
  const batch = db.batch();
  for (const use of uses) {
    const ref = getRateLimits(db).doc(getCounterId(use));
    batch.update(ref, { usedAts: FieldValue.arrayRemove(now) });
  }
  await batch.commit();
}

export const deleteExpiredRateLimits = defineJob(
  'deleteExpiredRateLimits',
  'every 6 hours',
  ({ db, now }) => deleteExpiredDocuments(getRateLimits(db), now)
);
