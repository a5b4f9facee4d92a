import { randomInt } from 'node:crypto';

import * as logger from 'firebase-functions/logger';

import { requestCodeContract } from '@/domain/auth/contracts';
import { CODE_LENGTH, CODE_LIFETIME_MS } from '@/domain/auth/phone-code';
import { AppError } from '@/domain/core/errors';
import { t } from '@/locales/translate';

import { getPhoneCodes, hashCode, hashPhone } from './phone-codes';
import { defineCallable } from '../core/callable';
import { hashAddress } from '../core/keyed-hash';
import { consumeRateLimits, type RateLimitUse, refundRateLimits } from '../core/rate-limit';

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
    const messageUses: RateLimitUse[] = [
      { name: 'sms_resend', subject: phoneHash },
      { name: 'sms_per_number', subject: phoneHash },
      { name: 'sms_total', subject: 'all', maxCount: smsDailyLimit },
    ];
    const addressUse: RateLimitUse = {
      name: 'sms_per_address',
      subject: hashAddress(context, caller.address),
    };
    await db.runTransaction(transaction =>
      consumeRateLimits(context, transaction, [...messageUses, addressUse])
    );

    const code = generateCode();
    try {
      await smsSender.send(phone, t('phoneSignIn.smsText', { code }));
    } catch (error) {
      logger.error('Sending a sign-in code failed', error);
      // `addressUse` stays counted, since a gateway that timed out may still deliver and charge.
      await refundRateLimits(context, messageUses);
      throw new AppError('sms_failed', 'The SMS gateway did not accept the message');
    }

    // Stored last, so that a code which was not sent cannot replace one that was.
    await getPhoneCodes(db)
      .doc(phoneHash)
      .set({
        codeHash: hashCode(context, phone, code),
        expiresAt: now + CODE_LIFETIME_MS,
        tryCount: 0,
        isUsed: false,
      });
    return {};
  }
);
