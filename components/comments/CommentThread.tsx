import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import type { PetEvent } from '@/domain/events/schemas';
import { useComments } from '@/hooks/comments/use-comments';
import { openSignIn, useIsMember } from '@/hooks/session/use-member-action';
import { t } from '@/locales/translate';

import { CommentComposer } from './CommentComposer';
import { CommentRow } from './CommentRow';

interface CommentThreadProps {
  event: PetEvent;
  /** True when this member may add a comment. */
  isOpen: boolean;
  autoFocus: boolean;
}

export function CommentThread({ event, isOpen, autoFocus }: CommentThreadProps): ReactNode {
  const list = useComments(event.id);
  const footer = useIsMember() ? (
    <CommentComposer eventId={event.id} listedComments={list.items} autoFocus={autoFocus} />
  ) : (
    <Button
      label={t('comments.signIn')}
      onPress={() => openSignIn(t('comments.signInPrompt', { title: event.title }))}
    />
  );

  return (
    <Screen title={t('comments.title')} footer={isOpen && footer}>
      <PagedList
        list={list}
        getKey={comment => comment.id}
        renderItem={comment => <CommentRow comment={comment} hostId={event.hostId} />}
        header={<AppText variant="heading">{event.title}</AppText>}
        emptyState={
          <EmptyState
            icon="comment-outline"
            title={t('comments.emptyTitle')}
            message={t(isOpen ? 'comments.emptyMessage' : 'errors.comments_closed')}
          />
        }
      />
    </Screen>
  );
}
