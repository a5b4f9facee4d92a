import type { PetEvent } from './schemas';

type EventCapacity = Pick<PetEvent, 'capacity' | 'goingCount'>;

/** Null when the event has no capacity. */
export function countSpotsLeft({ capacity, goingCount }: EventCapacity): number | null {
  return capacity === null ? null : Math.max(0, capacity - goingCount);
}

export function isEventFull(event: EventCapacity): boolean {
  return countSpotsLeft(event) === 0;
}
