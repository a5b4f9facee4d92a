import type { Comment } from '@/domain/comments/schemas';
import { t } from '@/locales/translate';
import { deleteComment } from '@/services/comments';

import { type ConfirmedAction, useConfirmedAction } from '../core/use-confirmed-action';
import { useFirebase } from '../core/use-dependencies';

export function useDeleteComment({ eventId, id }: Comment): ConfirmedAction {
  const firebase = useFirebase();
  return useConfirmedAction({
    confirmation: {
      title: t('comments.deleteTitle'),
      message: t('comments.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    },
    perform: () => deleteComment(firebase, { eventId, commentId: id }),
    invalidates: [['comments', eventId]],
    successMessage: t('comments.deleted'),
  });
}
