import { range } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { PagedList } from '@/components/ui/PagedList';
import { Skeleton } from '@/components/ui/Skeleton';
import type { List } from '@/hooks/core/use-list';
import { t } from '@/locales/translate';
import { RADII, SIZES, SPACE } from '@/theme/tokens';

interface QueueListProps<Item> {
  list: List<Item>;
  renderCard: (item: Item) => ReactElement;
  emptyState: ReactNode;
  header?: ReactNode;
  /** The height of the picture at the top of each card, for the skeleton. */
  pictureHeight?: number;
}

const SKELETON_CARD_COUNT = 2;

function CardSkeleton({ pictureHeight }: { pictureHeight?: number }): ReactNode {
  return (
    <Card>
      {pictureHeight !== undefined && <Skeleton height={pictureHeight} radius={0} />}
      <View style={styles.body}>
        <Skeleton width="35%" height={28} radius={RADII.pill} />
        <Skeleton width="75%" height={20} />
        <Skeleton width="50%" height={14} />
        <View style={styles.actions}>
          <Skeleton width="48%" height={SIZES.button} radius={RADII.pill} />
          <Skeleton width="48%" height={SIZES.button} radius={RADII.pill} />
        </View>
      </View>
    </Card>
  );
}

/** A moderation queue: one card for each item, and skeleton cards while it loads. */
export function QueueList<Item extends { id: string }>({
  list,
  renderCard,
  emptyState,
  header,
  pictureHeight,
}: QueueListProps<Item>): ReactNode {
  return (
    <PagedList
      list={list}
      getKey={item => item.id}
      renderItem={item => <View style={styles.item}>{renderCard(item)}</View>}
      header={header}
      skeleton={
        <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.cards}>
          {range(SKELETON_CARD_COUNT).map(index => (
            <CardSkeleton key={index} pictureHeight={pictureHeight} />
          ))}
        </View>
      }
      emptyState={emptyState}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingVertical: SPACE.sm },
  cards: { gap: SPACE.lg, paddingVertical: SPACE.sm },
  body: { gap: SPACE.md, padding: SPACE.lg },
  actions: { flexDirection: 'row', justifyContent: 'space-between' },
});
