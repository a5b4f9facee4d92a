import Papa from 'papaparse';

import type { Coordinates } from '@/domain/geo/coordinates';

import { matchFieldNames } from './field-names';
import { describeInvalidCoordinates, toLocation } from './geometry';
import { findOsmId } from './osm-id';
import {
  assertRowCount,
  type RowProblem,
  type SourceFile,
  type SourceRow,
  type Tags,
} from './source-row';
import { cleanText, parseDecimal } from './tags';

const DELIMITERS = [',', ';', '\t', '|'];
const REQUIRED_TAGS = ['name', 'lat', 'lng'];
const MAX_HEADER_ROW_NUMBER = 30;

interface Header {
  delimiter: string;
  rowIndex: number;
  columnNames: string[];
  columnIndexesByTag: Map<string, number[]>;
  missingTags: string[];
}

/** Papa's own delimiter detection fails on title rows and decimal commas. */
function findHeader(text: string): Header {
  const candidates = DELIMITERS.flatMap(delimiter => {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: MAX_HEADER_ROW_NUMBER });
    return data.map((columnNames, rowIndex): Header => {
      // The Overpass CSV column `@type` holds the object type, not a category.
      const fieldNames = columnNames.map(name => (name === '@type' ? 'osm_type' : name));
      const columnIndexesByTag = matchFieldNames(fieldNames);
      const missingTags = REQUIRED_TAGS.filter(tag => !columnIndexesByTag.has(tag));
      return { delimiter, rowIndex, columnNames, columnIndexesByTag, missingTags };
    });
  });
  const [header] = candidates.sort((a, b) => a.missingTags.length - b.missingTags.length);
  if (!header || header.missingTags.length === REQUIRED_TAGS.length) {
    throw new Error(
      'The file is neither GeoJSON, Overpass JSON, nor CSV with the columns name, lat and lng'
    );
  }
  if (header.missingTags.length > 0) {
    throw new Error(
      `The header in row ${header.rowIndex + 1} has no column for ${header.missingTags.join(' or ')}` +
        `; its columns are ${header.columnNames.join(', ')}`
    );
  }
  return header;
}

function assertUniqueColumns({ columnIndexesByTag }: Header): void {
  for (const [tag, indexes] of columnIndexesByTag) {
    if (indexes.length === 1) continue;
    const columnNumbers = indexes.map(index => index + 1).join(' and ');
    throw new Error(`Columns ${columnNumbers} each give ${tag}; rename or delete all but one`);
  }
}

/** Accepts decimal degrees with a sign or a hemisphere: `-1.55`, `1,55° W`. */
function parseDegrees(text: string, positiveLetter: string, negativeLetter: string): number {
  const [, decimal = '', letter] = /^(.*?) ?°? ?([NSEW])?$/.exec(text.toUpperCase()) ?? [];
  const degrees = parseDecimal(decimal);
  if (!letter) return degrees;
  if (letter === negativeLetter) return -Math.abs(degrees);
  return letter === positiveLetter && degrees >= 0 ? degrees : NaN;
}

function locateRow({ lat = '', lng = '' }: Tags): Coordinates | RowProblem {
  const latDegrees = parseDegrees(lat, 'N', 'S');
  const lngDegrees = parseDegrees(lng, 'E', 'W');
  if (Number.isNaN(latDegrees) || Number.isNaN(lngDegrees)) {
    return describeInvalidCoordinates(
      `Latitude "${lat}" and longitude "${lng}" are not both decimal degrees`
    );
  }
  return toLocation([lngDegrees, latDegrees]);
}

function parseRow(cells: string[], rowNumber: number, header: Header): SourceRow {
  const tags: Tags = {};
  for (const [tag, [index = 0]] of header.columnIndexesByTag) tags[tag] = cleanText(cells[index]);

  // One empty extra cell is a trailing delimiter. More shift the values into other columns.
  const columnCount = header.columnNames.length;
  if (cells.slice(columnCount).join(header.delimiter).trim() !== '') {
    const message = `The row has ${cells.length} cells and the header ${columnCount}; quote values that contain the delimiter`;
    return { rowNumber, osmId: null, tags, location: { reason: 'malformed_row', message } };
  }
  return { rowNumber, osmId: findOsmId(tags, 'Point'), tags, location: locateRow(tags) };
}

export function parseCsv(fileText: string): SourceFile {
  // Papa assumes one kind of line ending per file.
  const text = fileText.replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  assertUniqueColumns(header);

  const { data, errors } = Papa.parse<string[]>(text, { delimiter: header.delimiter });
  const [error] = errors;
  // An unbalanced quote absorbs the rows after it, so skipping one row would lose others.
  if (error) throw new Error(`Row ${(error.row ?? 0) + 1} is not valid CSV: ${error.message}`);

  const records = data
    .map((cells, rowIndex) => ({ cells, rowNumber: rowIndex + 1 }))
    .slice(header.rowIndex + 1)
    .filter(({ cells }) => cells.some(cell => cell.trim() !== ''));
  assertRowCount(records.length);

  const usedIndexes = [...header.columnIndexesByTag.values()].flat();
  return {
    rows: records.map(({ cells, rowNumber }) => parseRow(cells, rowNumber, header)),
    ignoredColumns: header.columnNames.filter(
      (name, index) => name.trim() !== '' && !usedIndexes.includes(index)
    ),
  };
}
