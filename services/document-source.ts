import { noop } from 'es-toolkit';
import { doc, getDocFromServer, onSnapshot } from 'firebase/firestore';
import type { z } from 'zod';

import { hasErrorReason } from '@/domain/core/errors';
import { idSchema } from '@/domain/core/schemas';

import type { FirebaseClients } from './firebase';
import { parseDocument } from './parse';
import { awaitRequest } from './request';

export type Unsubscribe = () => void;

/** How to read one document. A document that is missing or not readable is null. */
export interface DocumentSource<Model> {
  /** The path segments, which are also the react-query key. */
  key: string[];
  fetch: () => Promise<Model | null>;
  subscribe: (onChange: (model: Model | null) => void, onError: () => void) => Unsubscribe;
}

export function createDocumentSource<Model>(
  { db }: FirebaseClients,
  pathSegments: string[],
  schema: z.ZodType<Model>
): DocumentSource<Model> {
  // An id can come from a link, and Firestore rejects a request for a path such as `__x__` or `..`.
  if (!pathSegments.every(segment => idSchema.safeParse(segment).success)) {
    return { key: pathSegments, fetch: async () => null, subscribe: () => noop };
  }
  const path = pathSegments.join('/');
  return {
    key: pathSegments,
    async fetch() {
      try {
        return parseDocument(await awaitRequest(getDocFromServer(doc(db, path)), path), schema);
      } catch (error) {
        if (hasErrorReason(error, 'not_allowed')) return null;
        throw error;
      }
    },
    subscribe: (onChange, onError) =>
      onSnapshot(
        doc(db, path),
        { includeMetadataChanges: true },
        snapshot => {
          // Without a connection the SDK reports every uncached document as missing.
          if (!snapshot.metadata.fromCache) onChange(parseDocument(snapshot, schema));
        },
        onError
      ),
  };
}
