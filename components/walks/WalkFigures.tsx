import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useTextWidth } from '@/components/ui/font-scale';
import { useFormatContext } from '@/hooks/core/use-format-context';
import { formatPace, formatStopwatch, getUnitName, toDeviceUnit } from '@/lib/format/walk';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

const MIN_WIDTH_FOR_COLUMNS = 300;

interface WalkFiguresProps {
  durationSec: number;
  /** Null for a walk that has time only. */
  distanceM: number | null;
}

export function WalkFigures({ durationSec, distanceM }: WalkFiguresProps): ReactNode {
  const styles = useStyles();
  const context = useFormatContext();
  const hasColumns = useTextWidth() >= MIN_WIDTH_FOR_COLUMNS;
  const figures = [
    { label: t('walks.time'), value: formatStopwatch(durationSec) },
    {
      label: t(`walks.distance.${getUnitName(context)}`),
      value: distanceM === null ? t('walks.noFigure') : toDeviceUnit(distanceM, context).toFixed(2),
    },
    {
      label: t(`walks.pace.${getUnitName(context)}`),
      value: formatPace(durationSec, distanceM ?? 0, context),
    },
  ];

  return (
    <View style={hasColumns && styles.row}>
      {figures.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          aria-label={t('walks.figure', { label, value })}
          style={hasColumns ? [styles.figure, index > 0 && styles.divided] : styles.line}
        >
          <AppText variant="heading" role="none" style={styles.value}>
            {value}
          </AppText>
          <AppText variant="caption" tone="secondary" style={styles.label}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row' },
  figure: { flex: 1, paddingVertical: SPACE.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.divider },
  value: { textAlign: 'center', fontVariant: ['tabular-nums'] },
  label: { textAlign: 'center' },
}));
