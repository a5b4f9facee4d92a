import { z } from 'zod';

import type { ErrorParams, ErrorReason } from './errors';

/** Excludes the separators and reserved forms that would change a Firestore path. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,199}$/);

/** Epoch milliseconds. */
export const instantSchema = z.number().int();

export const countSchema = z.number().int().nonnegative();

/** `YYYY-MM-DD`. */
export const localDateSchema = z.iso.date();

/** Counts UTF-16 code units, as `TextInput.maxLength` and `size()` in the rules do. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  const tooShortReason = minLength === 1 ? 'required' : 'text_too_short';
  return z
    .string()
    .trim()
    .refine(text => text.length >= minLength, describeIssue(tooShortReason, { minLength }))
    .refine(text => text.length <= maxLength, describeIssue('text_too_long', { maxLength }));
}

interface IssueDescription {
  params: { reason: ErrorReason } & ErrorParams;
}

/** Options for `refine` and `addIssue` that name the message which the form shows. */
export function describeIssue(reason: ErrorReason, params: ErrorParams = {}): IssueDescription {
  return { params: { ...params, reason } };
}
