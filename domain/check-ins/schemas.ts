import { z } from 'zod';

import { idSchema, instantSchema } from '../core/schemas';

/** `users/{userId}/checkIns/{checkInId}`. The position is not stored. */
export const checkInSchema = z.object({
  id: idSchema,
  placeId: idSchema,
  userId: idSchema,
  createdAt: instantSchema,
});
export type CheckIn = z.infer<typeof checkInSchema>;
