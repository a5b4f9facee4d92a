import { countBy, omit } from 'es-toolkit';

import { PLACE_CATEGORIES } from '@/domain/places/schemas';

import type { ImportPlan } from './plan-import';
import type { SaveResult } from './save-places';

/** Omits the import time, so that the same file always gives the same output. */
export function formatJson({ rows, skippedRows }: ImportPlan): string {
  return JSON.stringify({
    places: rows.map(({ place }) => omit(place, ['cachedAt'])),
    skippedRows,
  });
}

export function formatWarnings({ rows, ignoredColumns }: ImportPlan): string[] {
  const rowWarnings = rows.flatMap(({ rowNumber, warnings }) =>
    warnings.map(warning => `Row ${rowNumber} is imported without a value: ${warning}`)
  );
  if (ignoredColumns.length === 0) return rowWarnings;
  return [`Ignored columns: ${ignoredColumns.join(', ')}`, ...rowWarnings];
}

function formatCount(label: string, total: number, counts: [string, number][]): string {
  const details = counts.filter(([, count]) => count > 0).map(([key, count]) => `${key} ${count}`);
  return details.length > 0 ? `${label}: ${total} (${details.join(', ')})` : `${label}: ${total}`;
}

/** `result` is null for a dry run. */
export function formatSummary(
  { rows, skippedRows }: ImportPlan,
  result: SaveResult | null
): string {
  const categoryCounts = countBy(rows, ({ place }) => place.category);
  const reasonCounts = countBy(skippedRows, ({ reason }) => reason);
  return [
    ...skippedRows.map(
      ({ rowNumber, name, message }) =>
        `Skipped row ${rowNumber}${name ? ` (${name})` : ''}: ${message}`
    ),
    formatCount(
      'Places',
      rows.length,
      PLACE_CATEGORIES.map(category => [category, categoryCounts[category]])
    ),
    formatCount('Skipped rows', skippedRows.length, Object.entries(reasonCounts)),
    result
      ? `Added ${result.addedCount}, updated ${result.updatedCount}, unchanged ${result.unchangedCount}`
      : 'Dry run: nothing was written',
  ].join('\n');
}
