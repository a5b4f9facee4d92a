import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function that calls the latest `callback`, so that a memoized child can take it as a prop. */
export function useStableCallback(callback: () => void): () => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback(() => callbackRef.current(), []);
}
