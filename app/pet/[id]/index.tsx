import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PetDetail } from '@/components/pets/PetDetail';
import { PetNotFoundScreen, PetSignInScreen } from '@/components/pets/PetMessageScreens';
import { DetailSkeleton } from '@/components/ui/DetailScreen';
import { ErrorScreen } from '@/components/ui/MessageScreen';
import { useIsHiddenUser } from '@/hooks/members/use-hidden-users';
import { useMember } from '@/hooks/members/use-member';
import { usePet, usePets } from '@/hooks/pets/use-pets';
import { useUserId } from '@/hooks/session/session-store';
import { useIsMember } from '@/hooks/session/use-member-action';

export default function PetScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isMember = useIsMember();
  const petQuery = usePet(id);
  // The member's own pets are stored, so they open at once and without a connection.
  const ownPet = usePets(useUserId()).items.find(pet => pet.id === id);
  const pet = ownPet ?? petQuery.data;
  const ownerQuery = useMember(pet?.ownerId ?? null);
  const owner = ownerQuery.data;
  const isOwnerBlocked = useIsHiddenUser(pet?.ownerId);
  const lastQuery = pet ? ownerQuery : petQuery;

  if (!isMember) return <PetSignInScreen />;
  if (lastQuery.isLoadingError)
    return <ErrorScreen error={lastQuery.error} onRetry={lastQuery.refetch} />;
  if (pet === null || owner === null || isOwnerBlocked) return <PetNotFoundScreen />;
  if (!pet || !owner) return <DetailSkeleton />;
  return (
    <PetDetail pet={pet} owner={owner} isStale={petQuery.isError} onRefresh={petQuery.refetch} />
  );
}
