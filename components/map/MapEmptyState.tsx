import type { ReactNode } from 'react';

import { ChooseCenterPrompt } from '@/components/location/ChooseCenterPrompt';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorView } from '@/components/ui/ErrorView';
import { RowSkeletons } from '@/components/ui/Skeleton';
import { clearMapFilters, useMapFilterStore } from '@/hooks/map/filter-store';
import { useContentInView } from '@/hooks/map/use-content-in-view';
import { t } from '@/locales/translate';

interface MapEmptyStateProps {
  onZoomOut: () => void;
  onHost: () => void;
}

/** Why nothing is in view, and the next step. */
export function MapEmptyState({ onZoomOut, onHost }: MapEmptyStateProps): ReactNode {
  const content = useContentInView();
  const { time, eventType, category } = useMapFilterStore();
  if (content.detail === 'nothing') return <ChooseCenterPrompt />;
  if (content.error) return <ErrorView error={content.error} onRetry={content.refetch} />;
  if (content.isPending) return <RowSkeletons pictureSize={88} />;

  const zoomOutAction =
    content.detail === 'places' ? { label: t('map.zoomOut'), onPress: onZoomOut } : undefined;
  const clearAction = { label: t('map.clearFilters'), onPress: clearMapFilters };
  return (time ?? eventType ?? category) ? (
    <EmptyState
      illustration="bone"
      title={t('map.emptyFilteredTitle')}
      message={t(category && time ? 'map.emptyOpenMessage' : 'map.emptyFilteredMessage')}
      action={zoomOutAction ?? clearAction}
      secondaryAction={zoomOutAction && clearAction}
    />
  ) : (
    <EmptyState
      illustration="paw-prints"
      title={t('map.emptyTitle')}
      message={t('map.emptyMessage')}
      action={{ label: t('map.hostEvent'), onPress: onHost }}
      secondaryAction={zoomOutAction}
    />
  );
}
