import { router, useSegments } from 'expo-router';
import { useEffect } from 'react';

import {
  closeOnboarding,
  isOnboardingOpen,
  openOnboarding,
  useIsOnboardingRestored,
  useOnboardingStore,
} from './onboarding-store';
import { useUserId } from './session-store';
import { useStableCallback } from '../core/use-stable-callback';
import { useOwnProfile } from '../members/use-member';

/**
 * Opens onboarding for an account that has not finished or closed it. It decides once per start or
 * sign-in, so it does not react when account deletion removes the profile.
 */
export function useOnboardingResume(): void {
  const userId = useUserId();
  const profile = useOwnProfile().data;
  const isInSignInFlow = useSegments()[0] === 'auth';
  const isRestored = useIsOnboardingRestored();
  useEffect(() => {
    void useOnboardingStore.persist.rehydrate();
  }, []);

  const resumeOnboarding = useStableCallback((accountId: string) => {
    if (useOnboardingStore.getState().userId !== accountId) {
      if (profile) closeOnboarding(accountId);
      else openOnboarding(accountId);
    }
    if (isOnboardingOpen(accountId) && !isInSignInFlow) router.push('/auth/onboarding');
  });
  const isReady = isRestored && profile !== undefined;
  useEffect(() => {
    if (userId && isReady) resumeOnboarding(userId);
  }, [userId, isReady, resumeOnboarding]);
}
