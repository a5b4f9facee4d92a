import { parseArgs } from 'node:util';

import { PLACE_CATEGORIES } from '@/domain/places/schemas';

import { parseCategoryName } from './classify';
import type { ImportOptions } from './convert-row';

export const USAGE = `Usage: npm run places:import -- FILE [options]

FILE is GeoJSON, Overpass JSON or CSV. See docs/importing.md.

  --category NAME     for rows that state none: ${PLACE_CATEGORIES.join(', ')}
  --attribution TEXT  the credit that the file's licence requires; automatic for OpenStreetMap
  --source NAME       a prefix that separates the file's own ids from those of other files
  --dry-run           read the file and report; needs no database
  --json              print only { places, skippedRows } on stdout
  --help              print this text`;

interface ImportArguments {
  filePath: string;
  isDryRun: boolean;
  isJson: boolean;
  options: Omit<ImportOptions, 'now'>;
}

/** Returns null for `--help`. */
export function parseArguments(args: string[]): ImportArguments | null {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      category: { type: 'string' },
      attribution: { type: 'string' },
      source: { type: 'string' },
      'dry-run': { type: 'boolean', default: false },
      json: { type: 'boolean', default: false },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return null;

  const [filePath] = positionals;
  if (!filePath || positionals.length > 1) {
    throw new Error(`Expected one FILE, received ${positionals.length}\n\n${USAGE}`);
  }
  const category = parseCategoryName(values.category ?? '');
  if (values.category !== undefined && !category) {
    throw new Error(`--category "${values.category}" is not one of ${PLACE_CATEGORIES.join(', ')}`);
  }
  return {
    filePath,
    isDryRun: values['dry-run'],
    isJson: values.json,
    options: { category, attribution: values.attribution?.trim(), source: values.source?.trim() },
  };
}
