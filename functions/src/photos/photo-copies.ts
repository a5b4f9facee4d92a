// Each copy is computed from the stored photos inside a transaction, so concurrent calls agree.
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { isPublicPhoto, type Photo } from '@/domain/photos/schemas';

import { getEvents, getMembers, getPhotos, getPlaces } from '../core/collections';
import type { ServerContext } from '../core/context';
import { moveMediaFiles } from '../media/media-files';
import { writePlaces } from '../places/write-places';

interface PhotoChange {
  photo: Photo;
  /** The same transaction deletes `photo`, which its queries still return. */
  isErased: boolean;
}

async function readNewestPublicPhoto(
  db: Firestore,
  transaction: Transaction,
  { photo, isErased }: PhotoChange
): Promise<Photo | undefined> {
  const { docs } = await transaction.get(
    getPhotos(db)
      .where('context', '==', photo.context)
      .where('contextId', '==', photo.contextId)
      .where('status', '==', 'approved')
      .where('isHidden', '==', false)
      .orderBy('createdAt', 'desc')
      .limit(2)
  );
  return docs.find(({ id }) => !(isErased && id === photo.id))?.data();
}

async function writeAvatar(
  db: Firestore,
  transaction: Transaction,
  change: PhotoChange
): Promise<void> {
  const member = await transaction.get(getMembers(db).doc(change.photo.contextId));
  const avatar = await readNewestPublicPhoto(db, transaction, change);
  if (member.exists) transaction.update(member.ref, { avatarUrl: avatar?.thumbnailUrl ?? null });
}

async function writeCovers(
  db: Firestore,
  transaction: Transaction,
  { photo, isErased }: PhotoChange
): Promise<void> {
  // A weekly series and "Host again" share one cover, so `contextId` names only one of them.
  const events = await transaction.get(getEvents(db).where('coverPhotoId', '==', photo.id));
  const isShown = !isErased && isPublicPhoto(photo);
  for (const { ref } of events.docs) {
    transaction.update(ref, {
      coverPhotoId: isErased ? null : photo.id,
      coverUrl: isShown ? photo.url : null,
      coverThumbnailUrl: isShown ? photo.thumbnailUrl : null,
    });
  }
}

async function writePlaceThumbnail(
  db: Firestore,
  transaction: Transaction,
  change: PhotoChange
): Promise<void> {
  const before = (await transaction.get(getPlaces(db).doc(change.photo.contextId))).data();
  const newest = await readNewestPublicPhoto(db, transaction, change);
  const thumbnailUrl = newest?.thumbnailUrl ?? null;
  if (!before || before.thumbnailUrl === thumbnailUrl) return;
  const after = { ...before, thumbnailUrl, thumbnailOwnerId: newest?.ownerId ?? null };
  await writePlaces(db, transaction, [{ before, after }]);
}

/** It reads and then writes. */
export async function writePhotoCopies(
  db: Firestore,
  transaction: Transaction,
  change: PhotoChange
): Promise<void> {
  const { context } = change.photo;
  if (context === 'avatar') await writeAvatar(db, transaction, change);
  if (context === 'event') await writeCovers(db, transaction, change);
  if (context === 'place') await writePlaceThumbnail(db, transaction, change);
}

/**
 * An image request carries no identity, and the owner and moderators must still see the photo. So
 * it moves to new URLs, which only they can read from its document.
 */
function revokePublicUrls(context: ServerContext, photoId: string): Promise<void> {
  const ref = getPhotos(context.db).doc(photoId);
  return context.db.runTransaction(async transaction => {
    const photo = (await transaction.get(ref)).data();
    if (!photo || photo.status === 'pending' || isPublicPhoto(photo)) return;
    const oldUrls = [photo.url, photo.thumbnailUrl];
    const [url, thumbnailUrl] = await moveMediaFiles(context, transaction, oldUrls);
    transaction.update(ref, { url, thumbnailUrl });
  });
}

/** Call it after committing a change that makes a photo public, or that ends its being public. */
export async function refreshPhotoCopies(context: ServerContext, { id }: Photo): Promise<void> {
  const { db } = context;
  await revokePublicUrls(context, id);
  await db.runTransaction(async transaction => {
    const photo = (await transaction.get(getPhotos(db).doc(id))).data();
    if (photo) await writePhotoCopies(db, transaction, { photo, isErased: false });
  });
}
