import type { ReactNode } from 'react';

import { Section } from '@/components/ui/Section';
import type { Pet } from '@/domain/pets/schemas';
import { usePets } from '@/hooks/pets/use-pets';
import { t } from '@/locales/translate';

import { PetCards } from './PetCards';

/** The other pets of the owner of `pet`. It renders nothing without any. */
export function OtherPetsSection({ pet }: { pet: Pet }): ReactNode {
  const pets = usePets(pet.ownerId);
  const otherPets = pets.items.filter(({ id }) => id !== pet.id);
  if (otherPets.length === 0) return null;
  return (
    <Section title={t('pets.otherPets')}>
      <PetCards pets={otherPets} onEndReached={pets.fetchNextPage} />
    </Section>
  );
}
