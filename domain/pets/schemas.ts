import { z } from 'zod';

import { createTextSchema, idSchema, instantSchema } from '../core/schemas';

export const SPECIES = ['dog', 'cat', 'rabbit', 'bird', 'other'] as const;
export type Species = (typeof SPECIES)[number];

export const MAX_PET_NAME_LENGTH = 30;
export const MAX_BREED_LENGTH = 60;
export const MAX_BIO_LENGTH = 300;
export const MAX_PERSONALITY_TAG_LENGTH = 24;
export const MAX_PERSONALITY_TAG_COUNT = 5;
export const MAX_PET_PHOTO_COUNT = 10;

/** `pets/{petId}`. */
export const petSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  name: createTextSchema(1, MAX_PET_NAME_LENGTH),
  species: z.enum(SPECIES),
  /** Empty when not given. */
  breed: createTextSchema(0, MAX_BREED_LENGTH),
  personality: z
    .array(createTextSchema(1, MAX_PERSONALITY_TAG_LENGTH))
    .max(MAX_PERSONALITY_TAG_COUNT),
  bio: createTextSchema(0, MAX_BIO_LENGTH),
  /** The first is the main photo. */
  photoIds: z.array(idSchema).max(MAX_PET_PHOTO_COUNT),
  createdAt: instantSchema,
});
export type Pet = z.infer<typeof petSchema>;

export const petFormSchema = petSchema.omit({ id: true, ownerId: true, createdAt: true });
export type PetFormValues = z.infer<typeof petFormSchema>;
