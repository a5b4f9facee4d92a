import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PetFormScreen } from '@/components/pets/PetFormScreen';
import { PetMemberGate } from '@/components/pets/PetMemberGate';
import { PetNotFoundScreen } from '@/components/pets/PetNotFoundScreen';
import { LoadingScreen } from '@/components/ui/LoadingScreen';
import { ErrorScreen } from '@/components/ui/MessageScreen';
import { useOwnPet, usePet } from '@/hooks/pets/use-pets';
import { useUserId } from '@/hooks/session/session-store';

export default function EditPetScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const userId = useUserId();
  const { data: fetchedPet, error, refetch } = usePet(id);
  const pet = useOwnPet(id) ?? fetchedPet;

  function renderContent(): ReactNode {
    if (pet?.ownerId === userId) return <PetFormScreen pet={pet} />;
    if (pet !== undefined) return <PetNotFoundScreen />;
    return error ? <ErrorScreen error={error} onRetry={refetch} /> : <LoadingScreen />;
  }

  return <PetMemberGate>{renderContent()}</PetMemberGate>;
}
