import type { Firestore } from 'firebase-admin/firestore';

import type { Photo } from '@/domain/photos/schemas';
import { DAY_MS, HOUR_MS } from '@/domain/time/durations';

import { erasePhoto } from './delete-photo';
import { getEvents, getPets, getPhotos } from '../core/collections';
import type { ServerContext } from '../core/context';
import { defineJob } from '../core/job';
import { iteratePages } from '../core/paging';

/** How long a form may stay open between an upload and its save. */
export const ORPHAN_GRACE_PERIOD_MS = DAY_MS;

/** A later edit can drop the reference, so a photo in use is checked again. */
const ORPHAN_RECHECK_INTERVAL_MS = 30 * DAY_MS;

/** How long the owner sees "Not approved" on a rejected photo. */
const REJECTION_NOTICE_PERIOD_MS = 20 * HOUR_MS;

async function isReferenced(db: Firestore, photo: Photo): Promise<boolean> {
  if (photo.context === 'event') {
    const events = await getEvents(db).where('coverPhotoId', '==', photo.id).limit(1).get();
    return !events.empty;
  }
  const pet = (await getPets(db).doc(photo.contextId).get()).data();
  return pet?.ownerId === photo.ownerId && pet.photoIds.includes(photo.id);
}

async function eraseRejectedPhotos(context: ServerContext): Promise<void> {
  for await (const page of iteratePages(getPhotos(context.db).where('status', '==', 'rejected'))) {
    const duePhotos = page
      .map(snapshot => snapshot.data())
      .filter(({ rejectedAt = 0 }) => rejectedAt + REJECTION_NOTICE_PERIOD_MS <= context.now);
    for (const photo of duePhotos) await erasePhoto(context, photo);
  }
}

async function eraseOrphanedPhotos(context: ServerContext): Promise<void> {
  const { db, now } = context;
  for await (const page of iteratePages(getPhotos(db).where('orphanCheckAt', '<=', now))) {
    for (const snapshot of page) {
      if (await isReferenced(db, snapshot.data())) {
        await snapshot.ref.update({ orphanCheckAt: now + ORPHAN_RECHECK_INTERVAL_MS });
      } else {
        await erasePhoto(context, snapshot.data());
      }
    }
  }
}

// Two failed runs in a row still leave a third inside the 24 hours promised for rejected photos.
export const cleanUpPhotos = defineJob('cleanUpPhotos', 'every 60 minutes', async context => {
  await eraseRejectedPhotos(context);
  await eraseOrphanedPhotos(context);
});
