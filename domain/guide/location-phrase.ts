// Finds the words of a question that name a city or a place.
import { takeWhile } from 'es-toolkit';

import type { City } from '../cities/catalog';
import { findCitiesByName, matchesCityQualifier } from '../cities/search';
import { CLAUSE_BREAK, splitPhrases, toTerms } from './lexicon';
import { AMBIGUOUS_CITY_NAMES } from './vocabulary';

export interface LocationPhrase {
  name: string;
  /** The cities of that name, largest first; empty when it may be a stored place. */
  cities: City[];
  start: number;
  end: number;
}

const MAX_NAME_WORD_COUNT = 4;
const MIN_BARE_CITY_POPULATION = 100_000;
const LOCATION_PREPOSITION =
  /(^| )(in|near|around|at|by|outside|visiting|about|(close|next|trip|going|moving|moved|new) to)$/;
/** An unknown word after one of these is a name; after "at" or "by" it is often something else. */
const NAMING_PREPOSITION = /(^| )(in|near|around|(close|next) to)$/;
const NON_NAME_STARTS = new Set(
  splitPhrases(
    'a, an, my, our, your, his, her, me, us, here, there, town, home, work, general, case, time, need, trouble, bed, winter, summer, spring, autumn, fall, january, february, march, april, may, june, july, august, september, october, november, december, downtown, city, noon, midnight'
  )
);
const BREED_SUFFIXES = new Set(
  splitPhrases('terrier, terriers, apso, shepherd, retriever, ridgeback')
);
const AMBIGUOUS_NAMES = new Set(splitPhrases(AMBIGUOUS_CITY_NAMES));

function hasUnknownWord(words: string[]): boolean {
  return toTerms(words).some(term => term.kind === 'unknown');
}

/** Narrows "portland" by a following "maine", "me" or ", maine". */
function applyQualifier(phrase: LocationPhrase, words: string[]): LocationPhrase {
  const hasComma = words[phrase.end] === CLAUSE_BREAK;
  const start = phrase.end + Number(hasComma);
  for (const end of [start + 2, start + 1].filter(index => index <= words.length)) {
    const qualifier = words.slice(start, end);
    const isCandidate =
      !qualifier.includes(CLAUSE_BREAK) &&
      (hasUnknownWord(qualifier) || (hasComma && end === words.length));
    const cities = phrase.cities.filter(
      city => isCandidate && matchesCityQualifier(city, qualifier.join(' '))
    );
    if (cities.length > 0) return { ...phrase, cities, end };
  }
  return phrase;
}

function findCityAt(words: string[], start: number): LocationPhrase | null {
  for (let end = Math.min(start + MAX_NAME_WORD_COUNT, words.length); end > start; end -= 1) {
    const nameWords = words.slice(start, end);
    const name = nameWords.join(' ');
    if (nameWords.includes(CLAUSE_BREAK) || !(hasUnknownWord(nameWords) || name === 'bath'))
      continue;
    const cities = findCitiesByName(name);
    if (cities[0]) return applyQualifier({ name: cities[0].name, cities, start, end }, words);
  }
  return null;
}

/** Takes the unknown words and nouns from `start`, as in "Oz Park" or "the Muddy Boot". */
function findNameAt(words: string[], start: number): LocationPhrase | null {
  const nameStart = words[start] === 'the' ? start + 1 : start;
  if (/^\d/.test(words[nameStart] ?? '') || NON_NAME_STARTS.has(words[nameStart] ?? ''))
    return null;
  const terms = toTerms(words.slice(nameStart, nameStart + MAX_NAME_WORD_COUNT));
  if (terms[0]?.kind !== 'unknown') return null;
  const nameWords = takeWhile(
    terms,
    ({ kind }) => kind === 'unknown' || kind === 'category'
  ).flatMap(term => term.words);
  return { name: nameWords.join(' '), cities: [], start, end: nameStart + nameWords.length };
}

function findAfterPreposition(words: string[], start: number): LocationPhrase | null {
  const before = words.slice(Math.max(0, start - 2), start).join(' ');
  if (!LOCATION_PREPOSITION.test(before) || NON_NAME_STARTS.has(words[start] ?? '')) return null;
  const city = findCityAt(words, start);
  const name = findNameAt(words, start);
  const endsWithNoun = name && toTerms(words.slice(name.end - 1, name.end))[0]?.kind === 'category';
  // "Washington Square Park" is a place, although it starts with a city.
  if (city && !(endsWithNoun && name.end > city.end)) return city;
  return NAMING_PREPOSITION.test(before) || endsWithNoun ? name : null;
}

/** "Bristol vets" or "dog parks Leeds": a large city at either end of the question. */
function findBareCity(words: string[], start: number): LocationPhrase | null {
  const phrase = findCityAt(words, start);
  if (
    !phrase ||
    AMBIGUOUS_NAMES.has(words[start] ?? '') ||
    BREED_SUFFIXES.has(words[phrase.end] ?? '')
  )
    return null;
  const nextKind = toTerms(words.slice(phrase.end))[0]?.kind;
  // In "Milan needs a haircut" it is the pet's name.
  const isAtEdge =
    nextKind === undefined ||
    nextKind === 'time' ||
    (start === 0 &&
      !['unknown', 'ingestion', 'urgent'].includes(nextKind) &&
      words[phrase.end] !== 'is');
  const isLarge = (phrase.cities[0]?.population ?? 0) >= MIN_BARE_CITY_POPULATION;
  return isAtEdge && isLarge && !['my', 'for', 'of', 'with'].includes(words[start - 1] ?? '')
    ? phrase
    : null;
}

export function findLocationPhrase(words: string[]): LocationPhrase | null {
  const phrases = [findAfterPreposition, findBareCity].flatMap(findAt =>
    words.flatMap((_word, start) => findAt(words, start) ?? [])
  );
  return phrases[0] ?? null;
}
