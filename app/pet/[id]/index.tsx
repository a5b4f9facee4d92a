import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PetDetail } from '@/components/pets/PetDetail';
import { PetNotFoundScreen, PetSignInScreen } from '@/components/pets/PetMessageScreens';
import { DetailSkeleton } from '@/components/ui/DetailScreen';
import { ErrorScreen } from '@/components/ui/MessageScreen';
import { useIsHiddenUser } from '@/hooks/members/use-hidden-users';
import { useMember } from '@/hooks/members/use-member';
import { usePet } from '@/hooks/pets/use-pets';
import { useIsMember } from '@/hooks/session/use-member-action';

export default function PetScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isMember = useIsMember();
  const petQuery = usePet(id);
  const pet = petQuery.data;
  const ownerQuery = useMember(pet?.ownerId ?? null);
  const owner = ownerQuery.data;
  const isOwnerBlocked = useIsHiddenUser(pet?.ownerId);
  const failedQuery = [petQuery, ownerQuery].find(query => query.isLoadingError);

  if (!isMember) return <PetSignInScreen />;
  if (failedQuery) return <ErrorScreen error={failedQuery.error} onRetry={failedQuery.refetch} />;
  if (pet === null || owner === null || isOwnerBlocked) return <PetNotFoundScreen />;
  if (!pet || !owner) return <DetailSkeleton />;
  return (
    <PetDetail pet={pet} owner={owner} isStale={petQuery.isError} onRefresh={petQuery.refetch} />
  );
}
