import { useCallback, useLayoutEffect, useRef } from 'react';

/**
 * One function that calls the latest `callback`, for an effect or a memoized child. React 19.2's
 * `useEffectEvent` keeps the first render's callback inside a `memo` component.
 */
export function useStableCallback<Args extends unknown[], Result>(
  callback: (...args: Args) => Result
): (...args: Args) => Result {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args) => callbackRef.current(...args), []);
}
