// What differs between the five kinds of reportable document.
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { getEventExcerpt } from '@/domain/moderation/report-cases';
import { getTargetPath, type ReportTarget } from '@/domain/safety/reports';

import { getComments, getEvents, getMembers, getPhotos, getReviews } from '../core/collections';
import type { ServerContext } from '../core/context';
import { refreshPhotoCopies } from '../photos/photo-copies';
import { prepareReviewChange } from '../places/apply-review';

interface TargetSummary {
  ownerId: string | null;
  excerpt: string;
  /** False once it is removed or rejected, and for a photo that awaits screening. */
  isPublished: boolean;
}

/** Undefined for a target that does not exist. */
export async function readTarget(
  db: Firestore,
  transaction: Transaction,
  target: ReportTarget
): Promise<TargetSummary | undefined> {
  switch (target.type) {
    case 'event': {
      const event = (await transaction.get(getEvents(db).doc(target.id))).data();
      const isPublished = event?.status !== 'removed' && event?.status !== 'rejected';
      return event && { ownerId: event.hostId, excerpt: getEventExcerpt(event), isPublished };
    }
    case 'photo': {
      const photo = (await transaction.get(getPhotos(db).doc(target.id))).data();
      const isPublished = photo?.status === 'approved';
      return photo && { ownerId: photo.ownerId, excerpt: '', isPublished };
    }
    case 'user': {
      const member = (await transaction.get(getMembers(db).doc(target.id))).data();
      return member && { ownerId: member.id, excerpt: member.displayName, isPublished: true };
    }
    case 'comment': {
      const comment = (
        await transaction.get(getComments(db, target.eventId).doc(target.id))
      ).data();
      const isPublished = comment?.status === 'visible';
      return comment && { ownerId: comment.authorId, excerpt: comment.text, isPublished };
    }
    case 'review': {
      const review = (await transaction.get(getReviews(db, target.placeId).doc(target.id))).data();
      const isPublished = review?.status === 'visible';
      return review && { ownerId: review.authorId, excerpt: review.text, isPublished };
    }
  }
}

/** Makes the reads for setting `isHidden` on an existing target, and returns its write. */
export async function prepareVisibilityChange(
  db: Firestore,
  transaction: Transaction,
  target: ReportTarget,
  isHidden: boolean
): Promise<() => void> {
  if (target.type !== 'review') {
    return () => transaction.update(db.doc(getTargetPath(target)), { isHidden });
  }
  return prepareReviewChange(db, transaction, {
    placeId: target.placeId,
    authorId: target.id,
    update: review => review && { ...review, isHidden },
  });
}

/** Call it after the commit. A member's copies follow the `syncAttendeePreviews` trigger. */
export async function refreshTargetCopies(
  context: ServerContext,
  target: ReportTarget
): Promise<void> {
  if (target.type !== 'photo') return;
  const photo = (await getPhotos(context.db).doc(target.id).get()).data();
  if (photo) await refreshPhotoCopies(context, photo);
}
