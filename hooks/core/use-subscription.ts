import { hashKey, type QueryClient, type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { listenToSource, type Subscribable } from '@/lib/query-updates';

import { useStableCallback } from './use-stable-callback';
import { useSessionStore, useUserId } from '../session/session-store';

/** Listens to `source` while it is not null, and anew for each account. */
export function useSubscription<Value>(
  source: Subscribable<Value> | null,
  storeValue: (queryClient: QueryClient, queryKey: QueryKey, value: Value) => void
): void {
  const queryClient = useQueryClient();
  const userId = useUserId();
  const keyHash = source && hashKey(source.key);

  const startListener = useStableCallback(() => {
    if (!source) return undefined;
    return listenToSource(queryClient, source, value => {
      // The cache is cleared for another account before this effect is cleaned up.
      if (useSessionStore.getState().userId === userId) storeValue(queryClient, source.key, value);
    });
  });

  useEffect(() => startListener(), [keyHash, startListener, userId]);
}
