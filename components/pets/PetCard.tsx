import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatPhotoStatus, PhotoStatusBadge } from '@/components/photos/PhotoStatusBadge';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import type { Pet } from '@/domain/pets/schemas';
import { isPublicPhoto } from '@/domain/photos/schemas';
import { usePetPhotos } from '@/hooks/photos/use-photos';
import { joinFacts } from '@/lib/format/text';
import { SPACE } from '@/theme/tokens';

import { formatBreed } from './format-pet';
import { openPet } from './open-pet';
import { PetPicture } from './PetPicture';

export const PET_CARD_WIDTH = 148;
export const PET_CARD_MIN_HEIGHT = 188;

export function PetCard({ pet }: { pet: Pet }): ReactNode {
  const photos = usePetPhotos(pet).items;
  const privatePhoto = photos.find(photo => !isPublicPhoto(photo));
  const breed = formatBreed(pet);

  return (
    <Touchable
      aria-label={joinFacts(pet.name, breed, privatePhoto && formatPhotoStatus(privatePhoto))}
      onPress={() => openPet(pet.id)}
    >
      <Card style={styles.card}>
        <View style={styles.picture}>
          <PetPicture species={pet.species} url={photos[0]?.thumbnailUrl} illustrationSize={76} />
          {privatePhoto && (
            <View style={styles.status}>
              <PhotoStatusBadge photo={privatePhoto} />
            </View>
          )}
        </View>
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {pet.name}
          </AppText>
          <AppText variant="caption" tone="secondary" numberOfLines={1}>
            {breed}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { width: PET_CARD_WIDTH, minHeight: PET_CARD_MIN_HEIGHT },
  picture: { height: 124 },
  status: { position: 'absolute', top: SPACE.sm, left: SPACE.sm, right: SPACE.sm },
  text: { paddingHorizontal: 14, paddingVertical: 10, gap: 1 },
});
