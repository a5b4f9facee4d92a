import { z } from 'zod';

import { reviewDraftSchema } from './schemas';
import { defineContract, emptySchema } from '../core/contract';
import { idSchema } from '../core/schemas';

export const saveReviewContract = defineContract({
  name: 'saveReview',
  input: reviewDraftSchema.extend({ placeId: idSchema }),
  output: emptySchema,
});

export const deleteReviewContract = defineContract({
  name: 'deleteReview',
  input: z.object({ placeId: idSchema }),
  output: emptySchema,
});
