import { z } from 'zod';

import { placeChangesSchema, placeDraftSchema } from './draft';
import { isEmptyCorrection, suggestionNoteSchema } from './suggestion';
import { defineContract, emptySchema } from '../core/contract';
import { describeIssue, idSchema } from '../core/schemas';

export const addPlaceContract = defineContract({
  name: 'addPlace',
  input: z.object({ placeId: idSchema, draft: placeDraftSchema }),
  output: emptySchema,
});

export const editPlaceContract = defineContract({
  name: 'editPlace',
  input: z.object({ placeId: idSchema, changes: placeChangesSchema }),
  output: emptySchema,
});

export const setPlaceRemovedContract = defineContract({
  name: 'setPlaceRemoved',
  input: z.object({ placeId: idSchema, isRemoved: z.boolean() }),
  output: emptySchema,
});

export const suggestPlaceContract = defineContract({
  name: 'suggestPlace',
  input: z.object({ suggestionId: idSchema, draft: placeDraftSchema, note: suggestionNoteSchema }),
  output: emptySchema,
});

export const suggestCorrectionContract = defineContract({
  name: 'suggestCorrection',
  input: z
    .object({
      suggestionId: idSchema,
      placeId: idSchema,
      changes: placeChangesSchema,
      note: suggestionNoteSchema,
    })
    .refine(correction => !isEmptyCorrection(correction), describeIssue('empty_correction')),
  output: emptySchema,
});

/** `changes` is what the moderator saw or edited, which is applied instead of the stored value. */
export const approveSuggestionContract = defineContract({
  name: 'approveSuggestion',
  input: z.object({ suggestionId: idSchema, changes: placeChangesSchema }),
  output: emptySchema,
});

export const rejectSuggestionContract = defineContract({
  name: 'rejectSuggestion',
  input: z.object({ suggestionId: idSchema }),
  output: emptySchema,
});
