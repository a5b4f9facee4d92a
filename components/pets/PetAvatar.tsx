import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Pet } from '@/domain/pets/schemas';
import { usePetPhotos } from '@/hooks/photos/use-photos';

import { PetPicture } from './PetPicture';

export function PetAvatar({ pet, size }: { pet: Pet; size: number }): ReactNode {
  const [mainPhoto] = usePetPhotos(pet).items;
  return (
    <View style={{ width: size, height: size, borderRadius: size / 2, overflow: 'hidden' }}>
      <PetPicture
        species={pet.species}
        url={mainPhoto?.thumbnailUrl}
        illustrationSize={size * 0.68}
      />
    </View>
  );
}
