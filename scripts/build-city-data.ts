// Builds data/cities.json from data/cities.tsv: npx tsx scripts/build-city-data.ts
import { readFileSync, writeFileSync } from 'node:fs';

import { uniq } from 'es-toolkit';
import Papa from 'papaparse';
import { z } from 'zod';

import {
  getImpliedName,
  packNumbers,
  PEOPLE_PER_UNIT,
  UNITS_PER_DEGREE,
} from '@/domain/cities/format';
import { toCityKey } from '@/domain/cities/key';

const rowSchema = z.object({
  name: z.string(),
  region: z.string(),
  country: z.string(),
  lat: z.coerce.number(),
  lng: z.coerce.number(),
  population: z.coerce.number(),
  ascii_name: z.string(),
});

function toAscii(text: string): string {
  return text.replace(/[^ -~]+|%/g, encodeURIComponent);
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

const areaOffsets = new Map<string, number>();
const rowOffsetsByCell = new Map<string, number[]>();
let rows = '';
let areas = '';

for (const { name, ascii_name, region, country, lat, lng, population } of cities) {
  const area = `${country}${toAscii(region)}\n`;
  const areaOffset = areaOffsets.get(area) ?? areas.length;
  if (!areaOffsets.has(area)) areas += area;
  areaOffsets.set(area, areaOffset);

  const cell = `|${Math.floor(lat)},${Math.floor(lng)}`;
  rowOffsetsByCell.set(cell, [...(rowOffsetsByCell.get(cell) ?? []), rows.length]);

  const keys = getKeys(name, ascii_name);
  const numbers = packNumbers([
    (lat + 90) * UNITS_PER_DEGREE,
    (lng + 180) * UNITS_PER_DEGREE,
    population / PEOPLE_PER_UNIT,
    areaOffset,
  ]);
  rows += `${keys}\t${numbers}${name === getImpliedName(keys) ? '' : toAscii(name)}\n`;
}

const cells = [...rowOffsetsByCell].map(([cell, offsets]) => `${cell}\t${packNumbers(offsets)}\n`);
writeFileSync('data/cities.json', JSON.stringify({ rows, areas, cells: cells.join('') }));
