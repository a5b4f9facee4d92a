import { insertRsvp } from '@/dev/attendance-inserts';
import { insertEvent, insertMember } from '@/dev/inserts';
import { DAY_MS } from '@/domain/time/durations';
import { getAccessRef } from '@/functions/src/core/collections';
import { listNeighbors } from '@/functions/src/events/list-neighbors';
import { callAs, server } from '@/tests/support/server';

let viewer;
beforeEach(async () => {
  viewer = await insertMember(server, {}, { homeLat: 41.92 });
});

async function insertSharedEvent({
  profile = {},
  settings = {},
  event = {},
  state = 'going',
} = {}) {
  const other = await insertMember(server, { displayName: 'Sam', ...profile }, settings);
  const shared = await insertEvent(server, {
    title: 'Canal loop',
    startAt: server.now - DAY_MS,
    ...event,
  });
  await insertRsvp(server, shared, viewer.id);
  await insertRsvp(server, shared, other.id, { state });
  return other;
}

async function fetchNeighbors(member = viewer, maxCount = 10) {
  return (await callAs(member, listNeighbors, { maxCount })).neighbors;
}

it('lists an attendee who lives 4.4 km away, without a position or distance', async () => {
  const other = await insertSharedEvent({ settings: { homeLat: 41.96 } });

  expect(await fetchNeighbors()).toEqual([
    { userId: other.id, displayName: 'Sam', avatarUrl: null, eventTitle: 'Canal loop' },
  ]);
});

it('matches a host and an attendee in both directions', async () => {
  const host = await insertMember(server);
  const event = await insertEvent(server, { hostId: host.id, startAt: server.now - DAY_MS });
  await insertRsvp(server, event, viewer.id);

  expect(await fetchNeighbors(viewer)).toMatchObject([{ userId: host.id }]);
  expect(await fetchNeighbors(host)).toMatchObject([{ userId: viewer.id }]);
});

it('lists a member once, with the latest shared event', async () => {
  const other = await insertSharedEvent();
  const earlier = await insertEvent(server, { hostId: other.id, startAt: server.now - 2 * DAY_MS });
  await insertRsvp(server, earlier, viewer.id);

  expect(await fetchNeighbors()).toMatchObject([{ eventTitle: 'Canal loop' }]);
});

it('stops at maxCount, with the latest event first', async () => {
  await insertSharedEvent({ event: { startAt: server.now - 2 * DAY_MS } });
  const latest = await insertSharedEvent();

  expect(await fetchNeighbors(viewer, 1)).toMatchObject([{ userId: latest.id }]);
});

it('looks past attendees who do not match', async () => {
  const earlier = await insertSharedEvent({ event: { startAt: server.now - 2 * DAY_MS } });
  await insertSharedEvent({ settings: { isVisibleToNeighbors: false } });

  expect(await fetchNeighbors(viewer, 1)).toMatchObject([{ userId: earlier.id }]);
});

it.each([
  ['lives 5.6 km away', { settings: { homeLat: 41.97 } }],
  ['opted out', { settings: { isVisibleToNeighbors: false } }],
  ['is hidden', { profile: { isHidden: true } }],
  ['was only interested', { state: 'interested' }],
  ['shares a cancelled event', { event: { status: 'cancelled' } }],
  ['shares an upcoming event', { event: { startAt: Date.now() + DAY_MS } }],
])('omits a member who %s', async (_name, options) => {
  await insertSharedEvent(options);

  expect(await fetchNeighbors()).toEqual([]);
});

it('omits a blocked member', async () => {
  const other = await insertSharedEvent();
  await getAccessRef(server.db, viewer.id).set({ hiddenUserIds: [other.id], isSuspended: false });

  expect(await fetchNeighbors()).toEqual([]);
});
