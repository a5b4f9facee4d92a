// Turns a question into terms: phrases of the vocabulary, with their meanings, and unknown words.
import { once } from 'es-toolkit';

import type { TimeWindow } from './schemas';
import * as vocabulary from './vocabulary';
import { CLAUSE_BREAK, splitPhrases, toSingular, toSingularPhrase } from './words';
import type { EventType } from '../events/schemas';
import type { PlaceCategory, PlaceFeature } from '../places/schemas';

export type Modifier = keyof typeof vocabulary.MODIFIER_PHRASES;

type Meaning =
  | { kind: 'category' | 'need'; value: PlaceCategory }
  | { kind: 'eventType'; value: EventType }
  | { kind: 'feature'; value: PlaceFeature }
  | { kind: 'time'; value: TimeWindow }
  | { kind: 'modifier'; value: Modifier }
  | {
      kind:
        'events' | 'eventHint' | 'bodyPart' | 'places' | 'negator' | 'break' | 'filler' | 'unknown';
    };

export type Term = Meaning & { words: string[] };

const MAX_PHRASE_WORD_COUNT = 4;

function listMeanings<Value extends string>(
  table: Record<Value, string>,
  toMeaning: (value: Value) => Meaning
): [string, Meaning][] {
  return (Object.keys(table) as Value[]).map(value => [table[value], toMeaning(value)]);
}

const getLexicon = once(() => {
  const groups: [string, Meaning][] = [
    [vocabulary.FILLER_WORDS, { kind: 'filler' }],
    [vocabulary.NEUTRAL_PHRASES, { kind: 'unknown' }],
    [`${vocabulary.CLAUSE_BREAKS}, ${CLAUSE_BREAK}`, { kind: 'break' }],
    [vocabulary.NEGATORS, { kind: 'negator' }],
    [vocabulary.EVENT_PHRASES, { kind: 'events' }],
    [vocabulary.EVENT_HINTS, { kind: 'eventHint' }],
    [vocabulary.BODY_PARTS, { kind: 'bodyPart' }],
    [vocabulary.PLACE_PHRASES, { kind: 'places' }],
    ...listMeanings(vocabulary.CATEGORY_NEEDS, value => ({ kind: 'need', value })),
    ...listMeanings(vocabulary.CATEGORY_NOUNS, value => ({ kind: 'category', value })),
    ...listMeanings(vocabulary.EVENT_NOUNS, value => ({ kind: 'eventType', value })),
    ...listMeanings(vocabulary.FEATURE_PHRASES, value => ({ kind: 'feature', value })),
    ...listMeanings(vocabulary.TIME_PHRASES, value => ({ kind: 'time', value })),
    ...listMeanings(vocabulary.MODIFIER_PHRASES, value => ({ kind: 'modifier', value })),
  ];
  const meanings = new Map<string, Meaning>();
  for (const [phrases, meaning] of groups) {
    for (const phrase of splitPhrases(phrases)) meanings.set(toSingularPhrase(phrase), meaning);
  }
  return meanings;
});

/** Matches the longest phrase at each position. */
export function toTerms(words: string[], toStem = toSingular): Term[] {
  const stems = words.map(word => toStem(word));

  function matchTerm(start: number): Term {
    for (let end = Math.min(start + MAX_PHRASE_WORD_COUNT, stems.length); end > start; end -= 1) {
      const meaning = getLexicon().get(stems.slice(start, end).join(' '));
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
