import { useNavigation } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { useCloseScreen } from '@/hooks/core/use-close-screen';
import { hasLocationAccess, usePositionStore } from '@/hooks/location/position-store';
import {
  closeOnboarding,
  openOnboarding,
  setOnboardingStep,
  useOnboardingStore,
} from '@/hooks/session/onboarding-store';

import { LocationStep } from './LocationStep';
import { PetStep } from './PetStep';
import { ProfileStep } from './ProfileStep';

export function OnboardingSteps({ userId }: { userId: string }): ReactNode {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const step = useOnboardingStore(state => state.step);
  const canLocate = usePositionStore(state => hasLocationAccess(state.permission));

  // Leaving by a button, a swipe or Android back closes onboarding. Closing the app does not.
  useEffect(() => {
    openOnboarding(userId);
    return navigation.addListener('beforeRemove', () => closeOnboarding(userId));
  }, [navigation, userId]);

  if (step === 'profile') {
    return (
      <ProfileStep
        userId={userId}
        onDone={() => setOnboardingStep(canLocate ? 'pet' : 'location')}
      />
    );
  }
  if (step === 'location') return <LocationStep onDone={() => setOnboardingStep('pet')} />;
  return <PetStep onDone={closeScreen} />;
}
