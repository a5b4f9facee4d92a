import type { WalkTrackerAdapter } from './types';

export function createNativeWalkTracker(): WalkTrackerAdapter {
  return {};
}
