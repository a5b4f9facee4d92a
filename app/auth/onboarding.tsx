import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { OnboardingSteps } from '@/components/auth/OnboardingSteps';
import { SigningInScreen } from '@/components/auth/SigningInScreen';
import { ErrorScreen } from '@/components/ui/MessageScreen';
import { useOwnProfile } from '@/hooks/members/use-member';
import { isOnboardingOpen, useIsOnboardingRestored } from '@/hooks/session/onboarding-store';
import { useUserId } from '@/hooks/session/session-store';
import { goBack } from '@/lib/navigation';

/** Every sign-in ends here. A member who already has a profile goes straight back. */
export default function OnboardingScreen(): ReactNode {
  const userId = useUserId();
  const profileQuery = useOwnProfile();
  const isFocused = useIsFocused();
  const isRestored = useIsOnboardingRestored();

  // Stays true once set, because the steps continue after the first one creates the profile.
  const [isOnboarding, setIsOnboarding] = useState(false);
  const needsOnboarding = profileQuery.data === null || isOnboardingOpen(userId);
  if (isRestored && needsOnboarding && !isOnboarding) setIsOnboarding(true);

  const shouldClose = isFocused && isRestored && !isOnboarding && Boolean(profileQuery.data);
  useEffect(() => {
    if (shouldClose) goBack();
  }, [shouldClose]);

  if (userId && isOnboarding) return <OnboardingSteps userId={userId} />;
  if (profileQuery.isLoadingError) {
    return <ErrorScreen error={profileQuery.error} onRetry={profileQuery.refetch} />;
  }
  return <SigningInScreen />;
}
