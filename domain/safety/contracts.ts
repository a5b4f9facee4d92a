import { z } from 'zod';

import { REPORT_REASONS, reportNoteSchema, reportTargetSchema } from './reports';
import { defineContract, emptySchema } from '../core/contract';
import { idSchema } from '../core/schemas';

export const submitReportContract = defineContract({
  name: 'submitReport',
  input: z.object({
    target: reportTargetSchema,
    reason: z.enum(REPORT_REASONS),
    note: reportNoteSchema,
  }),
  output: emptySchema,
});
export type ReportInput = z.input<typeof submitReportContract.input>;

export const blockMemberContract = defineContract({
  name: 'blockMember',
  input: z.object({ userId: idSchema }),
  output: emptySchema,
});

export const unblockMemberContract = defineContract({
  name: 'unblockMember',
  input: z.object({ userId: idSchema }),
  output: emptySchema,
});

export const deleteAccountContract = defineContract({
  name: 'deleteAccount',
  input: z.object({ isConfirmed: z.literal(true) }),
  output: emptySchema,
});
