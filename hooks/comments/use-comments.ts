import { uniqBy } from 'es-toolkit';

import type { Comment } from '@/domain/comments/schemas';
import { getCommentsSource, getHiddenCommentsSource } from '@/services/comments';

import { useFirebase } from '../core/use-dependencies';
import { type List, useList } from '../core/use-list';
import { mergeLists } from '../events/merge-lists';
import { useUnblockedItems } from '../members/use-hidden-users';
import { useUserId } from '../session/session-store';

/** The comments that this member can read, newest first, with their own hidden ones. */
export function useComments(eventId: string): List<Comment> {
  const firebase = useFirebase();
  const userId = useUserId();
  const visible = useList(getCommentsSource(firebase, eventId), { isLive: true });
  const hidden = useList(userId ? getHiddenCommentsSource(firebase, eventId, userId) : null, {
    isLive: true,
  });
  const list =
    hidden.items.length > 0 ? mergeLists([hidden, visible], item => -item.createdAt) : visible;
  // The two listeners learn separately that a comment was hidden or restored.
  const items = uniqBy(list.items, comment => comment.id);
  return { ...list, items: useUnblockedItems(items, 'authorId') };
}
