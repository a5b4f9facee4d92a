import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { MenuButton } from '@/components/ui/MenuButton';
import type { Review } from '@/domain/reviews/schemas';
import { useMember } from '@/hooks/members/use-member';
import { useMemberName } from '@/hooks/safety/use-member-name';
import { useSafetyMenuItems } from '@/hooks/safety/use-safety-menu-items';
import { useUserId } from '@/hooks/session/session-store';
import { t } from '@/locales/translate';

import { OwnReviewMenu } from './OwnReviewMenu';
import { ReviewLayout } from './ReviewLayout';

/** A review under its author's name. */
export function ReviewRow({ review }: { review: Review }): ReactNode {
  const { placeId, authorId } = review;
  const isOwn = useUserId() === authorId;
  const author = useMember(authorId).data;
  const name = useMemberName(authorId);
  const safetyItems = useSafetyMenuItems({
    target: { type: 'review', id: authorId, placeId },
    ownerId: authorId,
  });

  return (
    <ReviewLayout
      review={review}
      title={isOwn ? t('reviews.you') : name}
      picture={<Avatar name={author?.displayName ?? ''} url={author?.avatarUrl ?? null} />}
      onPressTitle={author ? () => router.push(`/member/${authorId}`) : undefined}
      menu={
        isOwn ? (
          <OwnReviewMenu placeId={placeId} />
        ) : (
          <MenuButton title={t('reviews.menuTitle', { name })} items={safetyItems} />
        )
      }
    />
  );
}
