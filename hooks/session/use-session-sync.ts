import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { logError } from '@/lib/log';
import { refreshIdToken, subscribeToSession } from '@/services/session';

import { useFirebase } from '../core/use-dependencies';
import { useOwnProfile } from '../members/use-member';
import { useSessionStore } from './session-store';

function clearAccountQueries(queryClient: QueryClient): void {
  queryClient.removeQueries({ type: 'inactive', predicate: query => !query.meta?.isPublic });
  void queryClient.resetQueries({ predicate: query => !query.meta?.isPublic });
}

/** Copies the Auth state into the session store, and clears the cache when the account changes. */
export function useSessionSync(): void {
  const firebase = useFirebase();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      subscribeToSession(firebase, {
        onUserChange(userId) {
          if (userId === useSessionStore.getState().userId) return;
          useSessionStore.setState({ userId, role: 'member' });
          clearAccountQueries(queryClient);
        },
        onRoleChange: role => useSessionStore.setState({ role }),
      }),
    [firebase, queryClient]
  );

  const claimedRole = useSessionStore(state => state.role);
  const profileRole = useOwnProfile().data?.role;
  useEffect(() => {
    if (!profileRole || profileRole === claimedRole) return;
    refreshIdToken(firebase).catch(error => logError('Refreshing the role claim failed', error));
  }, [firebase, claimedRole, profileRole]);
}
