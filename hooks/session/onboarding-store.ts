import { useSyncExternalStore } from 'react';
import { z } from 'zod';

import { idSchema } from '@/domain/core/schemas';
import { homeSchema, type ProfileDraft } from '@/domain/members/profile';
import { createPersistedStore } from '@/lib/persisted-store';

export const ONBOARDING_STEPS = ['profile', 'location', 'pet'] as const;
export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

export const useOnboardingStore = createPersistedStore({
  name: 'onboarding',
  version: 1,
  schema: z.object({
    /** Null when onboarding has not been considered for the signed-in account on this device. */
    userId: idSchema.nullable(),
    /** Still true at the next start when the app was closed half way. */
    isOpen: z.boolean(),
    step: z.enum(ONBOARDING_STEPS),
    draft: z.object({ displayName: z.string(), home: homeSchema.nullable() }),
  }),
  initialState: {
    userId: null,
    isOpen: false,
    step: 'profile',
    draft: { displayName: '', home: null },
  },
});

/** `useOnboardingResume` restores the store when the app starts. */
export function useIsOnboardingRestored(): boolean {
  const { onFinishHydration, hasHydrated } = useOnboardingStore.persist;
  return useSyncExternalStore(onFinishHydration, hasHydrated);
}

export function isOnboardingOpen(userId: string | null): boolean {
  const state = useOnboardingStore.getState();
  return state.isOpen && state.userId === userId;
}

/** Keeps the step of an onboarding that is already open. */
export function openOnboarding(userId: string): void {
  if (isOnboardingOpen(userId)) return;
  useOnboardingStore.setState({ userId, isOpen: true, step: 'profile' });
}

export function closeOnboarding(userId: string): void {
  useOnboardingStore.setState({ userId, isOpen: false });
}

export function setOnboardingStep(step: OnboardingStep): void {
  useOnboardingStore.setState({ step });
}

export function saveOnboardingDraft(draft: ProfileDraft): void {
  useOnboardingStore.setState({ draft });
}
