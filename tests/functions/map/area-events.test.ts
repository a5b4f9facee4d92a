import { deleteApp } from 'firebase/app';

import { insertEvent } from '@/dev/inserts';
import { createNodeClients } from '@/dev/node-clients';
import { createDevContext } from '@/dev/server-context';
import { getStack } from '@/dev/stack';
import { fetchAreaEvents } from '@/services/area-events';

// The stack's own project applies the security rules. Other tests share it.
const stack = getStack('test');
const server = createDevContext(stack);
const firebase = createNodeClients(stack);

afterAll(() => deleteApp(firebase.auth.app));

async function fetchEventIds(bounds) {
  const area = { bounds, time: null, eventType: null };
  return (await fetchAreaEvents(firebase, area, Date.now())).events.map(event => event.id);
}

it.each([
  ['six cells of a city', { south: -30.1, north: -28.9, west: 20.5, east: 21.5 }],
  ['a wide view', { south: -36, north: -24, west: 17, east: 25 }],
])('returns the events at both corners of %s', async (_name, bounds) => {
  const southWest = await insertEvent(server, { lat: bounds.south, lng: bounds.west });
  const northEast = await insertEvent(server, { lat: bounds.north, lng: bounds.east });

  expect(await fetchEventIds(bounds)).toEqual(expect.arrayContaining([southWest.id, northEast.id]));
});

it('returns the events on both sides of the antimeridian', async () => {
  const western = await insertEvent(server, { lat: -17, lng: 179.9 });
  const eastern = await insertEvent(server, { lat: -17, lng: -179.9 });

  const eventIds = await fetchEventIds({ south: -17.5, north: -16.5, west: 179.5, east: 180.5 });

  expect(eventIds).toEqual(expect.arrayContaining([western.id, eastern.id]));
});

it('omits an event that is in a queried cell but outside the bounds', async () => {
  const event = await insertEvent(server, { lat: -40.9, lng: 175.1 });

  const eventIds = await fetchEventIds({ south: -40.5, north: -40.1, west: 175, east: 175.5 });

  expect(eventIds).not.toContain(event.id);
});
