import type { Pet } from '@/domain/pets/schemas';
import { t } from '@/locales/translate';

type NamedPet = Pick<Pet, 'name'>;

/** "Koda" or "Koda, Miso and Pip". */
function formatPetNames(pets: NamedPet[]): string {
  const leadingNames = pets.map(pet => pet.name);
  const last = leadingNames.pop() ?? '';
  const first = leadingNames.join(', ');
  return first ? t('eventDetail.namePair', { first, last }) : last;
}

/** "with Koda". Undefined without pets. */
export function formatCompanions(pets: NamedPet[]): string | undefined {
  return pets.length > 0 ? t('eventDetail.withPets', { names: formatPetNames(pets) }) : undefined;
}
