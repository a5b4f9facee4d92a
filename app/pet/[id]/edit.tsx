import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PetFormScreen } from '@/components/pets/PetFormScreen';
import { PetNotFoundScreen, PetSignInScreen } from '@/components/pets/PetMessageScreens';
import { ErrorScreen } from '@/components/ui/MessageScreen';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { RowSkeletons } from '@/components/ui/Skeleton';
import { usePet } from '@/hooks/pets/use-pets';
import { useUserId } from '@/hooks/session/session-store';

export default function EditPetScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const userId = useUserId();
  const { data: pet, error, refetch } = usePet(id);

  if (!userId) return <PetSignInScreen />;
  if (pet?.ownerId === userId) return <PetFormScreen pet={pet} />;
  if (pet !== undefined) return <PetNotFoundScreen />;
  if (error) return <ErrorScreen error={error} onRetry={refetch} />;
  return (
    <Screen isDismissible>
      <ScrollBody>
        <RowSkeletons />
      </ScrollBody>
    </Screen>
  );
}
