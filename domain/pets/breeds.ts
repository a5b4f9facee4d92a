import { sortBy } from 'es-toolkit';

import type { Species } from './schemas';
import breedsBySpecies from '../../data/breeds.json';
import { normalizeSearchText } from '../core/text';

const MAX_SUGGESTION_COUNT = 6;

/**
 * The breeds that have a word starting with each word of `query`; none once `query` is a listed
 * breed. The data lists common breeds first, so an empty `query` suggests those.
 */
export function suggestBreeds(species: Species, query: string): string[] {
  const breeds = breedsBySpecies[species];
  if (breeds.includes(query.trim())) return [];
  const normalizedQuery = normalizeSearchText(query);
  const queryWords = normalizedQuery.split(' ');
  const matches = breeds
    .map(breed => ({ breed, name: normalizeSearchText(breed) }))
    .filter(({ name }) => queryWords.every(word => ` ${name}`.includes(` ${word}`)));
  return sortBy(matches, [({ name }) => (name.startsWith(normalizedQuery) ? 0 : 1)])
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ breed }) => breed);
}
