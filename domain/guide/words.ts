import { normalizeSearchText } from '../core/text';

/** Stands for punctuation that ends a clause. */
export const CLAUSE_BREAK = '|';

/** A full stop ends a clause, except in a number or in "St. Louis". */
const CLAUSE_END_PATTERN = /[,;!?\n]|(?<!\bst)\.(?=\s)/i;

/** Splits a comma-separated entry of a vocabulary table. */
export function splitPhrases(phrases: string): string[] {
  return phrases.split(', ').filter(Boolean);
}

export function splitWords(text: string): string[] {
  const clauses = text.split(CLAUSE_END_PATTERN).map(normalizeSearchText).filter(Boolean);
  return clauses.join(` ${CLAUSE_BREAK} `).split(' ').filter(Boolean);
}

/** Approximate, which suffices because questions and the vocabulary both pass through it. */
export function toSingular(word: string): string {
  if (word.length <= 3 || word.endsWith('ss')) return word;
  return word.replace(/(?<=[^o])ies$/, 'y').replace(/(?<=ss|ch|sh)es$|s$/, '');
}

export function toSingularPhrase(phrase: string): string {
  return phrase.split(' ').map(toSingular).join(' ');
}

/** Whether one of `phrases` ends directly before `words[start]`. */
export function isPrecededBy(phrases: string, words: string[], start: number): boolean {
  const precedingText = ` ${words.slice(0, start).join(' ')}`;
  return splitPhrases(phrases).some(phrase => precedingText.endsWith(` ${phrase}`));
}
