import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { Pet } from '@/domain/pets/schemas';
import { usePets } from '@/hooks/pets/use-pets';
import { t } from '@/locales/translate';
import { SIZES } from '@/theme/tokens';

import { formatBreed } from './format-pet';
import { openPet } from './open-pet';
import { PetAvatar } from './PetAvatar';

/** The other pets of the owner of `pet`. It renders nothing without any. */
export function OtherPetsSection({ pet }: { pet: Pet }): ReactNode {
  const otherPets = usePets(pet.ownerId).items.filter(({ id }) => id !== pet.id);
  if (otherPets.length === 0) return null;
  return (
    <Section title={t('pets.otherPets')}>
      <View>
        {otherPets.map(otherPet => (
          <ListRow
            key={otherPet.id}
            leading={<PetAvatar pet={otherPet} size={SIZES.touchTarget} />}
            title={otherPet.name}
            subtitle={formatBreed(otherPet)}
            onPress={() => openPet(otherPet.id)}
          />
        ))}
      </View>
    </Section>
  );
}
