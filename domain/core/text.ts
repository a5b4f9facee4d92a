import { deburr } from 'es-toolkit';

/** Lower-cases, strips accents and apostrophes, and reduces other punctuation to single spaces. */
export function normalizeSearchText(text: string): string {
  // Without a JIT, deburr over the ASCII characters too would take most of the time.
  return text
    .normalize('NFKD')
    .replace(/[^ -~]+/g, deburr)
    .toLowerCase()
    .replace(/['’‘ʻʼ`]/g, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}
