import { z } from 'zod';

import { idSchema, instantSchema } from '../core/schemas';

export const MAX_COMMENT_LENGTH = 500;

/** `events/{eventId}/comments/{commentId}`. */
export const commentSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  authorId: idSchema,
  text: z.string(),
  status: z.enum(['visible', 'removed']),
  isHidden: z.boolean(),
  createdAt: instantSchema,
});
export type Comment = z.infer<typeof commentSchema>;
