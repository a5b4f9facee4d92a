import { z } from 'zod';

import { createTextSchema, idSchema, instantSchema } from '../core/schemas';

export const SPECIES = ['dog', 'cat', 'rabbit', 'bird', 'other'] as const;
export type Species = (typeof SPECIES)[number];

export const MAX_PERSONALITY_TAG_COUNT = 5;
export const MAX_PET_PHOTO_COUNT = 10;

/** `pets/{petId}`. */
export const petSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  name: createTextSchema(1, 30),
  species: z.enum(SPECIES),
  /** Empty when not given. */
  breed: createTextSchema(0, 60),
  personality: z.array(createTextSchema(1, 24)).max(MAX_PERSONALITY_TAG_COUNT),
  bio: createTextSchema(0, 300),
  /** The first is the main photo. */
  photoIds: z.array(idSchema).max(MAX_PET_PHOTO_COUNT),
  createdAt: instantSchema,
});
export type Pet = z.infer<typeof petSchema>;
