import { AppError } from '@/domain/core/errors';
import { type PhotoReview, reviewPhotoContract } from '@/domain/photos/contracts';
import type { Photo } from '@/domain/photos/schemas';

import { refreshPhotoCopies } from './photo-copies';
import { eraseReplacedAvatars } from './replaced-avatars';
import { type CallContext, defineCallable } from '../core/callable';
import { getPhotos } from '../core/collections';
import { hasLoggedDecision, logModeration } from '../core/moderation-log';

function applyReview(context: CallContext<'moderator'>, review: PhotoReview): Promise<Photo> {
  const { photoId, url, decision } = review;
  const ref = getPhotos(context.db).doc(photoId);
  return context.db.runTransaction(async transaction => {
    const photo = (await transaction.get(ref)).data();
    if (photo?.url !== url) {
      throw new AppError('not_found', `Photo ${photoId} is missing or has another url`);
    }
    if (photo.status !== 'pending') {
      const entry = { targetId: photoId, action: decision };
      if (await hasLoggedDecision(context, transaction, entry)) return photo;
      throw new AppError('already_decided', `Photo ${photoId} has status ${photo.status}`);
    }

    const status = decision === 'approve' ? 'approved' : 'rejected';
    transaction.update(ref, { status, ...(status === 'rejected' && { rejectedAt: context.now }) });
    logModeration(context, transaction, {
      action: decision,
      targetType: 'photo',
      targetId: photoId,
      targetOwnerId: photo.ownerId,
      summary: '',
    });
    return { ...photo, status };
  });
}

export const reviewPhoto = defineCallable(
  reviewPhotoContract,
  { access: 'moderator' },
  async (context, review) => {
    const photo = await applyReview(context, review);
    if (photo.status === 'approved') await refreshPhotoCopies(context, photo);
    if (photo.context === 'avatar') await eraseReplacedAvatars(context, photo);
    return {};
  }
);
