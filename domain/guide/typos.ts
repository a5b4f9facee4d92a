import { flattenDeep, once, uniq } from 'es-toolkit';
import { closest, distance } from 'fastest-levenshtein';

import * as needVocabulary from './need-vocabulary';
import ordinaryWords from './ordinary-words.json';
import * as urgentVocabulary from './urgent-vocabulary';
import * as vocabulary from './vocabulary';
import { toSingular } from './words';

const MIN_WORD_LENGTH = 5;
const MIN_NOUN_LENGTH = 4;
const MIN_KEYWORD_LENGTH = 6;
const MIN_TWO_TYPO_LENGTH = 9;

function listStems(tables: (string | object)[]): string[] {
  const entries = flattenDeep(
    tables.map(table => (typeof table === 'string' ? table : Object.values(table)))
  );
  return entries.flatMap(entry => String(entry).split(/,? /)).map(toSingular);
}

/** Every word of every vocabulary table, in the singular. */
const getKeywords = once(() => {
  const modules = [vocabulary, urgentVocabulary, needVocabulary];
  return new Set(listStems(modules.flatMap(tables => Object.values(tables))));
});

/**
 * The keywords that a typo can become. Each adds its English neighbours to `ordinary-words.json`,
 * and a short one has many, so it is included only if it names a subject or a time.
 */
const getCorrections = once(() => {
  const { CATEGORY_NOUNS, EVENT_NOUNS, EVENT_PHRASES, TIME_PHRASES } = vocabulary;
  const { CATEGORY_NEEDS, FEATURE_PHRASES, MODIFIER_PHRASES } = vocabulary;
  const { URGENT_PHRASES, URGENT_PAIRS } = urgentVocabulary;
  const nouns = listStems([CATEGORY_NOUNS, EVENT_NOUNS, EVENT_PHRASES, TIME_PHRASES]);
  const otherStems = listStems([
    CATEGORY_NEEDS,
    FEATURE_PHRASES,
    MODIFIER_PHRASES,
    URGENT_PHRASES,
    URGENT_PAIRS,
  ]);
  return uniq([
    ...nouns.filter(stem => stem.length >= MIN_NOUN_LENGTH),
    ...otherStems.filter(stem => stem.length >= MIN_KEYWORD_LENGTH),
  ]);
});

const getOrdinaryWords = once(() => new Set(ordinaryWords.words.split(' ')));

function haveSameLetters(a: string, b: string): boolean {
  return [...a].sort().join() === [...b].sort().join();
}

function isTypoOf(word: string, keyword: string): boolean {
  if (word[0] !== keyword[0]) return false;
  const editCount = distance(word, keyword);
  if (editCount !== 2) return editCount === 1;
  // Two swapped letters count as two edits.
  return keyword.length >= MIN_TWO_TYPO_LENGTH || haveSameLetters(word, keyword);
}

/** The keyword that `stem` resembles without being one, or null. */
export function findSimilarKeyword(stem: string): string | null {
  if (stem.length < MIN_WORD_LENGTH || getKeywords().has(stem)) return null;
  const candidates = getCorrections().filter(keyword => isTypoOf(stem, keyword));
  return candidates.length > 0 ? closest(stem, candidates) : null;
}

/** The singular of `word`, with a typo corrected. "Breeding" is English, so not "bleeding". */
export function toCorrectedStem(word: string): string {
  const stem = toSingular(word);
  return getOrdinaryWords().has(stem) ? stem : (findSimilarKeyword(stem) ?? stem);
}
