import { useState } from 'react';

import { wouldReplaceComment } from '@/domain/comments/rules';
import type { Comment } from '@/domain/comments/schemas';
import { createId } from '@/lib/ids';
import { showToast } from '@/lib/toast';
import { t } from '@/locales/translate';
import { postComment } from '@/services/comments';

import { useAction } from '../core/use-action';
import { useFirebase } from '../core/use-dependencies';

interface CommentDraft {
  text: string;
  setText: (text: string) => void;
  isEmpty: boolean;
  isPosting: boolean;
  post: () => void;
}

/**
 * The text stays until the server has it, and a retry sends the same id. The thread is live, so
 * nothing is invalidated: a refetch after an offline attempt would show the thread as failed.
 */
export function useCommentDraft(eventId: string, listedComments: Comment[]): CommentDraft {
  const firebase = useFirebase();
  const [text, setText] = useState('');
  const [commentId, setCommentId] = useState(createId);
  const action = useAction({
    perform: (draft: Pick<Comment, 'id' | 'text'>) =>
      postComment(firebase, { eventId, commentId: draft.id, text: draft.text }),
    onSuccess(_output, { text: postedText }) {
      showToast(t('comments.posted'));
      setCommentId(createId());
      // Keeps whatever the member typed during the request.
      setText(current =>
        current.startsWith(postedText) ? current.slice(postedText.length).trimStart() : current
      );
    },
  });

  function postDraft(): void {
    const id = wouldReplaceComment(listedComments, { id: commentId, text })
      ? createId()
      : commentId;
    setCommentId(id);
    void action.run({ id, text });
  }

  return {
    text,
    setText,
    isEmpty: text.trim() === '',
    isPosting: action.isPending,
    post: postDraft,
  };
}
