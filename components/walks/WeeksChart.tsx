import { meanBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { formatDay } from '@/domain/time/format';
import type { WalkWeek } from '@/domain/walks/weeks';
import { formatDuration } from '@/lib/format/time';
import { formatWeekTitle } from '@/lib/format/walk';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

const BAR = { width: 28, minHeight: 4, maxHeight: 88, radius: 8 };

const SECONDS_PER_HOUR = 3600;

function formatBarValue(durationSec: number): string {
  return durationSec < SECONDS_PER_HOUR
    ? formatDuration(durationSec)
    : t('walks.chartHours', { hours: Number((durationSec / SECONDS_PER_HOUR).toFixed(1)) });
}

interface BarProps {
  week: WalkWeek;
  maxDurationSec: number;
  currentWeekStart: number;
}

function Bar({ week, maxDurationSec, currentWeekStart }: BarProps): ReactNode {
  const { colors } = useTheme();
  const { firstEpochDay, durationSec } = week;
  const isCurrent = firstEpochDay === currentWeekStart;
  const tone = isCurrent ? 'text' : 'secondary';
  const height = Math.max(BAR.minHeight, (durationSec / maxDurationSec) * BAR.maxHeight);
  const label = t('walks.chartBar', {
    week: formatWeekTitle(firstEpochDay, currentWeekStart),
    duration: formatDuration(durationSec),
  });

  return (
    <View accessible role="img" aria-label={label} style={styles.bar}>
      <AppText variant="micro" tone={tone} maxFontSizeMultiplier={1.2}>
        {durationSec > 0 ? formatBarValue(durationSec) : ''}
      </AppText>
      <Svg width={BAR.width} height={height}>
        <Rect
          width={BAR.width}
          height={height}
          rx={Math.min(BAR.radius, height / 2)}
          fill={isCurrent ? colors.action : colors.outline}
        />
      </Svg>
      <AppText variant="micro" tone={tone} maxFontSizeMultiplier={1.2} numberOfLines={1}>
        {formatDay(firstEpochDay, 'd MMM')}
      </AppText>
    </View>
  );
}

interface WeeksChartProps {
  weeks: WalkWeek[];
  currentWeekStart: number;
}

/** It shows time, since a walk can have no distance. It renders nothing without recent walks. */
export function WeeksChart({ weeks, currentWeekStart }: WeeksChartProps): ReactNode {
  const firstWalkedIndex = weeks.findIndex(week => week.durationSec > 0);
  if (firstWalkedIndex < 0) return null;
  const maxDurationSec = Math.max(...weeks.map(week => week.durationSec));
  const averageSec = meanBy(weeks.slice(firstWalkedIndex), week => week.durationSec);

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="bodyStrong" role="heading">
          {t('walks.chartTitle')}
        </AppText>
        <AppText variant="secondary" tone="secondary">
          {t('walks.chartAverage', { duration: formatDuration(averageSec) })}
        </AppText>
      </View>
      <View style={styles.bars}>
        {weeks.map(week => (
          <Bar
            key={week.firstEpochDay}
            week={week}
            maxDurationSec={maxDurationSec}
            currentWeekStart={currentWeekStart}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACE.lg, paddingVertical: SPACE.lg, gap: SPACE.lg },
  heading: { paddingHorizontal: SPACE.lg },
  bars: { flexDirection: 'row', alignItems: 'flex-end', paddingHorizontal: SPACE.sm },
  bar: { flex: 1, alignItems: 'center', gap: SPACE.xs },
});
