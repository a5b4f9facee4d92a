import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeAdapters } from '@/dev/fakes/adapters';
import { buildStraightWalk } from '@/dev/walk-samples';
import { useActiveWalkStore } from '@/hooks/walks/active-walk-store';
import { useWalkQueueStore } from '@/hooks/walks/queue-store';

import { resetOnClose, server } from './render-app';

resetOnClose(useActiveWalkStore, useWalkQueueStore);

/** Noon in Chicago. */
export const NOW = Date.parse('2027-01-10T18:00Z');

export function createDevice({ now = NOW, isOnline = true, permission = 'granted' } = {}) {
  const adapters = createFakeAdapters();
  adapters.clock.setNow(now);
  adapters.connectivity.setIsOnline(isOnline);
  adapters.location.setPermission(permission);
  return adapters;
}

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export async function startWalk() {
  await pressButton('Start walk');
  await screen.findByRole('button', { name: 'Finish' });
}

/** Advances the device's clock by a minute for each 80 m. */
export async function walkDistance({ clock, walkTracker }, distanceM) {
  const samples = buildStraightWalk(clock.getNow(), distanceM);
  clock.setNow(samples.at(-1).timestamp);
  await walkTracker.deliverSamples(samples);
}

export async function readServerWalks(member) {
  const { docs } = await server.db.collection(`users/${member.id}/walks`).get();
  return docs.map(snapshot => ({ id: snapshot.id, ...snapshot.data() }));
}

export async function readServerDates(member) {
  const snapshot = await server.db.doc(`users/${member.id}/private/walkSummary`).get();
  return snapshot.get('qualifyingDates');
}
