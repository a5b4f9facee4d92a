import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { countSchema, instantSchema } from '@/domain/core/schemas';

import type { ServerContext } from '../core/context';
import { createConverter } from '../core/converter';
import { deleteExpiredDocuments } from '../core/expiry';
import { defineJob } from '../core/job';
import { computeKeyedHash } from '../core/keyed-hash';
import { getRateLimits } from '../core/rate-limit';

/** `phoneCodes/{hash of the number}`: the latest code that was sent to the number. */
const phoneCodeSchema = z.object({
  codeHash: z.string(),
  expiresAt: instantSchema,
  tryCount: countSchema,
  isUsed: z.boolean(),
});
export type PhoneCode = z.infer<typeof phoneCodeSchema>;

export function getPhoneCodes(db: Firestore): CollectionReference<PhoneCode> {
  return db.collection('phoneCodes').withConverter(createConverter(phoneCodeSchema));
}

export function hashPhone(context: ServerContext, phone: string): string {
  return computeKeyedHash(context, `phone:${phone}`);
}

export function hashCode(context: ServerContext, phone: string, code: string): string {
  return computeKeyedHash(context, `code:${phone}:${code}`);
}

/** Deletes the code and the rate limit counters of `phone`, in E.164 form, for account deletion. */
export async function deletePhoneRecords(context: ServerContext, phone: string): Promise<void> {
  const { db } = context;
  const phoneHash = hashPhone(context, phone);
  const counters = await getRateLimits(db).where('subject', '==', phoneHash).get();
  const batch = db.batch().delete(getPhoneCodes(db).doc(phoneHash));
  for (const { ref } of counters.docs) batch.delete(ref);
  await batch.commit();
}

export const deleteExpiredPhoneCodes = defineJob(
  'deleteExpiredPhoneCodes',
  'every 60 minutes',
  ({ db, now }) => deleteExpiredDocuments(getPhoneCodes(db), now)
);
