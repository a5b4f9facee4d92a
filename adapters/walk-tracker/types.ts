import type { Position } from '../location/types';

export type SampleListener = (samples: Position[]) => Promise<void>;

/** Precise positions that keep arriving with the screen off, on the foreground permission. */
export interface WalkTrackerAdapter {
  /** Call it while the bundle loads, since the system can start the app only to deliver samples. */
  setListener: (listener: SampleListener) => void;
  /** Needs the app in the foreground. `notification` is the text that Android shows meanwhile. */
  start: (notification: { title: string; body: string }) => Promise<void>;
  stop: () => Promise<void>;
}
