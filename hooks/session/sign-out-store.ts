import { create } from 'zustand';

/** Tells a sign-out that the member asked for from a session that expired or was revoked. */
export const useSignOutStore = create(() => ({ isSigningOut: false }));
