import type { ReactNode } from 'react';

import { ChooseCenterPrompt } from '@/components/location/ChooseCenterPrompt';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorView } from '@/components/ui/ErrorView';
import { RowSkeletons } from '@/components/ui/Skeleton';
import { clearMapFilters, useMapFilterStore } from '@/hooks/map/filter-store';
import type { MapContent } from '@/hooks/map/use-map-content';
import { t } from '@/locales/translate';

interface MapEmptyStateProps {
  content: MapContent;
  onZoomOut: () => void;
  onHost: () => void;
}

/** Why nothing is in view, and the next step. */
export function MapEmptyState({ content, onZoomOut, onHost }: MapEmptyStateProps): ReactNode {
  const hasFilters = useMapFilterStore(({ time, eventType, category }) =>
    Boolean(time ?? eventType ?? category)
  );
  if (content.detail === 'nothing') return <ChooseCenterPrompt />;
  if (content.error) return <ErrorView error={content.error} onRetry={content.refetch} />;
  if (content.isPending) return <RowSkeletons pictureSize={88} />;

  const zoomOutAction =
    content.detail === 'places' ? { label: t('map.zoomOut'), onPress: onZoomOut } : undefined;
  return hasFilters ? (
    <EmptyState
      illustration="bone"
      title={t('map.emptyFilteredTitle')}
      message={t('map.emptyFilteredMessage')}
      action={{ label: t('map.clearFilters'), onPress: clearMapFilters }}
      secondaryAction={zoomOutAction}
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
