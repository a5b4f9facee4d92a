import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { AppError, hasErrorReason } from '@/domain/core/errors';
import { logError } from '@/lib/log';
import { showErrorToast } from '@/lib/toast';
import type { FirebaseClients } from '@/services/firebase';
import { refreshIdToken, subscribeToSession } from '@/services/session';

import { clearAccountData, refreshGuestData } from './account-cache';
import { useSessionStore } from './session-store';
import { useSignOutStore } from './sign-out-store';
import { useFirebase } from '../core/use-dependencies';
import { useOwnProfile } from '../members/use-member';

function switchAccount(queryClient: QueryClient, userId: string | null): void {
  const previousUserId = useSessionStore.getState().userId;
  if (userId === previousUserId) return;
  useSessionStore.setState({ userId, role: 'member' });
  if (previousUserId === null) refreshGuestData(queryClient);
  else clearAccountData(queryClient);

  if (userId === null && !useSignOutStore.getState().isSigningOut) {
    showErrorToast(new AppError('session_expired', `The session of user ${previousUserId} ended`));
  }
  useSignOutStore.setState({ isSigningOut: false });
}

function refreshSession(firebase: FirebaseClients): void {
  refreshIdToken(firebase).catch(error => logError('Refreshing the ID token failed', error));
}

/** When the server refuses the token, a refresh either replaces it or ends the session. */
function useRefreshOnRefusedToken(): void {
  const firebase = useFirebase();
  const queryClient = useQueryClient();

  useEffect(() => {
    function handleError(error: unknown): void {
      if (hasErrorReason(error, 'session_expired')) refreshSession(firebase);
    }
    const unsubscribeFromQueries = queryClient.getQueryCache().subscribe(event => {
      if (event.type === 'updated' && event.action.type === 'error')
        handleError(event.action.error);
    });
    const unsubscribeFromMutations = queryClient.getMutationCache().subscribe(event => {
      if (event.type === 'updated' && event.action.type === 'error')
        handleError(event.action.error);
    });
    return () => {
      unsubscribeFromQueries();
      unsubscribeFromMutations();
    };
  }, [firebase, queryClient]);
}

/** The profile's `role` is live and the claim is not, so a difference means the token is old. */
function useRefreshOnRoleChange(): void {
  const firebase = useFirebase();
  const claimedRole = useSessionStore(state => state.role);
  const profileRole = useOwnProfile().data?.role;

  useEffect(() => {
    if (profileRole && profileRole !== claimedRole) refreshSession(firebase);
  }, [firebase, claimedRole, profileRole]);
}

/** Copies the Auth state into the session store, and clears the cache when the account changes. */
export function useSessionSync(): void {
  const firebase = useFirebase();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      subscribeToSession(firebase, {
        onUserChange: userId => switchAccount(queryClient, userId),
        onRoleChange: role => useSessionStore.setState({ role }),
      }),
    [firebase, queryClient]
  );
  useRefreshOnRefusedToken();
  useRefreshOnRoleChange();
}
