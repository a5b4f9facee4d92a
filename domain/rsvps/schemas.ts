import { z } from 'zod';

import { idSchema, instantSchema } from '../core/schemas';
import { EVENT_STATUSES } from '../events/schemas';

export const RSVP_STATES = ['going', 'interested'] as const;
export type RsvpState = (typeof RSVP_STATES)[number];

/** `events/{eventId}/rsvps/{userId}`. "None" is the absence of the document. */
export const rsvpSchema = z.object({
  eventId: idSchema,
  userId: idSchema,
  state: z.enum(RSVP_STATES),
  petIds: z.array(idSchema),
  /** Copied from the event, so that a member's RSVPs sort and page by date. */
  eventStartAt: instantSchema,
  eventEndAt: instantSchema,
  /** Copied from the event, for listing attended events and explaining a removed one. */
  eventStatus: z.enum(EVENT_STATUSES).default('live'),
  /** When `state` last changed, which is the order of the attendee list. */
  updatedAt: instantSchema,
});
export type Rsvp = z.infer<typeof rsvpSchema>;
