export interface ClockAdapter {
  getNow: () => number;
  /** Calls `onTick` at each multiple of `intervalMs`. Returns the function that stops it. */
  subscribe: (intervalMs: number, onTick: () => void) => () => void;
}

export const systemClock: ClockAdapter = {
  getNow: () => Date.now(),
  subscribe(intervalMs, onTick) {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleTick(): void {
      timer = setTimeout(
        () => {
          scheduleTick();
          onTick();
        },
        intervalMs - (Date.now() % intervalMs)
      );
    }
    scheduleTick();
    return () => clearTimeout(timer);
  },
};
