import { type ComponentType, type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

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
  skeleton?: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  Separator?: ComponentType;
  /** A new value scrolls to the top, which costs far less than mounting the list again. */
  resetKey?: string;
}

// A mounted row reads its author, pets and photos, so the list mounts few beyond those in view.
const INITIAL_ROW_COUNT = 8;
const MOUNTED_SCREEN_COUNT = 3;

/** A virtualised list with its loading, error, stale and empty states, and pull to refresh. */
export function PagedList<Item>({
  list,
  getKey,
  renderItem,
  emptyState,
  skeleton = <RowSkeletons />,
  header,
  footer,
  Separator,
  resetKey,
}: PagedListProps<Item>): ReactNode {
  const refreshProps = usePullToRefresh(list.refetch);
  const paddingBottom = useBottomInset() + SPACE.xl;
  const hasItems = list.items.length > 0;

  const listRef = useRef<FlatList<Item>>(null);
  useEffect(() => {
    if (resetKey !== undefined) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);

  function renderWithoutItems(): ReactNode {
    if (list.error) return <ErrorView error={list.error} onRetry={list.refetch} />;
    return list.isPending || list.hasNextPage ? skeleton : emptyState;
  }

  return (
    <FlatList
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
      ListEmptyComponent={<View style={styles.empty}>{renderWithoutItems()}</View>}
      ListFooterComponent={<>{list.isFetchingNextPage ? <RowSkeletons count={1} /> : footer}</>}
      onEndReached={list.fetchNextPage}
      onEndReachedThreshold={0.5}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={MOUNTED_SCREEN_COUNT}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACE.edge },
  empty: { flexGrow: 1 },
  header: { gap: SPACE.md, paddingVertical: SPACE.xs },
});
