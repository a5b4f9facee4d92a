import { insertEvent, insertMember } from '@/dev/inserts';
import { HOUR_MS } from '@/domain/time/durations';
import { expirePendingEvents } from '@/functions/src/events/expire-events';
import { approveEvent } from '@/functions/src/events/moderate-event';
import { sendUnsentEventNotices } from '@/functions/src/events/notices';
import { callAs, server } from '@/tests/support/server';

import { NOW, readAllEvents, readInboxKinds, readStatuses, START_AT, submitEvent } from './support';

const END_AT = START_AT + 2 * HOUR_MS;

let host;
beforeEach(async () => {
  server.now = NOW;
  host = await insertMember(server);
});

async function runJobAt(now) {
  server.now = now;
  await expirePendingEvents.run(server);
  await sendUnsentEventNotices.run(server);
}

async function approveFirstRevision(eventId) {
  const moderator = await insertMember(server, { role: 'moderator' });
  return callAs(moderator, approveEvent, { eventId, revision: 1 });
}

it.each([
  [END_AT - 1, true],
  [END_AT, false],
])('at %i leaves isAwaitingReview %s', async (now, isAwaitingReview) => {
  await submitEvent(host);

  await runJobAt(now);

  expect(await readAllEvents()).toMatchObject([{ isAwaitingReview }]);
});

it('tells the host once', async () => {
  await submitEvent(host);

  await runJobAt(END_AT);
  await runJobAt(END_AT + HOUR_MS);

  expect(await readInboxKinds(host)).toEqual(['expired']);
});

it('keeps an edited live event in the queue after its end', async () => {
  await insertEvent(server, { startAt: START_AT, isAwaitingReview: true });

  await runJobAt(END_AT);

  expect(await readAllEvents()).toMatchObject([{ isAwaitingReview: true }]);
});

it('leaves the later dates of a series to one approval', async () => {
  await submitEvent(host, { occurrenceCount: 3 });
  await runJobAt(END_AT);

  await approveFirstRevision('submitted_2');

  expect(await readStatuses()).toEqual(['pending', 'live', 'live']);
});

it('refuses the approval of an expired event', async () => {
  await submitEvent(host);
  await runJobAt(END_AT);

  await expect(approveFirstRevision('submitted')).rejects.toMatchObject({ reason: 'event_closed' });
});
