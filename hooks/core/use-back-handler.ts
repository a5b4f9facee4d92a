import { useEffect } from 'react';
import { BackHandler } from 'react-native';

import { useStableCallback } from './use-stable-callback';

/** While `isEnabled`, Android back calls `onBack` instead of leaving the screen. */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  const handleBack = useStableCallback(onBack);

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [handleBack, isEnabled]);
}
