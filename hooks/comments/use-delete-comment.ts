import type { Comment } from '@/domain/comments/schemas';
import { showToast } from '@/lib/toast';
import { t } from '@/locales/translate';
import { deleteComment } from '@/services/comments';

import { confirmAction } from '../core/confirmation-store';
import { useAction } from '../core/use-action';
import { useFirebase } from '../core/use-dependencies';

/** Returns a function that asks first and then deletes. */
export function useDeleteComment({ eventId, id }: Comment): () => Promise<void> {
  const firebase = useFirebase();
  const action = useAction({
    perform: (commentId: string) => deleteComment(firebase, { eventId, commentId }),
    invalidates: [['comments', eventId]],
    onSuccess: () => showToast(t('comments.deleted')),
  });

  return async function confirmAndDelete() {
    const isConfirmed = await confirmAction({
      title: t('comments.deleteTitle'),
      message: t('comments.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await action.run(id);
  };
}
