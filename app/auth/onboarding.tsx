import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { OnboardingSteps } from '@/components/auth/OnboardingSteps';
import { SigningInScreen } from '@/components/auth/SigningInScreen';
import { ErrorScreen } from '@/components/ui/MessageScreen';
import { useOwnProfile } from '@/hooks/members/use-member';
import { isOnboardingOpen } from '@/hooks/session/onboarding-store';
import { useUserId } from '@/hooks/session/session-store';
import { goBack } from '@/lib/navigation';

/** Every sign-in ends here. A member who already has a profile goes straight back. */
export default function OnboardingScreen(): ReactNode {
  const userId = useUserId();
  const profileQuery = useOwnProfile();
  const isFocused = useIsFocused();

  // Stays true once set, because the steps continue after the first one creates the profile.
  const [isOnboarding, setIsOnboarding] = useState(() => isOnboardingOpen(userId));
  if (profileQuery.data === null && !isOnboarding) setIsOnboarding(true);

  const shouldClose = isFocused && !isOnboarding && Boolean(profileQuery.data);
  useEffect(() => {
    if (shouldClose) goBack();
  }, [shouldClose]);

  if (userId && isOnboarding) return <OnboardingSteps userId={userId} />;
  if (profileQuery.isLoadingError) {
    return <ErrorScreen error={profileQuery.error} onRetry={profileQuery.refetch} />;
  }
  return <SigningInScreen />;
}
