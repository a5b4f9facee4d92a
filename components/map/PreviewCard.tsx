import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { AttributionNote } from '@/components/places/AttributionNote';
import { AppText } from '@/components/ui/AppText';
import { BAR_FONT_SCALE_LIMIT, FontScaleLimitContext } from '@/components/ui/font-scale';
import { IconButton } from '@/components/ui/IconButton';
import { getItemKey, isEvent, type MapItem } from '@/domain/map/pins';
import { useBottomInset } from '@/hooks/core/use-bottom-inset';
import { t } from '@/locales/translate';
import { MOTION_MS, RADII, SPACE } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

import { MapItemRow } from './MapItemRow';

const MAX_HEIGHT_RATIO = 0.36;

/** The item of the tapped pin, or the list of the items that share its spot. */
export function PreviewCard({
  items,
  onClose,
}: {
  items: MapItem[];
  onClose: () => void;
}): ReactNode {
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  return (
    <Animated.View
      testID="preview"
      entering={FadeInDown.duration(MOTION_MS.normal)}
      style={[styles.frame, { bottom: useBottomInset() + SPACE.md }]}
    >
      <IconButton
        variant="floating"
        icon="close"
        accessibilityLabel={t('common.close')}
        onPress={onClose}
        style={styles.close}
      />
      <View style={styles.card}>
        <FontScaleLimitContext value={BAR_FONT_SCALE_LIMIT}>
          <ScrollView style={{ maxHeight }} contentContainerStyle={styles.content}>
            {items.length > 1 && (
              <AppText variant="captionStrong" tone="secondary" style={styles.count}>
                {t('map.atThisSpot', { count: items.length })}
              </AppText>
            )}
            {items.map(item => (
              <MapItemRow key={getItemKey(item)} item={item} />
            ))}
            <AttributionNote places={items.flatMap(item => (isEvent(item) ? [] : item))} />
          </ScrollView>
        </FontScaleLimitContext>
      </View>
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  frame: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    gap: SPACE.md,
    pointerEvents: 'box-none',
  },
  close: { alignSelf: 'flex-end' },
  card: {
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.divider,
    overflow: 'hidden',
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
  count: { paddingTop: SPACE.sm, paddingLeft: SPACE.xs },
}));
