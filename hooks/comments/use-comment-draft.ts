import { useState } from 'react';

import { t } from '@/lib/i18n';
import { createId } from '@/lib/ids';
import { showToast } from '@/lib/toast';
import { postComment } from '@/services/comments';

import { useAction } from '../core/use-action';
import { useFirebase } from '../core/use-dependencies';

export interface CommentDraft {
  text: string;
  setText: (text: string) => void;
  isEmpty: boolean;
  isPosting: boolean;
  post: () => void;
}

/** The text stays until the server has it, and every attempt sends the same id. */
export function useCommentDraft(eventId: string): CommentDraft {
  const firebase = useFirebase();
  const [text, setText] = useState('');
  const [commentId, setCommentId] = useState(createId);
  const action = useAction({
    perform: (postedText: string) =>
      postComment(firebase, { eventId, commentId, text: postedText }),
    invalidates: [['comments', eventId]],
    onSuccess(_output, postedText) {
      showToast(t('comments.posted'));
      setCommentId(createId());
      // Keeps whatever the member typed during the request.
      setText(current =>
        current.startsWith(postedText) ? current.slice(postedText.length).trimStart() : current
      );
    },
  });

  return {
    text,
    setText,
    isEmpty: text.trim() === '',
    isPosting: action.isPending,
    post: () => void action.run(text),
  };
}
