import { showErrorToast } from '@/lib/toast';
import { endSession } from '@/services/session';

import { useSessionStore } from './session-store';
import { useSignOutStore } from './sign-out-store';
import { useFirebase } from '../core/use-dependencies';
import { clearEventDrafts } from '../hosting/draft-store';
import { useDeviceCleanup } from '../notifications/use-device-cleanup';

/**
 * Works offline and never rejects. It does not navigate, and `useSessionSync` clears the account's
 * cached data.
 */
export function useSignOut(): () => Promise<void> {
  const firebase = useFirebase();
  const cleanUpDevice = useDeviceCleanup();

  return async function signOut() {
    useSignOutStore.setState({ isSigningOut: useSessionStore.getState().userId !== null });
    clearEventDrafts();
    // The rules let only the signed-in owner delete the device's document, so this comes first.
    await cleanUpDevice();
    await endSession(firebase).catch(showErrorToast);
  };
}
