import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePullToRefresh } from '@/hooks/core/use-pull-to-refresh';
import { goBack } from '@/lib/navigation';
import { t } from '@/locales/translate';
import { RADII, SIZES, SPACE } from '@/theme/tokens';
import { createStylesHook, useTheme } from '@/theme/use-theme';

import { ActionBar } from './ActionBar';
import { AppText } from './AppText';
import { BAR_FONT_SCALE_LIMIT } from './font-scale';
import { IconButton } from './IconButton';
import { RowSkeletons, Skeleton } from './Skeleton';

interface DetailScreenProps {
  /** Shown in the top bar once the picture has scrolled away. */
  title: string;
  /** Fills the area behind the status bar and above the sheet. */
  picture: ReactNode;
  isPictureTall?: boolean;
  /** Floating `IconButton`s for the top right. */
  headerActions?: ReactNode;
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

const PICTURE_HEIGHT_RATIO = 0.35;
const TALL_PICTURE_HEIGHT_RATIO = 0.46;
const STATUS_BAR_FADE_RATIO = 1.6;

/** Keeps the status bar legible over a picture of any brightness. */
function StatusBarFade(): ReactNode {
  const styles = useStyles();
  const { background } = useTheme().colors;
  return (
    <LinearGradient
      colors={[`${background}CC`, `${background}99`, `${background}00`]}
      style={[styles.fade, { height: useSafeAreaInsets().top * STATUS_BAR_FADE_RATIO }]}
    />
  );
}

/** A picture under a rounded sheet, with the main action in a bar at the bottom. */
export function DetailScreen({
  title,
  picture,
  isPictureTall,
  headerActions,
  footer,
  onRefresh,
  children,
}: DetailScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(onRefresh);
  const heightRatio = isPictureTall ? TALL_PICTURE_HEIGHT_RATIO : PICTURE_HEIGHT_RATIO;
  const pictureHeight = useWindowDimensions().height * heightRatio;
  const collapseOffset = pictureHeight - RADII.sheet - insets.top - SIZES.button;
  const [isCollapsed, setIsCollapsed] = useState(false);

  return (
    <View style={styles.screen}>
      <ScrollView
        refreshControl={
          onRefresh && <RefreshControl progressViewOffset={insets.top} {...refreshProps} />
        }
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsCollapsed(nativeEvent.contentOffset.y > collapseOffset)}
      >
        <View style={[styles.picture, { height: pictureHeight }]}>{picture}</View>
        <View style={[styles.sheet, { paddingBottom: SPACE.xl + (footer ? 0 : insets.bottom) }]}>
          {children}
        </View>
      </ScrollView>
      <StatusBarFade />
      <View
        style={[
          styles.topBar,
          isCollapsed && styles.collapsedBar,
          { paddingTop: insets.top + SPACE.sm },
        ]}
      >
        <IconButton
          variant="floating"
          icon="chevron-left"
          accessibilityLabel={t('common.back')}
          onPress={goBack}
        />
        <View style={styles.title}>
          {isCollapsed && (
            <AppText
              variant="bodyStrong"
              numberOfLines={1}
              maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
            >
              {title}
            </AppText>
          )}
        </View>
        {headerActions}
      </View>
      {footer && <ActionBar>{footer}</ActionBar>}
    </View>
  );
}

export function DetailSkeleton(props: Pick<DetailScreenProps, 'isPictureTall'>): ReactNode {
  return (
    <DetailScreen title="" picture={<View style={StyleSheet.absoluteFill} />} {...props}>
      <Skeleton width="75%" height={30} />
      <RowSkeletons count={3} pictureSize={SIZES.touchTarget} />
      <Skeleton height={120} radius={RADII.card} />
    </DetailScreen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  picture: { overflow: 'hidden', backgroundColor: colors.fill },
  sheet: {
    marginTop: -RADII.sheet,
    padding: SPACE.edge,
    gap: SPACE.edge,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
  fade: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  topBar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    pointerEvents: 'box-none',
  },
  collapsedBar: {
    pointerEvents: 'auto',
    backgroundColor: colors.background,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  title: { flex: 1, paddingHorizontal: SPACE.xs, pointerEvents: 'none' },
}));
