import type { SampleListener, WalkTrackerAdapter } from '@/adapters/walk-tracker/types';

import type { FakeLocation } from './location';

export interface FakeWalkTracker extends WalkTrackerAdapter {
  getIsStarted: () => boolean;
  /** Delivers a batch as the system would, and resolves once the app has handled it. */
  deliverSamples: SampleListener;
}

/** While started, it delivers each position of `location`. */
export function createFakeWalkTracker(location: FakeLocation): FakeWalkTracker {
  let listener: SampleListener | null = null;
  let stopWatching: (() => void) | null = null;

  return {
    setListener(newListener) {
      listener = newListener;
    },
    async start() {
      stopWatching ??= await location.watchPosition(position => void listener?.([position]));
    },
    async stop() {
      stopWatching?.();
      stopWatching = null;
    },
    getIsStarted: () => stopWatching !== null,
    deliverSamples: async samples => listener?.(samples),
  };
}
