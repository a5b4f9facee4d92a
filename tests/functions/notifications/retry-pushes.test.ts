import { buildEvent } from '@/dev/builders';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/durations';
import { markInboxRead } from '@/functions/src/notifications/mark-inbox-read';
import { notifyUsers } from '@/functions/src/notifications/notify';
import { retryFailedPushes } from '@/functions/src/notifications/retry-pushes';
import { insertDevice, readPushes } from '@/tests/support/notifications';
import { callAs, server } from '@/tests/support/server';

jest.mock('firebase-functions/logger');

const member = { id: 'member' };
const failingSender = { send: () => Promise.reject(new Error('status 503')) };

let device;
let event;
beforeEach(async () => {
  device = await insertDevice(server, member);
  event = buildEvent({ startAt: server.now + 30 * MINUTE_MS });
});

function notifyMember(kind, overrides = { pushSender: failingSender }) {
  return notifyUsers({ ...server, ...overrides }, [member.id], { kind, event, dedupeKey: '1' });
}

it('pushes once after the gateway recovers', async () => {
  await notifyMember('reminder');
  await retryFailedPushes.run({ ...server, pushSender: failingSender });

  await retryFailedPushes.run(server);
  await retryFailedPushes.run(server);

  expect(await readPushes(server, device)).toHaveLength(1);
});

it('does not push again to a device that got the first push', async () => {
  await insertDevice(server, member, { pushToken: 'failing' });
  const send = ({ token }) => (token === 'failing' ? failingSender.send() : 'sent');
  await notifyMember('cancelled', { pushSender: { send } });
  const retrySender = { send: jest.fn() };

  await retryFailedPushes.run({ ...server, pushSender: retrySender });

  expect(retrySender.send.mock.calls.map(([{ token }]) => token)).toEqual(['failing']);
});

it.each([
  ['reminder', 30 * MINUTE_MS],
  ['cancelled', HOUR_MS],
])('gives up on a %s push after %i ms', async (kind, delayMs) => {
  await notifyMember(kind);

  await retryFailedPushes.run({ ...server, now: server.now + delayMs });

  expect(await readPushes(server, device)).toEqual([]);
});

it('does not push an entry that the member has read', async () => {
  await notifyMember('cancelled');
  await callAs(member, markInboxRead, { readUntil: server.now });

  await retryFailedPushes.run(server);

  expect(await readPushes(server, device)).toEqual([]);
});

it('does not push a reminder after the cancellation of its event', async () => {
  await notifyMember('reminder');
  await notifyMember('cancelled', { now: server.now + MINUTE_MS });

  await retryFailedPushes.run(server);

  expect(await readPushes(server, device)).toMatchObject([{ data: { kind: 'cancelled' } }]);
});

it('pushes a cancellation that a comment has followed', async () => {
  await notifyMember('cancelled');
  await notifyMember('host_comment', { now: server.now + MINUTE_MS });

  await retryFailedPushes.run(server);

  expect(await readPushes(server, device)).toHaveLength(2);
});
