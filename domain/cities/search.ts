import {
  type City,
  iterateCitiesByKey,
  iterateCitiesByKeyPrefix,
  iterateCitiesByLaterWord,
} from './catalog';
import { toCityKey } from './key';
import { CITY_NAME_ALIASES } from './name-aliases';
import { getQualifierAliases } from './qualifier-aliases';
import { normalizeSearchText } from '../core/text';

const MAX_RESULT_COUNT = 10;
const MAX_QUERY_LENGTH = 100;

/** Every city with exactly this name, largest first. */
export function findCitiesByName(name: string): City[] {
  const key = toCityKey(name);
  return key ? [...iterateCitiesByKey(key)] : [];
}

/** Whether each word of `qualifier` starts a word of the city's region or country. */
export function matchesCityQualifier(city: City, qualifier: string): boolean {
  const cityWords = normalizeSearchText(`${city.region} ${city.countryName}`).split(' ');
  const aliases = getQualifierAliases(city);
  return normalizeSearchText(qualifier)
    .split(' ')
    .every(word => aliases.includes(word) || cityWords.some(cityWord => cityWord.startsWith(word)));
}

function* iterateMatches(query: string): Generator<City> {
  const words = toCityKey(query).split(' ');
  const key = words.join(' ');
  if (!key) return;

  const aliasedQuery = CITY_NAME_ALIASES.get(key);
  if (aliasedQuery) yield* iterateMatches(aliasedQuery);
  if (!/,\s*\S/.test(query)) {
    yield* iterateCitiesByKeyPrefix(key);
    yield* iterateCitiesByLaterWord(key);
  }
  // "portland, maine" and "portland maine": a whole name, then a region or country.
  for (let nameLength = words.length - 1; nameLength > 0; nameLength -= 1) {
    const qualifier = words.slice(nameLength).join(' ');
    for (const city of iterateCitiesByKey(words.slice(0, nameLength).join(' '))) {
      if (matchesCityQualifier(city, qualifier)) yield city;
    }
  }
}

/** Cities whose name starts with `query`, largest first, then those with a later word that does. */
export function searchCities(query: string): City[] {
  const citiesByPosition = new Map<string, City>();
  for (const city of iterateMatches(query.slice(0, MAX_QUERY_LENGTH))) {
    citiesByPosition.set(`${city.lat},${city.lng}`, city);
    if (citiesByPosition.size === MAX_RESULT_COUNT) break;
  }
  return [...citiesByPosition.values()];
}
