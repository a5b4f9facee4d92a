import { z } from 'zod';

import { idSchema, instantSchema } from '../core/schemas';

/** `contextId` is a pet id, an event id (cover), an event id, a user id or a place id. */
const PHOTO_CONTEXTS = ['pet', 'event', 'gallery', 'avatar', 'place'] as const;
export type PhotoContext = (typeof PHOTO_CONTEXTS)[number];

/** `photos/{photoId}`. */
export const photoSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  url: z.string(),
  thumbnailUrl: z.string(),
  width: z.number().int().positive(),
  height: z.number().int().positive(),
  context: z.enum(PHOTO_CONTEXTS),
  contextId: idSchema,
  status: z.enum(['pending', 'approved', 'rejected']),
  isHidden: z.boolean(),
  createdAt: instantSchema,
  rejectedAt: instantSchema.optional(),
  /** For a pet photo or a cover: when the clean-up job next checks that something refers to it. */
  orphanCheckAt: instantSchema.optional(),
});
export type Photo = z.infer<typeof photoSchema>;

export type PhotoTarget = Pick<Photo, 'context' | 'contextId'>;

/** True when anyone may see the photo, and so when its URLs may be copied to other documents. */
export function isPublicPhoto({ status, isHidden }: Photo): boolean {
  return status === 'approved' && !isHidden;
}
