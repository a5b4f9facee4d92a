// Each copy is computed from the stored photos inside a transaction, so concurrent calls agree.
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { isPublicPhoto, type Photo, type PhotoTarget } from '@/domain/photos/schemas';

import { getEvents, getMembers, getPhotos, getPlaces } from '../core/collections';
import type { ServerContext } from '../core/context';
import { writePlaces } from '../places/write-places';

async function readNewestThumbnailUrl(
  db: Firestore,
  transaction: Transaction,
  { context, contextId }: PhotoTarget
): Promise<string | null> {
  const { docs } = await transaction.get(
    getPhotos(db)
      .where('context', '==', context)
      .where('contextId', '==', contextId)
      .where('status', '==', 'approved')
      .where('isHidden', '==', false)
      .orderBy('createdAt', 'desc')
      .limit(1)
  );
  return docs[0]?.data().thumbnailUrl ?? null;
}

async function refreshAvatar({ db }: ServerContext, photo: Photo): Promise<void> {
  await db.runTransaction(async transaction => {
    const member = await transaction.get(getMembers(db).doc(photo.contextId));
    const avatarUrl = await readNewestThumbnailUrl(db, transaction, photo);
    if (member.exists) transaction.update(member.ref, { avatarUrl });
  });
}

async function refreshCovers({ db }: ServerContext, { id }: Photo): Promise<void> {
  await db.runTransaction(async transaction => {
    const photo = (await transaction.get(getPhotos(db).doc(id))).data();
    // A weekly series and "Host again" share one cover, so `contextId` names only one of them.
    const events = await transaction.get(getEvents(db).where('coverPhotoId', '==', id));
    const cover = photo && isPublicPhoto(photo) ? photo : null;
    for (const { ref } of events.docs) {
      transaction.update(ref, {
        coverUrl: cover?.url ?? null,
        coverThumbnailUrl: cover?.thumbnailUrl ?? null,
      });
    }
  });
}

async function refreshPlaceThumbnail({ db }: ServerContext, photo: Photo): Promise<void> {
  await db.runTransaction(async transaction => {
    const before = (await transaction.get(getPlaces(db).doc(photo.contextId))).data();
    const thumbnailUrl = await readNewestThumbnailUrl(db, transaction, photo);
    if (!before || before.thumbnailUrl === thumbnailUrl) return;
    await writePlaces(db, transaction, [{ before, after: { ...before, thumbnailUrl } }]);
  });
}

/** Call it after committing a change to the `status`, `isHidden` or existence of `photo`. */
export async function refreshPhotoCopies(context: ServerContext, photo: Photo): Promise<void> {
  if (photo.context === 'avatar') await refreshAvatar(context, photo);
  if (photo.context === 'event') await refreshCovers(context, photo);
  if (photo.context === 'place') await refreshPlaceThumbnail(context, photo);
}
