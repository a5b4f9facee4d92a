import { randomInt } from 'node:crypto';

import * as logger from 'firebase-functions/logger';

import { requestCodeContract } from '@/domain/auth/contracts';
import { CODE_LENGTH, CODE_LIFETIME_MS } from '@/domain/auth/phone-code';
import { AppError } from '@/domain/core/errors';
import { t } from '@/locales/translate';

import { getPhoneCodes, hashAddress, hashCode, hashPhone } from './phone-codes';
import { defineCallable } from '../core/callable';
import { consumeRateLimits, getRateLimits } from '../core/rate-limit';

function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

export const requestCode = defineCallable(
  requestCodeContract,
  { access: 'guest' },
  async (context, { phone }) => {
    const { db, now, caller, smsSender, smsDailyLimit } = context;
    if (!smsSender) throw new AppError('sms_unavailable', 'SMS_GATEWAY_URL is not configured');
    const phoneHash = hashPhone(context, phone);
    const code = generateCode();

    await db.runTransaction(async transaction => {
      await consumeRateLimits(context, transaction, [
        { name: 'sms_resend', subject: phoneHash },
        { name: 'sms_per_number', subject: phoneHash },
        { name: 'sms_per_address', subject: hashAddress(context, caller.address) },
        { name: 'sms_total', subject: 'all', maxCount: smsDailyLimit },
      ]);
      transaction.set(getPhoneCodes(db).doc(phoneHash), {
        codeHash: hashCode(context, phone, code),
        expiresAt: now + CODE_LIFETIME_MS,
        tryCount: 0,
        isUsed: false,
      });
    });

    try {
      await smsSender.send(phone, t('phoneSignIn.smsText', { code }));
    } catch (error) {
      logger.error('Sending a sign-in code failed', error);
      // "Try again" must work at once. The hourly limits still count this request.
      await getRateLimits(db).doc(`sms_resend:${phoneHash}`).delete();
      throw new AppError('sms_failed', 'The SMS gateway did not accept the message');
    }
    return {};
  }
);
