import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { useEventQueue } from '@/hooks/moderation/use-event-queue';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

import { EventQueueCard } from './EventQueueCard';

export function EventQueue(): ReactNode {
  return (
    <PagedList
      list={useEventQueue()}
      getKey={event => event.id}
      renderItem={event => (
        <View style={styles.entry}>
          <EventQueueCard latestEvent={event} />
        </View>
      )}
      emptyState={
        <EmptyState
          illustration="party-popper"
          title={t('eventQueue.emptyTitle')}
          message={t('eventQueue.emptyMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ entry: { paddingBottom: SPACE.lg } });
