import { filterAsync } from 'es-toolkit';

import { activeWalkSchema } from '@/domain/walks/active-walk';
import { walkChangeSchema } from '@/domain/walks/queue';

import { isUnreadable, listAccountKeys, removeValues, type WalkKey } from './walk-storage';

async function listUnreadableKeys(userId: string): Promise<WalkKey[]> {
  const queueKeys = await listAccountKeys(userId, 'queue');
  const activeKeys = await listAccountKeys(userId, 'active');
  return [
    ...(await filterAsync(queueKeys, key => isUnreadable(key, walkChangeSchema))),
    ...(await filterAsync(activeKeys, key => isUnreadable(key, activeWalkSchema))),
  ];
}

/** The account's unsynced walks whose stored value is corrupt or from a newer release. */
export async function countUnreadableWalks(userId: string): Promise<number> {
  return (await listUnreadableKeys(userId)).length;
}

export async function discardUnreadableWalks(userId: string): Promise<void> {
  await removeValues(await listUnreadableKeys(userId));
}
