// Turns a question into terms: phrases of the vocabulary, with their meanings, and unknown words.
import { once } from 'es-toolkit';
import { closest, distance } from 'fastest-levenshtein';

import { normalizeSearchText } from '../core/text';
import type { EventType } from '../events/schemas';
import type { PlaceCategory, PlaceFeature } from '../places/schemas';
import type { TimeWindow } from './schemas';
import * as vocabulary from './vocabulary';

export type Modifier = keyof typeof vocabulary.MODIFIER_PHRASES;

export type Meaning =
  | { kind: 'category' | 'need'; value: PlaceCategory }
  | { kind: 'eventType'; value: EventType }
  | { kind: 'feature'; value: PlaceFeature }
  | { kind: 'time'; value: TimeWindow }
  | { kind: 'modifier'; value: Modifier }
  | {
      kind:
        | 'events'
        | 'places'
        | 'urgent'
        | 'ingestion'
        | 'toxin'
        | 'negator'
        | 'break'
        | 'filler'
        | 'unknown';
    };

export type Term = Meaning & { words: string[] };

const MAX_PHRASE_WORD_COUNT = 4;
const MIN_CORRECTED_LENGTH = 5;
const MIN_TWO_TYPO_LENGTH = 9;
/** Stands for punctuation that ends a clause. */
export const CLAUSE_BREAK = '|';

export function splitPhrases(phrases: string): string[] {
  return phrases.split(', ').filter(Boolean);
}

export function splitWords(text: string): string[] {
  return text
    .split(/[,;!?\n]|(?<!\bst)\.(?=\s)/i)
    .map(normalizeSearchText)
    .filter(Boolean)
    .join(` ${CLAUSE_BREAK} `)
    .split(' ')
    .filter(Boolean);
}

function toSingular(word: string): string {
  if (word.length <= 3 || word.endsWith('ss')) return word;
  return word.replace(/(?<=[^o])ies$/, 'y').replace(/(?<=ss|ch|sh)es$|s$/, '');
}

function listMeanings<Value extends string>(
  table: Record<Value, string>,
  toMeaning: (value: Value) => Meaning
): [string, Meaning][] {
  return (Object.keys(table) as Value[]).map(value => [table[value], toMeaning(value)]);
}

const getLexicon = once(() => {
  const groups: [string, Meaning][] = [
    [`${vocabulary.FILLER_WORDS}, ${vocabulary.NEUTRAL_PHRASES}`, { kind: 'filler' }],
    [`${vocabulary.CLAUSE_BREAKS}, ${CLAUSE_BREAK}`, { kind: 'break' }],
    [vocabulary.NEGATORS, { kind: 'negator' }],
    [vocabulary.EVENT_PHRASES, { kind: 'events' }],
    [vocabulary.PLACE_PHRASES, { kind: 'places' }],
    [vocabulary.URGENT_PHRASES, { kind: 'urgent' }],
    [vocabulary.INGESTION_VERBS, { kind: 'ingestion' }],
    [vocabulary.TOXINS, { kind: 'toxin' }],
    ...listMeanings(vocabulary.CATEGORY_NEEDS, value => ({ kind: 'need', value })),
    ...listMeanings(vocabulary.CATEGORY_NOUNS, value => ({ kind: 'category', value })),
    ...listMeanings(vocabulary.EVENT_NOUNS, value => ({ kind: 'eventType', value })),
    ...listMeanings(vocabulary.FEATURE_PHRASES, value => ({ kind: 'feature', value })),
    ...listMeanings(vocabulary.TIME_PHRASES, value => ({ kind: 'time', value })),
    ...listMeanings(vocabulary.MODIFIER_PHRASES, value => ({ kind: 'modifier', value })),
  ];
  const meanings = new Map<string, Meaning>();
  for (const [phrases, meaning] of groups) {
    for (const phrase of splitPhrases(phrases))
      meanings.set(phrase.split(' ').map(toSingular).join(' '), meaning);
  }
  const words = new Set([...meanings.keys()].flatMap(phrase => phrase.split(' ')));
  const fillers = splitPhrases(vocabulary.FILLER_WORDS);
  return {
    meanings,
    knownWords: new Set([...words, ...splitPhrases(vocabulary.UNCORRECTED_WORDS).map(toSingular)]),
    keywords: [...words].filter(
      word => word.length >= MIN_CORRECTED_LENGTH && !fillers.includes(word)
    ),
  };
});

function haveSameLetters(a: string, b: string): boolean {
  return [...a].sort().join() === [...b].sort().join();
}

function isTypoOf(word: string, keyword: string): boolean {
  if (word[0] !== keyword[0]) return false;
  const editCount = distance(word, keyword);
  // Two swapped letters count as two edits.
  return (
    editCount === 1 ||
    (editCount === 2 && (keyword.length >= MIN_TWO_TYPO_LENGTH || haveSameLetters(word, keyword)))
  );
}

function correctTypo(word: string): string {
  const { knownWords, keywords } = getLexicon();
  if (word.length < MIN_CORRECTED_LENGTH || knownWords.has(word)) return word;
  const candidates = keywords.filter(keyword => isTypoOf(word, keyword));
  return candidates.length > 0 ? closest(word, candidates) : word;
}

/** Matches the longest phrase at each position. Typos are corrected only on request. */
export function toTerms(words: string[], { correctsTypos = false } = {}): Term[] {
  const stems = words.map(toSingular).map(stem => (correctsTypos ? correctTypo(stem) : stem));

  function matchTerm(start: number): Term {
    for (let end = Math.min(start + MAX_PHRASE_WORD_COUNT, stems.length); end > start; end -= 1) {
      const meaning = getLexicon().meanings.get(stems.slice(start, end).join(' '));
      if (meaning) return { ...meaning, words: words.slice(start, end) };
    }
    return { kind: 'unknown', words: words.slice(start, start + 1) };
  }

  const terms: Term[] = [];
  for (let index = 0; index < words.length;) {
    const term = matchTerm(index);
    terms.push(term);
    index += term.words.length;
  }
  return terms;
}
