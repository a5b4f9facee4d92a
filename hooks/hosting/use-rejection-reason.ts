import type { PetEvent } from '@/domain/events/schemas';
import { getRejectionSource } from '@/services/hosting';

import { useFirebase } from '../core/use-dependencies';
import { useDocument } from '../core/use-document';

/** Why `event` was last rejected, for its host or a moderator. Null without one, or while loading. */
export function useRejectionReason(event: PetEvent | null): string | null {
  const firebase = useFirebase();
  const canHaveRejection =
    event?.status === 'rejected' || (event?.status === 'pending' && event.revision > 1);
  const source =
    canHaveRejection && event.hostId ? getRejectionSource(firebase, event.hostId, event.id) : null;
  return useDocument(source, { isLive: true }).data?.reason ?? null;
}
