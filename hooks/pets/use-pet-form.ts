import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { type UseFormReturn, useFormState } from 'react-hook-form';

import { AppError } from '@/domain/core/errors';
import { type Pet, petFormSchema, type PetFormValues } from '@/domain/pets/schemas';
import { createId } from '@/lib/ids';
import { getPetSource, savePet } from '@/services/pets';

import { useAction } from '../core/use-action';
import { useAdapters, useFirebase } from '../core/use-dependencies';
import { useZodForm } from '../core/use-zod-form';
import { confirmDroppingUploads } from '../photos/confirm-dropping-uploads';
import { useReleasePhotos } from '../photos/use-delete-photos';
import { usePetPhotos } from '../photos/use-photos';
import { useUserId } from '../session/session-store';

interface PetFormOptions {
  /** The pet to edit. Without it the form creates one. */
  pet?: Pet;
  onSaved: (pet: Pet) => void;
}

export interface PetForm {
  petId: string;
  form: UseFormReturn<PetFormValues, unknown, PetFormValues>;
  hasChanges: boolean;
  isSaving: boolean;
  /** The submit button must wait for it. */
  isUploading: boolean;
  setIsUploading: (isUploading: boolean) => void;
  setHasFailedUpload: (hasFailedUpload: boolean) => void;
  submit: () => void;
}

const EMPTY_VALUES: PetFormValues = {
  name: '',
  species: 'dog',
  breed: '',
  personality: [],
  bio: '',
  photoIds: [],
};

export function usePetForm({ pet, onSaved }: PetFormOptions): PetForm {
  const firebase = useFirebase();
  const { clock } = useAdapters();
  const queryClient = useQueryClient();
  const userId = useUserId();
  const savedPhotos = usePetPhotos(pet ?? null).items;
  const releasePhotos = useReleasePhotos();
  const [petId] = useState(() => pet?.id ?? createId());
  const [isUploading, setIsUploading] = useState(false);
  const [hasFailedUpload, setHasFailedUpload] = useState(false);
  const form = useZodForm(petFormSchema, pet ? petFormSchema.parse(pet) : EMPTY_VALUES);
  const { isDirty } = useFormState({ control: form.control });

  const saving = useAction({
    async perform(values: PetFormValues) {
      if (!userId) throw new AppError('sign_in_required', `Saving pet ${petId} needs a user id`);
      const createdAt = pet?.createdAt ?? clock.getNow();
      const savedPet: Pet = { ...values, id: petId, ownerId: userId, createdAt };
      await savePet(firebase, savedPet);

      const removedPhotos = savedPhotos.filter(photo => !values.photoIds.includes(photo.id));
      releasePhotos(removedPhotos.map(photo => photo.url));
      queryClient.setQueryData(getPetSource(firebase, petId).key, savedPet);
      return savedPet;
    },
    invalidates: [['pets']],
    onSuccess: savedPet => onSaved(savedPet),
  });

  async function saveValues(values: PetFormValues): Promise<void> {
    if (hasFailedUpload && !(await confirmDroppingUploads())) return;
    await saving.run(values);
  }

  return {
    petId,
    form,
    hasChanges: isDirty || isUploading || hasFailedUpload,
    isSaving: saving.isPending,
    isUploading,
    setIsUploading,
    setHasFailedUpload,
    submit: () => void form.handleSubmit(saveValues)(),
  };
}
