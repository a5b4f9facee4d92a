import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ComponentType, type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useBottomInset } from '@/hooks/core/use-bottom-inset';
import type { List } from '@/hooks/core/use-list';
import { usePullToRefresh } from '@/hooks/core/use-pull-to-refresh';
import { SPACE } from '@/theme/tokens';

import { ErrorView } from './ErrorView';
import { RowSkeletons } from './Skeleton';
import { StaleBanner } from './StaleBanner';

interface PagedListProps<Item> {
  list: List<Item>;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Shown once the list has loaded without items. */
  emptyState: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  Separator?: ComponentType;
  /** A new value scrolls to the top, which costs far less than mounting the list again. */
  resetKey?: string;
}

/** A virtualised list with its loading, error, stale and empty states, and pull to refresh. */
export function PagedList<Item>({
  list,
  getKey,
  renderItem,
  emptyState,
  header,
  footer,
  Separator,
  resetKey,
}: PagedListProps<Item>): ReactNode {
  const refreshProps = usePullToRefresh(list.refetch);
  const paddingBottom = useBottomInset() + SPACE.xl;
  const emptyHeight = useWindowDimensions().height / 2;
  const hasItems = list.items.length > 0;

  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    if (resetKey !== undefined) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);

  function renderWithoutItems(): ReactNode {
    if (list.error) return <ErrorView error={list.error} onRetry={list.refetch} />;
    return list.isPending || list.hasNextPage ? <RowSkeletons /> : emptyState;
  }

  return (
    <FlashList
      ref={listRef}
      data={list.items}
      keyExtractor={getKey}
      renderItem={({ item }) => renderItem(item)}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {list.error && hasItems && <StaleBanner onRetry={list.refetch} />}
        </View>
      }
      ListEmptyComponent={
        <View style={!list.isPending && { minHeight: emptyHeight }}>{renderWithoutItems()}</View>
      }
      ListFooterComponent={<>{list.isFetchingNextPage ? <RowSkeletons count={1} /> : footer}</>}
      onEndReached={list.fetchNextPage}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: SPACE.edge, paddingBottom }}
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: SPACE.md, paddingVertical: SPACE.xs } });
