// `data/cities.json` keeps its rows in one string, so start-up parses nothing and a search is a
// native `indexOf`. `scripts/build-city-data.ts` describes the format.
import { z } from 'zod';

import cityData from '../../data/cities.json';
import { coordinatesSchema } from '../geo/coordinates';

export const citySchema = coordinatesSchema.extend({
  name: z.string(),
  region: z.string(),
  /** ISO 3166-1 alpha-2. */
  country: z.string(),
  countryName: z.string(),
  timeZone: z.string(),
  population: z.number(),
});
export type City = z.infer<typeof citySchema>;

function readLine(text: string, offset: number): string {
  return text.slice(offset, text.indexOf('\n', offset));
}

function readCity(rowOffset: number): City {
  const [, name = '', lat, lng, population, areaOffset] = readLine(cityData.rows, rowOffset).split(
    '\t'
  );
  const area = decodeURIComponent(readLine(cityData.areas, Number(areaOffset)));
  const [region = '', country = '', countryName = '', timeZone = ''] = area.split('\t');
  return {
    name: decodeURIComponent(name),
    region,
    country,
    countryName,
    timeZone,
    lat: Number(lat),
    lng: Number(lng),
    population: Number(population),
  };
}

/** Yields, largest first, the cities whose keys contain `text`. */
function* scanKeys(text: string): Generator<City> {
  const { rows } = cityData;
  const needle = text.replaceAll(' ', '_');
  let offset = rows.indexOf(needle);
  while (offset !== -1) {
    yield readCity(rows.lastIndexOf('\n', offset) + 1);
    offset = rows.indexOf(needle, rows.indexOf('\n', offset));
  }
}

export function iterateCitiesByKey(key: string): Generator<City> {
  return scanKeys(`|${key}|`);
}

export function iterateCitiesByKeyPrefix(keyPrefix: string): Generator<City> {
  return scanKeys(`|${keyPrefix}`);
}

export function iterateCitiesByLaterWord(wordPrefix: string): Generator<City> {
  return scanKeys(` ${wordPrefix}`);
}

/** A cell is one degree on each side, named by its south-west corner. */
export function getCitiesInCell(lat: number, lng: number): City[] {
  const offset = cityData.cells.indexOf(`|${lat},${lng}\t`);
  if (offset === -1) return [];
  const [, ...rowOffsets] = readLine(cityData.cells, offset).split('\t');
  return rowOffsets.map(rowOffset => readCity(Number(rowOffset)));
}
