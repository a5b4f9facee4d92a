import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { PlaceCategory } from '@/domain/places/schemas';
import { CATEGORY_ICONS } from '@/theme/icons';
import { CATEGORY_FILLS, FIXED_COLORS } from '@/theme/themes';
import { RADII, SPACE } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

interface PinDiscProps {
  size: number;
  color: string;
  ringColor?: string;
  children?: ReactNode;
}

/** The ringed circle of every pin. Its margin keeps the shadow inside Android's marker bitmap. */
export function PinDisc({
  size,
  color,
  ringColor = FIXED_COLORS.white,
  children,
}: PinDiscProps): ReactNode {
  const styles = useStyles();
  return (
    <View collapsable={false} style={styles.margin}>
      <View style={[styles.ring, { width: size, height: size, backgroundColor: ringColor }]}>
        <View style={[styles.disc, { backgroundColor: color }]}>{children}</View>
      </View>
    </View>
  );
}

export function PlacePin({
  category,
  size = 32,
}: {
  category: PlaceCategory;
  size?: number;
}): ReactNode {
  return (
    <PinDisc size={size} color={CATEGORY_FILLS[category]}>
      <Icon name={CATEGORY_ICONS[category]} size={size * 0.53} color={FIXED_COLORS.white} />
    </PinDisc>
  );
}

export function PositionDot(): ReactNode {
  return <PinDisc size={20} color={FIXED_COLORS.position} />;
}

const useStyles = createStylesHook(({ shadows }) => ({
  margin: { padding: SPACE.xs + 2 },
  ring: { padding: 2.5, borderRadius: RADII.pill, boxShadow: shadows.pin },
  disc: {
    flex: 1,
    borderRadius: RADII.pill,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
