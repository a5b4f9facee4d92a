import { z } from 'zod';

import { idSchema, instantSchema } from '../core/schemas';
import { EVENT_TYPES } from '../events/schemas';

const notificationKindSchema = z.enum([
  'reminder',
  'cancelled',
  'rescheduled',
  'confirmed',
  'approved',
  'rejected',
  'expired',
  'on_hold',
  'removed',
  'capacity_available',
  'comment',
  'host_comment',
]);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

/** The data that a push or a local reminder carries. */
export const notificationDataSchema = z.object({
  kind: notificationKindSchema,
  eventId: idSchema,
  /** In a push: the key of the reminder for the event's start at the time of sending. */
  reminderKey: z.string().optional(),
});
export type NotificationData = z.infer<typeof notificationDataSchema>;

export const pushPayloadSchema = z.object({
  title: z.string(),
  body: z.string(),
  data: notificationDataSchema,
});

/** `users/{userId}/notifications/{id}`. The event's fields are copies from the time of sending. */
export const inboxEntrySchema = z.object({
  id: idSchema,
  kind: notificationKindSchema,
  eventId: idSchema,
  eventTitle: z.string(),
  eventType: z.enum(EVENT_TYPES),
  eventStartAt: instantSchema,
  /** For a reschedule that changes the start and keeps the pin. */
  previousStartAt: instantSchema.nullable().default(null),
  timeZone: z.string(),
  /** The member who caused it, so that a block hides it and account deletion finds it. */
  actorId: idSchema.nullable(),
  isRead: z.boolean(),
  /** The devices whose push the gateway did not accept, until a retry succeeds or gives up. */
  failedDeviceIds: z.array(z.string()).optional(),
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
