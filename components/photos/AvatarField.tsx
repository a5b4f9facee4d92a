import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ImageSource } from '@/adapters/image-picker/types';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Tag } from '@/components/ui/Tag';
import { confirmAction } from '@/hooks/core/confirmation-store';
import { useOwnProfile } from '@/hooks/members/use-member';
import { useDeletePhotos } from '@/hooks/photos/use-delete-photos';
import { usePhotoUploads } from '@/hooks/photos/use-photo-uploads';
import { useOwnAvatarPhotos } from '@/hooks/photos/use-photos';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

import { PhotoSourceSheet } from './PhotoSourceSheet';
import { formatPhotoStatus } from './PhotoStatusBadge';

const AVATAR_SIZE = 112;

/** The member's own profile photo. A change applies at once, without the form's Save. */
export function AvatarField(): ReactNode {
  const profile = useOwnProfile().data;
  const photos = useOwnAvatarPhotos().items;
  const uploads = usePhotoUploads({ context: 'avatar', contextId: profile?.id ?? '' });
  const deletion = useDeletePhotos();
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  if (!profile) return null;

  const [newestPhoto] = photos;
  const upload = uploads.items.find(({ status }) => status !== 'stored');
  const status = newestPhoto && formatPhotoStatus(newestPhoto);
  const url = upload?.uri ?? newestPhoto?.thumbnailUrl ?? profile.avatarUrl;

  function addPhoto(source: ImageSource): void {
    if (upload) uploads.discardUpload(upload);
    void uploads.addPhotos(source, 1);
  }

  async function removePhotos(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('photos.avatar.removeTitle'),
      message: t('photos.avatar.removeMessage'),
      confirmLabel: t('photos.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await deletion.run(photos.map(photo => photo.url));
  }

  return (
    <View style={styles.field}>
      <Avatar name={profile.displayName} url={url} size={AVATAR_SIZE} />
      <View aria-live="polite">
        {upload?.status === 'failed' && <Tag tone="negative" label={t('photos.uploadFailed')} />}
        {!upload && status && <Tag tone="caution" icon="eye-off-outline" label={status} />}
      </View>
      <View style={styles.actions}>
        {upload?.status === 'failed' && (
          <Button
            isCompact
            icon="refresh"
            label={t('photos.retry')}
            onPress={() => uploads.retryUpload(upload)}
          />
        )}
        <Button
          variant="outline"
          isCompact
          icon="camera-outline"
          label={t(url ? 'photos.avatar.change' : 'photos.addOne')}
          isBusy={uploads.uploadingCount > 0}
          onPress={() => setIsChoosingSource(true)}
        />
        {newestPhoto && !upload && (
          <Button
            variant="outline"
            isCompact
            label={t('photos.avatar.remove')}
            accessibilityLabel={t('photos.avatar.removeLabel')}
            isBusy={deletion.isPending}
            onPress={removePhotos}
          />
        )}
      </View>
      {isChoosingSource && (
        <PhotoSourceSheet
          maxCount={1}
          onChoose={addPhoto}
          onClose={() => setIsChoosingSource(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', gap: SPACE.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACE.sm },
});
