import { router, useSegments } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { useOwnProfile } from '../members/use-member';
import { isOnboardingOpen, setOnboardingOpen, useOnboardingStore } from './onboarding-store';
import { useUserId } from './session-store';

/**
 * Opens onboarding for an account that has not finished or closed it. It decides once per start or
 * sign-in, so it does not react when account deletion removes the profile.
 */
export function useOnboardingResume(): void {
  const userId = useUserId();
  const profile = useOwnProfile().data;
  const isInSignInFlow = useSegments()[0] === 'auth';
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => {
    void Promise.resolve(useOnboardingStore.persist.rehydrate()).then(() => setIsRestored(true));
  }, []);

  const resumeOnboarding = useEffectEvent((accountId: string) => {
    const isKnownAccount = useOnboardingStore.getState().userId === accountId;
    if (!isKnownAccount) setOnboardingOpen(accountId, profile === null);
    if (isOnboardingOpen(accountId) && !isInSignInFlow) router.push('/auth/onboarding');
  });
  const isReady = isRestored && profile !== undefined;
  useEffect(() => {
    if (userId && isReady) resumeOnboarding(userId);
  }, [userId, isReady]);
}
