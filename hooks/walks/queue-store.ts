import { compact } from 'es-toolkit';
import { create } from 'zustand';

import type { ErrorReason } from '@/domain/core/errors';
import { type WalkChange, walkChangeSchema } from '@/domain/walks/queue';
import { createSerialRunner } from '@/lib/serial-runner';

import { listAccountKeys, readValue, removeValues, type WalkKey, writeValue } from './walk-storage';

const NO_CHANGES: WalkChange[] = [];

/** Each loaded account's queue by user id. It changes only after the stored queue has. */
export const useWalkQueueStore = create<Record<string, WalkChange[] | undefined>>(() => ({}));

const runSerially = createSerialRunner();

export function useWalkChanges(userId: string | null): WalkChange[] {
  return useWalkQueueStore(queues => (userId ? queues[userId] : undefined) ?? NO_CHANGES);
}

function getKey(userId: string, walkId: string): WalkKey {
  return { userId, kind: 'queue', name: walkId };
}

async function readQueue(userId: string): Promise<WalkChange[]> {
  const loaded = useWalkQueueStore.getState()[userId];
  if (loaded) return loaded;
  const keys = await listAccountKeys(userId, 'queue');
  const changes = compact(await Promise.all(keys.map(key => readValue(key, walkChangeSchema))));
  useWalkQueueStore.setState({ [userId]: changes });
  return changes;
}

export function loadQueue(userId: string): Promise<WalkChange[]> {
  return runSerially(() => readQueue(userId));
}

/** `update` returns the walk's next change, or null to dequeue it. */
function updateChange(
  userId: string,
  walkId: string,
  update: (current: WalkChange | null) => WalkChange | null
): Promise<void> {
  return runSerially(async () => {
    const changes = await readQueue(userId);
    const current = changes.find(change => change.walk.id === walkId) ?? null;
    const next = update(current);
    if (next === current) return;
    if (next) await writeValue(getKey(userId, walkId), next);
    else await removeValues([getKey(userId, walkId)]);
    const others = changes.filter(change => change !== current);
    useWalkQueueStore.setState({ [userId]: next ? [...others, next] : others });
  });
}

/** Replaces any queued change of the same walk. Rejects when the device cannot store it. */
export function enqueueChange(change: Omit<WalkChange, 'refusalReason'>): Promise<void> {
  return updateChange(change.walk.userId, change.walk.id, current => ({
    ...change,
    syncedWalk: current ? current.syncedWalk : change.syncedWalk,
    refusalReason: null,
  }));
}

/** A change that was queued while `committed` was being sent stays in the queue. */
export function dequeueChange(userId: string, committed: WalkChange): Promise<void> {
  const syncedWalk = committed.isDeleted ? null : committed.walk;
  return updateChange(userId, committed.walk.id, current =>
    current && current !== committed ? { ...current, syncedWalk } : null
  );
}

/** A null `refusalReason` makes the change wait for the next sync again. */
export function setRefusalReason(
  userId: string,
  change: WalkChange,
  refusalReason: ErrorReason | null
): Promise<void> {
  return updateChange(userId, change.walk.id, current =>
    current === change ? { ...change, refusalReason } : current
  );
}

export function clearLoadedQueue(userId: string): Promise<void> {
  return runSerially(async () => useWalkQueueStore.setState({ [userId]: NO_CHANGES }));
}
