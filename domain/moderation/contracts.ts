import { z } from 'zod';

import { REPORT_DECISIONS } from './report-cases';
import { defineContract, emptySchema } from '../core/contract';
import { idSchema } from '../core/schemas';
import { postTargetSchema } from '../safety/reports';

export const decideReportCaseContract = defineContract({
  name: 'decideReportCase',
  input: z.object({ caseId: idSchema, decision: z.enum(REPORT_DECISIONS) }),
  output: emptySchema,
});

export const removePostContract = defineContract({
  name: 'removePost',
  input: z.object({ target: postTargetSchema }),
  output: emptySchema,
});

export const suspendMemberContract = defineContract({
  name: 'suspendMember',
  input: z.object({ userId: idSchema }),
  output: emptySchema,
});

export const restoreMemberContract = defineContract({
  name: 'restoreMember',
  input: z.object({ userId: idSchema }),
  output: emptySchema,
});
