import { normalizeSearchText } from '../core/text';

const ABBREVIATIONS: Record<string, string> = {
  saint: 'st',
  sainte: 'ste',
  mount: 'mt',
  fort: 'ft',
};

/** The form in which `data/cities.json` stores names: "Saint Louis" and "St. Louis" are equal. */
export function toCityKey(text: string): string {
  return normalizeSearchText(text).replace(
    /\b(sainte?|mount|fort)(?= )/g,
    word => ABBREVIATIONS[word] ?? word
  );
}
