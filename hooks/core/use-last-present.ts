import { useState } from 'react';

/** Keeps a closing screen's subject after it is gone, so "not found" does not flash meanwhile. */
export function useLastPresent<Value extends object>(
  value: Value | null | undefined
): Value | null | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value && value !== lastValue) setLastValue(value);
  return value ?? lastValue ?? value;
}
