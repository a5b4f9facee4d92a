import { z } from 'zod';

import { createTextSchema, describeIssue, idSchema, instantSchema } from '../core/schemas';

export const MAX_REVIEW_LENGTH = 1000;
export const STAR_VALUES = [1, 2, 3, 4, 5];

/** How many reviews the place detail shows before "See all reviews". */
export const REVIEW_PREVIEW_COUNT = 3;

/** `places/{placeId}/reviews/{authorId}`. */
export const reviewSchema = z.object({
  placeId: idSchema,
  authorId: idSchema,
  stars: z.number().int().min(1).max(5),
  text: z.string(),
  /** `deleted` is a hidden review that its author deleted. It stays so that a new one is hidden. */
  status: z.enum(['visible', 'removed', 'deleted']),
  isHidden: z.boolean(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Review = z.infer<typeof reviewSchema>;

export const reviewDraftSchema = z.object({
  stars: z.number().refine(stars => STAR_VALUES.includes(stars), describeIssue('stars_required')),
  text: createTextSchema(0, MAX_REVIEW_LENGTH),
});
export type ReviewDraft = z.infer<typeof reviewDraftSchema>;
