import { FieldValue } from 'firebase-admin/firestore';

import { AppError } from '@/domain/core/errors';
import { deletePhotoContract } from '@/domain/photos/contracts';
import type { Photo } from '@/domain/photos/schemas';

import { writePhotoCopies } from './photo-copies';
import { defineCallable } from '../core/callable';
import { getPets, getPhotos } from '../core/collections';
import type { ServerContext } from '../core/context';
import { deleteMediaFile } from '../media/media-files';

/** Atomically deletes the document, the bytes, the copies of its URLs and the references to it. */
export function erasePhoto({ db }: ServerContext, { id }: Photo): Promise<void> {
  const photoRef = getPhotos(db).doc(id);
  return db.runTransaction(async transaction => {
    const photo = (await transaction.get(photoRef)).data();
    if (!photo) return;
    await writePhotoCopies(db, transaction, { photo, isErased: true });
    if (photo.context === 'pet') {
      const pet = await transaction.get(getPets(db).doc(photo.contextId));
      if (pet.exists) transaction.update(pet.ref, { photoIds: FieldValue.arrayRemove(id) });
    }
    deleteMediaFile(db, transaction, photo.url);
    deleteMediaFile(db, transaction, photo.thumbnailUrl);
    transaction.delete(photoRef);
  });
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
