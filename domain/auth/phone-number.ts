import {
  type CountryCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/min';
import { z } from 'zod';

import { describeIssue } from '../core/schemas';

const MAX_PHONE_TEXT_LENGTH = 50;

function parseValidNumber(text: string, country?: CountryCode): string | null {
  const phoneNumber = parsePhoneNumberFromString(text, country);
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Returns the E.164 form, or null. `country` applies when `text` has no international prefix. */
export function normalizePhoneNumber(text: string, country?: CountryCode): string | null {
  // People also type 00 for + in countries whose own international prefix differs.
  return parseValidNumber(text, country) ?? parseValidNumber(text.replace(/^\s*00/, '+'), country);
}

/** "+1 312 555 0142", for a number in E.164 form. */
export function formatPhoneNumber(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}

/** A number with its international prefix, in any format. The output is E.164. */
export const phoneNumberSchema = z
  .string()
  .max(MAX_PHONE_TEXT_LENGTH)
  .transform(text => normalizePhoneNumber(text) ?? '')
  .refine(phone => phone !== '', describeIssue('phone_invalid'));

export const phoneFormSchema = z
  .object({
    country: z.custom<CountryCode>(code => typeof code === 'string' && isSupportedCountry(code)),
    phone: z.string(),
  })
  .transform(({ country, phone }) => ({ phone: normalizePhoneNumber(phone, country) ?? '' }))
  .pipe(z.object({ phone: phoneNumberSchema }));
