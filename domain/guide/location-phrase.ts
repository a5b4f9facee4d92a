// Finds the words of a question that name a city or a place.
import { takeWhile } from 'es-toolkit';

import { type Term, toTerms } from './lexicon';
import {
  AMBIGUOUS_CITY_NAMES,
  CITY_ABBREVIATIONS,
  CITY_PREPOSITIONS,
  DISTRICT_WORDS,
  KEYWORD_CITY_NAMES,
  NAME_PREPOSITIONS,
  NON_LOCATION_PHRASES,
  NON_NAME_WORDS,
  PLACE_PREPOSITIONS,
} from './location-vocabulary';
import { CLAUSE_BREAK, isPrecededBy, splitPhrases } from './words';
import type { City } from '../cities/catalog';
import { findCitiesByName, matchesCityQualifier } from '../cities/search';
import { normalizeSearchText } from '../core/text';

export interface LocationPhrase {
  name: string;
  /** The cities of that name, largest first; empty when it may be a stored place. */
  cities: City[];
  /** The phrase is `words.slice(start, end)`. */
  start: number;
  end: number;
}

const MAX_NAME_WORD_COUNT = 4;
const MIN_LARGE_CITY_POPULATION = 100_000;
const NON_NAMES = new Set(splitPhrases(NON_NAME_WORDS));
const DISTRICTS = new Set(splitPhrases(DISTRICT_WORDS));
const AMBIGUOUS_NAMES = new Set(splitPhrases(AMBIGUOUS_CITY_NAMES));
const KEYWORD_CITIES = new Set(splitPhrases(KEYWORD_CITY_NAMES));
const SEARCH_KINDS: Term['kind'][] = ['category', 'eventType', 'events', 'modifier', 'time'];

/** A large city whose name is not also an ordinary word. */
export function isUnmistakableCity({ name, cities: [city] }: LocationPhrase): boolean {
  const isLarge = city !== undefined && city.population >= MIN_LARGE_CITY_POPULATION;
  return isLarge && !AMBIGUOUS_NAMES.has(normalizeSearchText(name));
}

function hasUnknownWord(words: string[]): boolean {
  return toTerms(words).some(term => term.kind === 'unknown');
}

/** Narrows "Portland" by a following "Maine" or ", ME". */
function applyQualifier(phrase: LocationPhrase, words: string[]): LocationPhrase {
  const hasComma = words[phrase.end] === CLAUSE_BREAK;
  const start = hasComma ? phrase.end + 1 : phrase.end;
  for (const end of [start + 2, start + 1]) {
    const qualifier = words.slice(start, end);
    if (end > words.length || qualifier.includes(CLAUSE_BREAK)) continue;
    // "Me", "or" and "in" are states only after a comma at the end of the question.
    const isFinalClause = hasComma && end === words.length;
    if (!isFinalClause && !hasUnknownWord(qualifier)) continue;

    const cities = phrase.cities.filter(city => matchesCityQualifier(city, qualifier.join(' ')));
    if (cities.length > 0) return { ...phrase, cities, end };
  }
  return phrase;
}

/** The longest city name that starts at `start`. */
function findCityAt(words: string[], start: number): LocationPhrase | null {
  for (let end = Math.min(start + MAX_NAME_WORD_COUNT, words.length); end > start; end -= 1) {
    const nameWords = words.slice(start, end);
    const name = nameWords.join(' ');
    const canBeCity = hasUnknownWord(nameWords) || KEYWORD_CITIES.has(name);
    if (!canBeCity || nameWords.includes(CLAUSE_BREAK)) continue;

    const cities = findCitiesByName(CITY_ABBREVIATIONS.get(name) ?? name);
    if (cities[0]) return applyQualifier({ name: cities[0].name, cities, start, end }, words);
  }
  return null;
}

/** Takes the unknown words and nouns from `start`, as in "Oz Park" or "the Muddy Boot". */
function findNameAt(words: string[], start: number): LocationPhrase | null {
  const nameStart = words[start] === 'the' ? start + 1 : start;
  const firstWord = words[nameStart] ?? '';
  const terms = toTerms(words.slice(nameStart, nameStart + MAX_NAME_WORD_COUNT));
  if (terms[0]?.kind !== 'unknown' || NON_NAMES.has(firstWord) || /^\d/.test(firstWord))
    return null;

  const nameTerms = takeWhile(terms, ({ kind }) => kind === 'unknown' || kind === 'category');
  const nameWords = nameTerms.flatMap(term => term.words);
  return { name: nameWords.join(' '), cities: [], start, end: nameStart + nameWords.length };
}

function endsWithCategory({ name }: LocationPhrase): boolean {
  return toTerms(name.split(' ')).at(-1)?.kind === 'category';
}

/** "North London" means London, but "North Las Vegas" is a city of its own. */
function findCityOrDistrictAt(words: string[], start: number): LocationPhrase | null {
  const firstWord = words[start] ?? '';
  const city = NON_NAMES.has(firstWord) ? null : findCityAt(words, start);
  const parentCity = DISTRICTS.has(firstWord) ? findCityAt(words, start + 1) : null;
  if (!parentCity || !isUnmistakableCity(parentCity)) return city;
  return city && city.end >= parentCity.end ? city : { ...parentCity, start };
}

function findAfterPreposition(words: string[], start: number): LocationPhrase | null {
  if (isPrecededBy(NON_LOCATION_PHRASES, words, start)) return null;
  const acceptsAnyName = isPrecededBy(NAME_PREPOSITIONS, words, start);
  const acceptsCity = acceptsAnyName || isPrecededBy(CITY_PREPOSITIONS, words, start);
  const acceptsPlace = acceptsAnyName || isPrecededBy(PLACE_PREPOSITIONS, words, start);
  const city = acceptsCity ? findCityOrDistrictAt(words, start) : null;
  const name = acceptsPlace ? findNameAt(words, start) : null;

  // "Washington Square Park" is a place, although it starts with a city.
  if (name && endsWithCategory(name) && name.end > (city?.end ?? start)) return name;
  // "In the door" and "in the mornings" name nothing; "near the Muddy Boot" can.
  const isCommonNoun = words[start - 1] === 'in' && words[start] === 'the';
  return city ?? (acceptsAnyName && !isCommonNoun ? name : null);
}

function isSearchTerm(term: Term | undefined): boolean {
  return term !== undefined && SEARCH_KINDS.includes(term.kind);
}

/** "Bristol vets" and "dog parks Leeds" name a city; "Milan needs a haircut" names a pet. */
function findBareCity(words: string[], start: number): LocationPhrase | null {
  const phrase = findCityAt(words, start);
  if (!phrase || !isUnmistakableCity(phrase)) return null;
  const termsBefore = toTerms(words.slice(0, start)).filter(term => term.kind !== 'break');
  const termsAfter = toTerms(words.slice(phrase.end)).filter(term => term.kind !== 'filler');

  const hasSearchAfter = termsAfter.length === 0 || isSearchTerm(termsAfter[0]);
  const hasSearchBefore = termsBefore.length === 0 || isSearchTerm(termsBefore.at(-1));
  return hasSearchBefore && hasSearchAfter ? phrase : null;
}

export function findLocationPhrase(words: string[]): LocationPhrase | null {
  for (const findAt of [findAfterPreposition, findBareCity]) {
    for (const start of words.keys()) {
      const phrase = findAt(words, start);
      if (phrase) return phrase;
    }
  }
  return null;
}
