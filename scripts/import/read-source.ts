import { readFileSync, statSync } from 'node:fs';

import { parseCsv } from './parse-csv';
import { featureCollectionSchema, parseGeoJson } from './parse-geojson';
import { overpassResponseSchema, parseOverpass } from './parse-overpass';
import { MAX_FILE_BYTES, type SourceFile, type SourceRow } from './source-row';

function readText(filePath: string): string {
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new Error(`${filePath} is not an existing file`);
  if (stats.size > MAX_FILE_BYTES) {
    throw new Error(
      `The file has ${stats.size} bytes, above the limit of 50 MB (${MAX_FILE_BYTES}); split it`
    );
  }
  const bytes = readFileSync(filePath);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new Error('The file is not UTF-8 text; in a spreadsheet, save it as "CSV UTF-8"', {
      cause,
    });
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new Error(`The file is not valid JSON (${cause})`, { cause });
  }
}

function parseJsonRows(json: unknown): SourceRow[] {
  const { data: collection } = featureCollectionSchema.safeParse(json);
  if (collection) return parseGeoJson(collection);
  const { data: response } = overpassResponseSchema.safeParse(json);
  if (response) return parseOverpass(response);
  throw new Error('The JSON has neither a GeoJSON "features" nor an Overpass "elements" array');
}

/** Selects the layout by content, since exports often have a misleading extension. */
export function parseSource(text: string): SourceFile {
  if (text.trim() === '') throw new Error('The file is empty');
  const isJson = /^\s*[{[]/.test(text);
  return isJson ? { rows: parseJsonRows(parseJson(text)), ignoredColumns: [] } : parseCsv(text);
}

export function readSource(filePath: string): SourceFile {
  return parseSource(readText(filePath));
}
