import { timingSafeEqual } from 'node:crypto';

import type { Auth, UserRecord } from 'firebase-admin/auth';

import { verifyCodeContract } from '@/domain/auth/contracts';
import { MAX_CODE_TRY_COUNT } from '@/domain/auth/phone-code';
import { AppError } from '@/domain/core/errors';

import { getPhoneCodes, hashCode, hashPhone, type PhoneCode } from './phone-codes';
import { defineCallable } from '../core/callable';
import type { ServerContext } from '../core/context';

function createLockedError(): AppError {
  return new AppError('code_locked', `tryCount has reached ${MAX_CODE_TRY_COUNT}`);
}

/** Counts one try and returns the stored code, which is marked as used when `code` matches. */
function recordTry(context: ServerContext, phone: string, code: string): Promise<PhoneCode> {
  const { db, now } = context;
  const ref = getPhoneCodes(db).doc(hashPhone(context, phone));
  const codeHash = hashCode(context, phone, code);

  return db.runTransaction(async transaction => {
    const stored = (await transaction.get(ref)).data();
    if (!stored || stored.expiresAt <= now) {
      throw new AppError('code_expired', `The number has no code that is valid at ${now}`);
    }
    if (stored.isUsed) throw new AppError('code_used', 'The code has isUsed set');
    if (stored.tryCount >= MAX_CODE_TRY_COUNT) throw createLockedError();

    const isUsed = timingSafeEqual(Buffer.from(codeHash), Buffer.from(stored.codeHash));
    const updated = { ...stored, tryCount: stored.tryCount + 1, isUsed };
    transaction.set(ref, updated);
    return updated;
  });
}

async function findOrCreateUser(auth: Auth, phoneNumber: string): Promise<UserRecord> {
  const { users } = await auth.getUsers([{ phoneNumber }]);
  return users[0] ?? auth.createUser({ phoneNumber });
}

export const verifyCode = defineCallable(
  verifyCodeContract,
  { access: 'guest' },
  async (context, { phone, code }) => {
    // A wrong code is refused after the transaction, since an error inside it would undo the count.
    const { isUsed, tryCount } = await recordTry(context, phone, code);
    if (!isUsed) {
      const remainingTryCount = MAX_CODE_TRY_COUNT - tryCount;
      if (remainingTryCount === 0) throw createLockedError();
      throw new AppError('code_wrong', `Try ${tryCount} does not match`, { remainingTryCount });
    }

    const user = await findOrCreateUser(context.auth, phone);
    if (user.disabled) throw new AppError('account_disabled', `User ${user.uid} is disabled`);
    return { customToken: await context.auth.createCustomToken(user.uid) };
  }
);
