import { z } from 'zod';

import { idSchema } from '@/domain/core/schemas';
import { roleSchema } from '@/domain/members/schemas';
import { createPersistedStore } from '@/lib/persisted-store';

/** A stored copy of the Auth state, which itself can take a minute to load on a bad connection. */
export const useSessionStore = createPersistedStore({
  name: 'session',
  version: 1,
  schema: z.object({ userId: idSchema.nullable(), role: roleSchema }),
  initialState: { userId: null, role: 'member' },
});

/** Null for a guest. */
export function useUserId(): string | null {
  return useSessionStore(state => state.userId);
}

export function useIsModerator(): boolean {
  return useSessionStore(state => state.role === 'moderator');
}
