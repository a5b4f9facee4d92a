import { z } from 'zod';

import { idSchema, instantSchema } from '../core/schemas';

/** `users/{userId}/savedPlaces/{placeId}`. */
export const savedPlaceSchema = z.object({ id: idSchema, createdAt: instantSchema });
export type SavedPlace = z.infer<typeof savedPlaceSchema>;
