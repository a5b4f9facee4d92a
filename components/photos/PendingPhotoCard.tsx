import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import type { Photo } from '@/domain/photos/schemas';
import { confirmAction } from '@/hooks/core/confirmation-store';
import { useNow } from '@/hooks/core/use-format-context';
import { useMember } from '@/hooks/members/use-member';
import { useReviewPhoto } from '@/hooks/moderation/use-photo-queue';
import { usePhotoSubjectName } from '@/hooks/photos/use-photo-subject';
import { useMemberName } from '@/hooks/safety/use-member-name';
import { joinFacts } from '@/lib/format/text';
import { formatTimeAgo } from '@/lib/format/time';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

import { openPhoto } from './open-photo';

export const PENDING_PHOTO_ASPECT_RATIO = 3 / 2;

/** One entry of the moderators' queue. */
export function PendingPhotoCard({ photo }: { photo: Photo }): ReactNode {
  const styles = useStyles();
  const now = useNow();
  const owner = useMember(photo.ownerId).data;
  const subjectName = usePhotoSubjectName(photo);
  const review = useReviewPhoto();
  const name = useMemberName(photo.ownerId);
  const runningDecision = review.isPending ? review.input?.decision : undefined;

  async function rejectPhoto(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('photoQueue.rejectTitle'),
      message: t('photoQueue.rejectMessage'),
      confirmLabel: t('photoQueue.rejectConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await review.run({ photoId: photo.id, url: photo.url, decision: 'reject' });
  }

  return (
    <Card>
      <Touchable aria-label={t('photoQueue.open', { name })} onPress={() => openPhoto(photo.id)}>
        {/* Cropping would let the edges of a photo pass unseen. */}
        <Image source={photo.thumbnailUrl} contentFit="contain" style={styles.picture} />
      </Touchable>
      <View style={styles.body}>
        <Tag label={joinFacts(t(`photoQueue.contexts.${photo.context}`), subjectName)} />
        <ListRow
          leading={<Avatar name={name} url={owner?.avatarUrl ?? null} size={40} />}
          title={name}
          subtitle={formatTimeAgo(photo.createdAt, now)}
        />
        <View style={styles.actions}>
          <Button
            variant="outline"
            label={t('photoQueue.reject')}
            accessibilityLabel={t('photoQueue.rejectFrom', { name })}
            isBusy={runningDecision === 'reject'}
            onPress={rejectPhoto}
            style={styles.action}
          />
          <Button
            label={t('photoQueue.approve')}
            accessibilityLabel={t('photoQueue.approveFrom', { name })}
            isBusy={runningDecision === 'approve'}
            onPress={() => review.run({ photoId: photo.id, url: photo.url, decision: 'approve' })}
            style={styles.action}
          />
        </View>
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  picture: { width: '100%', aspectRatio: PENDING_PHOTO_ASPECT_RATIO, backgroundColor: colors.fill },
  body: { padding: SPACE.lg, gap: SPACE.xs },
  actions: { flexDirection: 'row', gap: SPACE.md },
  action: { flex: 1, paddingHorizontal: SPACE.sm },
}));
