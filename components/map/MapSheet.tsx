import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AttributionNote } from '@/components/places/AttributionNote';
import { getRegionBounds, isInBounds, type Region } from '@/domain/geo/bounds';
import { getItemKey, type MapItem } from '@/domain/map/pins';
import { sortByProximity } from '@/domain/map/viewport';
import { useBackHandler } from '@/hooks/core/use-back-handler';
import { useBottomInset } from '@/hooks/core/use-bottom-inset';
import { useMapFilterStore } from '@/hooks/map/filter-store';
import type { MapContent } from '@/hooks/map/use-map-content';
import { RADII, SPACE, TEXT_VARIANTS } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

import { MapItemRow } from './MapItemRow';
import { MapSheetHeader } from './MapSheetHeader';

/** The height of the collapsed sheet above the tab bar. */
export const SHEET_PEEK_HEIGHT = 86;
const HALF_HEIGHT_RATIO = 0.56;
const SEARCH_BAR_CLEARANCE = 61;
const SNAP_INDEXES = { collapsed: 0, half: 1, full: 2 };

interface MapSheetProps {
  content: MapContent;
  region: Region;
  /** Mounts the sheet fully open, for a prompt that the member must answer first. */
  needsAttention: boolean;
  emptyState: ReactNode;
  /** Floats above the sheet and moves with it. */
  floatingButtons: ReactNode;
}

/** The list of what is in view, which is also how a screen reader uses the map. */
export function MapSheet({
  content,
  region,
  needsAttention,
  emptyState,
  floatingButtons,
}: MapSheetProps): ReactNode {
  const styles = useStyles();
  const sheetRef = useRef<BottomSheet>(null);
  const { height } = useWindowDimensions();
  const bottomInset = useBottomInset();
  const fullHeight = height - useSafeAreaInsets().top - SEARCH_BAR_CLEARANCE;
  const halfHeight = height * HALF_HEIGHT_RATIO;
  const snapPoints = useMemo(
    () => [bottomInset + SHEET_PEEK_HEIGHT, halfHeight, fullHeight],
    [bottomInset, halfHeight, fullHeight]
  );
  const [isExpanded, setIsExpanded] = useState(needsAttention);

  const bounds = useMemo(() => getRegionBounds(region), [region]);
  const events = useMemo(
    () => content.events.filter(event => isInBounds(event, bounds)),
    [content.events, bounds]
  );
  const places = useMemo(
    () => content.places.filter(place => isInBounds(place, bounds)),
    [content.places, bounds]
  );
  // A collapsed sheet lists nothing, so that a pan sorts and renders no rows.
  const items = useMemo(
    (): MapItem[] => (isExpanded ? [...events, ...sortByProximity(places, region)] : []),
    [isExpanded, events, places, region]
  );
  const isEmpty = events.length === 0 && places.length === 0;

  function toggleSheet(): void {
    const expandedIndex = isEmpty ? SNAP_INDEXES.full : SNAP_INDEXES.half;
    sheetRef.current?.snapToIndex(isExpanded ? SNAP_INDEXES.collapsed : expandedIndex);
    setIsExpanded(!isExpanded);
  }
  useBackHandler(useIsFocused() && isExpanded, toggleSheet);

  // Other filters give another list, which starts at its top.
  const filters = useMapFilterStore();

  const sheetTop = useSharedValue(height);
  const floatingStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(sheetTop.get(), height - halfHeight) - height }],
  }));

  return (
    <>
      <Animated.View style={[styles.floating, floatingStyle]}>
        <View style={styles.buttons}>{floatingButtons}</View>
        <AttributionNote places={places} style={styles.credit} />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        index={needsAttention ? SNAP_INDEXES.full : SNAP_INDEXES.collapsed}
        animateOnMount={false}
        snapPoints={snapPoints}
        enableDynamicSizing={false}
        accessible={false}
        animatedPosition={sheetTop}
        onAnimate={(_fromIndex, toIndex) => toIndex > SNAP_INDEXES.collapsed && setIsExpanded(true)}
        onChange={index => setIsExpanded(index > SNAP_INDEXES.collapsed)}
        backgroundStyle={styles.background}
        handleIndicatorStyle={styles.handle}
      >
        <MapSheetHeader
          content={content}
          eventCount={events.length}
          placeCount={places.length}
          isExpanded={isExpanded}
          onToggle={toggleSheet}
        />
        <BottomSheetFlatList
          key={JSON.stringify(filters)}
          data={items}
          keyExtractor={getItemKey}
          renderItem={({ item }: { item: MapItem }) => <MapItemRow item={item} />}
          ListEmptyComponent={isEmpty && isExpanded ? <View>{emptyState}</View> : null}
          ListFooterComponent={isExpanded ? <AttributionNote places={places} /> : null}
          windowSize={5}
          contentContainerStyle={{
            paddingHorizontal: SPACE.edge,
            paddingBottom: bottomInset + SPACE.xl,
          }}
        />
      </BottomSheet>
    </>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  // The left corner stays free for the map provider's logo.
  floating: {
    position: 'absolute',
    bottom: SPACE.sm,
    right: SPACE.lg,
    maxWidth: '68%',
    alignItems: 'flex-end',
    gap: SPACE.xs,
    pointerEvents: 'box-none',
  },
  buttons: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.sm, marginBottom: SPACE.xs },
  credit: {
    ...TEXT_VARIANTS.micro,
    fontWeight: '400',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADII.pill,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  background: {
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  handle: { width: 36, backgroundColor: colors.outline },
}));
