import type { Pet } from '@/domain/pets/schemas';
import type { Rsvp } from '@/domain/rsvps/schemas';

import { usePets } from '../pets/use-pets';

/** The pets that a member brings, without any that they have since deleted. */
export function useRsvpPets({ userId, petIds }: Rsvp): Pet[] {
  const pets = usePets(petIds.length > 0 ? userId : null).items;
  return pets.filter(pet => petIds.includes(pet.id));
}
