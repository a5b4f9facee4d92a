import { router } from 'expo-router';

import { logError } from '@/lib/log';
import { showToast } from '@/lib/toast';
import { t } from '@/locales/translate';
import { deleteAccount } from '@/services/safety';

import { confirmAction } from '../core/confirmation-store';
import { useAction } from '../core/use-action';
import { useFirebase } from '../core/use-dependencies';
import { useUserId } from '../session/session-store';
import { useSignOut } from '../session/use-sign-out';
import { eraseLocalWalks } from '../walks/erase-local-walks';

export interface AccountDeletion {
  start: () => Promise<void>;
  isPending: boolean;
  error: Error | null;
}

export function useDeleteAccount(): AccountDeletion {
  const firebase = useFirebase();
  const userId = useUserId();
  const signOut = useSignOut();
  const action = useAction({
    async perform() {
      await deleteAccount(firebase);
      if (userId) {
        await eraseLocalWalks(userId).catch(error => logError('Erasing local walks failed', error));
      }
      await signOut();
    },
    onSuccess() {
      router.dismissTo('/profile');
      showToast(t('accountDeletion.deleted'));
    },
    // The screen shows the error beside the button.
    onError: () => {},
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('accountDeletion.confirmTitle'),
      message: t('accountDeletion.confirmMessage'),
      confirmLabel: t('accountDeletion.confirm'),
      cancelLabel: t('accountDeletion.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await action.run();
  }

  return { start: confirmDeletion, isPending: action.isPending, error: action.error };
}
