import { FieldValue } from 'firebase-admin/firestore';

import { deletePhotoContract } from '@/domain/photos/contracts';
import type { Photo } from '@/domain/photos/schemas';
import { AppError } from '@/domain/core/errors';

import { defineCallable } from '../core/callable';
import { getEvents, getPets, getPhotos } from '../core/collections';
import type { ServerContext } from '../core/context';
import { deleteMediaFile } from '../media/media-files';
import { refreshPhotoCopies } from './photo-copies';

/** The clean-up job erases rejected photos, so it finishes an erasure that failed half way. */
function markRejected({ db }: ServerContext, photo: Photo): Promise<void> {
  return db.runTransaction(async transaction => {
    const { exists, ref } = await transaction.get(getPhotos(db).doc(photo.id));
    if (exists) transaction.update(ref, { status: 'rejected' });
  });
}

function deleteWithReferences({ db }: ServerContext, photo: Photo): Promise<void> {
  return db.runTransaction(async transaction => {
    if (photo.context === 'event') {
      const events = await transaction.get(getEvents(db).where('coverPhotoId', '==', photo.id));
      for (const { ref } of events.docs) transaction.update(ref, { coverPhotoId: null });
    }
    if (photo.context === 'pet') {
      const { exists, ref } = await transaction.get(getPets(db).doc(photo.contextId));
      if (exists) transaction.update(ref, { photoIds: FieldValue.arrayRemove(photo.id) });
    }
    transaction.delete(getPhotos(db).doc(photo.id));
  });
}

/** Deletes the document, the bytes, the copies of its URLs and the references. Safe to repeat. */
export async function erasePhoto(context: ServerContext, photo: Photo): Promise<void> {
  await markRejected(context, photo);
  await refreshPhotoCopies(context, photo);
  await Promise.all([photo.url, photo.thumbnailUrl].map(url => deleteMediaFile(context.db, url)));
  await deleteWithReferences(context, photo);
}

export const deletePhoto = defineCallable(
  deletePhotoContract,
  { access: 'account' },
  async (context, { url }) => {
    const { docs } = await getPhotos(context.db).where('url', '==', url).limit(1).get();
    const photo = docs[0]?.data();
    if (!photo) return {};
    if (photo.ownerId !== context.caller.userId) {
      throw new AppError('not_owner', `User ${context.caller.userId} does not own ${photo.id}`);
    }
    await erasePhoto(context, photo);
    return {};
  }
);
