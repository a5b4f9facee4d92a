export function useWalkSync(): void {}
