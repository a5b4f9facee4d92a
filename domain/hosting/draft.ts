import { z } from 'zod';

import { createTextSchema, describeIssue, idSchema } from '../core/schemas';
import { EVENT_TYPES, type PetEvent } from '../events/schemas';
import { coordinatesSchema } from '../geo/coordinates';
import { MINUTES_PER_DAY } from '../time/durations';
import { toEpochDay, toLocalTime } from '../time/local-time';

export const MAX_TITLE_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 2000;
export const MAX_MEETING_POINT_LENGTH = 120;
const MAX_CAPACITY = 10_000;
export const MIN_SERIES_OCCURRENCE_COUNT = 2;
export const MAX_OCCURRENCE_COUNT = 12;

const localTimeSchema = z.object({
  epochDay: z.number().int().min(0).max(toEpochDay('9999-01-01')),
  minuteOfDay: z.number().int().min(0).lt(MINUTES_PER_DAY),
});

export function isValidCapacity(capacity: number): boolean {
  return Number.isInteger(capacity) && capacity >= 1 && capacity <= MAX_CAPACITY;
}

export const INVALID_CAPACITY_ISSUE = describeIssue('capacity_invalid', {
  maxCapacity: MAX_CAPACITY,
});

export const occurrenceCountSchema = z.number().int().min(1).max(MAX_OCCURRENCE_COUNT);

/** What a host enters. `start` and `end` are wall-clock times in the zone of `pin`. */
export const eventDraftSchema = z.object({
  pin: coordinatesSchema,
  placeId: idSchema.nullable(),
  title: createTextSchema(3, MAX_TITLE_LENGTH),
  type: z.enum(EVENT_TYPES),
  start: localTimeSchema,
  end: localTimeSchema,
  description: createTextSchema(0, MAX_DESCRIPTION_LENGTH),
  meetingPoint: createTextSchema(0, MAX_MEETING_POINT_LENGTH),
  capacity: z.number().refine(isValidCapacity, INVALID_CAPACITY_ISSUE).nullable(),
  coverPhotoId: idSchema.nullable(),
});
export type EventDraft = z.infer<typeof eventDraftSchema>;

export function getEventDraft(event: PetEvent): EventDraft {
  return {
    pin: { lat: event.lat, lng: event.lng },
    placeId: event.placeId,
    title: event.title,
    type: event.type,
    start: toLocalTime(event.startAt, event.timeZone),
    end: toLocalTime(event.endAt, event.timeZone),
    description: event.description,
    meetingPoint: event.meetingPoint,
    capacity: event.capacity,
    coverPhotoId: event.coverPhotoId,
  };
}
