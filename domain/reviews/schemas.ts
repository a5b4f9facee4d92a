import { z } from 'zod';

import { idSchema, instantSchema } from '../core/schemas';

export const MAX_REVIEW_LENGTH = 1000;

/** `places/{placeId}/reviews/{authorId}`. */
export const reviewSchema = z.object({
  placeId: idSchema,
  authorId: idSchema,
  stars: z.number().int().min(1).max(5),
  text: z.string(),
  status: z.enum(['visible', 'removed']),
  isHidden: z.boolean(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Review = z.infer<typeof reviewSchema>;
