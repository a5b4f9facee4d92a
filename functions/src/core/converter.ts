import type { DocumentData, FirestoreDataConverter } from 'firebase-admin/firestore';
import type { z } from 'zod';

/** Parses documents with `schema`. `id` is the document's name and is not stored as a field. */
export function createConverter<Model extends DocumentData>(
  schema: z.ZodType<Model>
): FirestoreDataConverter<Model> {
  return {
    toFirestore: ({ id: _id, ...fields }: DocumentData) => fields,
    fromFirestore: snapshot => schema.parse({ ...snapshot.data(), id: snapshot.id }),
  };
}
