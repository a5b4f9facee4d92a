import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { BreedField } from '@/components/pets/BreedField';
import { PetIdentityFields, PetPhotosField } from '@/components/pets/PetFields';
import { SPECIES_HUES, SPECIES_ILLUSTRATIONS } from '@/components/pets/PetPicture';
import { useDiscardGuard } from '@/hooks/core/use-discard-guard';
import { usePetForm } from '@/hooks/pets/use-pet-form';
import { t } from '@/locales/translate';

import { OnboardingLayout } from './OnboardingLayout';
import { SkippableFooter } from './SkippableFooter';

export function PetStep({ onDone }: { onDone: () => void }): ReactNode {
  const petForm = usePetForm({ onSaved: finishStep });
  const markSaved = useDiscardGuard(petForm.hasChanges);
  const species = useWatch({ control: petForm.form.control, name: 'species' });

  function finishStep(): void {
    markSaved();
    onDone();
  }

  return (
    <OnboardingLayout
      step="pet"
      hue={SPECIES_HUES[species]}
      illustrations={['deciduous-tree', SPECIES_ILLUSTRATIONS[species], 'house-with-garden']}
      footer={
        <SkippableFooter
          skip={{ label: t('onboarding.skip'), onPress: onDone }}
          action={{
            label: t('onboarding.petSave'),
            isBusy: petForm.isSaving || petForm.isUploading,
            onPress: petForm.submit,
          }}
        />
      }
    >
      <PetIdentityFields petForm={petForm} />
      <PetPhotosField petForm={petForm} />
      <BreedField form={petForm.form} />
    </OnboardingLayout>
  );
}
