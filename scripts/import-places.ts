// npm run places:import -- FILE: see docs/importing.md. Results go to stdout, progress to stderr.
import path from 'node:path';

import { connectFirestore, getFirestoreTarget } from './connect-firestore';
import { parseArguments, USAGE } from './import/parse-arguments';
import { type ImportPlan, planImport, skipRows } from './import/plan-import';
import { readSource } from './import/read-source';
import { formatJson, formatSummary, formatWarnings } from './import/report';
import { savePlaces, type SaveResult } from './import/save-places';

async function savePlan({ rows }: ImportPlan): Promise<SaveResult> {
  const target = getFirestoreTarget(process.env);
  if (!target) {
    throw new Error(
      'No database is configured. Set GCLOUD_PROJECT, and either FIRESTORE_EMULATOR_HOST or ' +
        'GOOGLE_APPLICATION_CREDENTIALS; or pass --dry-run. See docs/importing.md.'
    );
  }
  const location = target.emulatorHost ? ` on the emulator at ${target.emulatorHost}` : '';
  console.error(`Saving ${rows.length} places to project ${target.projectId}${location}`);
  const db = connectFirestore(target);
  try {
    return await savePlaces(db, rows, count => console.error(`  ${count} of ${rows.length}`));
  } finally {
    await db.terminate();
  }
}

async function main(): Promise<void> {
  const args = parseArguments(process.argv.slice(2));
  if (!args) return console.log(USAGE);

  console.error(`Reading ${args.filePath}`);
  // npm changes to the project root, and records the caller's directory in INIT_CWD.
  const file = readSource(path.resolve(process.env.INIT_CWD ?? '', args.filePath));
  const plan = planImport(file, { ...args.options, now: Date.now() });
  formatWarnings(plan).forEach(warning => console.error(warning));

  const result = args.isDryRun ? null : await savePlan(plan);
  const outcome = skipRows(plan, result?.skippedRows ?? []);
  console.log(args.isJson ? formatJson(outcome) : formatSummary(outcome, result));
}

// process.exit would truncate output that a pipe has not consumed yet.
main().catch((error: Error) => {
  console.error(`Import failed: ${error.message}`);
  process.exitCode = 1;
});
