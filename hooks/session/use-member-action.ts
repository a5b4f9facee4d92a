import { router, useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

import { AppError } from '@/domain/core/errors';
import { showErrorToast } from '@/lib/toast';

import { useUserId } from './session-store';
import { setSignInPrompt } from './sign-in-prompt-store';
import { useStableCallback } from '../core/use-stable-callback';
import { useIsOwnAccountSuspended, useOwnProfile } from '../members/use-member';

/** True when signed in, unless the profile is known to be missing because onboarding is open. */
export function useIsMember(): boolean {
  const userId = useUserId();
  const profile = useOwnProfile().data;
  return userId !== null && profile !== null;
}

/** `prompt` is the sign-in screen's sentence, such as "Sign in to join Canal loop." */
export function openSignIn(prompt: string): void {
  setSignInPrompt(prompt);
  router.push('/auth');
}

/**
 * Wraps an action that needs a member. For a guest it opens sign-in, and runs the action when the
 * screen regains focus with a member. Call it in a screen's tree, not inside a `Sheet`.
 */
export function useMemberAction<Args extends unknown[]>(
  prompt: string,
  action: (...args: Args) => unknown
): (...args: Args) => void {
  const isMember = useIsMember();
  const isFocused = useIsFocused();
  const pendingArgsRef = useRef<Args | null>(null);

  const resumeAction = useStableCallback(() => {
    const args = pendingArgsRef.current;
    pendingArgsRef.current = null;
    if (args && isMember) action(...args);
  });
  useEffect(() => {
    if (isFocused) resumeAction();
  }, [isFocused, resumeAction]);

  return function runAsMember(...args) {
    if (isMember) {
      action(...args);
      return;
    }
    pendingArgsRef.current = args;
    openSignIn(prompt);
  };
}

/** `useMemberAction` for opening a form. A suspended member is told before typing, not after. */
export function usePostAction<Args extends unknown[]>(
  prompt: string,
  action: (...args: Args) => unknown
): (...args: Args) => void {
  const isSuspended = useIsOwnAccountSuspended();
  return useMemberAction(prompt, (...args: Args) => {
    if (isSuspended) showErrorToast(new AppError('suspended', 'The member has isSuspended set'));
    else action(...args);
  });
}
