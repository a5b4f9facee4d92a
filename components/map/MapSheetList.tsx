import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useDeferredValue, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { AttributionNote } from '@/components/places/AttributionNote';
import { getItemKey, type MapItem } from '@/domain/map/pins';
import { sortByProximity } from '@/domain/map/viewport';
import { useBottomInset } from '@/hooks/core/use-bottom-inset';
import { useMapFilterStore } from '@/hooks/map/filter-store';
import { useContentInView } from '@/hooks/map/use-content-in-view';
import { SPACE } from '@/theme/tokens';

import { MapItemRow } from './MapItemRow';

function renderItem({ item }: { item: MapItem }): ReactElement {
  return <MapItemRow item={item} />;
}

/** The events in view, soonest first, and then the places, nearest first. */
export function MapSheetList({ emptyState }: { emptyState: ReactElement }): ReactNode {
  const { events, places, center } = useContentInView();
  const items = useMemo(
    () => [...events, ...sortByProximity(places, center)],
    [events, places, center]
  );
  // Other filters give another list, which starts at its top.
  const listKey = JSON.stringify(useDeferredValue(useMapFilterStore()));

  return (
    <BottomSheetFlatList
      key={listKey}
      data={items}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      ListEmptyComponent={emptyState}
      ListFooterComponent={<AttributionNote places={places} />}
      windowSize={5}
      contentContainerStyle={[styles.content, { paddingBottom: useBottomInset() + SPACE.xl }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACE.edge },
});
