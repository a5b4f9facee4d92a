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

/** The fields that a moderator screens. */
export const eventContentSchema = coordinatesSchema.extend({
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
});
export type EventContent = z.infer<typeof eventContentSchema>;

/** A change that must reach the RSVPs and inboxes. */
const eventNoticeSchema = z.object({
  kind: z.enum([
    'approved',
    'rejected',
    'expired',
    'rescheduled',
    'spot_opened',
    'host_comment',
    'cancelled',
    'removed',
  ]),
  revision: z.number().int().positive(),
  /** For a reschedule that changes the start and keeps the pin. */
  previousStartAt: instantSchema.optional(),
  createdAt: instantSchema,
});
export type EventNotice = z.infer<typeof eventNoticeSchema>;

/** `events/{eventId}`. Named `PetEvent` because `Event` is a global type. */
export const eventSchema = eventContentSchema.extend({
  id: idSchema,
  /** Null after the host deleted their account. */
  hostId: idSchema.nullable(),
  /** `getCellIds` of the pin. Area queries filter on it to scan only nearby index entries. */
  cellIds: z.array(z.string()),
  seriesId: idSchema.nullable(),
  /** How many weekly dates were submitted together; 1 outside a series. */
  occurrenceCount: z.number().int().positive().default(1),
  coverPhotoId: idSchema.nullable(),
  /** Copied from the cover photo while that is approved and not hidden. */
  coverUrl: z.string().nullable(),
  coverThumbnailUrl: z.string().nullable(),
  status: z.enum(EVENT_STATUSES),
  /** True when it was cancelled while live, which keeps it readable by anyone. */
  wasLiveWhenCancelled: z.boolean(),
  /** Increases with each edit by the host. */
  revision: z.number().int().positive(),
  /** True while it is pending and has not expired, or live with an edit that no moderator has seen. */
  isAwaitingReview: z.boolean().default(false),
  /** Shared by the occurrences that one decision covers, and kept while they are rejected. */
  reviewGroupId: idSchema.nullable().default(null),
  /** The last approved content, kept while a later edit is not approved. */
  approvedContent: eventContentSchema.nullable().default(null),
  /** Whether it was full when an edit last took it off the map. */
  wasFullBeforeScreening: z.boolean().optional(),
  /** Written with the change and removed after the fan-out, so an interrupted one can resume. */
  unsentNotices: z.array(eventNoticeSchema).default([]),
  isHidden: z.boolean(),
  goingCount: countSchema,
  interestedCount: countSchema,
  attendeePreviews: z.array(attendeePreviewSchema),
  createdAt: instantSchema,
});
export type PetEvent = z.infer<typeof eventSchema>;

/**
 * `users/{hostId}/eventRejections/{eventId}`, kept until the event is approved. It is apart from
 * the event, which RSVP holders can read.
 */
export const eventRejectionSchema = z.object({ reason: z.string() });
export type EventRejection = z.infer<typeof eventRejectionSchema>;

export type EventTiming = Pick<PetEvent, 'startAt' | 'endAt' | 'timeZone'>;
