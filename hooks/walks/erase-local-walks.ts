import { discardActiveWalk } from './active-walk-store';
import { clearLoadedQueue } from './queue-store';
import { removeAccountValues } from './walk-storage';

/** Removes the account's walk in progress, queue and routes from this device. */
export async function eraseLocalWalks(userId: string): Promise<void> {
  await discardActiveWalk(userId);
  await clearLoadedQueue(userId);
  await removeAccountValues(userId);
}
