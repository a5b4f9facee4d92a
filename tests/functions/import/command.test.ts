import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { range } from 'es-toolkit';

import { getStackEnvironment } from '@/dev/stack';
import { getPlaces } from '@/functions/src/core/collections';
import { getFirestoreTarget } from '@/scripts/connect-firestore';
import { server, stack } from '@/tests/support/server';

const directory = mkdtempSync(path.join(tmpdir(), 'outpaw-import-'));
afterAll(() => rmSync(directory, { recursive: true }));

function runImport(lines, args, environment = {}) {
  const filePath = path.join(directory, 'places.csv');
  writeFileSync(filePath, ['name,lat,lng,category', ...lines].join('\n'));
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'scripts/import-places.ts', filePath, ...args],
    { env: { PATH: process.env.PATH, ...environment } }
  );
}

it('prints complete JSON to a pipe, without a database', async () => {
  const lines = range(1000).map(index => `Vet ${index},50,1,vet`);

  const { stdout } = await runImport(lines, ['--dry-run', '--json']);

  expect(JSON.parse(stdout)).toEqual({
    places: lines.map(() => expect.objectContaining({ category: 'vet' })),
    skippedRows: [],
  });
});

it('saves the valid rows and reports the others', async () => {
  const lines = ['Elm Vets,50,1,vet', ',50,1,vet'];

  const { stdout } = await runImport(lines, [], getStackEnvironment(stack));

  expect(stdout).toContain('Skipped row 3: The row has no name');
  expect((await getPlaces(server.db).get()).size).toBe(1);
});

it('fails and writes nothing for a file that is malformed after valid rows', async () => {
  const lines = ['Elm Vets,50,1,vet', '"Oak Vets,51,1,vet'];

  const run = runImport(lines, [], getStackEnvironment(stack));

  await expect(run).rejects.toMatchObject({ code: 1, stderr: expect.stringContaining('Row 3') });
  expect((await getPlaces(server.db).get()).size).toBe(0);
});

it('names the missing settings when no database is configured', async () => {
  await expect(runImport(['Elm Vets,50,1,vet'], [])).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Set GCLOUD_PROJECT'),
  });
});

it.each([{}, { GCLOUD_PROJECT: 'demo-a' }, { GOOGLE_APPLICATION_CREDENTIALS: 'key.json' }])(
  'rejects the incomplete target %j',
  environment => {
    expect(getFirestoreTarget(environment)).toBeNull();
  }
);
