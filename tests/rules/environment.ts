import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore/lite';

import { createDevContext } from '@/dev/server-context';
import { getOrigin, getPort, getStack } from '@/dev/stack';

// The emulator reports coverage per project, so each run has a new one.
const stack = { ...getStack('test'), projectId: `demo-rules-${randomUUID().slice(0, 8)}` };
const { projectId, host } = stack;
const port = getPort(stack, 'firestore');

/** Bypasses the rules, to prepare documents. */
export const adminDb = createDevContext(stack).db;

export async function loadRules() {
  // The SDK logs every denied request.
  setLogLevel('silent');
  const rules = readFileSync('firestore.rules', 'utf8');
  await initializeTestEnvironment({ projectId, firestore: { host, port, rules } });
}

/** A client of `userId`, or of a guest for null. The Lite SDK opens no stream, so it is cheap. */
export function connectAs(userId, claims = {}) {
  const db = getFirestore(initializeApp({ projectId }, randomUUID()));
  const options = userId === null ? {} : { mockUserToken: { sub: userId, ...claims } };
  connectFirestoreEmulator(db, host, port, options);
  return db;
}

/** Any failure other than a denial by the rules is rethrown. */
export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

function findUnevaluatedLines({ sourcePosition, values, children = [] }) {
  return values ? children.flatMap(findUnevaluatedLines) : [sourcePosition.line];
}

/** The lines of `firestore.rules` with an expression that no request has evaluated. */
export async function fetchUnevaluatedLines() {
  const url = `${getOrigin(stack, 'firestore')}/emulator/v1/projects/${projectId}:ruleCoverage`;
  const { report } = await (await fetch(url)).json();
  return [...new Set(report.flatMap(findUnevaluatedLines))];
}
