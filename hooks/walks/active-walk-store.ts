import { range } from 'es-toolkit';
import { create } from 'zustand';

import { MINUTE_MS } from '@/domain/time/durations';
import {
  type ActiveWalk,
  activeWalkSchema,
  addSamples,
  completeWalk,
  pauseWalk,
} from '@/domain/walks/active-walk';
import type { WalkSample } from '@/domain/walks/distance';
import { type RoutePoint, routePointSchema } from '@/domain/walks/route';
import type { Walk } from '@/domain/walks/schemas';
import { logError } from '@/lib/log';
import { createSerialRunner } from '@/lib/serial-runner';

import { enqueueChange } from './queue-store';
import { storeRoute } from './route-storage';
import { listAccountKeys, readValue, removeValues, type WalkKey, writeValue } from './walk-storage';

/** A full chunk is written once, so the cost of a sample does not grow with the route. */
const CHUNK_POINT_COUNT = 20;
/** A restart by the system within this time continues the recording. */
const MAX_RESTART_GAP_MS = 2 * MINUTE_MS;

interface ActiveWalkState {
  /** The account whose walk is loaded. */
  userId: string | null;
  walk: ActiveWalk | null;
  routeChunks: RoutePoint[][];
  /** The last write failed, so `walk` is ahead of the stored value. */
  hasWriteFailed: boolean;
}

const NO_WALK = { walk: null, routeChunks: [], hasWriteFailed: false };

export const useActiveWalkStore = create<ActiveWalkState>(() => ({ userId: null, ...NO_WALK }));

const runSerially = createSerialRunner();

function getWalkKey(userId: string): WalkKey {
  return { userId, kind: 'active', name: 'walk' };
}

function getChunkKey(userId: string, index: number): WalkKey {
  return { userId, kind: 'chunk', name: String(index) };
}

/** A failed write keeps the walk in memory, and the next write stores all of it. */
async function setWalk(nextWalk: ActiveWalk): Promise<void> {
  let walk = nextWalk;
  let { routeChunks } = useActiveWalkStore.getState();
  let hasWriteFailed = false;
  try {
    if (walk.routeTail.length >= CHUNK_POINT_COUNT) {
      await writeValue(getChunkKey(walk.userId, walk.routeChunkCount), walk.routeTail);
      routeChunks = [...routeChunks, walk.routeTail];
      walk = { ...walk, routeChunkCount: walk.routeChunkCount + 1, routeTail: [] };
    }
    await writeValue(getWalkKey(walk.userId), walk);
  } catch (error) {
    logError(`Storing the progress of walk ${walk.id} failed`, error);
    hasWriteFailed = true;
  }
  useActiveWalkStore.setState({ walk, routeChunks, hasWriteFailed });
}

/** Loads the account's walk unless it is loaded, after interrupting that of another account. */
async function selectAccount(userId: string | null, now: number, maxGapMs = -1): Promise<void> {
  const previous = useActiveWalkStore.getState();
  if (previous.userId === userId) return;
  if (previous.walk) await setWalk(pauseWalk(previous.walk, now, 'interrupted'));
  useActiveWalkStore.setState({ userId: null, ...NO_WALK });
  if (!userId) return;

  const stored = await readValue(getWalkKey(userId), activeWalkSchema);
  const routeChunks = await Promise.all(
    range(stored?.routeChunkCount ?? 0).map(
      async index => (await readValue(getChunkKey(userId, index), routePointSchema.array())) ?? []
    )
  );
  // A time-only walk needs no running app, so the end of the process does not interrupt it.
  const isInterrupted = stored?.isTracked && Math.abs(now - stored.lastActiveAt) > maxGapMs;
  const walk = isInterrupted ? pauseWalk(stored, stored.lastActiveAt, 'interrupted') : stored;
  useActiveWalkStore.setState({ userId, walk, routeChunks });
}

async function removeWalk(userId: string): Promise<void> {
  await removeValues([getWalkKey(userId), ...(await listAccountKeys(userId, 'chunk'))]);
  useActiveWalkStore.setState(NO_WALK);
}

/** `userId` is null for a guest. */
export function loadActiveWalk(userId: string | null, now: number): Promise<void> {
  return runSerially(() => selectAccount(userId, now));
}

/** Does nothing when the account already has a walk in progress. */
export function beginActiveWalk(walk: ActiveWalk): Promise<void> {
  return runSerially(async () => {
    await selectAccount(walk.userId, walk.startedAt);
    if (!useActiveWalkStore.getState().walk) await setWalk(walk);
  });
}

export function updateActiveWalk(update: (walk: ActiveWalk) => ActiveWalk): Promise<void> {
  return runSerially(async () => {
    const { walk } = useActiveWalkStore.getState();
    if (walk) await setWalk(update(walk));
  });
}

/** Works without any screen: it loads the stored walk first. */
export function recordSamples(
  userId: string | null,
  samples: WalkSample[],
  now: number
): Promise<void> {
  return runSerially(async () => {
    await selectAccount(userId, now, MAX_RESTART_GAP_MS);
    const { walk } = useActiveWalkStore.getState();
    if (walk?.status === 'recording') await setWalk(addSamples(walk, samples, now));
  });
}

/** Queues the walk. When that cannot be stored it rejects, and the walk stays in progress. */
export function finishActiveWalk(endedAt: number): Promise<Walk | null> {
  return runSerially(async () => {
    const { walk: activeWalk, routeChunks } = useActiveWalkStore.getState();
    if (!activeWalk) return null;
    const fullRoute = [...routeChunks.flat(), ...activeWalk.routeTail];
    const { walk, route } = completeWalk(activeWalk, fullRoute, endedAt);
    await enqueueChange({ walk, isDeleted: false, syncedWalk: null });
    await storeRoute(walk, route).catch(error =>
      logError(`Storing the route of walk ${walk.id} failed`, error)
    );
    await removeWalk(walk.userId);
    return walk;
  });
}

export function discardActiveWalk(userId: string): Promise<void> {
  return runSerially(async () => {
    if (useActiveWalkStore.getState().userId === userId) await removeWalk(userId);
  });
}
