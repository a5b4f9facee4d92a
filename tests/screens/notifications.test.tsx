import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { disableNetwork } from 'firebase/firestore';

import { insertRsvp } from '@/dev/attendance-inserts';
import { createFakeAdapters } from '@/dev/fakes/adapters';
import { insertEvent, insertMember } from '@/dev/inserts';
import { getEventDraft } from '@/domain/hosting/draft';
import { getReminderKey } from '@/domain/reminders/reminders';
import { DAY_MS, HOUR_MS } from '@/domain/time/durations';
import { getAccessRef, getEvents, getSettingsRef } from '@/functions/src/core/collections';
import { notifyUsers } from '@/functions/src/notifications/notify';
import { sendDueReminders } from '@/functions/src/notifications/send-reminders';
import { syncDevice } from '@/hooks/notifications/sync-device';
import { approveEvent, cancelEvent, updateEvent } from '@/services/hosting';
import { insertDevice, readDevices, readInbox, readPushes } from '@/tests/support/notifications';
import { closeApp, connectAs, createArea, renderApp, server } from '@/tests/support/render-app';

// Noon UTC is far from any clock change in the US Central time zone.
const START_AT = (Math.floor(Date.now() / DAY_MS) + 150) * DAY_MS + 12 * HOUR_MS;

function waitForDevices(member, expected) {
  return waitFor(async () => expect(await readDevices(server, member)).toMatchObject(expected));
}

/** Starts the app for a member who is going to an event, and waits until its reminder is recorded. */
async function renderAttendee(getUrl = () => '/inbox') {
  const [member, host] = await Promise.all([insertMember(server), insertMember(server)]);
  const eventFields = { ...createArea(), hostId: host.id, startAt: START_AT, goingCount: 1 };
  const event = await insertEvent(server, eventFields);
  await insertRsvp(server, event, member.id);
  const adapters = createFakeAdapters();
  adapters.notifications.setPermission('granted');
  const { firebase } = await renderApp({ url: getUrl(event), member, adapters });
  await waitForDevices(member, [{ localReminders: [getReminderKey(event)] }]);
  return { member, host, event, firebase, adapters, notifications: adapters.notifications };
}

/** The trigger sends the notices after the request has answered. */
function waitForNotices(event) {
  return waitFor(async () =>
    expect((await getEvents(server.db).doc(event.id).get()).get('unsentNotices')).toEqual([])
  );
}

async function cancelAsHost(host, event) {
  await cancelEvent(await connectAs(host), { eventId: event.id, includesFollowing: false });
  await waitForNotices(event);
}

async function pressSignOut() {
  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  await screen.findByText('Sign out?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
}

describe('reminders', () => {
  it('cancels the reminder when the RSVP becomes None', async () => {
    const { member, notifications } = await renderAttendee(event => `/event/${event.id}`);

    fireEvent.press(await screen.findByRole('button', { name: 'Change your RSVP' }));
    fireEvent.press(await screen.findByText('Can’t go'));

    await waitForDevices(member, [{ localReminders: [] }]);
    expect(notifications.scheduled.size).toBe(0);
  });

  it('cancels the reminder when the host blocks the member', async () => {
    const { member, host, notifications } = await renderAttendee();

    await getAccessRef(server.db, member.id).set({ hiddenUserIds: [host.id], isSuspended: false });

    await waitFor(() => expect(notifications.scheduled.size).toBe(0));
  });

  it('moves the reminder when the lead time changes', async () => {
    const { member, event, notifications } = await renderAttendee();

    await getSettingsRef(server.db, member.id).update({ reminderMinutes: 120 });

    await waitFor(() =>
      expect([...notifications.scheduled.values()]).toMatchObject([
        { dueAt: event.startAt - 2 * HOUR_MS },
      ])
    );
  });

  it('gives one notification and no reminder for a cancellation in the background', async () => {
    const { host, event, notifications } = await renderAttendee();
    closeApp();

    await cancelAsHost(host, event);
    await sendDueReminders.run({ ...server, now: event.startAt - HOUR_MS });
    const pushes = await readPushes(server, notifications);
    await notifications.receivePush(pushes[0].data);

    expect(pushes).toMatchObject([{ data: { kind: 'cancelled' } }]);
    expect(notifications.scheduled.size).toBe(0);
  });

  it('gives one reminder, at the new time, for an approved reschedule', async () => {
    const { host, event, notifications } = await renderAttendee();
    const moderator = await insertMember(server, { role: 'moderator' });
    closeApp();
    const startAt = event.startAt + 2 * HOUR_MS;
    const draft = getEventDraft({ ...event, startAt, endAt: startAt + HOUR_MS });

    await updateEvent(await connectAs(host), { eventId: event.id, draft });
    await waitForNotices(event);
    await notifications.receivePush((await readPushes(server, notifications))[0].data);
    await approveEvent(await connectAs(moderator), { eventId: event.id, revision: 2 });
    await waitForNotices(event);
    await sendDueReminders.run({ ...server, now: event.startAt - HOUR_MS });
    expect(await readPushes(server, notifications)).toHaveLength(2);
    await sendDueReminders.run({ ...server, now: startAt - HOUR_MS });

    const kinds = (await readPushes(server, notifications)).map(({ data }) => data.kind);
    expect(kinds).toEqual(['reminder', 'confirmed', 'rescheduled']);
    expect(notifications.scheduled.size).toBe(0);
  });

  it('keeps the reminders when a read fails', async () => {
    const { member, event, firebase, adapters, notifications } = await renderAttendee();
    closeApp();
    await disableNetwork(firebase.db);
    await getEvents(server.db).doc(event.id).update({ status: 'removed' });

    const sync = syncDevice({ firebase, adapters }, member.id);

    await expect(sync).rejects.toMatchObject({ reason: 'unreachable' });
    expect(notifications.scheduled.size).toBe(1);
  });

  it('opens the event once when a tap precedes the router', async () => {
    const event = await insertEvent(server, { ...createArea(), title: 'Canal loop' });
    const adapters = createFakeAdapters();
    adapters.notifications.tapNotification({ kind: 'reminder', eventId: event.id });

    await renderApp({ adapters });
    await screen.findByRole('heading', { name: 'Canal loop' });
    act(() => router.back());

    await waitFor(() => expect(router.canGoBack()).toBe(false));
  });
});

describe('the device', () => {
  it('gets no push after a sign-out', async () => {
    const { member, host, event, notifications } = await renderAttendee(() => '/settings');

    await pressSignOut();
    await waitForDevices(member, []);
    await cancelAsHost(host, event);

    expect(await readPushes(server, notifications)).toEqual([]);
  });

  it('drops its reminders at an offline sign-out, and its token on reconnecting', async () => {
    const { member, firebase, adapters, notifications } = await renderAttendee(() => '/settings');
    act(() => adapters.connectivity.setIsOnline(false));

    await pressSignOut();
    await waitFor(() => expect(firebase.auth.currentUser).toBeNull());
    expect(notifications.scheduled.size).toBe(0);
    act(() => adapters.connectivity.setIsOnline(true));

    await waitForDevices(member, []);
  });

  it('takes its token from the account that held it before', async () => {
    const [member, formerMember] = await Promise.all([insertMember(server), insertMember(server)]);
    const adapters = createFakeAdapters();
    const { pushToken } = adapters.notifications;
    adapters.notifications.setPermission('granted');
    await insertDevice(server, formerMember, { pushToken });

    await renderApp({ url: '/inbox', member, adapters });

    await waitForDevices(member, [{ pushToken }]);
    expect(await readDevices(server, formerMember)).toEqual([]);
  });
});

describe('the inbox', () => {
  it('refreshes an open list when its event is cancelled', async () => {
    const { host, event } = await renderAttendee(() => '/profile/events');
    await screen.findByText(event.title);

    await cancelAsHost(host, event);

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });

  it('names a commenter, and marks the entry as read while it stays highlighted', async () => {
    const member = await insertMember(server);
    const actor = await insertMember(server, { displayName: 'Sam' });
    const event = await insertEvent(server, createArea());
    const notice = { kind: 'comment', event, dedupeKey: '1', actorId: actor.id };
    await notifyUsers(server, [member.id], notice);

    await renderApp({ url: '/inbox', member });

    expect(await screen.findByText('Sam commented on your event.')).toBeOnTheScreen();
    await waitFor(async () =>
      expect(await readInbox(server, member)).toMatchObject([{ isRead: true }])
    );
    expect(screen.getByText(/^New · /)).toBeOnTheScreen();
  });
});
