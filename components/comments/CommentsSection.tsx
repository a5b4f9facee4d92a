import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { SectionListBody } from '@/components/ui/SectionListBody';
import type { PetEvent } from '@/domain/events/schemas';
import { useComments } from '@/hooks/comments/use-comments';
import { usePostAction } from '@/hooks/session/use-member-action';
import { t } from '@/locales/translate';
import { SIZES } from '@/theme/tokens';

import { CommentRow } from './CommentRow';

const MAX_ROW_COUNT = 3;

/** The latest comments on the detail screen. `isOpen` is true when this member may add one. */
export function CommentsSection({
  event,
  isOpen,
}: {
  event: PetEvent;
  isOpen: boolean;
}): ReactNode {
  const list = useComments(event.id);
  const startComment = usePostAction(t('comments.signInPrompt', { title: event.title }), () =>
    router.push(`/event/${event.id}/comments?compose=1`)
  );
  const hasMore = list.items.length > MAX_ROW_COUNT || list.hasNextPage;
  const seeAllAction = {
    label: t('common.seeAll'),
    accessibilityLabel: t('comments.seeAllLabel'),
    onPress: () => router.push(`/event/${event.id}/comments`),
  };

  return (
    <Section title={t('comments.title')} action={hasMore ? seeAllAction : undefined}>
      <SectionListBody
        list={list}
        skeletonSize={SIZES.touchTarget}
        emptyState={
          <AppText variant="secondary" tone="secondary">
            {t(isOpen ? 'comments.emptyMessage' : 'errors.comments_closed')}
          </AppText>
        }
      >
        {list.items.slice(0, MAX_ROW_COUNT).map(comment => (
          <CommentRow key={comment.id} comment={comment} hostId={event.hostId} />
        ))}
      </SectionListBody>
      {isOpen && (
        <Button
          variant="outline"
          isCompact
          icon="comment-outline"
          label={t('comments.add')}
          onPress={startComment}
        />
      )}
    </Section>
  );
}
