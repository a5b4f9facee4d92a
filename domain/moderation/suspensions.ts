import { z } from 'zod';

import { idSchema, instantSchema } from '../core/schemas';

/** `suspensions/{userId}`: the list that moderators read, since `private/access` is the owner's. */
export const suspensionSchema = z.object({
  id: idSchema,
  /** A hidden profile is shown again when the member is restored. */
  isProfileHidden: z.boolean(),
  createdAt: instantSchema,
});
export type Suspension = z.infer<typeof suspensionSchema>;
