import { z } from 'zod';

import { idSchema, instantSchema } from '../core/schemas';

/** `users/{blockerId}/blocks/{blockedId}`. */
export const blockSchema = z.object({
  blockerId: idSchema,
  blockedId: idSchema,
  createdAt: instantSchema,
});
export type Block = z.infer<typeof blockSchema>;
