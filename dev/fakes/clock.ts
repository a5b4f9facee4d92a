import { type ClockAdapter, systemClock } from '@/adapters/clock';

export interface DevClock extends ClockAdapter {
  setOffset: (offsetMs: number) => void;
  /** Moves the clock to `instant`, from where it keeps running. */
  setNow: (instant: number) => void;
}

export function createDevClock(): DevClock {
  const listeners = new Set<() => void>();
  let currentOffsetMs = 0;

  function setOffset(offsetMs: number): void {
    currentOffsetMs = offsetMs;
    listeners.forEach(listener => listener());
  }

  return {
    getNow: () => Date.now() + currentOffsetMs,
    setOffset,
    setNow: instant => setOffset(instant - Date.now()),
    subscribe(intervalMs, onTick) {
      const stopTimer = systemClock.subscribe(intervalMs, onTick);
      listeners.add(onTick);
      return () => {
        stopTimer();
        listeners.delete(onTick);
      };
    },
  };
}
