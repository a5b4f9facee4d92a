import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PetDetail } from '@/components/pets/PetDetail';
import { PetMemberGate } from '@/components/pets/PetMemberGate';
import { PetNotFoundScreen } from '@/components/pets/PetNotFoundScreen';
import { DetailSkeleton } from '@/components/ui/DetailScreen';
import { ErrorScreen } from '@/components/ui/MessageScreen';
import { useIsHiddenUser } from '@/hooks/members/use-hidden-users';
import { useMember } from '@/hooks/members/use-member';
import { useOwnPet, usePet } from '@/hooks/pets/use-pets';

export default function PetScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const petQuery = usePet(id);
  const pet = useOwnPet(id) ?? petQuery.data;
  const ownerQuery = useMember(pet?.ownerId ?? null);
  const owner = ownerQuery.data;
  const isOwnerBlocked = useIsHiddenUser(pet?.ownerId);
  const lastQuery = pet ? ownerQuery : petQuery;

  function renderContent(): ReactNode {
    if (lastQuery.isLoadingError) {
      return <ErrorScreen error={lastQuery.error} onRetry={lastQuery.refetch} />;
    }
    if (pet === null || owner === null || isOwnerBlocked) return <PetNotFoundScreen />;
    if (!pet || !owner) return <DetailSkeleton isPictureTall />;
    return (
      <PetDetail pet={pet} owner={owner} isStale={petQuery.isError} onRefresh={petQuery.refetch} />
    );
  }

  return <PetMemberGate>{renderContent()}</PetMemberGate>;
}
