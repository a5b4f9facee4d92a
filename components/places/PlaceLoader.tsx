import type { ReactNode } from 'react';

import { LoadingScreen } from '@/components/ui/LoadingScreen';
import { ErrorScreen, NotFoundScreen } from '@/components/ui/MessageScreen';
import type { Place } from '@/domain/places/schemas';
import { usePlace } from '@/hooks/places/use-place';
import { t } from '@/locales/translate';

import { RemovedPlaceScreen } from './RemovedPlaceScreen';

interface PlaceLoaderProps {
  placeId: string;
  skeleton?: ReactNode;
  /** Shown as stale when the place cannot be read. */
  fallback?: Place | null;
  children: (place: Place, isStale: boolean) => ReactNode;
}

/** The loading, error, missing and removed states of every screen that is about one place. */
export function PlaceLoader({
  placeId,
  skeleton = <LoadingScreen />,
  fallback,
  children,
}: PlaceLoaderProps): ReactNode {
  const query = usePlace(placeId, { isLive: true });

  // A retry clears the error of a query without data, and must not replace the fallback.
  if (fallback && query.data === undefined && query.errorUpdateCount > 0)
    return children(fallback, true);
  if (query.isPending) return skeleton;
  if (query.isLoadingError) return <ErrorScreen error={query.error} onRetry={query.refetch} />;
  if (!query.data) {
    return (
      <NotFoundScreen
        title={t('placeDetail.notFoundTitle')}
        message={t('common.notFoundMessage')}
      />
    );
  }
  if (query.data.isRemoved) return <RemovedPlaceScreen place={query.data} />;
  return children(query.data, query.isRefetchError);
}
