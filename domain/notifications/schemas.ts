import { z } from 'zod';

import { idSchema, instantSchema } from '../core/schemas';
import { EVENT_TYPES } from '../events/schemas';

export const notificationKindSchema = z.enum([
  'reminder',
  'cancelled',
  'rescheduled',
  'approved',
  'rejected',
  'on_hold',
  'removed',
  'capacity_available',
  'comment',
]);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

/** The data that a push or a local reminder carries. */
export const notificationDataSchema = z.object({ kind: notificationKindSchema, eventId: idSchema });
export type NotificationData = z.infer<typeof notificationDataSchema>;

/** `users/{userId}/notifications/{id}`. The event's fields are copies from the time of sending. */
export const inboxEntrySchema = notificationDataSchema.extend({
  id: idSchema,
  eventTitle: z.string(),
  eventType: z.enum(EVENT_TYPES),
  eventStartAt: instantSchema,
  timeZone: z.string(),
  /** The member who caused it, so that a block hides it and account deletion finds it. */
  actorId: idSchema.nullable(),
  isRead: z.boolean(),
  createdAt: instantSchema,
});
export type InboxEntry = z.infer<typeof inboxEntrySchema>;

export const pushTokenSchema = z.string().min(1).max(4096);

/** `users/{userId}/devices/{deviceId}`. */
export const deviceSchema = z.object({
  platform: z.enum(['ios', 'android']),
  pushToken: pushTokenSchema,
  /** With `uses24HourClock`, lets a push show a time as the device would. */
  timeZone: z.string().default('UTC'),
  uses24HourClock: z.boolean().default(false),
  /** The keys of the reminders that the device shows itself, which the server does not push. */
  localReminders: z.array(z.string()),
  updatedAt: instantSchema,
});
export type Device = z.infer<typeof deviceSchema>;
