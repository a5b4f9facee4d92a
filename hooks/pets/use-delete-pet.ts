import type { Pet } from '@/domain/pets/schemas';
import { t } from '@/locales/translate';
import { deletePet } from '@/services/pets';

import { useCloseScreen } from '../core/use-close-screen';
import { type ConfirmedAction, useConfirmedAction } from '../core/use-confirmed-action';
import { useFirebase } from '../core/use-dependencies';
import { useReleasePhotos } from '../photos/use-delete-photos';
import { usePetPhotos } from '../photos/use-photos';

/** Asks, deletes `pet` and its photos, and leaves the pet's screen. */
export function useDeletePet(pet: Pet): ConfirmedAction {
  const firebase = useFirebase();
  const closeScreen = useCloseScreen();
  const photos = usePetPhotos(pet).items;
  const releasePhotos = useReleasePhotos();

  return useConfirmedAction({
    confirmation: {
      title: t('pets.deleteTitle', { name: pet.name }),
      message: t('pets.deleteMessage'),
      confirmLabel: t('pets.delete'),
      isDestructive: true,
    },
    async perform() {
      await deletePet(firebase, pet.id);
      releasePhotos(photos.map(photo => photo.url));
      closeScreen();
    },
    invalidates: [['pets']],
    successMessage: t('pets.deleted', { name: pet.name }),
  });
}
