import type { Coordinates } from '@/domain/geo/coordinates';

export const MAX_FILE_BYTES = 50 * 1024 * 1024;
export const MAX_ROW_COUNT = 200_000;

/** OpenStreetMap tags, plus the fields of `field-names.ts`. No value is empty. */
export type Tags = Partial<Record<string, string>>;

type SkipReason =
  | 'malformed_row'
  | 'invalid_coordinates'
  | 'invalid_value'
  | 'unknown_category'
  | 'private_access'
  | 'dogs_not_allowed'
  | 'missing_name'
  | 'duplicate'
  | 'id_conflict';

export interface RowProblem {
  reason: SkipReason;
  message: string;
}

/** The one row type to which every layout is mapped. */
export interface SourceRow {
  /** From 1: the spreadsheet row of a CSV file, or the position in a JSON file's array. */
  rowNumber: number;
  /** `node/123`, `way/123` or `relation/123`; null for other data. */
  osmId: string | null;
  tags: Tags;
  location: Coordinates | RowProblem;
}

export interface SourceFile {
  rows: SourceRow[];
  ignoredColumns: string[];
}

export function isRowProblem(value: object): value is RowProblem {
  return 'reason' in value;
}

export function assertRowCount(rowCount: number): void {
  if (rowCount === 0) throw new Error('The file has no data rows');
  if (rowCount > MAX_ROW_COUNT) {
    throw new Error(`The file has ${rowCount} rows, above the limit of ${MAX_ROW_COUNT}; split it`);
  }
}
