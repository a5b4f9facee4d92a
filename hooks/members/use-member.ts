import type { UseQueryResult } from '@tanstack/react-query';

import type { Member, MemberAccess, MemberSettings } from '@/domain/members/schemas';
import { getAccessSource, getMemberSource, getSettingsSource } from '@/services/members';

import { useFirebase } from '../core/use-dependencies';
import { useDocument } from '../core/use-document';
import { useUserId } from '../session/session-store';

/** Anyone's public profile. `data` is null for a deleted or hidden member. */
export function useMember(userId: string | null): UseQueryResult<Member | null> {
  const firebase = useFirebase();
  const isOwn = useUserId() === userId;
  return useDocument(userId ? getMemberSource(firebase, userId) : null, { isPersisted: isOwn });
}

/** `data` is null until onboarding has created the profile, and undefined for a guest. */
export function useOwnProfile(): UseQueryResult<Member | null> {
  return useMember(useUserId());
}

export function useOwnSettings(): UseQueryResult<MemberSettings | null> {
  const firebase = useFirebase();
  const userId = useUserId();
  return useDocument(userId ? getSettingsSource(firebase, userId) : null, { isPersisted: true });
}

export function useOwnAccess(): UseQueryResult<MemberAccess | null> {
  const firebase = useFirebase();
  const userId = useUserId();
  return useDocument(userId ? getAccessSource(firebase, userId) : null, { isPersisted: true });
}

export function useIsOwnAccountSuspended(): boolean {
  return useOwnAccess().data?.isSuspended ?? false;
}

/** The root keeps one listener on each of the member's own documents for the hooks above. */
export function useOwnDocumentListeners(): void {
  const firebase = useFirebase();
  const userId = useUserId();
  const options = { isLive: true, isPersisted: true };
  useDocument(userId ? getMemberSource(firebase, userId) : null, options);
  useDocument(userId ? getSettingsSource(firebase, userId) : null, options);
  useDocument(userId ? getAccessSource(firebase, userId) : null, options);
}
