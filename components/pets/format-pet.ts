import type { Pet } from '@/domain/pets/schemas';
import { t } from '@/locales/translate';

/** The breed, or the species when the owner gave none. */
export function formatBreed({ breed, species }: Pet): string {
  return breed || t(species === 'other' ? 'pets.otherSpecies' : `species.${species}`);
}
