import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { t } from '@/locales/translate';

import { confirmAction } from './confirmation-store';

export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: t('common.discardTitle'),
    message: t('common.discardMessage'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('common.keepEditing'),
    isDestructive: true,
  });
}

/**
 * Asks before a screen with unsaved changes closes by a button, a swipe or Android back.
 * `onLeave` runs when such a screen closes, saved or discarded.
 * Returns a function to call after saving, before navigating away.
 */
export function useDiscardGuard(hasChanges: boolean, onLeave?: () => void): () => void {
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const canLeave = isSavedRef.current || (await confirmDiscard());
    if (!canLeave) return;
    onLeave?.();
    navigation.dispatch(data.action);
  });

  return function markSaved() {
    isSavedRef.current = true;
  };
}
