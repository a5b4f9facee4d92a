import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { memo, type ReactNode, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useBackHandler } from '@/hooks/core/use-back-handler';
import { useBottomInset } from '@/hooks/core/use-bottom-inset';
import { RADII, SPACE } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

import { MapButtons } from './MapButtons';
import { MapCredits } from './MapCredits';
import { MapEmptyState } from './MapEmptyState';
import { MapSheetHeader } from './MapSheetHeader';
import { MapSheetList } from './MapSheetList';

/** The height of the collapsed sheet above the tab bar. */
export const SHEET_PEEK_HEIGHT = 86;
const HALF_HEIGHT_RATIO = 0.56;
const SEARCH_BAR_CLEARANCE = 61;
const SNAP_INDEXES = { collapsed: 0, half: 1, full: 2 };
/** The sheet's index is fractional between snap points. Above this, its list is uncovered. */
const MIN_EXPANDED_INDEX = 0.02;

interface MapSheetProps {
  /** Mounts the sheet fully open, for a prompt that the member must answer first. */
  needsAttention: boolean;
  /** The sheet stays mounted, so that it returns with its height and its scroll position. */
  isHidden: boolean;
  onRecenter: () => void;
  onHost: () => void;
  onZoomOut: () => void;
}

// The library's own background and handle are announced as sliders that cannot be adjusted.
function SheetBackground({ style, pointerEvents }: BottomSheetBackgroundProps): ReactNode {
  return <View pointerEvents={pointerEvents} style={[style, useStyles().background]} />;
}

function SheetHandle(): ReactNode {
  return <View style={useStyles().handle} />;
}

/** Lists `ContentInViewContext`, which is also how a screen reader uses the map. */
export const MapSheet = memo(function MapSheet({
  needsAttention,
  isHidden,
  onRecenter,
  onHost,
  onZoomOut,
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
  const initialIndex = needsAttention ? SNAP_INDEXES.full : SNAP_INDEXES.collapsed;

  // `onAnimate` and `onChange` fire only after a drag, which would uncover a blank list.
  const [isExpanded, setIsExpanded] = useState(needsAttention);
  const sheetIndex = useSharedValue(initialIndex);
  useAnimatedReaction(
    () => sheetIndex.get() > MIN_EXPANDED_INDEX,
    (isRaised, wasRaised) => {
      if (isRaised !== wasRaised) scheduleOnRN(setIsExpanded, isRaised);
    }
  );

  function expandSheet(index: number): void {
    sheetRef.current?.snapToIndex(index);
    setIsExpanded(true);
  }

  function collapseSheet(): void {
    sheetRef.current?.collapse();
  }

  function showWiderArea(): void {
    collapseSheet();
    onZoomOut();
  }

  useBackHandler(useIsFocused() && isExpanded && !isHidden, collapseSheet);

  const sheetTop = useSharedValue(height);
  const floatingStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(sheetTop.get(), height - halfHeight) - height }],
  }));

  return (
    <View
      collapsable={false}
      aria-hidden={isHidden}
      style={[StyleSheet.absoluteFill, isHidden ? styles.hidden : styles.shown]}
    >
      <Animated.View style={[styles.floating, floatingStyle]}>
        <MapButtons onRecenter={onRecenter} onHost={onHost} />
        <MapCredits />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        index={initialIndex}
        animateOnMount={false}
        snapPoints={snapPoints}
        enableDynamicSizing={false}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={sheetIndex}
        animatedPosition={sheetTop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
      >
        <MapSheetHeader
          isExpanded={isExpanded}
          onExpand={isEmpty => expandSheet(isEmpty ? SNAP_INDEXES.full : SNAP_INDEXES.half)}
          onCollapse={collapseSheet}
        />
        {isExpanded && (
          <MapSheetList emptyState={<MapEmptyState onZoomOut={showWiderArea} onHost={onHost} />} />
        )}
      </BottomSheet>
    </View>
  );
});

const useStyles = createStylesHook(({ colors, shadows }) => ({
  shown: { pointerEvents: 'box-none' },
  hidden: { pointerEvents: 'none', transform: [{ translateY: '100%' }] },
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
  background: {
    borderRadius: RADII.sheet,
    // The border shows along the top only.
    marginHorizontal: -1,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  handle: {
    width: 36,
    height: SPACE.xs,
    marginVertical: 10,
    alignSelf: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.outline,
  },
}));
