import type { UseQueryResult } from '@tanstack/react-query';

import type { Pet } from '@/domain/pets/schemas';
import { getPetSource, getPetsSource } from '@/services/pets';

import { useFirebase } from '../core/use-dependencies';
import { useDocument } from '../core/use-document';
import { type List, useList } from '../core/use-list';
import { useUnblockedItems } from '../members/use-hidden-users';
import { useUserId } from '../session/session-store';

/** Oldest first. Only members can read pets, so the list stays pending for a guest. */
export function usePets(ownerId: string | null): List<Pet> {
  const firebase = useFirebase();
  const userId = useUserId();
  const isOwn = userId === ownerId;
  const list = useList(userId && ownerId ? getPetsSource(firebase, ownerId) : null, {
    isLive: isOwn,
    isPersisted: isOwn,
  });
  return { ...list, items: useUnblockedItems(list.items, 'ownerId') };
}

/** Stays pending for a guest. */
export function usePet(petId: string | null): UseQueryResult<Pet | null> {
  const firebase = useFirebase();
  const userId = useUserId();
  return useDocument(userId && petId ? getPetSource(firebase, petId) : null);
}

/** From the member's live, stored list, so it is current and needs no connection. */
export function useOwnPet(petId: string): Pet | undefined {
  return usePets(useUserId()).items.find(pet => pet.id === petId);
}
