import { AppError } from '@/domain/core/errors';
import type { Place } from '@/domain/places/schemas';
import { deleteReviewContract, saveReviewContract } from '@/domain/reviews/contracts';
import type { Review } from '@/domain/reviews/schemas';

import { applyReviewChange } from './apply-review';
import { assertListed } from './read-place';
import { defineCallable } from '../core/callable';

export const saveReview = defineCallable(
  saveReviewContract,
  { access: 'member' },
  async ({ db, now, caller }, { placeId, stars, text }) => {
    const authorId = caller.userId;

    function applyDraft(review: Review | null, place: Place | null): Review {
      assertListed(place, placeId);
      if (review?.status === 'removed') {
        throw new AppError('review_removed', `Review ${placeId}/${authorId} has status removed`);
      }
      return {
        placeId,
        authorId,
        stars,
        text,
        status: 'visible',
        isHidden: review?.isHidden ?? false,
        createdAt: review?.status === 'visible' ? review.createdAt : now,
        updatedAt: now,
      };
    }

    await db.runTransaction(transaction =>
      applyReviewChange(db, transaction, { placeId, authorId, update: applyDraft })
    );
    return {};
  }
);

/** A hidden or removed review keeps its document, so that posting again cannot undo that. */
function eraseReview(review: Review | null): Review | null {
  if (review?.status === 'removed') return { ...review, text: '' };
  return review?.isHidden ? { ...review, text: '', status: 'deleted' } : null;
}

export const deleteReview = defineCallable(
  deleteReviewContract,
  { access: 'account' },
  async ({ db, caller }, { placeId }) => {
    await db.runTransaction(transaction =>
      applyReviewChange(db, transaction, { placeId, authorId: caller.userId, update: eraseReview })
    );
    return {};
  }
);
