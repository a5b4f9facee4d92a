import type { ReactNode } from 'react';

import { PetFields } from '@/components/pets/PetFields';
import { Button } from '@/components/ui/Button';
import { useDiscardGuard } from '@/hooks/core/use-discard-guard';
import { usePetForm } from '@/hooks/pets/use-pet-form';
import { t } from '@/locales/translate';

import { OnboardingLayout } from './OnboardingLayout';

export function PetStep({ onDone }: { onDone: () => void }): ReactNode {
  const petForm = usePetForm({ onSaved: finishStep });
  const markSaved = useDiscardGuard(petForm.hasChanges);

  function finishStep(): void {
    markSaved();
    onDone();
  }

  return (
    <OnboardingLayout
      step="pet"
      footer={
        <>
          <Button
            label={t('onboarding.petSave')}
            isBusy={petForm.isBusy}
            onPress={petForm.submit}
          />
          <Button variant="link" label={t('onboarding.skip')} onPress={onDone} />
        </>
      }
    >
      <PetFields petForm={petForm} isBrief />
    </OnboardingLayout>
  );
}
