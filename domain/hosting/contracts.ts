import { z } from 'zod';

import { eventDraftSchema, occurrenceCountSchema } from './draft';
import { defineContract, emptySchema } from '../core/contract';
import { countSchema, createTextSchema, idSchema } from '../core/schemas';
import { EVENT_STATUSES } from '../events/schemas';

export const MAX_REJECTION_REASON_LENGTH = 300;

/** Leaves room for the suffix of an occurrence's id. */
const MAX_NEW_EVENT_ID_LENGTH = 100;

export const createEventContract = defineContract({
  name: 'createEvent',
  input: z.object({
    eventId: idSchema.max(MAX_NEW_EVENT_ID_LENGTH),
    draft: eventDraftSchema,
    occurrenceCount: occurrenceCountSchema,
  }),
  output: emptySchema,
});

export const updateEventContract = defineContract({
  name: 'updateEvent',
  input: z.object({ eventId: idSchema, draft: eventDraftSchema }),
  output: z.object({ status: z.enum(EVENT_STATUSES) }),
});

export const cancelEventContract = defineContract({
  name: 'cancelEvent',
  input: z.object({ eventId: idSchema, includesFollowing: z.boolean() }),
  output: z.object({ cancelledCount: countSchema }),
});

/** `revision` is the one that the moderator read. */
const reviewedEventSchema = z.object({ eventId: idSchema, revision: z.number().int().positive() });

export const approveEventContract = defineContract({
  name: 'approveEvent',
  input: reviewedEventSchema,
  output: emptySchema,
});

export const rejectionSchema = z.object({
  reason: createTextSchema(1, MAX_REJECTION_REASON_LENGTH),
});

export const rejectEventContract = defineContract({
  name: 'rejectEvent',
  input: reviewedEventSchema.extend(rejectionSchema.shape),
  output: emptySchema,
});

export const removeEventContract = defineContract({
  name: 'removeEvent',
  input: z.object({ eventId: idSchema }),
  output: emptySchema,
});
