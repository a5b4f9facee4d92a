import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { PhotoViewerSkeleton } from '@/components/photos/PhotoViewerSkeleton';
import { ErrorScreen, NotFoundScreen } from '@/components/ui/MessageScreen';
import { useIsHiddenUser } from '@/hooks/members/use-hidden-users';
import { usePhoto } from '@/hooks/photos/use-photos';
import { t } from '@/locales/translate';

export default function PhotoScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: photo, error, refetch } = usePhoto(id);
  const isOwnerBlocked = useIsHiddenUser(photo?.ownerId);

  function renderContent(): ReactNode {
    if (photo === null || isOwnerBlocked) {
      return (
        <NotFoundScreen title={t('photos.notFoundTitle')} message={t('photos.notFoundMessage')} />
      );
    }
    if (photo) return <PhotoViewer photo={photo} />;
    return error ? <ErrorScreen error={error} onRetry={refetch} /> : <PhotoViewerSkeleton />;
  }

  return (
    <>
      {/* The swipe back would compete with the swipe to the previous photo. */}
      <Stack.Screen options={{ animation: 'fade', gestureEnabled: false }} />
      {renderContent()}
    </>
  );
}
