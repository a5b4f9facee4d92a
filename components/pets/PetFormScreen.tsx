import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import type { Pet } from '@/domain/pets/schemas';
import { useCloseScreen } from '@/hooks/core/use-close-screen';
import { useDiscardGuard } from '@/hooks/core/use-discard-guard';
import { usePetForm } from '@/hooks/pets/use-pet-form';
import { showToast } from '@/lib/toast';
import { t } from '@/locales/translate';

import { BreedField } from './BreedField';
import { PetDescriptionFields, PetIdentityFields, PetPhotosField } from './PetFields';

/** Edits `pet`, or creates one without it. */
export function PetFormScreen({ pet }: { pet?: Pet }): ReactNode {
  const petForm = usePetForm({ pet, onSaved: handleSaved });
  const closeScreen = useCloseScreen();
  const markSaved = useDiscardGuard(petForm.hasChanges);

  function handleSaved({ name }: Pet): void {
    markSaved();
    showToast(t('pets.saved', { name }));
    closeScreen();
  }

  return (
    <Screen
      isDismissible
      title={pet ? t('pets.edit', { name: pet.name }) : t('pets.add')}
      footer={
        <Button
          label={t(petForm.isUploading ? 'pets.waitingForPhotos' : 'pets.save')}
          isBusy={petForm.isSaving || petForm.isUploading}
          onPress={petForm.submit}
        />
      }
    >
      <ScrollBody>
        <PetPhotosField petForm={petForm} />
        <PetIdentityFields petForm={petForm} />
        <BreedField form={petForm.form} />
        <PetDescriptionFields petForm={petForm} />
      </ScrollBody>
    </Screen>
  );
}
