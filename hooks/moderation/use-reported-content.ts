import type { UseQueryResult } from '@tanstack/react-query';

import type { Comment } from '@/domain/comments/schemas';
import type { Photo } from '@/domain/photos/schemas';
import type { Review } from '@/domain/reviews/schemas';
import {
  getReportedCommentSource,
  getReportedPhotoSource,
  getReportedReviewSource,
} from '@/services/moderation';

import { useFirebase } from '../core/use-dependencies';
import { useDocument } from '../core/use-document';

export function useReportedComment(
  eventId: string,
  commentId: string
): UseQueryResult<Comment | null> {
  return useDocument(getReportedCommentSource(useFirebase(), eventId, commentId));
}

export function useReportedReview(
  placeId: string,
  authorId: string
): UseQueryResult<Review | null> {
  return useDocument(getReportedReviewSource(useFirebase(), placeId, authorId));
}

/** Live, because the photo moves to new URLs when reports hide it. */
export function useReportedPhoto(photoId: string): UseQueryResult<Photo | null> {
  return useDocument(getReportedPhotoSource(useFirebase(), photoId), { isLive: true });
}
