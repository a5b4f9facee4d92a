export function WalkTabIndicator(): null {
  return null;
}
