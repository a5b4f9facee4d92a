import { range } from 'es-toolkit';

import { insertRsvp } from '@/dev/attendance-inserts';
import { buildEvent } from '@/dev/builders';
import { getAccessRef } from '@/functions/src/core/collections';
import { notifyRsvpHolders, notifyUsers } from '@/functions/src/notifications/notify';
import { insertDevice, readDevices, readInbox, readPushes } from '@/tests/support/notifications';
import { server } from '@/tests/support/server';

jest.mock('firebase-functions/logger');

const member = { id: 'member' };
const event = buildEvent({ title: 'Canal $& loop', startAt: Date.parse('2027-01-16T15:30:00Z') });
const notice = { kind: 'cancelled', event, dedupeKey: '1' };

it('writes an unread inbox entry', async () => {
  await notifyUsers(server, [member.id], notice);

  expect(await readInbox(server, member)).toMatchObject([
    { kind: 'cancelled', eventId: event.id, eventTitle: event.title, isRead: false },
  ]);
});

it('pushes the start in the venue’s time zone', async () => {
  const device = await insertDevice(server, member);

  await notifyUsers(server, [member.id], notice);

  expect(await readPushes(server, device)).toMatchObject([
    {
      title: 'Canal $& loop',
      text: 'Cancelled. It was planned for Sat 16 Jan at 9:30am.',
      data: { kind: 'cancelled', eventId: event.id },
    },
  ]);
});

it.each([
  [{ timeZone: 'Europe/London' }, 'Sat 16 Jan at 9:30am Chicago time'],
  [{ timeZone: 'America/Menominee' }, 'Sat 16 Jan at 9:30am'],
  [{ uses24HourClock: true }, 'Sat 16 Jan at 09:30'],
])('shows the start to a device with %j as %s', async (preferences, expectedStart) => {
  const device = await insertDevice(server, member, preferences);

  await notifyUsers(server, [member.id], { ...notice, kind: 'reminder' });

  expect(await readPushes(server, device)).toMatchObject([{ text: `Starts ${expectedStart}.` }]);
});

it('pushes once for concurrent calls with one dedupeKey', async () => {
  const device = await insertDevice(server, member);

  await Promise.all(range(3).map(() => notifyUsers(server, [member.id], notice)));

  expect(await readPushes(server, device)).toHaveLength(1);
});

it('notifies again for another dedupeKey', async () => {
  await notifyUsers(server, [member.id], notice);
  await notifyUsers(server, [member.id], { ...notice, dedupeKey: '2' });

  expect(await readInbox(server, member)).toHaveLength(2);
});

it('pushes once to a token that two device documents hold', async () => {
  const device = await insertDevice(server, member);
  await insertDevice(server, member, device);

  await notifyUsers(server, [member.id], notice);

  expect(await readPushes(server, device)).toHaveLength(1);
});

it.each([
  ['fails', { send: () => Promise.reject(new Error('status 503')) }],
  ['is not configured', null],
])('keeps the entry and the token when the gateway %s', async (_description, pushSender) => {
  await insertDevice(server, member);

  await notifyUsers({ ...server, pushSender }, [member.id], notice);

  expect(await readInbox(server, member)).toHaveLength(1);
  expect(await readDevices(server, member)).toHaveLength(1);
});

it('removes only the token that the gateway rejects', async () => {
  await insertDevice(server, member, { pushToken: 'expired' });
  const validDevice = await insertDevice(server, member);
  const send = async ({ token }) => (token === 'expired' ? 'token_rejected' : 'sent');

  await notifyUsers({ ...server, pushSender: { send } }, [member.id], notice);

  expect(await readDevices(server, member)).toEqual([validDevice]);
});

it('does not notify the actor', async () => {
  await notifyUsers(server, [member.id], { ...notice, actorId: member.id });

  expect(await readInbox(server, member)).toEqual([]);
});

it('does not notify a member who is blocked with the actor', async () => {
  await getAccessRef(server.db, 'actor').set({ hiddenUserIds: [member.id], isSuspended: false });

  await notifyUsers(server, [member.id], { ...notice, actorId: 'actor' });

  expect(await readInbox(server, member)).toEqual([]);
});

it('notifies only the RSVP holders who pass the filter', async () => {
  const goingMember = { id: 'going' };
  await insertRsvp(server, event, goingMember.id);
  await insertRsvp(server, event, member.id, { state: 'interested' });

  await notifyRsvpHolders(server, notice, rsvp => rsvp.state === 'interested');

  expect(await readInbox(server, member)).toHaveLength(1);
  expect(await readInbox(server, goingMember)).toEqual([]);
});

it('notifies RSVP holders beyond the first page', async () => {
  await Promise.all(range(210).map(index => insertRsvp(server, event, `m${index}`)));

  await notifyRsvpHolders(server, notice);

  expect((await server.db.collectionGroup('notifications').get()).size).toBe(210);
});
