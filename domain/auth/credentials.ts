import { z } from 'zod';

import { describeIssue } from '../core/schemas';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .refine(email => z.regexes.html5Email.test(email), describeIssue('email_invalid'));

// Passwords are not trimmed: a space is as much a part of one as any other character.
export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().refine(password => password !== '', describeIssue('required')),
});
export type Credentials = z.infer<typeof signInSchema>;

export const signUpSchema = z.object({
  email: emailSchema,
  password: z
    .string()
    .refine(
      password => password.length >= MIN_PASSWORD_LENGTH,
      describeIssue('text_too_short', { minLength: MIN_PASSWORD_LENGTH })
    )
    .refine(
      password => password.length <= MAX_PASSWORD_LENGTH,
      describeIssue('text_too_long', { maxLength: MAX_PASSWORD_LENGTH })
    ),
});

export const passwordResetSchema = z.object({ email: emailSchema });
