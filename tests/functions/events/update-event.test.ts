import { insertRsvp } from '@/dev/attendance-inserts';
import { insertEvent, insertMember, insertPhoto } from '@/dev/inserts';
import { getCellIds } from '@/domain/geo/cells';
import { getReminderKey } from '@/domain/reminders/reminders';
import { HOUR_MS } from '@/domain/time/durations';
import { deleteRsvp } from '@/functions/src/attendance/rsvps';
import { approveEvent } from '@/functions/src/events/moderate-event';
import { sendDueReminders } from '@/functions/src/notifications/send-reminders';
import { insertDevice, readPushes } from '@/tests/support/notifications';
import { server } from '@/tests/support/server';

import {
  callAndNotify,
  editEvent,
  NOW,
  postponeEvent,
  readInboxKinds,
  readRsvp,
  readStoredEvent,
  START_AT,
} from './support';

let host;
let attendee;
beforeEach(async () => {
  server.now = NOW;
  [host, attendee] = await Promise.all([insertMember(server), insertMember(server)]);
});

async function insertJoinedEvent(overrides = {}, state = 'going') {
  const event = await insertEvent(server, { hostId: host.id, startAt: START_AT, ...overrides });
  await insertRsvp(server, event, attendee.id, { state, updatedAt: NOW - HOUR_MS });
  return event;
}

async function approveRevision(event, revision) {
  const moderator = await insertMember(server, { role: 'moderator' });
  await callAndNotify(moderator, approveEvent, { eventId: event.id, revision });
}

async function countReminderPushes(device) {
  return (await readPushes(server, device)).filter(push => push.data.kind === 'reminder').length;
}

it('refuses another member', async () => {
  const event = await insertJoinedEvent();

  await expect(editEvent(attendee, event, { title: 'Mine' })).rejects.toMatchObject({
    reason: 'not_owner',
  });
});

it('refuses a cancelled event', async () => {
  const event = await insertJoinedEvent({ status: 'cancelled' });

  await expect(editEvent(host, event, { title: 'Back' })).rejects.toMatchObject({
    reason: 'event_closed',
  });
});

it('refuses a capacity below goingCount', async () => {
  const event = await insertJoinedEvent({ goingCount: 3 });

  await expect(editEvent(host, event, { capacity: 2 })).rejects.toMatchObject({
    reason: 'capacity_below_going',
  });
});

it('keeps the event live after a text edit and lists it for review', async () => {
  const event = await insertJoinedEvent();

  await editEvent(host, event, { title: 'Renamed' });

  expect(await readStoredEvent(event.id)).toMatchObject({
    status: 'live',
    title: 'Renamed',
    revision: 2,
    isAwaitingReview: true,
  });
});

it('keeps the approved content through several edits', async () => {
  const event = await insertJoinedEvent({ title: 'Approved' });

  await editEvent(host, event, { title: 'Second' });
  await editEvent(host, event, { title: 'Third' });

  expect((await readStoredEvent(event.id)).approvedContent.title).toBe('Approved');
});

it.each([
  [0.001, 'pending'],
  [0.00001, 'live'],
])('leaves an event whose pin moves by %d degrees %s', async (latOffset, status) => {
  const event = await insertJoinedEvent();

  const result = await editEvent(host, event, {
    pin: { lat: event.lat + latOffset, lng: event.lng },
  });

  expect(result).toEqual({ status });
});

it('stores the cells of a moved pin', async () => {
  const event = await insertJoinedEvent();
  const pin = { lat: event.lat + 1, lng: event.lng };

  await editEvent(host, event, { pin });

  expect((await readStoredEvent(event.id)).cellIds).toEqual(getCellIds(pin));
});

it('does not list a new cover for event review', async () => {
  const event = await insertJoinedEvent();
  const cover = await insertPhoto(server, {
    ownerId: host.id,
    context: 'event',
    contextId: event.id,
    status: 'pending',
  });

  await editEvent(host, event, { coverPhotoId: cover.id });

  expect(await readStoredEvent(event.id)).toMatchObject({
    coverPhotoId: cover.id,
    isAwaitingReview: false,
  });
});

it('returns a rejected event to pending', async () => {
  const event = await insertJoinedEvent({ status: 'rejected' });

  await expect(editEvent(host, event, { description: 'For dogs' })).resolves.toEqual({
    status: 'pending',
  });
});

it('copies a new time and status to the RSVPs', async () => {
  const event = await insertJoinedEvent();

  await postponeEvent(host, event, 2);

  expect(await readRsvp(event, attendee)).toMatchObject({
    eventStartAt: START_AT + 2 * HOUR_MS,
    eventEndAt: START_AT + 4 * HOUR_MS,
    eventStatus: 'pending',
  });
});

it.each([
  [0, 'Moving from Thu 3 Jun at 6pm to Thu 3 Jun at 8pm, once a moderator approves.'],
  [0.001, 'New time or place, waiting for approval. It would start Thu 3 Jun at 8pm.'],
])('describes a new start with a pin moved by %d degrees as "%s"', async (latOffset, text) => {
  const event = await insertJoinedEvent();
  const device = await insertDevice(server, attendee);

  await postponeEvent(host, event, 2, { pin: { lat: event.lat + latOffset, lng: event.lng } });

  expect(await readPushes(server, device)).toMatchObject([{ text }]);
});

it('notifies once for a reschedule that is sent twice', async () => {
  const event = await insertJoinedEvent();

  await postponeEvent(host, event, 2);
  await postponeEvent(host, event, 2);

  expect(await readInboxKinds(attendee)).toEqual(['rescheduled']);
});

it('reminds once, at 19:00, of an 18:00 event that is moved to 20:00 and approved', async () => {
  const event = await insertJoinedEvent();
  const device = await insertDevice(server, attendee);
  await postponeEvent(host, event, 2);
  await approveRevision(event, 2);

  const reminderCounts = [];
  for (const hour of [17, 18, 19, 19.5]) {
    await sendDueReminders.run({ ...server, now: START_AT + (hour - 18) * HOUR_MS });
    reminderCounts.push(await countReminderPushes(device));
  }

  expect(reminderCounts).toEqual([0, 0, 1, 1]);
});

describe('a device that does not sync', () => {
  let event;
  let device;
  beforeEach(async () => {
    event = await insertJoinedEvent();
    device = await insertDevice(server, attendee, { localReminders: [getReminderKey(event)] });
  });

  it('gets no pushed reminder after a pin move, which keeps its local one', async () => {
    await editEvent(host, event, { pin: { lat: event.lat + 0.001, lng: event.lng } });
    await approveRevision(event, 2);

    await sendDueReminders.run({ ...server, now: START_AT - HOUR_MS });

    expect(await countReminderPushes(device)).toBe(0);
  });

  it('gets a pushed reminder after the start moves and moves back', async () => {
    await postponeEvent(host, event, 2);
    await postponeEvent(host, event, 0);
    await approveRevision(event, 3);

    await sendDueReminders.run({ ...server, now: START_AT - HOUR_MS });

    expect(await countReminderPushes(device)).toBe(1);
  });
});

it.each([
  ['interested', ['capacity_available']],
  ['going', []],
])('tells a member who is %s %j when a full event gains a spot', async (state, expectedKinds) => {
  const event = await insertJoinedEvent({ capacity: 1, goingCount: 1 }, state);

  await editEvent(host, event, { capacity: 2 });

  expect(await readInboxKinds(attendee)).toEqual(expectedKinds);
});

it('announces a spot that was added with a reschedule once it is approved', async () => {
  const event = await insertJoinedEvent({ capacity: 1, goingCount: 1 }, 'interested');
  await postponeEvent(host, event, 2, { capacity: 2 });

  await approveRevision(event, 2);

  expect(await readInboxKinds(attendee)).toEqual([
    'capacity_available',
    'confirmed',
    'rescheduled',
  ]);
});

it('announces a spot that was freed during screening once the event is approved', async () => {
  const event = await insertJoinedEvent({ capacity: 1, goingCount: 1 }, 'interested');
  const leavingMember = await insertMember(server);
  await insertRsvp(server, event, leavingMember.id);
  await postponeEvent(host, event, 2);
  await callAndNotify(leavingMember, deleteRsvp, { eventId: event.id });

  await approveRevision(event, 2);

  expect(await readInboxKinds(attendee)).toEqual([
    'capacity_available',
    'confirmed',
    'rescheduled',
  ]);
});

it('clears a notice once it is sent', async () => {
  const event = await insertJoinedEvent();

  await postponeEvent(host, event, 2);

  expect((await readStoredEvent(event.id)).unsentNotices).toEqual([]);
});
