import { z } from 'zod';

import { describeIssue } from '../core/schemas';
import { MINUTE_MS } from '../time/durations';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const MAX_CODE_TRY_COUNT = 5;

/** Drops everything but digits, so that "123 456" and a pasted message both work. */
function normalizeCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}

/** The code after the field's text changed. Input after a complete code starts a new one. */
export function getTypedCode(previousCode: string, text: string): string {
  const digits = normalizeCode(text);
  const isNewCode = previousCode.length === CODE_LENGTH && digits.length > CODE_LENGTH;
  return (isNewCode ? digits.slice(CODE_LENGTH) : digits).slice(-CODE_LENGTH);
}

export const codeSchema = z
  .string()
  .transform(normalizeCode)
  .refine(code => code.length === CODE_LENGTH, describeIssue('code_invalid'));

export const codeFormSchema = z.object({ code: codeSchema });
