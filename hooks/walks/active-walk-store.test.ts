import AsyncStorage from '@react-native-async-storage/async-storage';
import { range } from 'es-toolkit';

import { buildWalk } from '@/dev/walk-inserts';
import { buildStraightWalk } from '@/dev/walk-samples';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/durations';
import { createActiveWalk } from '@/domain/walks/active-walk';

import {
  beginActiveWalk,
  finishActiveWalk,
  loadActiveWalk,
  recordSamples,
  updateActiveWalk,
  useActiveWalkStore,
} from './active-walk-store';
import { eraseLocalWalks } from './erase-local-walks';
import { enqueueChange, useWalkQueueStore } from './queue-store';
import { MAX_ROUTE_COUNT, readRoute, storeRoute } from './route-storage';

const USER_ID = 'member';
const END_AT = 10 * MINUTE_MS;

function killApp() {
  useActiveWalkStore.setState(useActiveWalkStore.getInitialState(), true);
  useWalkQueueStore.setState({}, true);
}

function getWalk() {
  return useActiveWalkStore.getState().walk;
}

beforeEach(async () => {
  killApp();
  await AsyncStorage.clear();
  await beginActiveWalk(createActiveWalk({ id: 'walk', userId: USER_ID, petIds: [] }, 0, 'UTC'));
  for (const sample of buildStraightWalk(0, 800)) {
    await recordSamples(USER_ID, [sample], sample.timestamp);
  }
});

it('does not count the time for which the app was dead', async () => {
  killApp();
  await loadActiveWalk(USER_ID, HOUR_MS);

  expect(await finishActiveWalk(HOUR_MS)).toMatchObject({ id: 'walk', durationSec: 600 });
});

it('restores the whole route from its chunks', async () => {
  killApp();
  await loadActiveWalk(USER_ID, HOUR_MS);

  const { routeChunks, walk } = useActiveWalkStore.getState();

  expect([...routeChunks.flat(), ...walk.routeTail].map(point => point.distanceM)).toEqual(
    range(0, 801, 20)
  );
});

it('continues the stored walk when the system restarts the app to deliver samples', async () => {
  killApp();

  await recordSamples(USER_ID, buildStraightWalk(END_AT + 15_000, 20, 820), END_AT + 30_000);

  expect(getWalk().odometer.distanceM).toBeCloseTo(840);
});

it('keeps a time-only walk running across a restart', async () => {
  await updateActiveWalk(walk => ({ ...walk, isTracked: false }));
  killApp();

  await loadActiveWalk(USER_ID, HOUR_MS);

  expect(getWalk().status).toBe('recording');
});

it('keeps the walk for its account while another is signed in', async () => {
  await loadActiveWalk('other', END_AT);
  expect(getWalk()).toBeNull();

  await loadActiveWalk(USER_ID, HOUR_MS);

  expect(getWalk()).toMatchObject({ id: 'walk', status: 'interrupted' });
});

it('rejects a finish that cannot be stored and keeps the walk', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(finishActiveWalk(END_AT)).rejects.toMatchObject({ reason: 'walk_not_stored' });

  expect(getWalk()).toMatchObject({ id: 'walk', status: 'recording' });
});

it('reports progress that cannot be stored', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

  await recordSamples(USER_ID, [], END_AT);

  expect(useActiveWalkStore.getState().hasWriteFailed).toBe(true);
});

it('evicts the oldest route that is not queued', async () => {
  const walks = range(MAX_ROUTE_COUNT + 1).map(startedAt =>
    buildWalk({ userId: USER_ID, startedAt })
  );
  await enqueueChange({ walk: walks[0], isDeleted: false, syncedWalk: null });

  for (const walk of walks) await storeRoute(walk, buildStraightWalk(0, 20));

  const oldestRoutes = await Promise.all(walks.slice(0, 3).map(readRoute));
  expect(oldestRoutes.map(route => route.length)).toEqual([2, 0, 2]);
});

it('erases the values of one account only', async () => {
  await finishActiveWalk(END_AT);
  const walk = buildWalk({ id: 'kept', userId: 'member2' });
  await enqueueChange({ walk, isDeleted: false, syncedWalk: null });

  await eraseLocalWalks(USER_ID);

  expect(await AsyncStorage.getAllKeys()).toEqual(['outpaw.walks.member2.queue.kept']);
});
