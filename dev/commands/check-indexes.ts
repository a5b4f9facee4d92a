// The emulator enforces no index, but it reports those that the executed queries would need.
import { appendFileSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { isEqual, uniq, uniqWith } from 'es-toolkit';
import { z } from 'zod';

import { getOrigin, type Stack } from '../stack';

const INDEXES_PATH = 'firestore.indexes.json';

const fieldSchema = z.object({
  fieldPath: z.string(),
  order: z.string().optional(),
  arrayConfig: z.string().optional(),
});
const indexSchema = z.object({
  collectionGroup: z.string(),
  queryScope: z.string(),
  fields: z.array(fieldSchema),
});
type Index = z.infer<typeof indexSchema>;

const declarationsSchema = z.object({
  indexes: z.array(indexSchema),
  fieldOverrides: z.array(
    z.object({
      collectionGroup: z.string(),
      fieldPath: z.string(),
      indexes: z.array(fieldSchema.omit({ fieldPath: true }).extend({ queryScope: z.string() })),
    })
  ),
});
const usageSchema = z.object({
  reports: z
    .array(
      z.object({ index: indexSchema.omit({ collectionGroup: true }).extend({ name: z.string() }) })
    )
    .default([]),
});

function getProjectListPath(stack: Stack): string {
  return path.resolve('dev/output', `${stack.name}-projects.txt`);
}

export function resetProjectList(stack: Stack): void {
  writeFileSync(getProjectListPath(stack), '');
}

/** Adds a project, besides the stack's own, whose queries need indexes. */
export function registerProject(stack: Stack, projectId: string): void {
  appendFileSync(getProjectListPath(stack), `${projectId}\n`);
}

async function fetchUsedIndexes(stack: Stack, projectId: string): Promise<Index[]> {
  const url = `${getOrigin(stack, 'firestore')}/emulator/v1/projects/${projectId}:indexUsage?database=projects/${projectId}/databases/(default)`;
  const response = await fetch(url);
  if (!response.ok) throw new Error(`${url} returned status ${response.status}`);
  return usageSchema
    .parse(await response.json())
    .reports.map(({ index: { name, queryScope, fields } }) => ({
      collectionGroup: name.split('/').at(-3) ?? name,
      queryScope,
      // Firestore appends the document name to every index.
      fields: fields.filter(field => field.fieldPath !== '__name__'),
    }));
}

/** Firestore indexes each single field of a collection by itself, unless an override exempts it. */
function isDeclared(index: Index, declarations: z.infer<typeof declarationsSchema>): boolean {
  const [field, ...otherFields] = index.fields;
  if (!field) return true;
  if (otherFields.length > 0)
    return declarations.indexes.some(declared => isEqual(declared, index));

  const { fieldPath, ...mode } = field;
  const override = declarations.fieldOverrides.find(
    entry => entry.collectionGroup === index.collectionGroup && entry.fieldPath === fieldPath
  );
  if (!override) return index.queryScope === 'COLLECTION';
  return override.indexes.some(declared =>
    isEqual(declared, { ...mode, queryScope: index.queryScope })
  );
}

export async function findMissingIndexes(stack: Stack): Promise<Index[]> {
  const registeredIds = readFileSync(getProjectListPath(stack), 'utf8').split('\n').filter(Boolean);
  const projectIds = uniq([stack.projectId, ...registeredIds]);
  const usedIndexes = await Promise.all(projectIds.map(id => fetchUsedIndexes(stack, id)));
  const declarations = declarationsSchema.parse(JSON.parse(readFileSync(INDEXES_PATH, 'utf8')));
  return uniqWith(usedIndexes.flat(), isEqual).filter(index => !isDeclared(index, declarations));
}

export async function checkIndexes(stack: Stack): Promise<void> {
  const missingIndexes = await findMissingIndexes(stack);
  if (missingIndexes.length === 0) return;
  const lines = missingIndexes.map(index => JSON.stringify(index));
  throw new Error(`Executed queries need these entries in ${INDEXES_PATH}:\n${lines.join('\n')}`);
}
