import { z } from 'zod';

import { idSchema, instantSchema } from '../core/schemas';
import { EVENT_TYPES } from '../events/schemas';
import { TIME_FILTERS } from '../events/time-filter';
import { coordinatesSchema } from '../geo/coordinates';
import { PLACE_CATEGORIES, PLACE_FEATURES } from '../places/schemas';
import { WEEKDAYS } from '../time/local-time';

export const MAX_QUESTION_LENGTH = 300;
export const MAX_RESULT_COUNT = 5;

const TIME_WINDOWS = [...TIME_FILTERS, 'tomorrow', ...WEEKDAYS] as const;
export type TimeWindow = (typeof TIME_WINDOWS)[number];

/** What a reply searched for. The next question refines it when it is a follow-up. */
const guideSearchSchema = z.object({
  target: z.enum(['place', 'event']),
  category: z.enum(PLACE_CATEGORIES).nullable(),
  eventType: z.enum(EVENT_TYPES).nullable(),
  timeWindow: z.enum(TIME_WINDOWS).nullable(),
  features: z.array(z.enum(PLACE_FEATURES)),
  /** A phrase that each result's name contains. */
  placeName: z.string().optional(),
  isOpen: z.boolean(),
  isBestRated: z.boolean(),
  isUrgent: z.boolean(),
  radiusM: z.number().positive(),
  center: coordinatesSchema,
  /** The city or place at `center`; null when that is the member's own position. */
  locationName: z.string().nullable(),
});
export type GuideSearch = z.infer<typeof guideSearchSchema>;

const resultRefSchema = z.object({ kind: guideSearchSchema.shape.target, id: idSchema });
export type ResultRef = z.infer<typeof resultRefSchema>;

/** `users/{userId}/guideMessages/{messageId}`. */
export const guideMessageSchema = z.object({
  id: idSchema,
  userId: idSchema,
  role: z.enum(['user', 'guide']),
  text: z.string(),
  resultRefs: z.array(resultRefSchema),
  /** Null for a question, and for a reply that searched nothing. */
  search: guideSearchSchema.nullable(),
  createdAt: instantSchema,
});
export type GuideMessage = z.infer<typeof guideMessageSchema>;

export function getReplyId(questionId: string): string {
  return `${questionId}-reply`;
}
