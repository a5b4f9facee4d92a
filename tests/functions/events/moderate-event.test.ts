import { insertRsvp } from '@/dev/attendance-inserts';
import { insertEvent, insertMember } from '@/dev/inserts';
import { collapseReviewGroups } from '@/domain/hosting/decisions';
import { DAY_MS, HOUR_MS } from '@/domain/time/durations';
import { getModerationLog } from '@/functions/src/core/moderation-log';
import { cancelEvent } from '@/functions/src/events/cancel-event';
import { approveEvent, rejectEvent, removeEvent } from '@/functions/src/events/moderate-event';
import { getRejectionRef } from '@/functions/src/events/rejections';
import { server } from '@/tests/support/server';

import {
  callAndNotify,
  editEvent,
  NOW,
  postponeEvent,
  readAllEvents,
  readInboxKinds,
  readRsvp,
  readStatuses,
  readStoredEvent,
  START_AT,
  submitEvent,
} from './support';

const DECISION = { eventId: 'submitted', revision: 1, reason: 'Not about pets' };

let host;
let moderator;
beforeEach(async () => {
  server.now = NOW;
  [host, moderator] = await Promise.all([
    insertMember(server),
    insertMember(server, { role: 'moderator' }),
  ]);
});

async function readRejection() {
  return (await getRejectionRef(server.db, host.id, 'submitted').get()).data();
}

async function insertJoinedEvent(startAt = START_AT) {
  const event = await insertEvent(server, { id: 'submitted', hostId: host.id, startAt });
  const attendee = await insertMember(server);
  await insertRsvp(server, event, attendee.id);
  return { event, attendee };
}

it.each([approveEvent, rejectEvent, removeEvent])('$name refuses a member', async callable => {
  await submitEvent(host);

  await expect(callAndNotify(host, callable, DECISION)).rejects.toMatchObject({
    reason: 'moderator_required',
  });
});

it.each([
  ['live', approveEvent, 'approved'],
  ['rejected', rejectEvent, 'rejected'],
  ['removed', removeEvent, 'removed'],
])('makes a whole series %s with one notification', async (status, callable, kind) => {
  await submitEvent(host, { occurrenceCount: 3 });

  await callAndNotify(moderator, callable, DECISION);

  expect(await readStatuses()).toEqual([status, status, status]);
  expect(await readInboxKinds(host)).toEqual([kind]);
});

it('lists a series once, and an edited occurrence separately', async () => {
  await submitEvent(host, { occurrenceCount: 3 });

  await editEvent(host, await readStoredEvent(), { title: 'Edited' });

  const entries = collapseReviewGroups(await readAllEvents());
  expect(entries.map(event => event.id)).toEqual(['submitted', 'submitted_2']);
});

it('does not approve an edited occurrence with its series', async () => {
  await submitEvent(host, { occurrenceCount: 3 });
  await editEvent(host, await readStoredEvent('submitted_2'), { title: 'Unread' });

  await callAndNotify(moderator, approveEvent, DECISION);

  expect(await readStatuses()).toEqual(['live', 'pending', 'live']);
});

it.each([approveEvent, rejectEvent])('$name refuses a replaced revision', async callable => {
  await submitEvent(host);
  await editEvent(host, await readStoredEvent(), { title: 'Unread' });

  await expect(callAndNotify(moderator, callable, DECISION)).rejects.toMatchObject({
    reason: 'event_revision_changed',
  });
});

it.each([approveEvent, rejectEvent])('$name refuses a second moderator', async callable => {
  await submitEvent(host);
  await callAndNotify(await insertMember(server, { role: 'moderator' }), approveEvent, DECISION);

  await expect(callAndNotify(moderator, callable, DECISION)).rejects.toMatchObject({
    reason: 'already_decided',
  });
});

it('logs a repeated decision once', async () => {
  await submitEvent(host);

  await callAndNotify(moderator, approveEvent, DECISION);
  await callAndNotify(moderator, approveEvent, DECISION);

  const { docs } = await getModerationLog(server.db).get();
  expect(docs.map(doc => doc.data())).toMatchObject([
    { action: 'approve', moderatorId: moderator.id },
  ]);
});

it('stores the reason of a rejection outside the event, which RSVP holders can read', async () => {
  await submitEvent(host);

  await callAndNotify(moderator, rejectEvent, DECISION);

  expect(await readRejection()).toEqual({ reason: 'Not about pets' });
  expect(JSON.stringify((await server.db.doc('events/submitted').get()).data())).not.toContain(
    'Not about pets'
  );
});

it('deletes the reason when the resubmission is approved', async () => {
  await submitEvent(host);
  await callAndNotify(moderator, rejectEvent, DECISION);
  await editEvent(host, await readStoredEvent(), { description: 'For dogs' });

  await callAndNotify(moderator, approveEvent, { ...DECISION, revision: 2 });

  expect(await readRejection()).toBeUndefined();
});

describe('a rejected series', () => {
  beforeEach(async () => {
    await submitEvent(host, { occurrenceCount: 3 });
    await callAndNotify(moderator, rejectEvent, DECISION);
  });

  it('goes live after one edit and one approval', async () => {
    await editEvent(host, await readStoredEvent(), { description: 'For dogs' });

    await callAndNotify(moderator, approveEvent, { ...DECISION, revision: 2 });

    expect(await readAllEvents()).toMatchObject(
      Array(3).fill({ status: 'live', description: 'For dogs' })
    );
  });

  it('moves every remaining date by the same time', async () => {
    await callAndNotify(host, cancelEvent, { eventId: 'submitted_2', includesFollowing: false });

    await postponeEvent(host, await readStoredEvent(), 2);

    expect(await readAllEvents()).toMatchObject([
      { status: 'pending', startAt: START_AT + 2 * HOUR_MS },
      { status: 'cancelled', startAt: START_AT + 7 * DAY_MS },
      { status: 'pending', startAt: START_AT + 14 * DAY_MS + 2 * HOUR_MS },
    ]);
  });

  it('keeps the dates before the edited one rejected', async () => {
    await editEvent(host, await readStoredEvent('submitted_2'), { description: 'For dogs' });

    await callAndNotify(moderator, approveEvent, { eventId: 'submitted_2', revision: 2 });

    expect(await readStatuses()).toEqual(['rejected', 'live', 'live']);
  });

  it('is not replaced by a retry of its submission', async () => {
    await expect(submitEvent(host, { occurrenceCount: 3, title: 'Edited' })).rejects.toMatchObject({
      reason: 'event_already_submitted',
    });
  });
});

it('refuses a blank reason', async () => {
  await expect(
    callAndNotify(moderator, rejectEvent, { ...DECISION, reason: ' ' })
  ).rejects.toMatchObject({
    reason: 'required',
  });
});

it('takes an approved edit of a live event out of the queue', async () => {
  const { event } = await insertJoinedEvent();
  await editEvent(host, event, { title: 'Renamed' });

  await callAndNotify(moderator, approveEvent, { ...DECISION, revision: 2 });

  expect(await readStoredEvent()).toMatchObject({
    status: 'live',
    isAwaitingReview: false,
    approvedContent: null,
  });
});

it('tells RSVP holders that a reschedule is approved', async () => {
  const { event, attendee } = await insertJoinedEvent();
  await postponeEvent(host, event, 2);

  await callAndNotify(moderator, approveEvent, { ...DECISION, revision: 2 });

  expect(await readInboxKinds(attendee)).toEqual(['confirmed', 'rescheduled']);
});

it('does not tell RSVP holders that a text edit is approved', async () => {
  const { event, attendee } = await insertJoinedEvent();
  await editEvent(host, event, { title: 'Renamed' });

  await callAndNotify(moderator, approveEvent, { ...DECISION, revision: 2 });

  expect(await readInboxKinds(attendee)).toEqual([]);
});

it('tells RSVP holders that a rejected reschedule is on hold', async () => {
  const { event, attendee } = await insertJoinedEvent();
  await postponeEvent(host, event, 2);

  await callAndNotify(moderator, rejectEvent, { ...DECISION, revision: 2 });

  expect(await readInboxKinds(attendee)).toEqual(['on_hold', 'rescheduled']);
});

it.each([
  ['an upcoming', ['cancelled'], START_AT],
  ['an ended', [], NOW - DAY_MS],
])('removes %s event and tells RSVP holders %j', async (_name, expectedKinds, startAt) => {
  const { event, attendee } = await insertJoinedEvent(startAt);

  await callAndNotify(moderator, removeEvent, DECISION);

  expect(await readRsvp(event, attendee)).toMatchObject({ eventStatus: 'removed' });
  expect(await readInboxKinds(attendee)).toEqual(expectedKinds);
});

it('tells the host that an ended event was removed', async () => {
  await insertJoinedEvent(NOW - DAY_MS);

  await callAndNotify(moderator, removeEvent, DECISION);

  expect(await readInboxKinds(host)).toEqual(['removed']);
});
