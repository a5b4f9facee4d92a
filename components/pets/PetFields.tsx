import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { PhotoField } from '@/components/photos/PhotoField';
import { FormTextField } from '@/components/ui/FormTextField';
import { MAX_BIO_LENGTH, MAX_PET_NAME_LENGTH, MAX_PET_PHOTO_COUNT } from '@/domain/pets/schemas';
import type { PetForm } from '@/hooks/pets/use-pet-form';
import { t } from '@/locales/translate';

import { BreedField } from './BreedField';
import { PersonalityField } from './PersonalityField';
import { SpeciesField } from './SpeciesField';

interface PetFieldsProps {
  petForm: PetForm;
  /** Leaves out the personality and the bio, for onboarding. */
  isBrief?: boolean;
}

/** The fields of the pet form, as children of a `ScrollBody`. Uploading needs a saved profile. */
export function PetFields({ petForm, isBrief = false }: PetFieldsProps): ReactNode {
  const { form } = petForm;
  const { control } = form;
  const photoIds = useController({ control, name: 'photoIds' }).field;
  const species = useController({ control, name: 'species' }).field;
  const personality = useController({ control, name: 'personality' }).field;
  const bio = useWatch({ control, name: 'bio' });

  return (
    <>
      <PhotoField
        label={t('pets.photos')}
        context="pet"
        contextId={petForm.petId}
        photoIds={photoIds.value}
        onChange={photoIds.onChange}
        maxCount={MAX_PET_PHOTO_COUNT}
        onBusyChange={petForm.setIsUploading}
        onFailureChange={petForm.setHasFailedUpload}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('pets.form.name')}
        maxLength={MAX_PET_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <SpeciesField value={species.value} onChange={species.onChange} />
      <BreedField form={form} />
      {!isBrief && (
        <>
          <PersonalityField
            species={species.value}
            tags={personality.value}
            onChange={personality.onChange}
          />
          <FormTextField
            control={control}
            name="bio"
            label={t('pets.form.bio')}
            placeholder={t('pets.form.bioPlaceholder')}
            hint={t('pets.form.bioHint', { length: bio.length, maxLength: MAX_BIO_LENGTH })}
            multiline
          />
        </>
      )}
    </>
  );
}
