import type { FakeLocation } from './location';
import type { WalkTrackerAdapter } from '@/adapters/walk-tracker/types';

export type FakeWalkTracker = WalkTrackerAdapter;

export function createFakeWalkTracker(_location: FakeLocation): FakeWalkTracker {
  return {};
}
