import { z } from 'zod';

import { createTextSchema, idSchema, instantSchema } from '../core/schemas';
import { coordinatesSchema } from '../geo/coordinates';

const MAX_DISPLAY_NAME_LENGTH = 30;
export const DEFAULT_REMINDER_MINUTES = 60;

export const roleSchema = z.enum(['member', 'moderator']);
export type Role = z.infer<typeof roleSchema>;

export const displayNameSchema = createTextSchema(2, MAX_DISPLAY_NAME_LENGTH);

/** `users/{userId}`. The fields with defaults are absent until the server writes them. */
export const memberSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  homeCity: z.string(),
  createdAt: instantSchema,
  avatarUrl: z.string().nullable().default(null),
  role: roleSchema.default('member'),
  isHidden: z.boolean().default(false),
});
export type Member = z.infer<typeof memberSchema>;

/** `users/{userId}/private/settings`. */
export const memberSettingsSchema = z.object({
  homeLat: coordinatesSchema.shape.lat,
  homeLng: coordinatesSchema.shape.lng,
  /** 0 turns reminders off. */
  reminderMinutes: z.number().int().min(0).max(1440),
  isVisibleToNeighbors: z.boolean(),
  termsAcceptedAt: instantSchema,
});
export type MemberSettings = z.infer<typeof memberSettingsSchema>;

/** `users/{userId}/private/access`. A missing document means the defaults. */
export const memberAccessSchema = z.object({
  /** Members whom this member blocked, and members who blocked this member. */
  hiddenUserIds: z.array(idSchema).default([]),
  isSuspended: z.boolean().default(false),
});
export type MemberAccess = z.infer<typeof memberAccessSchema>;
