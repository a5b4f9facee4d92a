import { z } from 'zod';

import { defineContract } from '../core/contract';
import { attendeePreviewSchema } from '../events/schemas';

export const NEIGHBOR_PREVIEW_COUNT = 8;
export const MAX_NEIGHBOR_COUNT = 100;

/** It holds no position or distance, and its order does not depend on them. */
const neighborSchema = attendeePreviewSchema.extend({
  /** The latest event that both members attended. */
  eventTitle: z.string(),
});
export type Neighbor = z.infer<typeof neighborSchema>;

export const listNeighborsContract = defineContract({
  name: 'listNeighbors',
  input: z.object({
    maxCount: z.number().int().min(1).max(MAX_NEIGHBOR_COUNT).default(NEIGHBOR_PREVIEW_COUNT),
  }),
  output: z.object({ neighbors: z.array(neighborSchema) }),
});
