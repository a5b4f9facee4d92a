import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { PetPicker } from '@/components/pets/PetPicker';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { Rsvp } from '@/domain/rsvps/schemas';
import { usePets } from '@/hooks/pets/use-pets';
import { useChangeRsvp } from '@/hooks/rsvps/use-rsvp';
import { t } from '@/locales/translate';

export function RsvpPetsSheet({ rsvp, onClose }: { rsvp: Rsvp; onClose: () => void }): ReactNode {
  const [chosenIds, setChosenIds] = useState<string[] | null>(null);
  const changeRsvp = useChangeRsvp(rsvp.eventId);
  const pets = usePets(rsvp.userId);
  const defaultIds = pets.items.length === 1 ? pets.items.map(pet => pet.id) : rsvp.petIds;
  const petIds = chosenIds ?? defaultIds;
  const hasNoPets = !pets.isPending && !pets.error && pets.items.length === 0;

  async function savePets(): Promise<void> {
    if (await changeRsvp.run({ state: 'going', petIds })) onClose();
  }

  function openPetForm(): void {
    onClose();
    router.push('/pet/new');
  }

  return (
    <Sheet
      title={t('rsvp.petsTitle')}
      onClose={onClose}
      footer={
        hasNoPets ? (
          <Button label={t('rsvp.addPet')} icon="plus" onPress={openPetForm} />
        ) : (
          <Button label={t('common.save')} isBusy={changeRsvp.isPending} onPress={savePets} />
        )
      }
    >
      <AppText variant="secondary" tone="secondary">
        {t(hasNoPets ? 'rsvp.noPets' : 'rsvp.petsHint')}
      </AppText>
      <PetPicker selectedIds={petIds} onChange={setChosenIds} />
    </Sheet>
  );
}
