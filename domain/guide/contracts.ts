import { z } from 'zod';

import { MAX_QUESTION_LENGTH } from './schemas';
import { defineContract, emptySchema } from '../core/contract';
import { createTextSchema, idSchema } from '../core/schemas';
import { coordinatesSchema } from '../geo/coordinates';

const guideQuestionSchema = z.object({
  questionId: idSchema.max(100),
  text: createTextSchema(1, MAX_QUESTION_LENGTH),
  /** The shared search centre. */
  center: coordinatesSchema,
  /** The name of the city at `center`; null when that is the device's position. */
  locationName: createTextSchema(1, 100).nullable(),
  usesMiles: z.boolean(),
});
export type GuideQuestion = z.infer<typeof guideQuestionSchema>;

export const askGuideContract = defineContract({
  name: 'askGuide',
  input: guideQuestionSchema,
  output: emptySchema,
});

export const clearGuideHistoryContract = defineContract({
  name: 'clearGuideHistory',
  input: emptySchema,
  output: emptySchema,
});
