import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { IconButton } from '@/components/ui/IconButton';
import { createIntervalAfter } from '@/domain/places/day-hours';
import type { HoursInterval } from '@/domain/places/opening-hours';
import { MINUTES_PER_DAY } from '@/domain/time/durations';
import { toEpochDay } from '@/domain/time/local-time';
import { useFormatContext } from '@/hooks/core/use-format-context';
import { formatInterval } from '@/lib/format/day-hours';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

interface IntervalFieldsProps {
  intervals: HoursInterval[];
  onChange: (intervals: HoursInterval[]) => void;
}

const MAX_INTERVAL_COUNT = 4;

/** A time picker needs a date. No zone changed its clocks on this one. */
const PICKER_EPOCH_DAY = toEpochDay('2025-06-15');

export function IntervalFields({ intervals, onChange }: IntervalFieldsProps): ReactNode {
  const context = useFormatContext();

  function updateInterval(index: number, changes: Partial<HoursInterval>): void {
    onChange(intervals.map((item, i) => (i === index ? { ...item, ...changes } : item)));
  }

  return (
    <>
      {intervals.map((interval, index) => {
        const closingMinute = interval.end % MINUTES_PER_DAY;
        const closesNextDay = closingMinute > 0 && closingMinute <= interval.start;
        return (
          <View key={index} style={styles.row}>
            <View style={styles.field}>
              <DateTimeField
                mode="time"
                label={t('placeEditor.opens')}
                value={{ epochDay: PICKER_EPOCH_DAY, minuteOfDay: interval.start }}
                onChange={({ minuteOfDay }) => updateInterval(index, { start: minuteOfDay })}
              />
            </View>
            <View style={styles.field}>
              <DateTimeField
                mode="time"
                label={t(closesNextDay ? 'placeEditor.closesNextDay' : 'placeEditor.closes')}
                value={{ epochDay: PICKER_EPOCH_DAY, minuteOfDay: closingMinute }}
                onChange={({ minuteOfDay }) => updateInterval(index, { end: minuteOfDay })}
              />
            </View>
            {intervals.length > 1 && (
              <IconButton
                icon="minus-circle-outline"
                accessibilityLabel={t('placeEditor.removeInterval', {
                  hours: formatInterval(interval, context),
                })}
                onPress={() => onChange(intervals.filter(item => item !== interval))}
                style={styles.remove}
              />
            )}
          </View>
        );
      })}
      {intervals.length < MAX_INTERVAL_COUNT && (
        <Button
          variant="link"
          icon="plus"
          label={t('placeEditor.addInterval')}
          onPress={() => onChange([...intervals, createIntervalAfter(intervals)])}
          style={styles.add}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.sm },
  field: { flex: 1 },
  remove: { marginBottom: SPACE.xs },
  add: { alignSelf: 'flex-start' },
});
