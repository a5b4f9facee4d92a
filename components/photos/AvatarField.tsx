import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ImageSource } from '@/adapters/image-picker/types';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Tag } from '@/components/ui/Tag';
import type { Member } from '@/domain/members/schemas';
import { confirmAction } from '@/hooks/core/confirmation-store';
import { useDeletePhotos } from '@/hooks/photos/use-delete-photos';
import type { PhotoUploads } from '@/hooks/photos/use-photo-uploads';
import { useOwnAvatarPhotos } from '@/hooks/photos/use-photos';
import { t } from '@/locales/translate';
import { RADII, SPACE } from '@/theme/tokens';

import { PhotoSourceSheet } from './PhotoSourceSheet';
import { formatPhotoStatus } from './PhotoStatusBadge';
import { SlowUploadBanner } from './SlowUploadBanner';
import { UploadTile } from './UploadTile';

export const AVATAR_SIZE = 112;

interface AvatarFieldProps {
  member: Member;
  uploads: PhotoUploads;
}

/** The member's own profile photo. A change applies at once, without the form's Save. */
export function AvatarField({ member, uploads }: AvatarFieldProps): ReactNode {
  const photos = useOwnAvatarPhotos().items;
  const deletion = useDeletePhotos();
  const [isChoosingSource, setIsChoosingSource] = useState(false);

  const [newestPhoto] = photos;
  const upload = uploads.items.find(({ status }) => status !== 'stored');
  const status = newestPhoto && formatPhotoStatus(newestPhoto);
  const url = newestPhoto?.thumbnailUrl ?? member.avatarUrl;

  function addPhoto(source: ImageSource): void {
    if (upload) uploads.discardUpload(upload.photoId);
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
    <>
      <View style={styles.field}>
        {upload ? (
          <View style={styles.upload}>
            <UploadTile upload={upload} uploads={uploads} />
          </View>
        ) : (
          <Avatar name={member.displayName} url={url} size={AVATAR_SIZE} />
        )}
        <View aria-live="polite">
          {!upload && status && <Tag tone="caution" icon="eye-off-outline" label={status} />}
        </View>
        <View style={styles.actions}>
          <Button
            variant="outline"
            isCompact
            icon="camera-outline"
            label={t(url ? 'photos.avatar.change' : 'photos.addOne')}
            isDisabled={uploads.uploadingCount > 0}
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
      </View>
      {uploads.isSlow && <SlowUploadBanner />}
      {isChoosingSource && (
        <PhotoSourceSheet
          maxCount={1}
          onChoose={addPhoto}
          onClose={() => setIsChoosingSource(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', gap: SPACE.sm },
  upload: { width: AVATAR_SIZE, height: AVATAR_SIZE, borderRadius: RADII.pill, overflow: 'hidden' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACE.sm },
});
