import { logError } from '@/lib/log';

import { recordSamples, useActiveWalkStore } from './active-walk-store';
import { syncTracker } from './sync-tracker';
import type { AppDependencies } from '../core/use-dependencies';
import { useSessionStore } from '../session/session-store';

export function registerWalkTask({ adapters }: AppDependencies): void {
  adapters.walkTracker.setListener(async samples => {
    try {
      if (!useSessionStore.persist.hasHydrated()) await useSessionStore.persist.rehydrate();
      await recordSamples(useSessionStore.getState().userId, samples, adapters.clock.getNow());
      // Without a screen, nothing else would stop a tracker that has outlived its walk.
      if (useActiveWalkStore.getState().walk?.status !== 'recording') await syncTracker(adapters);
    } catch (error) {
      logError(`Recording ${samples.length} walk samples failed`, error);
    }
  });
}
