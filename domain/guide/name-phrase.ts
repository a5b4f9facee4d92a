import { dropRightWhile, dropWhile } from 'es-toolkit';

import type { Term } from './lexicon';
import { STORE_BRANDS } from './vocabulary';
import { splitPhrases } from './words';
import { normalizeSearchText } from '../core/text';

const MAX_NAME_TERM_COUNT = 6;
const SURROUNDING_KINDS: Term['kind'][] = ['filler', 'modifier', 'time', 'break'];

function isSurrounding(term: Term): boolean {
  return SURROUNDING_KINDS.includes(term.kind);
}

/** The words that could name a stored place: "muddy paws" in "is Muddy Paws open?" */
export function findNamePhrase(terms: Term[]): string | undefined {
  const nameTerms = dropRightWhile(dropWhile(terms, isSurrounding), isSurrounding);
  const phrase = nameTerms.flatMap(term => term.words).join(' ');
  if (splitPhrases(STORE_BRANDS).includes(phrase)) return phrase;

  // One keyword, such as "grooming", asks for every such place and not for those named after it.
  const isSpecific = nameTerms.length > 1 || nameTerms[0]?.kind === 'unknown';
  const describesKind = nameTerms.every(({ kind }) => kind === 'category' || kind === 'feature');
  return isSpecific && !describesKind && nameTerms.length <= MAX_NAME_TERM_COUNT
    ? phrase
    : undefined;
}

/** Normalization drops "&", so "and" is dropped as well. */
function toPaddedWords(text: string): string {
  return ` ${normalizeSearchText(text)} `.replaceAll(' and ', ' ');
}

export function containsPhrase(placeName: string, phrase: string): boolean {
  return toPaddedWords(placeName).includes(toPaddedWords(phrase));
}
