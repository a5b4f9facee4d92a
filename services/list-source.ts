import {
  documentId,
  getCountFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  type OrderByDirection,
  query,
  type Query,
  type QueryConstraint,
  type QuerySnapshot,
  startAfter,
} from 'firebase/firestore';
import type { z } from 'zod';

import type { Unsubscribe } from './document-source';
import { parseDocuments } from './parse';
import { awaitRequest } from './request';

export type ListKey = (string | number | boolean | null)[];

/** The sort value and the name of a page's last document. Plain values, so it can be stored. */
export type Cursor = [sortValue: string | number, documentName: string];

export interface Page<Model> {
  items: Model[];
  nextCursor: Cursor | null;
}

/** How to read one paged list. */
export interface ListSource<Model> {
  key: ListKey;
  fetchPage: (cursor: Cursor | null) => Promise<Page<Model>>;
  /** Counts up to `MAX_COUNT` items for one read. */
  fetchCount: () => Promise<number>;
  subscribe: (onChange: (firstPage: Page<Model>) => void, onError: () => void) => Unsubscribe;
}

interface ListOptions<Model> {
  /** The react-query key: the collection's name, then every value that the filters depend on. */
  key: ListKey;
  /** A collection or a collection group, without constraints. */
  collection: Query;
  filters?: QueryConstraint[];
  sortBy: [field: string, direction: OrderByDirection];
  schema: z.ZodType<Model>;
  pageSize?: number;
}

const DEFAULT_PAGE_SIZE = 20;

/** The rules refuse a query without a limit or with a higher one. */
export const MAX_COUNT = 100;

export function createListSource<Model>({
  key,
  collection,
  filters = [],
  sortBy: [sortField, direction],
  schema,
  pageSize = DEFAULT_PAGE_SIZE,
}: ListOptions<Model>): ListSource<Model> {
  const sorted = query(
    collection,
    ...filters,
    orderBy(sortField, direction),
    orderBy(documentId(), direction)
  );
  const firstPageQuery = query(sorted, limit(pageSize));

  function toPage({ docs }: QuerySnapshot): Page<Model> {
    const items = parseDocuments(docs, schema);
    const last = docs[pageSize - 1];
    if (!last) return { items, nextCursor: null };
    const documentName = collection.type === 'collection' ? last.id : last.ref.path;
    return { items, nextCursor: [last.get(sortField), documentName] };
  }

  return {
    key,
    async fetchPage(cursor) {
      const pageQuery = cursor ? query(firstPageQuery, startAfter(...cursor)) : firstPageQuery;
      // getDocs resolves with an empty snapshot when offline, which would read as an empty list.
      return toPage(await awaitRequest(getDocsFromServer(pageQuery), key.join('/')));
    },
    async fetchCount() {
      const request = getCountFromServer(query(sorted, limit(MAX_COUNT)));
      return (await awaitRequest(request, `count of ${key.join('/')}`)).data().count;
    },
    subscribe: (onChange, onError) =>
      onSnapshot(
        firstPageQuery,
        { includeMetadataChanges: true },
        snapshot => {
          if (!snapshot.metadata.fromCache) onChange(toPage(snapshot));
        },
        onError
      ),
  };
}
