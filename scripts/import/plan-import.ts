import { hasCategoryField } from './classify';
import { convertRow, type ImportedRow, type ImportOptions } from './convert-row';
import { findIdConflict, mergePlace } from './merge-place';
import { isRowProblem, type RowProblem, type SourceFile } from './source-row';

export interface SkippedRow extends RowProblem {
  rowNumber: number;
  name: string;
}

/** Every source row is in exactly one of `rows` and `skippedRows`. */
export interface ImportPlan {
  rows: ImportedRow[];
  skippedRows: SkippedRow[];
  ignoredColumns: string[];
}

/** Converts and deduplicates the rows of a file, without a database. */
export function planImport(file: SourceFile, options: ImportOptions): ImportPlan {
  if (!options.category && !file.rows.some(({ tags }) => hasCategoryField(tags))) {
    throw new Error('No row states a category; add a category column or pass --category');
  }
  const rowsById = new Map<string, ImportedRow>();

  function addRow(row: ImportedRow): RowProblem | null {
    const firstRow = rowsById.get(row.place.id);
    if (!firstRow) {
      rowsById.set(row.place.id, row);
      return null;
    }
    const conflict = findIdConflict(firstRow.place, row.place);
    if (conflict) return conflict;
    firstRow.place = mergePlace(firstRow.place, row);
    return { reason: 'duplicate', message: `Merged into row ${firstRow.rowNumber}` };
  }

  const skippedRows: SkippedRow[] = [];
  for (const sourceRow of file.rows) {
    const result = convertRow(sourceRow, options);
    const problem = isRowProblem(result) ? result : addRow(result);
    if (!problem) continue;
    skippedRows.push({
      rowNumber: sourceRow.rowNumber,
      name: sourceRow.tags.name ?? '',
      ...problem,
    });
  }
  return { rows: [...rowsById.values()], skippedRows, ignoredColumns: file.ignoredColumns };
}

/** Moves the rows that the database refused from `rows` to `skippedRows`. */
export function skipRows(plan: ImportPlan, skippedRows: SkippedRow[]): ImportPlan {
  const rowNumbers = new Set(skippedRows.map(({ rowNumber }) => rowNumber));
  return {
    ...plan,
    rows: plan.rows.filter(({ rowNumber }) => !rowNumbers.has(rowNumber)),
    skippedRows: [...plan.skippedRows, ...skippedRows].sort((a, b) => a.rowNumber - b.rowNumber),
  };
}
