export function logError(message: string, cause: unknown): void {
  console.warn(message, cause);
}
