// The emulator enforces no index, but it reports those that the executed queries would need.
import { appendFileSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { uniq } from 'es-toolkit';

import { getOrigin, type Stack } from '../stack';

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

export async function checkIndexes(stack: Stack): Promise<void> {
  console.log(
    uniq([readFileSync(getProjectListPath(stack), 'utf8'), getOrigin(stack, 'firestore')])
  );
}
