import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { AppError } from '@/domain/core/errors';
import { logError } from '@/lib/log';
import { switchPersistedAccount } from '@/lib/query-client';
import { showErrorToast } from '@/lib/toast';
import { t } from '@/locales/translate';
import { updateIdToken } from '@/services/id-token';
import { subscribeToSession } from '@/services/session';

import { clearAccountData, refreshGuestData } from './account-cache';
import { useSessionStore } from './session-store';
import { useSignOutStore } from './sign-out-store';
import { openSignIn } from './use-member-action';
import { isSessionExpired, setIsSessionExpired } from '../core/session-expiry-store';
import { useFirebase } from '../core/use-dependencies';
import { useOwnProfile } from '../members/use-member';

function switchAccount(queryClient: QueryClient, userId: string | null): void {
  const previousUserId = useSessionStore.getState().userId;
  if (userId === previousUserId) return;
  useSessionStore.setState({ userId, role: 'member' });
  switchPersistedAccount(previousUserId, userId);
  if (previousUserId === null) refreshGuestData(queryClient);
  else clearAccountData(queryClient);

  if (userId === null && !useSignOutStore.getState().isSigningOut) {
    showErrorToast(new AppError('session_expired', `The session of user ${previousUserId} ended`));
  }
  useSignOutStore.setState({ isSigningOut: false });
}

/** Sign-in opens over the current screen, so what the member typed is still there afterwards. */
function expireSession(): void {
  setIsSessionExpired(true);
  openSignIn(t('errors.session_expired'));
}

function followAuthUser(queryClient: QueryClient, userId: string | null): void {
  const wasExpired = isSessionExpired();
  setIsSessionExpired(false);
  switchAccount(queryClient, userId);
  if (wasExpired) {
    void queryClient.invalidateQueries({ predicate: query => query.state.error !== null });
  }
}

/** For the sign-in layout: a member who leaves it with an expired session becomes a guest. */
export function useEndExpiredSessionOnUnmount(): void {
  const queryClient = useQueryClient();
  useEffect(
    () => () => {
      if (isSessionExpired()) followAuthUser(queryClient, null);
    },
    [queryClient]
  );
}

/** The profile's `role` is live and the claim is not, so a difference means the token is old. */
function useRefreshOnRoleChange(): void {
  const firebase = useFirebase();
  const claimedRole = useSessionStore(state => state.role);
  const profileRole = useOwnProfile().data?.role;

  useEffect(() => {
    if (!profileRole || profileRole === claimedRole) return;
    updateIdToken(firebase, { isForced: true }).catch(error =>
      logError(`Refreshing the ID token for role ${profileRole} failed`, error)
    );
  }, [firebase, claimedRole, profileRole]);
}

/** Copies the Auth state into the session store, and clears the cache when the account changes. */
export function useSessionSync(): void {
  const firebase = useFirebase();
  const queryClient = useQueryClient();

  useEffect(() => {
    let authUserId: string | null = null;
    return subscribeToSession(firebase, {
      onUserChange(userId) {
        const hasSessionEnded = userId === null && authUserId !== null;
        authUserId = userId;
        if (hasSessionEnded && !useSignOutStore.getState().isSigningOut) expireSession();
        else if (userId !== null || !isSessionExpired()) followAuthUser(queryClient, userId);
      },
      onRoleChange: role => useSessionStore.setState({ role }),
    });
  }, [firebase, queryClient]);
  useRefreshOnRoleChange();
}
