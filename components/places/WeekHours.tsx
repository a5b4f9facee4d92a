import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { getWeekdayIndexes } from '@/domain/places/day-hours';
import { useFormatContext } from '@/hooks/core/use-format-context';
import { formatDayHours, formatWeekday } from '@/lib/format/day-hours';
import { SPACE } from '@/theme/tokens';

interface WeekHoursProps {
  hours: string[];
  /** The weekday to emphasize. */
  todayIndex?: number;
}

export function WeekHours({ hours, todayIndex }: WeekHoursProps): ReactNode {
  const context = useFormatContext();
  return (
    <View style={styles.week}>
      {getWeekdayIndexes(context.firstWeekdayIndex).map(index => {
        const variant = index === todayIndex ? 'secondaryStrong' : 'secondary';
        return (
          <View key={index} accessible style={styles.day}>
            <AppText variant={variant}>{formatWeekday(index, 'weekdays')}</AppText>
            <AppText variant={variant} style={styles.hours}>
              {formatDayHours(hours[index] ?? '', context)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { gap: SPACE.sm },
  day: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md },
  hours: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
