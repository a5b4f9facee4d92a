import { z } from 'zod';

import { placeChangesSchema, type PlaceDraft, placeDraftSchema } from './draft';
import { createTextSchema, idSchema, instantSchema } from '../core/schemas';

const MAX_SUGGESTION_NOTE_LENGTH = 500;

export const suggestionNoteSchema = createTextSchema(0, MAX_SUGGESTION_NOTE_LENGTH);

/** `placeSuggestions/{suggestionId}`. */
export const placeSuggestionSchema = z.object({
  id: idSchema,
  authorId: idSchema,
  /** The place to correct; null for a new place. */
  placeId: idSchema.nullable(),
  placeName: z.string(),
  /** Every field for a new place; the changed fields for a correction. */
  changes: placeChangesSchema,
  note: z.string(),
  status: z.enum(['pending', 'approved', 'rejected']),
  /** The place that the approval of a new place created. */
  addedPlaceId: idSchema.optional(),
  createdAt: instantSchema,
});
export type PlaceSuggestion = z.infer<typeof placeSuggestionSchema>;

export function isEmptyCorrection({
  changes,
  note,
}: Pick<PlaceSuggestion, 'changes' | 'note'>): boolean {
  return note === '' && Object.keys(changes).length === 0;
}

/** The place as it would be after approval. Null for a correction whose `place` is not loaded. */
export function getSuggestedDraft(
  { placeId, changes }: PlaceSuggestion,
  place: PlaceDraft | null
): PlaceDraft | null {
  if (placeId === null) return placeDraftSchema.safeParse(changes).data ?? null;
  return place && { ...place, ...changes };
}
