import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
} from 'firebase/auth';

import { requestCodeContract, verifyCodeContract } from '@/domain/auth/contracts';
import type { Credentials } from '@/domain/auth/credentials';
import { formatPhoneNumber } from '@/domain/auth/phone-number';
import { AppError, type ErrorReason, hasErrorReason } from '@/domain/core/errors';

import type { FirebaseClients } from './firebase';
import { awaitRequest, callFunction } from './request';

const REASONS_BY_AUTH_CODE: Record<string, ErrorReason> = {
  // A project with e-mail enumeration protection returns the first in place of the next two.
  'auth/invalid-credential': 'credentials_wrong',
  'auth/user-not-found': 'credentials_wrong',
  'auth/wrong-password': 'credentials_wrong',
  'auth/email-already-in-use': 'email_in_use',
  'auth/invalid-email': 'email_invalid',
  'auth/weak-password': 'password_weak',
  'auth/password-does-not-meet-requirements': 'password_weak',
  'auth/too-many-requests': 'sign_in_throttled',
  'auth/user-disabled': 'account_disabled',
};

async function awaitAuthRequest(request: Promise<unknown>, description: string): Promise<void> {
  try {
    await awaitRequest(request, description);
  } catch (error) {
    const reason = error instanceof FirebaseError && REASONS_BY_AUTH_CODE[error.code];
    throw reason ? new AppError(reason, `${description}: ${String(error)}`) : error;
  }
}

export function signInWithEmail(
  { auth }: FirebaseClients,
  { email, password }: Credentials
): Promise<void> {
  return awaitAuthRequest(signInWithEmailAndPassword(auth, email, password), 'E-mail sign-in');
}

export function signUpWithEmail(
  { auth }: FirebaseClients,
  { email, password }: Credentials
): Promise<void> {
  return awaitAuthRequest(createUserWithEmailAndPassword(auth, email, password), 'E-mail sign-up');
}

/** Also resolves for an address without an account, so the form does not reveal who has one. */
export async function requestPasswordReset(
  { auth }: FirebaseClients,
  email: string
): Promise<void> {
  try {
    await awaitAuthRequest(sendPasswordResetEmail(auth, email), 'Password reset');
  } catch (error) {
    if (!hasErrorReason(error, 'credentials_wrong')) throw error;
  }
}

export async function requestCode(firebase: FirebaseClients, phone: string): Promise<void> {
  await callFunction(firebase, requestCodeContract, { phone });
}

export async function signInWithCode(
  firebase: FirebaseClients,
  phone: string,
  code: string
): Promise<void> {
  const { customToken } = await callFunction(firebase, verifyCodeContract, { phone, code });
  await awaitAuthRequest(signInWithCustomToken(firebase.auth, customToken), 'Phone sign-in');
}

/** The e-mail address or the phone number of the signed-in account. */
export function getLogin({ auth }: FirebaseClients): string | undefined {
  const { email, phoneNumber } = auth.currentUser ?? {};
  return phoneNumber ? formatPhoneNumber(phoneNumber) : (email ?? undefined);
}
