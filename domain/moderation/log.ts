import { z } from 'zod';

import { idSchema, instantSchema } from '../core/schemas';

/** `moderationLog/{entryId}`. Account deletion clears the fields that identify a member. */
export const moderationLogEntrySchema = z.object({
  id: idSchema,
  moderatorId: idSchema.nullable(),
  action: z.enum(['approve', 'reject', 'remove', 'dismiss', 'suspend', 'restore', 'add', 'edit']),
  targetType: z.enum(['event', 'comment', 'photo', 'review', 'user', 'place', 'suggestion']),
  targetId: z.string(),
  /** The member who wrote the target; null for a place. */
  targetOwnerId: idSchema.nullable(),
  /** The target's title or name and any reason given, for people who read the log. */
  summary: z.string(),
  createdAt: instantSchema,
});
export type ModerationLogEntry = z.infer<typeof moderationLogEntrySchema>;
