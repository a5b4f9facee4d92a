import { z } from 'zod';

import {
  getImpliedName,
  PACKED_WIDTH,
  PEOPLE_PER_UNIT,
  ROW_NUMBER_COUNT,
  UNITS_PER_DEGREE,
  unpackNumbers,
} from './format';
import cityData from '../../data/cities.json';
import countryNames from '../../data/country-names.json';
import { coordinatesSchema } from '../geo/coordinates';
import { getTimeZoneAt } from '../geo/time-zone';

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

const COUNTRY_NAMES: Record<string, string> = countryNames;
const NAME_OFFSET = ROW_NUMBER_COUNT * PACKED_WIDTH;

function readCity(rowOffset: number): City {
  const [keys = '', fields = ''] = readLine(cityData.rows, rowOffset).split('\t');
  const [latUnits = 0, lngUnits = 0, populationUnits = 0, areaOffset = 0] = unpackNumbers(
    fields.slice(0, NAME_OFFSET)
  );
  const area = readLine(cityData.areas, areaOffset);
  const country = area.slice(0, 2);
  const lat = (latUnits - 90 * UNITS_PER_DEGREE) / UNITS_PER_DEGREE;
  const lng = (lngUnits - 180 * UNITS_PER_DEGREE) / UNITS_PER_DEGREE;
  return {
    name: decodeURIComponent(fields.slice(NAME_OFFSET)) || getImpliedName(keys),
    region: decodeURIComponent(area.slice(2)),
    country,
    countryName: COUNTRY_NAMES[country] ?? country,
    timeZone: getTimeZoneAt({ lat, lng }),
    lat,
    lng,
    population: populationUnits * PEOPLE_PER_UNIT,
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
  const [, rowOffsets = ''] = readLine(cityData.cells, offset).split('\t');
  return unpackNumbers(rowOffsets).map(readCity);
}
