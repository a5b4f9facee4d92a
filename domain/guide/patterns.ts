// Matches the rule tables against a whole question.
import { memoize } from 'es-toolkit';

import { CLAUSE_BREAK, splitPhrases, toSingularPhrase } from './words';

/** Two lists of comma-separated phrases. A match takes one phrase from each. */
export type PhrasePair = [string, string];

const MAX_GAP_WORD_COUNT = 3;
const GAP = `(?: [^ ${CLAUSE_BREAK}]+){0,${MAX_GAP_WORD_COUNT}}?`;

function toAlternatives(phrases: string): string {
  return `(?:${splitPhrases(phrases).map(toSingularPhrase).join('|')})`;
}

const getPhrasePattern = memoize(
  (phrases: string) => new RegExp(`\\b${toAlternatives(phrases)}\\b`, 'g')
);

const getSequencePattern = memoize(
  ([first, second]: PhrasePair) =>
    new RegExp(`\\b${toAlternatives(first)}${GAP} ${toAlternatives(second)}\\b`, 'g')
);

/** `text` is a question's stems, joined by spaces. */
export function hasPhrase(text: string, phrases: string): boolean {
  return text.search(getPhrasePattern(phrases)) !== -1;
}

/** Matches both sides in any order, anywhere in `text`. */
export function hasPair(text: string, pairs: PhrasePair[]): boolean {
  return pairs.some(pair => pair.every(phrases => hasPhrase(text, phrases)));
}

/** Matches both sides in order, in one clause, with at most `MAX_GAP_WORD_COUNT` words between. */
export function hasSequence(text: string, sequences: PhrasePair[]): boolean {
  return sequences.some(sequence => text.search(getSequencePattern(sequence)) !== -1);
}

export function removePhrases(text: string, phrases: string): string {
  return text.replace(getPhrasePattern(phrases), CLAUSE_BREAK);
}

export function removeSequences(text: string, sequences: PhrasePair[]): string {
  return sequences.reduce(
    (result, sequence) => result.replace(getSequencePattern(sequence), CLAUSE_BREAK),
    text
  );
}
