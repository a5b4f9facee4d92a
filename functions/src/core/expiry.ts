import type { CollectionReference } from 'firebase-admin/firestore';

import { iteratePages } from './paging';

export async function deleteExpiredDocuments<Model extends { expiresAt: number }>(
  collection: CollectionReference<Model>,
  now: number
): Promise<void> {
  for await (const page of iteratePages(collection.where('expiresAt', '<=', now))) {
    const batch = collection.firestore.batch();
    // The precondition keeps a document that was renewed since the query.
    for (const { ref, updateTime } of page) batch.delete(ref, { lastUpdateTime: updateTime });
    await batch.commit();
  }
}
