import { z } from 'zod';

import { countSchema, idSchema, instantSchema } from '../core/schemas';
import { coordinatesSchema } from '../geo/coordinates';
import { DAY_MS } from '../time/durations';

export const EVENT_TYPES = ['meetup', 'walk', 'adoption', 'class', 'contest', 'other'] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export const EVENT_STATUSES = ['pending', 'live', 'rejected', 'cancelled', 'removed'] as const;
export type EventStatus = (typeof EVENT_STATUSES)[number];

export const MAX_EVENT_DURATION_MS = DAY_MS;
export const MAX_ATTENDEE_PREVIEW_COUNT = 5;

export const attendeePreviewSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
});
export type AttendeePreview = z.infer<typeof attendeePreviewSchema>;

/** `events/{eventId}`. Named `PetEvent` because `Event` is a global type. */
export const eventSchema = coordinatesSchema.extend({
  id: idSchema,
  /** Null after the host deleted their account. */
  hostId: idSchema.nullable(),
  title: z.string(),
  type: z.enum(EVENT_TYPES),
  description: z.string(),
  city: z.string(),
  timeZone: z.string(),
  /** Set when the event was hosted from a place. */
  placeId: idSchema.nullable(),
  placeName: z.string().nullable(),
  meetingPoint: z.string(),
  startAt: instantSchema,
  endAt: instantSchema,
  capacity: z.number().int().positive().nullable(),
  seriesId: idSchema.nullable(),
  coverPhotoId: idSchema.nullable(),
  /** Copied from the cover photo while that is approved and not hidden. */
  coverUrl: z.string().nullable(),
  coverThumbnailUrl: z.string().nullable(),
  status: z.enum(EVENT_STATUSES),
  /** True when it was cancelled while live, which keeps it readable by anyone. */
  wasLiveWhenCancelled: z.boolean(),
  /** Increases with each edit by the host. */
  revision: z.number().int().positive(),
  isHidden: z.boolean(),
  goingCount: countSchema,
  interestedCount: countSchema,
  attendeePreviews: z.array(attendeePreviewSchema),
  createdAt: instantSchema,
});
export type PetEvent = z.infer<typeof eventSchema>;

export type EventTiming = Pick<PetEvent, 'startAt' | 'endAt' | 'timeZone'>;
