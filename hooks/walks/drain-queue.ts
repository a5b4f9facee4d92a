import { type InfiniteData, onlineManager, type QueryClient } from '@tanstack/react-query';

import { hasErrorReason } from '@/domain/core/errors';
import type { WalkChange } from '@/domain/walks/queue';
import type { Walk } from '@/domain/walks/schemas';
import { logError } from '@/lib/log';
import { createSerialRunner } from '@/lib/serial-runner';
import type { FirebaseClients } from '@/services/firebase';
import type { Page } from '@/services/list-source';
import {
  commitWalkChange,
  getWalkSource,
  getWalksSource,
  getWalkSummarySource,
  isSignedInAs,
} from '@/services/walks';

import { dequeueChange, loadQueue, setRefusalReason } from './queue-store';

interface SyncContext {
  firebase: FirebaseClients;
  queryClient: QueryClient;
  userId: string;
}

const runSerially = createSerialRunner();

function applyToPages(pages: Page<Walk>[], { walk, isDeleted }: WalkChange): Page<Walk>[] {
  return pages.map((page, index) => {
    const items = page.items.filter(item => item.id !== walk.id);
    return { ...page, items: index === 0 && !isDeleted ? [walk, ...items] : items };
  });
}

async function sendChange(context: SyncContext, change: WalkChange): Promise<void> {
  const { firebase, queryClient, userId } = context;
  const summary = await commitWalkChange(firebase, userId, change);

  // The cache takes over from the queue, so the walk stays visible if the connection ends now.
  if (await isSignedInAs(firebase, userId)) {
    queryClient.setQueryData(getWalkSummarySource(firebase, userId).key, summary);
    queryClient.setQueryData(
      getWalkSource(firebase, userId, change.walk.id).key,
      change.isDeleted ? null : change.walk
    );
    queryClient.setQueryData<InfiniteData<Page<Walk>>>(
      getWalksSource(firebase, userId).key,
      data => data && { ...data, pages: applyToPages(data.pages, change) }
    );
  }
  await dequeueChange(userId, change);
}

async function sendWaitingChanges(context: SyncContext): Promise<void> {
  const { firebase, userId } = context;
  const waiting = (await loadQueue(userId)).filter(change => change.refusalReason === null);
  for (const change of waiting) {
    if (!onlineManager.isOnline() || !(await isSignedInAs(firebase, userId))) return;
    try {
      await sendChange(context, change);
    } catch (error) {
      if (hasErrorReason(error, 'unreachable')) return;
      // A sign-out during the request is also reported as not_allowed.
      if (hasErrorReason(error, 'not_allowed') && (await isSignedInAs(firebase, userId))) {
        await setRefusalReason(userId, change, error.reason);
      } else logError(`Syncing walk ${change.walk.id} failed and will be retried`, error);
    }
  }
}

/** Sends each waiting change of the account once. It never rejects. */
export async function drainQueue(context: SyncContext): Promise<void> {
  await runSerially(() => sendWaitingChanges(context)).catch(error =>
    logError(`Draining the walk queue of user ${context.userId} failed`, error)
  );
}
