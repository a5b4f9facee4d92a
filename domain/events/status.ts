import type { PetEvent } from './schemas';

export function isCancelledOrRemoved({ status }: Pick<PetEvent, 'status'>): boolean {
  return status === 'cancelled' || status === 'removed';
}
