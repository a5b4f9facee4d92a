import { buildEvent } from '@/dev/builders';
import { getEventDraft } from '@/domain/hosting/draft';
import { addMinutes } from '@/domain/hosting/schedule';
import { HOUR_MS } from '@/domain/time/durations';
import { toLocalTime } from '@/domain/time/local-time';
import { getEvents, getRsvps } from '@/functions/src/core/collections';
import { createEvent } from '@/functions/src/events/create-event';
import { sendUnsentEventNotices } from '@/functions/src/events/notices';
import { updateEvent } from '@/functions/src/events/update-event';
import { readInbox } from '@/tests/support/notifications';
import { callAs, server } from '@/tests/support/server';

/** The tests fix the clock, so that no date falls on a clock change. */
export const NOW = Date.parse('2027-06-01T15:00Z');

/** 18:00 in Chicago, two days after `NOW`. */
export const START_AT = Date.parse('2027-06-03T23:00Z');

export function buildDraft(overrides = {}) {
  return { ...getEventDraft(buildEvent({ startAt: START_AT })), ...overrides };
}

/** Calls `callable` and then does the work of the trigger, which does not run in this project. */
export async function callAndNotify(member, callable, input) {
  const output = await callAs(member, callable, input);
  await sendUnsentEventNotices.run(server);
  return output;
}

export function submitEvent(host, { occurrenceCount = 1, ...overrides } = {}) {
  const input = { eventId: 'submitted', draft: buildDraft(overrides), occurrenceCount };
  return callAs(host, createEvent, input);
}

export function editEvent(member, event, changes = {}) {
  const draft = { ...getEventDraft(event), ...changes };
  return callAndNotify(member, updateEvent, { eventId: event.id, draft });
}

export function postponeEvent(member, event, hourCount, changes = {}) {
  const start = toLocalTime(event.startAt + hourCount * HOUR_MS, event.timeZone);
  return editEvent(member, event, { start, end: addMinutes(start, 120), ...changes });
}

export async function readStoredEvent(eventId = 'submitted') {
  return (await getEvents(server.db).doc(eventId).get()).data();
}

export async function readAllEvents() {
  return (await getEvents(server.db).orderBy('startAt').get()).docs.map(doc => doc.data());
}

export async function readStatuses() {
  return (await readAllEvents()).map(event => event.status);
}

export async function readRsvp(event, member) {
  return (await getRsvps(server.db, event.id).doc(member.id).get()).data();
}

export async function readInboxKinds(member) {
  return (await readInbox(server, member)).map(entry => entry.kind).sort();
}
