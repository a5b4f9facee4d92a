import { AppError } from '@/domain/core/errors';
import { uploadPhotoContract } from '@/domain/photos/contracts';
import type { Photo } from '@/domain/photos/schemas';

import { ORPHAN_GRACE_PERIOD_MS } from './clean-up-photos';
import { eraseReplacedAvatars } from './replaced-avatars';
import { assertCanUpload } from './upload-access';
import { defineCallable } from '../core/callable';
import { getPhotos } from '../core/collections';
import { consumeRateLimits } from '../core/rate-limit';
import { saveMediaFile } from '../media/media-files';
import { sanitizeJpeg } from '../media/sanitize-jpeg';

export const uploadPhoto = defineCallable(
  uploadPhotoContract,
  { access: 'member', memory: '1GiB' },
  async (context, { photoId, base64, ...target }) => {
    const { db, now } = context;
    const ownerId = context.caller.userId;
    await assertCanUpload(context, target);
    const { image, thumbnail } = await sanitizeJpeg(Buffer.from(base64, 'base64'));
    const isFormUpload = target.context === 'pet' || target.context === 'event';

    const photo = await db.runTransaction(async transaction => {
      const ref = getPhotos(db).doc(photoId);
      const storedPhoto = (await transaction.get(ref)).data();
      if (storedPhoto) return storedPhoto;

      await consumeRateLimits(context, transaction, [{ name: 'photos', subject: ownerId }]);
      const newPhoto: Photo = {
        ...target,
        id: photoId,
        ownerId,
        url: await saveMediaFile(context, ownerId, image.bytes, transaction),
        thumbnailUrl: await saveMediaFile(context, ownerId, thumbnail.bytes, transaction),
        width: image.width,
        height: image.height,
        status: 'pending',
        isHidden: false,
        createdAt: now,
        ...(isFormUpload && { orphanCheckAt: now + ORPHAN_GRACE_PERIOD_MS }),
      };
      transaction.create(ref, newPhoto);
      return newPhoto;
    });

    if (photo.ownerId !== ownerId) {
      throw new AppError('not_owner', `User ${ownerId} does not own photo ${photoId}`);
    }
    if (photo.context === 'avatar') await eraseReplacedAvatars(context, photo);
    return { url: photo.url };
  }
);
