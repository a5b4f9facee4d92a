import type { Pet } from '@/domain/pets/schemas';

import { t } from '../i18n';

/** "with Koda" or "with Koda, Miso and Pip". Undefined without pets. */
export function formatCompanions(pets: Pick<Pet, 'name'>[]): string | undefined {
  const leadingNames = pets.map(pet => pet.name);
  const last = leadingNames.pop();
  if (last === undefined) return undefined;
  const first = leadingNames.join(', ');
  return t('eventDetail.withPets', {
    names: first ? t('eventDetail.namePair', { first, last }) : last,
  });
}
