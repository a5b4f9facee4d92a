import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { PENDING_PHOTO_ASPECT_RATIO, PendingPhotoCard } from '@/components/photos/PendingPhotoCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { usePhotoQueue } from '@/hooks/moderation/use-photo-queue';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

import { QueueList } from './QueueList';

export function PhotoQueue(): ReactNode {
  const cardWidth = useWindowDimensions().width - 2 * SPACE.edge;
  return (
    <QueueList
      list={usePhotoQueue()}
      renderCard={photo => <PendingPhotoCard photo={photo} />}
      pictureHeight={cardWidth / PENDING_PHOTO_ASPECT_RATIO}
      emptyState={
        <EmptyState
          icon="image-check-outline"
          title={t('photoQueue.emptyTitle')}
          message={t('photoQueue.emptyMessage')}
        />
      }
    />
  );
}
