import { useState } from 'react';

/** Keeps returning the earlier value for as long as `areEqual` holds, so memos on it stay valid. */
export function useStableValue<Value>(
  value: Value,
  areEqual: (a: Value, b: Value) => boolean
): Value {
  const [stableValue, setStableValue] = useState(value);
  if (stableValue === value || areEqual(stableValue, value)) return stableValue;
  setStableValue(value);
  return value;
}
