import { FirebaseError } from 'firebase/app';
import { onIdTokenChanged, signOut } from 'firebase/auth';

import { type Role, roleSchema } from '@/domain/members/schemas';
import { logError } from '@/lib/log';

import type { Unsubscribe } from './document-source';
import type { FirebaseClients } from './firebase';
import { awaitRequest } from './request';

// The SDK itself signs out for `auth/user-token-expired` and `auth/user-disabled`.
const INVALID_TOKEN_CODES = ['auth/invalid-refresh-token', 'auth/invalid-user-token'];

interface SessionListener {
  onUserChange: (userId: string | null) => void;
  /** Follows `onUserChange` once the token is read, which needs a connection after an hour. */
  onRoleChange: (role: Role) => void;
}

export function subscribeToSession(
  { auth }: FirebaseClients,
  { onUserChange, onRoleChange }: SessionListener
): Unsubscribe {
  return onIdTokenChanged(auth, user => {
    onUserChange(user?.uid ?? null);
    user
      ?.getIdTokenResult()
      .then(({ claims }) => {
        if (auth.currentUser === user) onRoleChange(roleSchema.catch('member').parse(claims.role));
      })
      .catch(error => logError(`Reading the role claim of user ${user.uid} failed`, error));
  });
}

/** A changed claim reaches the device only with a new token. A refused token ends the session. */
export async function refreshIdToken({ auth }: FirebaseClients): Promise<void> {
  try {
    await auth.currentUser?.getIdToken(true);
  } catch (error) {
    const isRefused = error instanceof FirebaseError && INVALID_TOKEN_CODES.includes(error.code);
    if (isRefused) await signOut(auth);
    else if (auth.currentUser) throw error;
  }
}

/** Needs no connection. */
export function endSession({ auth }: FirebaseClients): Promise<void> {
  return awaitRequest(signOut(auth), 'Sign-out');
}
