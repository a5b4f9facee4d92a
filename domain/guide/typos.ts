import { once } from 'es-toolkit';
import { closest, distance } from 'fastest-levenshtein';

import ordinaryWords from './ordinary-words.json';
import * as urgentVocabulary from './urgent-vocabulary';
import * as vocabulary from './vocabulary';
import { toSingular } from './words';

const MIN_WORD_LENGTH = 5;
const MIN_KEYWORD_LENGTH = 4;
const MIN_TWO_TYPO_LENGTH = 9;

/** Every word of every vocabulary table, in the singular. */
const getKeywords = once(() => {
  const tables = [...Object.values(vocabulary), ...Object.values(urgentVocabulary)];
  const entries = tables.flatMap(table =>
    typeof table === 'string' ? table : Object.values(table).flat()
  );
  return new Set(entries.flatMap(entry => entry.split(/,? /)).map(toSingular));
});

const getOrdinaryWords = once(() => new Set(ordinaryWords.words.split(' ')));

function haveSameLetters(a: string, b: string): boolean {
  return [...a].sort().join() === [...b].sort().join();
}

function isTypoOf(word: string, keyword: string): boolean {
  if (keyword.length < MIN_KEYWORD_LENGTH || word[0] !== keyword[0]) return false;
  const editCount = distance(word, keyword);
  if (editCount !== 2) return editCount === 1;
  // Two swapped letters count as two edits.
  return keyword.length >= MIN_TWO_TYPO_LENGTH || haveSameLetters(word, keyword);
}

/** The keyword that `stem` resembles without being one, or null. */
export function findSimilarKeyword(stem: string): string | null {
  if (stem.length < MIN_WORD_LENGTH || getKeywords().has(stem)) return null;
  const candidates = [...getKeywords()].filter(keyword => isTypoOf(stem, keyword));
  return candidates.length > 0 ? closest(stem, candidates) : null;
}

/** The singular of `word`, with a typo corrected. "Breeding" is English, so not "bleeding". */
export function toCorrectedStem(word: string): string {
  const stem = toSingular(word);
  return getOrdinaryWords().has(stem) ? stem : (findSimilarKeyword(stem) ?? stem);
}
