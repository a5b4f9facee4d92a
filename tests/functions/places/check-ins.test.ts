import { randomUUID } from 'node:crypto';

import { insertMember, insertPlace } from '@/dev/inserts';
import { METERS_PER_DEGREE } from '@/domain/geo/coordinates';
import { HOUR_MS } from '@/domain/time/durations';
import { countRecentCheckIns, createCheckIn } from '@/functions/src/places/check-ins';
import { callAs, server } from '@/tests/support/server';

let place;
let member;

beforeEach(async () => {
  [place, member] = await Promise.all([insertPlace(server), insertMember(server)]);
});

function checkIn({
  caller = member,
  target = place,
  distanceM = 0,
  checkInId = randomUUID(),
  now = server.now,
} = {}) {
  const position = { lat: target.lat + distanceM / METERS_PER_DEGREE, lng: target.lng };
  return callAs(caller, createCheckIn, { checkInId, placeId: target.id, position }, { now });
}

async function readCheckIns() {
  const { docs } = await server.db.collection(`users/${member.id}/checkIns`).get();
  return docs.map(doc => doc.data());
}

it('stores a check-in from 149 m without its coordinates', async () => {
  await checkIn({ distanceM: 149 });

  expect(await readCheckIns()).toEqual([
    { placeId: place.id, userId: member.id, createdAt: server.now },
  ]);
});

it('refuses a check-in from 151 m', async () => {
  await expect(checkIn({ distanceM: 151 })).rejects.toMatchObject({ reason: 'check_in_too_far' });
});

it('refuses a check-in at a removed place', async () => {
  const target = await insertPlace(server, { isRemoved: true });

  await expect(checkIn({ target })).rejects.toMatchObject({ reason: 'place_unavailable' });
});

it('refuses a second check-in within 4 hours and names the next time', async () => {
  await checkIn();

  await expect(checkIn({ now: server.now + 4 * HOUR_MS - 1 })).rejects.toMatchObject({
    reason: 'check_in_too_soon',
    params: { nextCheckInAt: server.now + 4 * HOUR_MS },
  });
});

it('accepts a second check-in after 4 hours', async () => {
  await checkIn();
  await checkIn({ now: server.now + 4 * HOUR_MS });

  expect(await readCheckIns()).toHaveLength(2);
});

it('accepts a check-in at another place at once', async () => {
  await checkIn();
  await checkIn({ target: await insertPlace(server) });

  expect(await readCheckIns()).toHaveLength(2);
});

it('accepts a repeated request without a second check-in', async () => {
  await checkIn({ checkInId: 'first' });
  await checkIn({ checkInId: 'first' });

  expect(await readCheckIns()).toHaveLength(1);
});

it('stores one of two concurrent check-ins', async () => {
  await Promise.allSettled([checkIn(), checkIn()]);

  expect(await readCheckIns()).toHaveLength(1);
}, 30_000);

it('tells a guest only the count of this place in the last two hours', async () => {
  await checkIn({ now: server.now - HOUR_MS });
  await checkIn({ caller: await insertMember(server), now: server.now - 2 * HOUR_MS });
  await checkIn({ target: await insertPlace(server) });

  expect(await callAs(null, countRecentCheckIns, { placeId: place.id })).toEqual({ count: 1 });
});
