// None of these navigates: the layout of `app/auth` follows the session.
import type { Credentials } from '@/domain/auth/credentials';
import {
  getLogin,
  requestPasswordReset,
  signInWithCode,
  signInWithEmail,
  signUpWithEmail,
} from '@/services/sign-in';

import { type Action, useAction } from '../core/use-action';
import { useFirebase } from '../core/use-dependencies';

export type EmailMode = 'signIn' | 'signUp';

type ErrorHandler = (error: Error) => void;

export function useEmailSignIn(mode: EmailMode, onError: ErrorHandler): Action<Credentials, void> {
  const firebase = useFirebase();
  const authenticate = mode === 'signUp' ? signUpWithEmail : signInWithEmail;
  return useAction({ perform: credentials => authenticate(firebase, credentials), onError });
}

export function usePasswordReset(onError: ErrorHandler): Action<string, void> {
  const firebase = useFirebase();
  return useAction({ perform: email => requestPasswordReset(firebase, email), onError });
}

export function useCodeSignIn(phone: string, onError: ErrorHandler): Action<string, void> {
  const firebase = useFirebase();
  return useAction({ perform: code => signInWithCode(firebase, phone, code), onError });
}

export function useLogin(): string | undefined {
  return getLogin(useFirebase());
}
