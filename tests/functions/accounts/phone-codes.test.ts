import { countBy, range } from 'es-toolkit';

import { MINUTE_MS, SECOND_MS } from '@/domain/time/durations';
import {
  deleteExpiredPhoneCodes,
  deletePhoneRecords,
  getPhoneCodes,
  hashPhone,
} from '@/functions/src/accounts/phone-codes';
import { requestCode } from '@/functions/src/accounts/request-code';
import { verifyCode } from '@/functions/src/accounts/verify-code';
import { getRateLimits } from '@/functions/src/core/rate-limit';
import { callAs, server } from '@/tests/support/server';

jest.mock('firebase-functions/logger');

const PHONE = '+13125550142';
const OTHER_PHONE = '+13125550143';
const smsSender = { send: jest.fn() };

beforeEach(() => smsSender.send.mockReset());

/** Returns the code that the sender was given. */
async function sendCode(phone = PHONE, overrides = {}) {
  await callAs(null, requestCode, { phone }, { smsSender, ...overrides });
  return smsSender.send.mock.lastCall[1].slice(0, 6);
}

function submitCode(code, phone = PHONE) {
  return callAs(null, verifyCode, { phone, code });
}

function getWrongCode(code, offset = 1) {
  return String((Number(code) + offset) % 1_000_000).padStart(6, '0');
}

function getTokenUserId({ customToken }) {
  return JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url').toString()).uid;
}

describe('requestCode', () => {
  it('texts a 6-digit code to the E.164 number', async () => {
    await sendCode('+1 (312) 555-0142');

    expect(smsSender.send.mock.calls).toEqual([[PHONE, expect.stringMatching(/^\d{6} is your/)]]);
  });

  it('stores neither the number, the address nor the code', async () => {
    const code = await sendCode();

    const snapshots = [await getPhoneCodes(server.db).get(), await getRateLimits(server.db).get()];
    const stored = snapshots.flatMap(({ docs }) => docs.map(doc => [doc.id, doc.data()]));
    expect(stored).toHaveLength(5);
    expect(JSON.stringify(stored)).not.toMatch(new RegExp(`3125550142|127\\.0\\.0\\.1|"${code}"`));
  });

  it('hashes with the secret', () => {
    const otherServer = { ...server, phoneCodeSecret: 'other' };

    expect(hashPhone(otherServer, PHONE)).not.toBe(hashPhone(server, PHONE));
  });

  it('refuses an invalid number', async () => {
    await expect(sendCode('+1 555')).rejects.toMatchObject({ reason: 'phone_invalid' });
  });

  it('refuses a resend after 10 s without calling the sender', async () => {
    await sendCode();
    server.now += 10 * SECOND_MS;

    await expect(sendCode()).rejects.toMatchObject({ reason: 'limit_sms_resend' });

    expect(smsSender.send).toHaveBeenCalledTimes(1);
  });

  it('refuses a sixth code in an hour', async () => {
    for (const index of range(5)) await sendCode(PHONE, { now: server.now + index * MINUTE_MS });
    server.now += 10 * MINUTE_MS;

    await expect(sendCode()).rejects.toMatchObject({ reason: 'limit_sms_per_number' });
  });

  it('refuses a 21st number from one address', async () => {
    for (const index of range(20)) await sendCode(`+1312555${1000 + index}`);

    await expect(sendCode()).rejects.toMatchObject({ reason: 'limit_sms_per_address' });
  });

  it('refuses a code past the configured daily total', async () => {
    await sendCode(OTHER_PHONE);

    await expect(sendCode(PHONE, { smsDailyLimit: 1 })).rejects.toMatchObject({
      reason: 'limit_sms_total',
    });
  });

  it('refuses without a gateway', async () => {
    await expect(sendCode(PHONE, { smsSender: null })).rejects.toMatchObject({
      reason: 'sms_unavailable',
    });
  });
});

describe('requestCode when the gateway fails', () => {
  async function failRequest() {
    smsSender.send.mockRejectedValueOnce(new Error('Status 502'));
    await expect(sendCode()).rejects.toMatchObject({ reason: 'sms_failed' });
  }

  async function failRequests(count) {
    for (let index = 0; index < count; index += 1) await failRequest();
  }

  it('allows an immediate retry', async () => {
    await failRequest();

    await expect(submitCode(await sendCode())).resolves.toHaveProperty('customToken');
  });

  it('keeps the earlier code valid', async () => {
    const code = await sendCode();
    server.now += MINUTE_MS;

    await failRequest();

    await expect(submitCode(code)).resolves.toHaveProperty('customToken');
  });

  it('does not count toward the hourly limit of the number', async () => {
    await failRequests(5);

    await expect(sendCode()).resolves.toMatch(/^\d{6}$/);
  });

  it('does not count toward the daily total', async () => {
    await failRequest();

    await expect(sendCode(PHONE, { smsDailyLimit: 1 })).resolves.toMatch(/^\d{6}$/);
  });

  it('counts toward the limit of the address', async () => {
    await failRequests(20);

    await expect(sendCode()).rejects.toMatchObject({ reason: 'limit_sms_per_address' });
  });
});

describe('verifyCode', () => {
  it('returns a token for a new account with the number', async () => {
    const userId = getTokenUserId(await submitCode(await sendCode()));

    expect((await server.auth.getUser(userId)).phoneNumber).toBe(PHONE);
  });

  it('signs in to the existing account however the number is formatted', async () => {
    const { uid } = await server.auth.createUser({ phoneNumber: PHONE });
    const code = await sendCode('+1 312 555 0142');

    expect(getTokenUserId(await submitCode(code, '+1-312-555-0142'))).toBe(uid);
  });

  it('accepts a code that is typed with a space', async () => {
    const code = await sendCode();

    const request = submitCode(`${code.slice(0, 3)} ${code.slice(3)}`);

    await expect(request).resolves.toHaveProperty('customToken');
  });

  it('refuses a wrong code and counts the remaining tries', async () => {
    await expect(submitCode(getWrongCode(await sendCode()))).rejects.toMatchObject({
      reason: 'code_wrong',
      params: { remainingTryCount: 4 },
    });
  });

  it('refuses a code after 10 minutes', async () => {
    const code = await sendCode();
    server.now += 10 * MINUTE_MS;

    await expect(submitCode(code)).rejects.toMatchObject({ reason: 'code_expired' });
  });

  it('refuses a code that was used', async () => {
    const code = await sendCode();
    await submitCode(code);

    await expect(submitCode(code)).rejects.toMatchObject({ reason: 'code_used' });
  });

  it('refuses a code for a number that requested none', async () => {
    await expect(submitCode(await sendCode(), OTHER_PHONE)).rejects.toMatchObject({
      reason: 'code_expired',
    });
  });

  it('accepts the right code on the fifth try', async () => {
    const code = await sendCode();
    for (const offset of range(1, 5)) await submitCode(getWrongCode(code, offset)).catch(() => {});

    await expect(submitCode(code)).resolves.toHaveProperty('customToken');
  });

  it('refuses the right code on the sixth try', async () => {
    const code = await sendCode();
    for (const offset of range(1, 6)) await submitCode(getWrongCode(code, offset)).catch(() => {});

    await expect(submitCode(code)).rejects.toMatchObject({ reason: 'code_locked' });
  });

  it('uses at most 5 tries for eight parallel guesses', async () => {
    const code = await sendCode();

    const reasons = await Promise.all(
      range(1, 9).map(offset => submitCode(getWrongCode(code, offset)).catch(error => error.reason))
    );

    // The fifth try is reported as locked, and a request that the database aborted as busy.
    const { tryCount } = (await getPhoneCodes(server.db).get()).docs[0].data();
    expect(tryCount).toBeLessThanOrEqual(5);
    expect(countBy(reasons, reason => reason).code_wrong).toBe(Math.min(tryCount, 4));
  });

  it('refuses a disabled account', async () => {
    await server.auth.createUser({ phoneNumber: PHONE, disabled: true });

    await expect(submitCode(await sendCode())).rejects.toMatchObject({
      reason: 'account_disabled',
    });
  });
});

it('deletes only expired codes', async () => {
  await sendCode(PHONE);
  await sendCode(OTHER_PHONE, { now: server.now + 5 * MINUTE_MS });

  await deleteExpiredPhoneCodes.run({ ...server, now: server.now + 11 * MINUTE_MS });

  const { docs } = await getPhoneCodes(server.db).get();
  expect(docs.map(doc => doc.id)).toEqual([hashPhone(server, OTHER_PHONE)]);
});

it('deletes the code and the counters of one number', async () => {
  await sendCode();

  await deletePhoneRecords(server, PHONE);

  const counters = await getRateLimits(server.db).get();
  expect(counters.docs.map(doc => doc.id.split(':')[0])).toEqual(['sms_per_address', 'sms_total']);
  expect((await getPhoneCodes(server.db).get()).size).toBe(0);
});
