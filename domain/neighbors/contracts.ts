import { z } from 'zod';

import { defineContract, emptySchema } from '../core/contract';
import { attendeePreviewSchema } from '../events/schemas';

/** It holds no position or distance, and its order does not depend on them. */
export const neighborSchema = attendeePreviewSchema.extend({
  /** The latest event that both members attended. */
  eventTitle: z.string(),
});
export type Neighbor = z.infer<typeof neighborSchema>;

export const listNeighborsContract = defineContract({
  name: 'listNeighbors',
  input: emptySchema,
  output: z.object({ neighbors: z.array(neighborSchema) }),
});
