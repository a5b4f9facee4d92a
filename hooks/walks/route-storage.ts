import { sortBy } from 'es-toolkit';
import { z } from 'zod';

import type { Coordinates } from '@/domain/geo/coordinates';
import { simplifyRoute } from '@/domain/walks/route';
import type { Walk } from '@/domain/walks/schemas';

import {
  listAccountKeys,
  listKeys,
  readValue,
  removeValues,
  type WalkKey,
  writeValue,
} from './walk-storage';

/** For all accounts together: at most about 1.1 MB of the 6 MB that Android allows. */
export const MAX_ROUTE_COUNT = 200;

const storedRouteSchema = z.array(z.tuple([z.number(), z.number()]));

type WalkReference = Pick<Walk, 'id' | 'userId'>;

/** A route's key name is `{startedAt}~{walkId}`, so eviction needs to read no values. */
function parseKeyName({ name }: WalkKey): { startedAt: number; walkId: string | undefined } {
  const [startedAt, walkId] = name.split('~');
  return { startedAt: Number(startedAt), walkId };
}

async function findRouteKeys({ id, userId }: WalkReference): Promise<WalkKey[]> {
  return (await listAccountKeys(userId, 'route')).filter(key => parseKeyName(key).walkId === id);
}

async function evictOldestRoutes(maxCount: number): Promise<void> {
  const routeKeys = await listKeys('route');
  const queuedIds = (await listKeys('queue')).map(key => key.name);
  const syncedKeys = routeKeys.filter(key => !queuedIds.includes(parseKeyName(key).walkId ?? ''));
  const oldestFirst = sortBy(syncedKeys, [key => parseKeyName(key).startedAt]);
  await removeValues(oldestFirst.slice(0, Math.max(0, routeKeys.length - maxCount)));
}

export async function storeRoute(walk: Walk, route: Coordinates[]): Promise<void> {
  if (route.length < 2) return;
  await evictOldestRoutes(MAX_ROUTE_COUNT - 1);
  const key: WalkKey = { userId: walk.userId, kind: 'route', name: `${walk.startedAt}~${walk.id}` };
  await writeValue(
    key,
    simplifyRoute(route).map(({ lat, lng }) => [lat, lng])
  );
}

/** Empty for a walk that has no route on this device. */
export async function readRoute(walk: WalkReference): Promise<Coordinates[]> {
  const [key] = await findRouteKeys(walk);
  const points = key && (await readValue(key, storedRouteSchema));
  return points?.map(([lat, lng]) => ({ lat, lng })) ?? [];
}

export async function removeRoute(walk: WalkReference): Promise<void> {
  await removeValues(await findRouteKeys(walk));
}
