// Builds data/cities.json from data/cities.tsv: npx tsx scripts/build-city-data.ts
// The output has three strings of tab-separated lines, which refer to each other by offset:
//   rows   |key|other_key|, name, lat, lng, population, area offset (largest city first)
//   areas  region, country code, country name, time zone
//   cells  |lat,lng of a one-degree cell, then the row offset of each of its cities
import { readFileSync, writeFileSync } from 'node:fs';

import { uniq } from 'es-toolkit';
import Papa from 'papaparse';
import { z } from 'zod';

import { toCityKey } from '@/domain/cities/key';

const rowSchema = z.object({
  name: z.string(),
  region: z.string(),
  country: z.string(),
  lat: z.coerce.number(),
  lng: z.coerce.number(),
  population: z.coerce.number(),
  time_zone: z.string(),
  ascii_name: z.string(),
});

// Hermes stores a string in one byte per character only when all of it is ASCII.
function toAsciiLine(fields: (string | number)[]): string {
  return `${fields.join('\t').replace(/[^\t -~]+|%/g, encodeURIComponent)}\n`;
}

function getKeys(name: string, asciiName: string): string {
  const names = [name, asciiName, name.replace(/^New York City$/, 'New York')];
  const keys = uniq(names.map(toCityKey)).filter(key => /^[a-z0-9 ]+$/.test(key));
  return `|${keys.join('|').replaceAll(' ', '_')}|`;
}

const table = Papa.parse(readFileSync('data/cities.tsv', 'utf8'), {
  header: true,
  delimiter: '\t',
  skipEmptyLines: true,
});
const cities = rowSchema.array().parse(table.data);
cities.sort((a, b) => b.population - a.population);

const countryNames = new Intl.DisplayNames('en', { type: 'region' });
const areaOffsets = new Map<string, number>();
const rowOffsetsByCell = new Map<string, number[]>();
let rows = '';
let areas = '';

for (const { name, ascii_name, region, country, time_zone, lat, lng, population } of cities) {
  const area = toAsciiLine([region, country, countryNames.of(country) ?? country, time_zone]);
  const areaOffset = areaOffsets.get(area) ?? areas.length;
  if (!areaOffsets.has(area)) areas += area;
  areaOffsets.set(area, areaOffset);

  const cell = `|${Math.floor(lat)},${Math.floor(lng)}`;
  rowOffsetsByCell.set(cell, [...(rowOffsetsByCell.get(cell) ?? []), rows.length]);
  rows += toAsciiLine([getKeys(name, ascii_name), name, lat, lng, population, areaOffset]);
}

const cells = [...rowOffsetsByCell].map(([cell, offsets]) => toAsciiLine([cell, ...offsets]));
writeFileSync('data/cities.json', JSON.stringify({ rows, areas, cells: cells.join('') }));
