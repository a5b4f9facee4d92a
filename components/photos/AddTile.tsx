import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACE } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

interface AddTileProps {
  label: string;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

/** A dashed outline where the next photo would go. `style` gives its size. */
export function AddTile({ label, onPress, style }: AddTileProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.tile, style]}>
      <Icon name="camera-plus-outline" size={26} />
      <AppText variant="captionStrong" maxFontSizeMultiplier={1.3} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    padding: SPACE.xs,
    borderRadius: RADII.input,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  label: { textAlign: 'center' },
}));
