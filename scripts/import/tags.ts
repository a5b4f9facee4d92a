import { stripVTControlCharacters } from 'node:util';

import { normalizeSearchText } from '@/domain/core/text';

import { matchFieldNames } from './field-names';
import type { Tags } from './source-row';

const MISSING_VALUE_PATTERN = /^(|-+|—|#?n\/a|na|nan|null)$/i;
const TRUE_VALUES = ['yes', 'y', 'true', '1', '1 0', 'allowed', 'designated'];
const FALSE_VALUES = ['no', 'n', 'false', '0', '0 0', 'not allowed', 'prohibited'];

/** Returns one trimmed line, or undefined for a missing value such as `N/A`. */
export function cleanText(value: unknown): string | undefined {
  if (typeof value === 'object' || value === undefined) return undefined;
  const text = stripVTControlCharacters(String(value))
    .normalize('NFC')
    .replace(/[\s\p{Cc}\u200b]+/gu, ' ')
    .trim();
  return MISSING_VALUE_PATTERN.test(text) ? undefined : text;
}

/** Keeps every property, and adds each known one under its tag: `Telephone` as `phone`. */
export function toTags(properties: Record<string, unknown>): Tags {
  const entries = Object.entries(properties)
    .map(([key, value]) => [key, cleanText(value)] as const)
    .filter(([, value]) => value !== undefined);
  const tags: Tags = Object.fromEntries(entries);
  for (const [tag, [index = 0]] of matchFieldNames(entries.map(([key]) => key))) {
    tags[tag] ??= entries[index]?.[1];
  }
  return tags;
}

/** Returns null when `value` states neither yes nor no. */
export function parseBoolean(value = ''): boolean | null {
  const text = normalizeSearchText(value);
  if (TRUE_VALUES.includes(text)) return true;
  return FALSE_VALUES.includes(text) ? false : null;
}

/** Accepts a decimal point or comma, and a typographic minus sign. Returns NaN for other text. */
export function parseDecimal(text: string): number {
  const decimal = text.normalize('NFKC').replace(/^[−–]/, '-').replace(',', '.');
  return /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i.test(decimal) ? Number(decimal) : NaN;
}
