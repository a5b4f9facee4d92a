import { z } from 'zod';

import { defineContract, emptySchema } from '../core/contract';
import { countSchema, idSchema } from '../core/schemas';
import { coordinatesSchema } from '../geo/coordinates';

export const createCheckInContract = defineContract({
  name: 'createCheckIn',
  input: z.object({ checkInId: idSchema, placeId: idSchema, position: coordinatesSchema }),
  output: emptySchema,
});

export const countRecentCheckInsContract = defineContract({
  name: 'countRecentCheckIns',
  input: z.object({ placeId: idSchema }),
  output: z.object({ count: countSchema }),
});
