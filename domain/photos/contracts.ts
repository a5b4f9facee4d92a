import { z } from 'zod';

import { MAX_PHOTO_BASE64_LENGTH, MAX_PHOTO_KILOBYTES } from './limits';
import { photoSchema } from './schemas';
import { defineContract, emptySchema } from '../core/contract';
import { describeIssue, idSchema } from '../core/schemas';
import { SECOND_MS } from '../time/durations';

const urlSchema = z.string().max(500);

export const uploadPhotoContract = defineContract({
  name: 'uploadPhoto',
  input: photoSchema.pick({ context: true, contextId: true }).extend({
    photoId: idSchema,
    base64: z
      .string()
      .refine(
        base64 => base64.length <= MAX_PHOTO_BASE64_LENGTH,
        describeIssue('photo_too_large', { maxKilobytes: MAX_PHOTO_KILOBYTES })
      ),
  }),
  output: photoSchema.pick({ url: true }),
  // The largest photo takes 60 seconds at 128 kbit/s.
  timeoutMs: 60 * SECOND_MS,
});

export const deletePhotoContract = defineContract({
  name: 'deletePhoto',
  input: z.object({ url: urlSchema }),
  output: emptySchema,
});

export const reviewPhotoContract = defineContract({
  name: 'reviewPhoto',
  input: z.object({
    photoId: idSchema,
    /** The image that the moderator saw. An owner can delete a photo and reuse its id. */
    url: urlSchema,
    decision: z.enum(['approve', 'reject']),
  }),
  output: emptySchema,
});
export type PhotoReview = z.infer<typeof reviewPhotoContract.input>;
