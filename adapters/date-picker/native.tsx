import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { DAY_MS, MINUTE_MS, MINUTES_PER_DAY } from '@/domain/time/durations';
import type { LocalTime } from '@/domain/time/local-time';
import { readDevicePreferences } from '@/lib/device-preferences';
import { useTheme } from '@/theme/use-theme';

import type { DatePickerAdapter, DatePickerOptions, InlinePickerProps } from './types';

// The library exchanges instants. UTC has no clock changes, so each wall-clock value is one instant.
const PICKER_TIME_ZONE = 'UTC';

/** The library's day numbers, which start on Sunday, by the app's weekday index. */
const DAY_NUMBERS = [1, 2, 3, 4, 5, 6, 0] as const;

interface DateProps {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  timeZoneName: string;
}

function toPickerDate({ epochDay, minuteOfDay }: LocalTime): Date {
  return new Date(epochDay * DAY_MS + minuteOfDay * MINUTE_MS);
}

function fromPickerDate(date: Date): LocalTime {
  return {
    epochDay: Math.floor(date.getTime() / DAY_MS),
    minuteOfDay: date.getUTCHours() * 60 + date.getUTCMinutes(),
  };
}

function getDateProps({ value, minEpochDay, maxEpochDay }: DatePickerOptions): DateProps {
  const props: DateProps = { value: toPickerDate(value), timeZoneName: PICKER_TIME_ZONE };
  if (minEpochDay !== undefined) {
    props.minimumDate = toPickerDate({ epochDay: minEpochDay, minuteOfDay: 0 });
  }
  if (maxEpochDay !== undefined) {
    props.maximumDate = toPickerDate({ epochDay: maxEpochDay, minuteOfDay: MINUTES_PER_DAY - 1 });
  }
  return props;
}

function IosPicker({ onChange, ...options }: InlinePickerProps): ReactNode {
  const { scheme, colors } = useTheme();
  return (
    <DateTimePicker
      {...getDateProps(options)}
      mode={options.mode}
      display={options.mode === 'time' ? 'spinner' : 'inline'}
      themeVariant={scheme}
      accentColor={colors.positive}
      onValueChange={(_event, date) => onChange(fromPickerDate(date))}
      style={styles.picker}
    />
  );
}

function openAndroidDialog(
  mode: 'date' | 'time',
  options: DatePickerOptions
): Promise<LocalTime | null> {
  const { uses24HourClock, firstWeekdayIndex } = readDevicePreferences();
  return new Promise((resolve, reject) =>
    DateTimePickerAndroid.open({
      ...getDateProps(options),
      mode,
      is24Hour: uses24HourClock,
      firstDayOfWeek: DAY_NUMBERS[firstWeekdayIndex],
      onValueChange: (_event, date) => resolve(fromPickerDate(date)),
      onDismiss: () => resolve(null),
      onError: reject,
    })
  );
}

/** Android has no combined picker, so the time dialog follows the date dialog. */
async function pickAndroidValue(options: DatePickerOptions): Promise<LocalTime | null> {
  const { mode, value } = options;
  const date = mode === 'time' ? value : await openAndroidDialog('date', options);
  if (!date) return null;
  const time = mode === 'date' ? value : await openAndroidDialog('time', options);
  return time && { epochDay: date.epochDay, minuteOfDay: time.minuteOfDay };
}

export function createNativeDatePicker(): DatePickerAdapter {
  return Platform.OS === 'android'
    ? { kind: 'dialog', pickValue: pickAndroidValue }
    : { kind: 'inline', View: IosPicker };
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
