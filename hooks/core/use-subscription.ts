import { hashKey, type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { Unsubscribe } from '@/services/document-source';

import { useUserId } from '../session/session-store';

interface Subscribable<Value> {
  key: QueryKey;
  subscribe: (onChange: (value: Value) => void, onError: () => void) => Unsubscribe;
}

/**
 * Listens to `source` while it is not null. A Firestore listener ends at its first error, so an
 * error refetches the query, and a change of account or of `restartKey` listens again.
 */
export function useSubscription<Value>(
  source: Subscribable<Value> | null,
  onChange: (value: Value) => void,
  restartKey: boolean
): void {
  const queryClient = useQueryClient();
  const userId = useUserId();
  const keyHash = source && hashKey(source.key);

  const handleChange = useEffectEvent(onChange);
  const startListener = useEffectEvent(() =>
    source?.subscribe(
      value => handleChange(value),
      () =>
        queryClient.invalidateQueries(
          { queryKey: source.key, exact: true },
          { cancelRefetch: false }
        )
    )
  );

  useEffect(() => startListener(), [keyHash, userId, restartKey]);
}
