import { randomUUID } from 'expo-crypto';

/** The client names what it creates, so a repeated request cannot create it twice. */
export function createId(): string {
  return randomUUID();
}
