export interface ConnectivityAdapter {
  /** Calls `listener` with the current state and then on each change. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}
