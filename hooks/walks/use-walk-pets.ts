import type { Pet } from '@/domain/pets/schemas';
import type { Walk } from '@/domain/walks/schemas';

import { usePets } from '../pets/use-pets';
import { useUserId } from '../session/session-store';

export function selectWalkPets(pets: Pet[], { petIds }: Pick<Walk, 'petIds'>): Pet[] {
  return pets.filter(pet => petIds.includes(pet.id));
}

/** A pet that has been deleted since the walk is left out. */
export function useWalkPets(walk: Pick<Walk, 'petIds'>): Pet[] {
  return selectWalkPets(usePets(useUserId()).items, walk);
}

/** The pets of the latest walk, or the dogs before the first walk. */
export function useDefaultPetIds(latestWalk: Walk | undefined): string[] {
  const pets = usePets(useUserId()).items;
  const defaults = latestWalk
    ? selectWalkPets(pets, latestWalk)
    : pets.filter(pet => pet.species === 'dog');
  return defaults.map(pet => pet.id);
}
