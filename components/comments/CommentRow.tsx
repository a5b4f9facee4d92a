import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { MenuButton } from '@/components/ui/MenuButton';
import { Skeleton } from '@/components/ui/Skeleton';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import type { Comment } from '@/domain/comments/schemas';
import { useDeleteComment } from '@/hooks/comments/use-delete-comment';
import type { MenuItem } from '@/hooks/core/menu-item';
import { useNow } from '@/hooks/core/use-format-context';
import { useMember } from '@/hooks/members/use-member';
import { useSafetyMenuItems } from '@/hooks/safety/use-safety-menu-items';
import { useUserId } from '@/hooks/session/session-store';
import { formatTimeAgo } from '@/lib/format/time';
import { t } from '@/locales/translate';
import { SIZES, SPACE } from '@/theme/tokens';

const AVATAR_SIZE = 36;

interface CommentRowProps {
  comment: Comment;
  hostId: string | null;
}

export function CommentRow({ comment, hostId }: CommentRowProps): ReactNode {
  const { id, eventId, authorId } = comment;
  const now = useNow();
  const isOwn = useUserId() === authorId;
  const { data: author, isPending } = useMember(authorId);
  const name =
    author?.displayName ?? t(author === null ? 'common.formerMember' : 'memberProfile.unknownName');
  const safetyItems = useSafetyMenuItems({
    target: { type: 'comment', id, eventId },
    ownerId: authorId,
  });
  const deletion = useDeleteComment(comment);
  const deleteItem: MenuItem = {
    title: t('comments.delete'),
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: deletion.start,
  };

  return (
    <View style={styles.comment}>
      <View style={styles.header}>
        <Touchable
          disabled={!author}
          onPress={() => router.push(`/member/${authorId}`)}
          style={[styles.header, styles.author]}
        >
          <Avatar
            name={author?.displayName ?? ''}
            url={author?.avatarUrl ?? null}
            size={AVATAR_SIZE}
          />
          <View style={styles.byline}>
            {isPending ? (
              <Skeleton width={96} height={20} />
            ) : (
              <AppText variant="secondaryStrong" numberOfLines={1}>
                {name}
              </AppText>
            )}
            <AppText variant="caption" tone="secondary">
              {formatTimeAgo(comment.createdAt, now)}
            </AppText>
          </View>
          {authorId === hostId && (
            <View>
              <Tag label={t('eventDetail.host')} tone="positive" />
            </View>
          )}
        </Touchable>
        <View style={styles.menu}>
          <MenuButton
            title={isOwn ? t('comments.ownMenuTitle') : t('comments.menuTitle', { name })}
            items={isOwn ? [deleteItem] : safetyItems}
          />
        </View>
      </View>
      <View style={styles.body}>
        <AppText selectable tone={comment.isHidden ? 'secondary' : 'text'}>
          {comment.text}
        </AppText>
        {comment.isHidden && <Banner icon="eye-off-outline" message={t('comments.hidden')} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  comment: { paddingVertical: SPACE.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  author: { flex: 1, minHeight: SIZES.touchTarget },
  byline: { flexShrink: 1 },
  menu: { marginRight: -SPACE.md },
  body: { marginLeft: AVATAR_SIZE + SPACE.md, gap: SPACE.sm },
});
