import { z } from 'zod';

import { countSchema, idSchema, instantSchema } from '../core/schemas';
import type { PetEvent } from '../events/schemas';
import { HIDING_REPORTER_COUNT, reportStatusSchema, reportTargetSchema } from '../safety/reports';

/** `reportCases/{caseId}`: all reports on one target, and one card of the Reports queue. */
export const reportCaseSchema = z.object({
  id: idSchema,
  target: reportTargetSchema,
  /** Null for a past event whose host deleted their account. */
  ownerId: idSchema.nullable(),
  /** The target's text when the case opened, since its author can edit or delete it. */
  excerpt: z.string(),
  status: reportStatusSchema,
  openReportCount: countSchema,
  /** Leaves out members whose earlier report on this target was dismissed. */
  newReporterCount: countSchema,
  /** The moderator who closed the case; null while it is open. */
  moderatorId: idSchema.nullable(),
  openedAt: instantSchema,
});
export type ReportCase = z.infer<typeof reportCaseSchema>;

export const REPORT_DECISIONS = ['dismiss', 'remove'] as const;
export type ReportDecision = (typeof REPORT_DECISIONS)[number];

export function isHiddenByReports({
  newReporterCount,
}: Pick<ReportCase, 'newReporterCount'>): boolean {
  return newReporterCount >= HIDING_REPORTER_COUNT;
}

export function getEventExcerpt({ title, description }: PetEvent): string {
  return `${title}\n${description}`.trim();
}
