import { z } from 'zod';

import { RSVP_STATES } from './schemas';
import { defineContract, emptySchema } from '../core/contract';
import { idSchema } from '../core/schemas';

const MAX_RSVP_PET_COUNT = 20;

export const setRsvpContract = defineContract({
  name: 'setRsvp',
  input: z.object({
    eventId: idSchema,
    state: z.enum(RSVP_STATES),
    /** When omitted, the stored pets stay. */
    petIds: z.array(idSchema).max(MAX_RSVP_PET_COUNT).optional(),
  }),
  output: emptySchema,
});
export type SetRsvpInput = z.input<typeof setRsvpContract.input>;

export const deleteRsvpContract = defineContract({
  name: 'deleteRsvp',
  input: z.object({ eventId: idSchema }),
  output: emptySchema,
});
