import { insertEvent, insertMember } from '@/dev/inserts';
import { collapseReviewGroups } from '@/domain/hosting/decisions';
import { DAY_MS } from '@/domain/time/durations';
import { getModerationLog } from '@/functions/src/core/moderation-log';
import { approveEvent, rejectEvent, removeEvent } from '@/functions/src/events/moderate-event';
import { insertRsvpDocument } from '@/tests/support/notifications';
import { callAs, server } from '@/tests/support/server';

import {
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

async function insertJoinedEvent(startAt = START_AT) {
  const event = await insertEvent(server, { id: 'submitted', hostId: host.id, startAt });
  const attendee = await insertMember(server);
  await insertRsvpDocument(server, event, attendee);
  return { event, attendee };
}

it.each([approveEvent, rejectEvent, removeEvent])('$name refuses a member', async callable => {
  await submitEvent(host);

  await expect(callAs(host, callable, DECISION)).rejects.toMatchObject({
    reason: 'moderator_required',
  });
});

it.each([
  ['live', approveEvent, 'approved'],
  ['rejected', rejectEvent, 'rejected'],
  ['removed', removeEvent, 'cancelled'],
])('makes a whole series %s with one notification', async (status, callable, kind) => {
  await submitEvent(host, { occurrenceCount: 3 });

  await callAs(moderator, callable, DECISION);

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

  await callAs(moderator, approveEvent, DECISION);

  expect(await readStatuses()).toEqual(['live', 'pending', 'live']);
});

it.each([approveEvent, rejectEvent])('$name refuses a replaced revision', async callable => {
  await submitEvent(host);
  await editEvent(host, await readStoredEvent(), { title: 'Unread' });

  await expect(callAs(moderator, callable, DECISION)).rejects.toMatchObject({
    reason: 'event_revision_changed',
  });
});

it.each([approveEvent, rejectEvent])('$name refuses a second moderator', async callable => {
  await submitEvent(host);
  await callAs(await insertMember(server, { role: 'moderator' }), approveEvent, DECISION);

  await expect(callAs(moderator, callable, DECISION)).rejects.toMatchObject({
    reason: 'already_decided',
  });
});

it('logs a repeated decision once', async () => {
  await submitEvent(host);

  await callAs(moderator, approveEvent, DECISION);
  await callAs(moderator, approveEvent, DECISION);

  const { docs } = await getModerationLog(server.db).get();
  expect(docs.map(doc => doc.data())).toMatchObject([
    { action: 'approve', moderatorId: moderator.id },
  ]);
});

it('stores the reason of a rejection', async () => {
  await submitEvent(host);

  await callAs(moderator, rejectEvent, DECISION);

  expect(await readStoredEvent()).toMatchObject({ rejectionReason: 'Not about pets' });
});

it('refuses a blank reason', async () => {
  await expect(callAs(moderator, rejectEvent, { ...DECISION, reason: ' ' })).rejects.toMatchObject({
    reason: 'required',
  });
});

it('takes an approved edit of a live event out of the queue', async () => {
  const { event } = await insertJoinedEvent();
  await editEvent(host, event, { title: 'Renamed' });

  await callAs(moderator, approveEvent, { ...DECISION, revision: 2 });

  expect(await readStoredEvent()).toMatchObject({
    status: 'live',
    isAwaitingReview: false,
    approvedContent: null,
  });
});

it('tells RSVP holders that a rejected reschedule is off', async () => {
  const { event, attendee } = await insertJoinedEvent();
  await postponeEvent(host, event, 2);

  await callAs(moderator, rejectEvent, { ...DECISION, revision: 2 });

  expect(await readInboxKinds(attendee)).toEqual(['cancelled', 'rescheduled']);
});

it.each([
  ['an upcoming', ['cancelled'], START_AT],
  ['an ended', [], NOW - DAY_MS],
])('removes %s event and tells RSVP holders %j', async (_name, expectedKinds, startAt) => {
  const { event, attendee } = await insertJoinedEvent(startAt);

  await callAs(moderator, removeEvent, DECISION);

  expect(await readRsvp(event, attendee)).toMatchObject({ eventStatus: 'removed' });
  expect(await readInboxKinds(attendee)).toEqual(expectedKinds);
});
