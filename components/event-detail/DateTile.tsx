import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { EventTiming } from '@/domain/events/schemas';
import { formatDay } from '@/domain/time/format';
import { toLocalTime } from '@/domain/time/local-time';
import { RADII, SIZES } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

export function DateTile({ event }: { event: EventTiming }): ReactNode {
  const styles = useStyles();
  const { epochDay } = toLocalTime(event.startAt, event.timeZone);
  return (
    <View aria-hidden style={styles.tile}>
      <AppText variant="micro" tone="negative" allowFontScaling={false}>
        {formatDay(epochDay, 'MMM').toUpperCase()}
      </AppText>
      <AppText variant="bodyStrong" allowFontScaling={false} style={styles.day}>
        {formatDay(epochDay, 'd')}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.input - 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.fill,
  },
  day: { lineHeight: 19 },
}));
