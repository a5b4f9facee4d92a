import { deburr } from 'es-toolkit';

/** Lower-cases, strips accents and apostrophes, and reduces other punctuation to single spaces. */
export function normalizeSearchText(text: string): string {
  return deburr(text.normalize('NFKD'))
    .toLowerCase()
    .replace(/['’‘ʻʼ`]/g, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}
