import { onIdTokenChanged, signOut } from 'firebase/auth';

import { type Role, roleSchema } from '@/domain/members/schemas';
import { logError } from '@/lib/log';

import type { Unsubscribe } from './document-source';
import type { FirebaseClients } from './firebase';
import { awaitRequest } from './request';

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

/** Needs no connection. */
export function endSession({ auth }: FirebaseClients): Promise<void> {
  return awaitRequest(signOut(auth), 'Sign-out');
}
