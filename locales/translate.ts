import { I18n } from 'i18n-js';

import translations from './en.json';

type KeysOf<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${KeysOf<Tree[Key]>}`;
}[keyof Tree & string];

export type TranslationKey = KeysOf<typeof translations>;

const i18n = new I18n({ en: translations });

// The default substitutes one placeholder after another, so a member's text that looks like a
// placeholder would be substituted too.
i18n.interpolate = (_i18n, message, params) =>
  message.replace(/\{\{(\w+)\}\}/g, (_placeholder, name: string) => String(params[name]));

/** A `count` parameter picks between a key's `one` and `other` forms. */
export function t(key: TranslationKey, params?: Record<string, string | number>): string {
  return i18n.t(key, params);
}
