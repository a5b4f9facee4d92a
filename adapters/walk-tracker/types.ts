export type WalkTrackerAdapter = object;
