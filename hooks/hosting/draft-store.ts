import { omit } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { z } from 'zod';

import { idSchema } from '@/domain/core/schemas';
import type { PetEvent } from '@/domain/events/schemas';
import { unfinishedFormSchema } from '@/domain/hosting/form';
import { createPersistedStore } from '@/lib/persisted-store';

import { useUserId } from '../session/session-store';

const storedDraftSchema = z.object({ eventId: idSchema, values: unfinishedFormSchema });
type StoredDraft = z.infer<typeof storedDraftSchema>;

const useDraftStore = createPersistedStore({
  name: 'eventDrafts',
  version: 1,
  schema: z.object({ drafts: z.record(z.string(), storedDraftSchema) }),
  initialState: { drafts: {} },
});

/**
 * A member has one draft of a new event and one for each edited event. The key includes `revision`,
 * so a draft cannot undo an edit that was saved since.
 */
export function useDraftKey(editedEvent: PetEvent | null): string {
  const userId = useUserId();
  const [key] = useState(
    editedEvent ? `${userId}/${editedEvent.id}/${editedEvent.revision}` : `${userId}/new`
  );
  return key;
}

export function saveDraft(key: string, draft: StoredDraft): void {
  useDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [key]: draft } }));
}

export function deleteDraft(key: string): void {
  useDraftStore.setState(({ drafts }) => ({ drafts: omit(drafts, [key]) }));
}

/** For a sign-out. An expired session keeps the drafts for the next sign-in. */
export function clearEventDrafts(): void {
  useDraftStore.setState({ drafts: {} });
}

interface DraftRestoration {
  /** What was stored when the screen opened: null without a draft, and undefined while it is read. */
  draft: StoredDraft | null | undefined;
  discardDraft: () => void;
}

export function useStoredDraft(editedEvent: PetEvent | null): DraftRestoration {
  const key = useDraftKey(editedEvent);
  const [draft, setDraft] = useState<StoredDraft | null>();

  useEffect(() => {
    async function readDraft(): Promise<void> {
      await useDraftStore.persist.rehydrate();
      setDraft(useDraftStore.getState().drafts[key] ?? null);
    }
    void readDraft();
  }, [key]);

  return {
    draft,
    discardDraft() {
      deleteDraft(key);
      setDraft(null);
    },
  };
}
