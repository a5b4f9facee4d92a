import { FirebaseError } from 'firebase/app';
import { signOut } from 'firebase/auth';

import { AppError } from '@/domain/core/errors';

import type { FirebaseClients } from './firebase';

// The SDK itself signs out for `auth/user-token-expired` and `auth/user-disabled`.
const INVALID_TOKEN_CODES = ['auth/invalid-refresh-token', 'auth/invalid-user-token'];

/**
 * Replaces the member's ID token when it has expired, or regardless with `isForced`. When the server
 * refuses to replace it, this signs out of Auth and rejects with `session_expired`.
 */
export async function updateIdToken(
  { auth }: FirebaseClients,
  { isForced }: { isForced: boolean }
): Promise<void> {
  await auth.authStateReady();
  try {
    await auth.currentUser?.getIdToken(isForced);
  } catch (error) {
    if (error instanceof FirebaseError && INVALID_TOKEN_CODES.includes(error.code)) {
      await signOut(auth);
    }
    if (auth.currentUser) throw error;
    throw new AppError('session_expired', `Refreshing the ID token failed: ${String(error)}`);
  }
}
