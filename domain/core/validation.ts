import type { z } from 'zod';

import { AppError, type ErrorParams, type ErrorReason } from './errors';
import translations from '../../locales/en.json';

export function isErrorReason(value: unknown): value is ErrorReason {
  return typeof value === 'string' && Object.hasOwn(translations.errors, value);
}

interface Issue {
  code?: string;
  params?: ErrorParams;
}

/** Reads the reason that `describeIssue` attached; any other issue is `invalid_input`. */
export function toIssueError(issue: Issue | undefined, message: string): AppError {
  const { reason, ...params } = issue?.params ?? {};
  return new AppError(isErrorReason(reason) ? reason : 'invalid_input', message, params);
}

export function toValidationError(error: z.ZodError, message: string): AppError {
  return toIssueError(error.issues[0], message);
}
