import { type ReactNode, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { usePhotoUploads } from '@/hooks/photos/use-photo-uploads';
import { useGalleryPhotos } from '@/hooks/photos/use-photos';
import { usePostAction } from '@/hooks/session/use-member-action';
import { getErrorMessage } from '@/lib/error-message';
import { showToast } from '@/lib/toast';
import { t } from '@/locales/translate';
import { RADII } from '@/theme/tokens';

import { PhotoAlbum } from './PhotoAlbum';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { SlowUploadBanner } from './SlowUploadBanner';
import { UploadTile } from './UploadTile';

interface PhotoGalleryProps {
  context: 'gallery' | 'place';
  contextId: string;
  title: string;
  canAdd: boolean;
  signInPrompt: string;
}

const MAX_PICK_COUNT = 10;
const SKELETON_HEIGHT = 88;

/** The shared photos of an event or a place, as a section of its screen. */
export function PhotoGallery({
  title,
  canAdd,
  signInPrompt,
  ...target
}: PhotoGalleryProps): ReactNode {
  const photos = useGalleryPhotos(target);
  const uploads = usePhotoUploads(target, { onStored: () => showToast(t('photos.uploaded')) });
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const startAdding = usePostAction(signInPrompt, () => setIsChoosingSource(true));

  const unfinishedUploads = uploads.items.filter(
    ({ photoId, status }) => status !== 'stored' && !photos.items.some(({ id }) => id === photoId)
  );
  const hasTiles = unfinishedUploads.length + photos.items.length > 0;
  const isLoading = photos.isPending && !photos.error && !hasTiles;
  const isEmpty = !photos.isPending && !photos.error && !photos.hasNextPage && !hasTiles;

  return (
    <Section
      title={title}
      action={canAdd ? { label: t('photos.add'), onPress: startAdding } : undefined}
    >
      {photos.error && (
        <Banner
          icon="cloud-alert-outline"
          message={hasTiles ? t('common.stale') : getErrorMessage(photos.error)}
          action={{ label: t('common.tryAgain'), onPress: photos.refetch }}
        />
      )}
      {isLoading && <Skeleton height={SKELETON_HEIGHT} radius={RADII.input} />}
      {isEmpty && (
        <ListRow
          icon="image-multiple-outline"
          title={t('photos.emptyTitle')}
          subtitle={t(canAdd ? 'photos.emptyCanAdd' : 'photos.emptyCannotAdd')}
        />
      )}
      {hasTiles && (
        <PhotoAlbum photos={photos.items}>
          {unfinishedUploads.map(upload => (
            <UploadTile key={upload.photoId} upload={upload} uploads={uploads} />
          ))}
        </PhotoAlbum>
      )}
      {uploads.isSlow && <SlowUploadBanner />}
      {photos.items.some(photo => photo.status === 'pending') && (
        <AppText variant="caption" tone="secondary">
          {t('photos.screeningNote')}
        </AppText>
      )}
      {photos.hasNextPage && (
        <Button
          variant="outline"
          isCompact
          label={t('photos.showMore')}
          isBusy={photos.isFetchingNextPage}
          onPress={photos.fetchNextPage}
        />
      )}
      {isChoosingSource && canAdd && (
        <PhotoSourceSheet
          maxCount={MAX_PICK_COUNT}
          onChoose={source => void uploads.addPhotos(source, MAX_PICK_COUNT)}
          onClose={() => setIsChoosingSource(false)}
        />
      )}
    </Section>
  );
}
