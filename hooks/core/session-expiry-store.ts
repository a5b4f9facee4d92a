import { create } from 'zustand';

import { resumeOverlays, suspendOverlays } from './overlay-store';

/**
 * True from when the server ends the session until the member signs in again or leaves sign-in.
 * Meanwhile the session store and the cache keep the account, so open forms keep their text.
 */
const useSessionExpiryStore = create(() => ({ isExpired: false }));

export function isSessionExpired(): boolean {
  return useSessionExpiryStore.getState().isExpired;
}

export function useIsSessionExpired(): boolean {
  return useSessionExpiryStore(state => state.isExpired);
}

export function setIsSessionExpired(isExpired: boolean): void {
  useSessionExpiryStore.setState({ isExpired });
  // An open sheet would cover the sign-in screen.
  if (isExpired) suspendOverlays();
  else resumeOverlays();
}
