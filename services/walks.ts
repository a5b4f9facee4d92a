import { collection } from 'firebase/firestore';
import { doc } from 'firebase/firestore/lite';

import type { WalkChange } from '@/domain/walks/queue';
import { type Walk, walkSchema, type WalkSummary, walkSummarySchema } from '@/domain/walks/schemas';
import { updateQualifyingDates } from '@/domain/walks/streak';
import { WALK_PAGE_SIZE } from '@/domain/walks/weeks';

import { createDocumentSource, type DocumentSource } from './document-source';
import type { FirebaseClients } from './firebase';
import { createListSource, type ListSource } from './list-source';
import { parseDocument } from './parse';
import { commitWrites } from './request';

export function getWalksSource({ db }: FirebaseClients, userId: string): ListSource<Walk> {
  return createListSource({
    key: ['walks', userId],
    collection: collection(db, 'users', userId, 'walks'),
    sortBy: ['startedAt', 'desc'],
    schema: walkSchema,
    pageSize: WALK_PAGE_SIZE,
  });
}

export function getWalkSource(
  firebase: FirebaseClients,
  userId: string,
  walkId: string
): DocumentSource<Walk> {
  return createDocumentSource(firebase, ['users', userId, 'walks', walkId], walkSchema);
}

export function getWalkSummarySource(
  firebase: FirebaseClients,
  userId: string
): DocumentSource<WalkSummary> {
  const path = ['users', userId, 'private', 'walkSummary'];
  return createDocumentSource(firebase, path, walkSummarySchema);
}

/** The stored session can be ahead of Auth, whose requests the rules would then refuse. */
export async function isSignedInAs({ auth }: FirebaseClients, userId: string): Promise<boolean> {
  await auth.authStateReady();
  return auth.currentUser?.uid === userId;
}

/**
 * Writes or deletes a walk together with the summary, which it returns. The summary's change derives
 * from the stored walk, so a repeated request or one from a second device cannot count a walk twice.
 */
export function commitWalkChange(
  firebase: FirebaseClients,
  userId: string,
  { walk, isDeleted }: Pick<WalkChange, 'walk' | 'isDeleted'>
): Promise<WalkSummary> {
  const { id, ...fields } = walk;
  const walkRef = doc(firebase.liteDb, 'users', userId, 'walks', id);
  const summaryRef = doc(firebase.liteDb, 'users', userId, 'private', 'walkSummary');

  return commitWrites(firebase, `Syncing walk ${id}`, async transaction => {
    const [walkSnapshot, summarySnapshot] = await Promise.all([
      transaction.get(walkRef),
      transaction.get(summaryRef),
    ]);
    const qualifyingDates = updateQualifyingDates(
      parseDocument(summarySnapshot, walkSummarySchema)?.qualifyingDates ?? [],
      parseDocument(walkSnapshot, walkSchema),
      isDeleted ? null : walk
    );
    if (isDeleted) transaction.delete(walkRef);
    else transaction.set(walkRef, fields);
    transaction.set(summaryRef, { qualifyingDates });
    return { qualifyingDates };
  });
}
