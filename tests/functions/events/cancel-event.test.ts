import { insertRsvp } from '@/dev/attendance-inserts';
import { insertEvent, insertMember } from '@/dev/inserts';
import { DAY_MS, HOUR_MS } from '@/domain/time/durations';
import { cancelEvent, cancelEventById } from '@/functions/src/events/cancel-event';
import { sendDueReminders } from '@/functions/src/notifications/send-reminders';
import { insertDevice, readPushes } from '@/tests/support/notifications';
import { callAs, server } from '@/tests/support/server';

import {
  callAndNotify,
  NOW,
  readInboxKinds,
  readStatuses,
  readStoredEvent,
  START_AT,
  submitEvent,
} from './support';

let host;
beforeEach(async () => {
  server.now = NOW;
  host = await insertMember(server);
});

function cancelAs(member, eventId, includesFollowing = false) {
  return callAndNotify(member, cancelEvent, { eventId, includesFollowing });
}

it('refuses another member', async () => {
  const event = await insertEvent(server, { startAt: START_AT });

  await expect(cancelAs(host, event.id)).rejects.toMatchObject({ reason: 'not_owner' });
});

it('refuses an ended event', async () => {
  const event = await insertEvent(server, { hostId: host.id, startAt: NOW - DAY_MS });

  await expect(cancelAs(host, event.id)).rejects.toMatchObject({ reason: 'event_closed' });
});

it.each([
  ['live', true],
  ['pending', false],
])(
  'cancels a %s event twice with wasLiveWhenCancelled %s',
  async (status, wasLiveWhenCancelled) => {
    const event = await insertEvent(server, { hostId: host.id, startAt: START_AT, status });

    await cancelAs(host, event.id);
    await cancelAs(host, event.id);

    expect(await readStoredEvent(event.id)).toMatchObject({
      status: 'cancelled',
      wasLiveWhenCancelled,
      isAwaitingReview: false,
    });
  }
);

it('pushes one notification and no reminder', async () => {
  const event = await insertEvent(server, { hostId: host.id, startAt: START_AT });
  const attendee = await insertMember(server);
  const device = await insertDevice(server, attendee);
  await insertRsvp(server, event, attendee.id);

  await Promise.all([cancelAs(host, event.id), cancelAs(host, event.id)]);
  await sendDueReminders.run({ ...server, now: START_AT - HOUR_MS });

  expect(await readPushes(server, device)).toMatchObject([{ data: { kind: 'cancelled' } }]);
});

it('answers before the RSVP holders are notified', async () => {
  const event = await insertEvent(server, { hostId: host.id, startAt: START_AT });
  await insertRsvp(server, event, 'attendee');

  await callAs(host, cancelEvent, { eventId: event.id, includesFollowing: false });

  expect(await readInboxKinds({ id: 'attendee' })).toEqual([]);
  expect(await readStoredEvent(event.id)).toMatchObject({ unsentNotices: [{ kind: 'cancelled' }] });
});

it.each([
  [false, ['pending', 'cancelled', 'pending']],
  [true, ['pending', 'cancelled', 'cancelled']],
])(
  'cancels the second occurrence with includesFollowing %s',
  async (includesFollowing, expectedStatuses) => {
    await submitEvent(host, { occurrenceCount: 3 });

    await cancelAs(host, 'submitted_2', includesFollowing);

    expect(await readStatuses()).toEqual(expectedStatuses);
  }
);

it.each([
  ['an upcoming', START_AT, 'cancelled'],
  ['an ended', NOW - DAY_MS, 'live'],
])(
  'cancelEventById leaves %s event that starts at %d %s',
  async (_name, startAt, expectedStatus) => {
    const event = await insertEvent(server, { startAt });

    await cancelEventById(server, event.id);

    expect(await readStatuses()).toEqual([expectedStatus]);
  }
);
