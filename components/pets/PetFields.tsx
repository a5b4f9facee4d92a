// The parts of the pet form, each for use as children of a `ScrollBody`.
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { PhotoField } from '@/components/photos/PhotoField';
import { FormTextField } from '@/components/ui/FormTextField';
import { MAX_BIO_LENGTH, MAX_PET_NAME_LENGTH, MAX_PET_PHOTO_COUNT } from '@/domain/pets/schemas';
import type { PetForm } from '@/hooks/pets/use-pet-form';
import { t } from '@/locales/translate';

import { PersonalityField } from './PersonalityField';
import { SpeciesField } from './SpeciesField';

interface PetFieldsProps {
  petForm: PetForm;
}

export function PetPhotosField({ petForm }: PetFieldsProps): ReactNode {
  const { field } = useController({ control: petForm.form.control, name: 'photoIds' });
  return (
    <PhotoField
      label={t('pets.photos')}
      context="pet"
      contextId={petForm.petId}
      photoIds={field.value}
      onChange={field.onChange}
      maxCount={MAX_PET_PHOTO_COUNT}
      onBusyChange={petForm.setIsUploading}
      onFailureChange={petForm.setHasFailedUpload}
    />
  );
}

export function PetIdentityFields({ petForm: { form } }: PetFieldsProps): ReactNode {
  const species = useController({ control: form.control, name: 'species' }).field;
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t('pets.form.name')}
        maxLength={MAX_PET_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <SpeciesField value={species.value} onChange={species.onChange} />
    </>
  );
}

export function PetDescriptionFields({ petForm: { form } }: PetFieldsProps): ReactNode {
  const { control } = form;
  const personality = useController({ control, name: 'personality' }).field;
  const [species, bio] = useWatch({ control, name: ['species', 'bio'] });
  return (
    <>
      <PersonalityField
        species={species}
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
  );
}
