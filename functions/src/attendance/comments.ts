import { deleteCommentContract, postCommentContract } from '@/domain/comments/contracts';
import { canComment } from '@/domain/comments/rules';
import type { Comment } from '@/domain/comments/schemas';
import { AppError } from '@/domain/core/errors';
import { queueNotice } from '@/domain/events/notices';
import { hasEventEnded } from '@/domain/events/time-filter';

import { readEventForCaller } from './read-event';
import { defineCallable } from '../core/callable';
import { getComments, getEvents, getRsvps } from '../core/collections';
import { consumeRateLimits } from '../core/rate-limit';
import { type Notice, notifyUsers } from '../notifications/notify';

function assertAuthor(comment: Comment, userId: string): void {
  if (comment.authorId === userId) return;
  throw new AppError('not_owner', `User ${userId} is not the author of comment ${comment.id}`);
}

export const postComment = defineCallable(
  postCommentContract,
  { access: 'member' },
  async (context, { eventId, commentId, text }) => {
    const { db, now } = context;
    const { userId } = context.caller;
    const commentRef = getComments(db, eventId).doc(commentId);

    const event = await db.runTransaction(async transaction => {
      const storedEvent = await readEventForCaller(context, transaction, eventId);
      const stored = (await transaction.get(commentRef)).data();
      if (stored) assertAuthor(stored, userId);
      // A retry can carry edited text, but it must not rewrite what a moderator has to judge.
      const isUnderModeration = stored && (stored.isHidden || stored.status === 'removed');
      if (stored?.text === text || isUnderModeration) return storedEvent;

      const hasRsvp = (await transaction.get(getRsvps(db, eventId).doc(userId))).exists;
      if (!canComment(storedEvent, hasRsvp || storedEvent.hostId === userId)) {
        throw new AppError('comments_closed', `Event ${eventId} has status ${storedEvent.status}`);
      }
      await consumeRateLimits(context, transaction, [{ name: 'comments', subject: userId }]);
      transaction.set(commentRef, {
        id: commentId,
        eventId,
        authorId: userId,
        text,
        status: 'visible',
        isHidden: false,
        createdAt: stored?.createdAt ?? now,
      });
      if (!stored && storedEvent.hostId === userId && !hasEventEnded(storedEvent, now)) {
        const { unsentNotices } = queueNotice(storedEvent, 'host_comment', now);
        transaction.update(getEvents(db).doc(eventId), { unsentNotices });
      }
      return storedEvent;
    });

    if (event.hostId) {
      const notice: Notice = { kind: 'comment', event, dedupeKey: commentId, actorId: userId };
      await notifyUsers(context, [event.hostId], notice);
    }
    return {};
  }
);

export const deleteComment = defineCallable(
  deleteCommentContract,
  { access: 'account' },
  async ({ db, caller }, { eventId, commentId }) => {
    const commentRef = getComments(db, eventId).doc(commentId);
    await db.runTransaction(async transaction => {
      const comment = (await transaction.get(commentRef)).data();
      if (!comment) return;
      assertAuthor(comment, caller.userId);
      transaction.delete(commentRef);
    });
    return {};
  }
);
