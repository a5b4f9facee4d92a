import { buildEvent } from '@/dev/builders';
import { RATE_LIMITS } from '@/domain/core/rate-limits';
import { hashAddress } from '@/functions/src/core/keyed-hash';
import { getRateLimits } from '@/functions/src/core/rate-limit';
import { markInboxRead } from '@/functions/src/notifications/mark-inbox-read';
import { notifyUsers } from '@/functions/src/notifications/notify';
import { releasePushToken } from '@/functions/src/notifications/release-push-token';
import { insertDevice, readDevices, readInbox } from '@/tests/support/notifications';
import { callAs, server } from '@/tests/support/server';

const member = { id: 'member' };
const otherMember = { id: 'other' };

function notifyAt(now, { id }) {
  const notice = { kind: 'approved', event: buildEvent(), dedupeKey: '1' };
  return notifyUsers({ ...server, now }, [id], notice);
}

describe('markInboxRead', () => {
  it('leaves entries created after readUntil unread', async () => {
    await notifyAt(1000, member);
    await notifyAt(2000, member);

    await callAs(member, markInboxRead, { readUntil: 1000 });

    expect(await readInbox(server, member)).toMatchObject([{ isRead: true }, { isRead: false }]);
  });

  it('leaves another member’s entries unread', async () => {
    await notifyAt(1000, otherMember);

    await callAs(member, markInboxRead, { readUntil: 1000 });

    expect(await readInbox(server, otherMember)).toMatchObject([{ isRead: false }]);
  });

  it('refuses a guest', async () => {
    await expect(callAs(null, markInboxRead, { readUntil: 1000 })).rejects.toMatchObject({
      reason: 'sign_in_required',
    });
  });
});

describe('releasePushToken', () => {
  it('removes only the devices with that token, without a session', async () => {
    const { pushToken } = await insertDevice(server, member);
    const otherDevice = await insertDevice(server, member);

    await callAs(null, releasePushToken, { pushToken });

    expect(await readDevices(server, member)).toEqual([otherDevice]);
  });

  describe('from an address at its limit', () => {
    beforeEach(async () => {
      const subject = hashAddress(server, '127.0.0.1');
      const usedAts = Array(RATE_LIMITS.token_releases.maxCount).fill(server.now);
      const counter = { subject, usedAts, expiresAt: server.now };
      await getRateLimits(server.db).doc(`token_releases:${subject}`).set(counter);
    });

    it('refuses a guest', async () => {
      await expect(callAs(null, releasePushToken, { pushToken: 'a' })).rejects.toMatchObject({
        reason: 'limit_token_releases',
      });
    });

    it('accepts a member', async () => {
      await expect(callAs(member, releasePushToken, { pushToken: 'a' })).resolves.toEqual({});
    });
  });

  it('refuses an empty token', async () => {
    await expect(callAs(null, releasePushToken, { pushToken: '' })).rejects.toMatchObject({
      reason: 'invalid_input',
    });
  });
});
