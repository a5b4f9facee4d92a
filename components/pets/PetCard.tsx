import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatPhotoStatus, PhotoStatusBadge } from '@/components/photos/PhotoStatusBadge';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { Pet } from '@/domain/pets/schemas';
import { isPublicPhoto } from '@/domain/photos/schemas';
import { usePetPhotos } from '@/hooks/photos/use-photos';
import { joinFacts } from '@/lib/format/text';
import { SPACE } from '@/theme/tokens';

import { formatBreed } from './format-pet';
import { openPet } from './open-pet';
import { PetPicture } from './PetPicture';

export const PET_PICTURE_SIZE = 132;

interface PetCardProps {
  pet: Pet;
  /** Without it the card fills its row, with the text beside the picture. */
  width?: number;
}

export function PetCard({ pet, width }: PetCardProps): ReactNode {
  const photos = usePetPhotos(pet).items;
  // A rejected photo comes first, since this is how its owner learns of the rejection.
  const rejectedPhoto = photos.find(photo => photo.status === 'rejected');
  const shownPhoto = rejectedPhoto ?? photos[0];
  const privatePhoto = rejectedPhoto ?? photos.find(photo => !isPublicPhoto(photo));
  const breed = formatBreed(pet);
  const isWide = width === undefined;
  const lineCount = isWide ? 2 : 1;

  return (
    <Touchable
      aria-label={joinFacts(pet.name, breed, privatePhoto && formatPhotoStatus(privatePhoto))}
      onPress={() => openPet(pet.id)}
    >
      <Card style={isWide ? styles.wideCard : { width }}>
        <View style={isWide ? styles.widePicture : styles.picture}>
          <PetPicture species={pet.species} url={shownPhoto?.thumbnailUrl} illustrationSize={80} />
          {privatePhoto && (
            <View style={styles.status}>
              <PhotoStatusBadge photo={privatePhoto} />
            </View>
          )}
        </View>
        <View style={[styles.text, isWide && styles.wideText]}>
          <AppText variant="bodyStrong" numberOfLines={lineCount}>
            {pet.name}
          </AppText>
          <AppText variant="caption" tone="secondary" numberOfLines={lineCount}>
            {breed}
          </AppText>
          {isWide && pet.personality.length > 0 && (
            <AppText variant="captionStrong" numberOfLines={2} style={styles.personality}>
              {pet.personality.join(', ')}
            </AppText>
          )}
        </View>
        {isWide && (
          <View style={styles.chevron}>
            <Icon name="chevron-right" tone="secondary" />
          </View>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  wideCard: { flexDirection: 'row', marginVertical: SPACE.xs },
  picture: { aspectRatio: 5 / 4 },
  widePicture: { width: PET_PICTURE_SIZE, minHeight: PET_PICTURE_SIZE },
  status: { position: 'absolute', top: SPACE.sm, left: SPACE.sm, right: SPACE.xs },
  text: { paddingHorizontal: 14, paddingVertical: 10, gap: 1 },
  wideText: { flex: 1, justifyContent: 'center', paddingRight: 0 },
  chevron: { alignSelf: 'center', paddingRight: SPACE.md },
  personality: { marginTop: SPACE.sm },
});
