import { z } from 'zod';

import { createTextSchema, idSchema, instantSchema } from '../core/schemas';

export const REPORT_REASONS = ['not_pet', 'abuse', 'spam', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const MAX_REPORT_NOTE_LENGTH = 500;

/** This many different reporters hide an item until a moderator decides. */
export const HIDING_REPORTER_COUNT = 3;

/** The targets that a moderator can remove without a report. A review's `id` is its author's. */
export const postTargetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('photo'), id: idSchema }),
  z.object({ type: z.literal('comment'), id: idSchema, eventId: idSchema }),
  z.object({ type: z.literal('review'), id: idSchema, placeId: idSchema }),
]);
export type PostTarget = z.infer<typeof postTargetSchema>;

export const reportTargetSchema = z.discriminatedUnion('type', [
  ...postTargetSchema.options,
  z.object({ type: z.literal('event'), id: idSchema }),
  z.object({ type: z.literal('user'), id: idSchema }),
]);
export type ReportTarget = z.infer<typeof reportTargetSchema>;

export const reportNoteSchema = createTextSchema(0, MAX_REPORT_NOTE_LENGTH);

export const reportStatusSchema = z.enum(['open', 'actioned', 'dismissed']);

/** `reports/{reportId}`. Account deletion clears the fields that identify a member. */
export const reportSchema = z.object({
  id: idSchema,
  caseId: idSchema,
  reporterId: idSchema.nullable(),
  targetType: z.enum(['event', 'comment', 'photo', 'user', 'review']),
  targetId: idSchema.nullable(),
  reason: z.enum(REPORT_REASONS),
  note: z.string(),
  status: reportStatusSchema,
  createdAt: instantSchema,
});
export type Report = z.infer<typeof reportSchema>;

export function getTargetPath(target: ReportTarget): string {
  switch (target.type) {
    case 'event':
      return `events/${target.id}`;
    case 'photo':
      return `photos/${target.id}`;
    case 'user':
      return `users/${target.id}`;
    case 'comment':
      return `events/${target.eventId}/comments/${target.id}`;
    case 'review':
      return `places/${target.placeId}/reviews/${target.id}`;
  }
}

export function isPostTarget(target: ReportTarget): target is PostTarget {
  return target.type !== 'event' && target.type !== 'user';
}
