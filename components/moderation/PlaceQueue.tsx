import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { SuggestionCard } from '@/components/place-editor/SuggestionCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { usePlaceQueue } from '@/hooks/moderation/use-place-queue';
import { t } from '@/locales/translate';

import { QueueList } from './QueueList';

/** Members' pending suggestions, oldest first. */
export function PlaceQueue(): ReactNode {
  return (
    <QueueList
      list={usePlaceQueue()}
      renderCard={suggestion => <SuggestionCard suggestion={suggestion} />}
      header={
        <Button
          variant="outline"
          isCompact
          icon="plus"
          label={t('places.add')}
          onPress={() => router.push('/place/new')}
        />
      }
      emptyState={
        <EmptyState
          icon="map-marker-check-outline"
          title={t('placeQueue.emptyTitle')}
          message={t('placeQueue.emptyMessage')}
        />
      }
    />
  );
}
