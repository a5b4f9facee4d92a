interface Fiber {
  return: Fiber | null;
  memoizedProps: Record<string, unknown> | null;
}

function getFiber(element: Element): Fiber | null {
  const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  return entry?.[1] ?? null;
}

/**
 * Returns the value of `propName` on the nearest component that renders `element`.
 * react-native-web drops the props that only a phone supports, so the DOM does not have them.
 */
export function findNearestProp(element: Element, propName: string): unknown {
  for (let fiber = getFiber(element); fiber !== null; fiber = fiber.return) {
    const value = fiber.memoizedProps?.[propName];
    if (value !== undefined) return value;
  }
  return undefined;
}
