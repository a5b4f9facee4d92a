import type { UseQueryResult } from '@tanstack/react-query';

import type { Comment } from '@/domain/comments/schemas';
import type { Review } from '@/domain/reviews/schemas';
import { getReportedCommentSource, getReportedReviewSource } from '@/services/moderation';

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
