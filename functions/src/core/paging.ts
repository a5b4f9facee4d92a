import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

const DEFAULT_PAGE_SIZE = 200;

/** Yields every result of `query` a page at a time, so memory does not grow with the result. */
export async function* iteratePages<Model>(
  query: Query<Model>,
  pageSize: number = DEFAULT_PAGE_SIZE
): AsyncGenerator<QueryDocumentSnapshot<Model>[]> {
  let pageQuery = query.limit(pageSize);
  for (;;) {
    const { docs } = await pageQuery.get();
    if (docs.length > 0) yield docs;
    if (docs.length < pageSize) return;
    pageQuery = query.startAfter(docs.at(-1)).limit(pageSize);
  }
}
