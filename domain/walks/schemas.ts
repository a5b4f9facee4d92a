import { z } from 'zod';

import { countSchema, idSchema, instantSchema, localDateSchema } from '../core/schemas';

export const MAX_WALK_DURATION_SEC = 24 * 60 * 60;
export const MAX_WALK_DISTANCE_M = 300_000;
const MAX_WALK_PET_COUNT = 20;

/** `users/{userId}/walks/{walkId}`. */
export const walkSchema = z.object({
  id: idSchema,
  userId: idSchema,
  petIds: z.array(idSchema).max(MAX_WALK_PET_COUNT),
  startedAt: instantSchema,
  durationSec: z.number().int().min(1).max(MAX_WALK_DURATION_SEC),
  distanceM: countSchema.max(MAX_WALK_DISTANCE_M),
  localDate: localDateSchema,
});
export type Walk = z.infer<typeof walkSchema>;

/** `users/{userId}/private/walkSummary`. */
export const walkSummarySchema = z.object({
  /** One entry for each qualifying walk, so that removing a walk needs no query for the others. */
  qualifyingDates: z.array(localDateSchema),
});
export type WalkSummary = z.infer<typeof walkSummarySchema>;
