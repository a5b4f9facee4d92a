import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { RADII, SPACE } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

import { AppText } from './AppText';
import { BAR_FONT_SCALE_LIMIT } from './font-scale';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {options.map(option => (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={option.value === value}
            hitSlop={SPACE.xs}
            onPress={() => onChange(option.value)}
            style={[styles.segment, option.value === value && styles.selected]}
          >
            <AppText variant="captionStrong" maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}>
              {option.label}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows, scheme }) => ({
  track: { backgroundColor: colors.fill, borderRadius: RADII.pill, overflow: 'hidden' },
  row: { flexGrow: 1, padding: SPACE.xs },
  segment: {
    flexGrow: 1,
    minHeight: 36,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: {
    backgroundColor: scheme === 'dark' ? colors.outline : colors.surface,
    boxShadow: shadows.chip,
  },
}));
