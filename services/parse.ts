import type { DocumentSnapshot } from 'firebase/firestore';
import type { DocumentSnapshot as LiteSnapshot } from 'firebase/firestore/lite';
import type { z } from 'zod';

import { logError } from '@/lib/log';

/** Returns null for a missing document, and logs and skips an invalid one. */
export function parseDocument<Model>(
  snapshot: DocumentSnapshot | LiteSnapshot,
  schema: z.ZodType<Model>
): Model | null {
  if (!snapshot.exists()) return null;
  const result = schema.safeParse({ ...snapshot.data(), id: snapshot.id });
  if (result.success) return result.data;
  logError(`Document ${snapshot.ref.path} is invalid`, result.error);
  return null;
}

export function parseDocuments<Model>(
  snapshots: DocumentSnapshot[],
  schema: z.ZodType<Model>
): Model[] {
  return snapshots.flatMap(snapshot => parseDocument(snapshot, schema) ?? []);
}
