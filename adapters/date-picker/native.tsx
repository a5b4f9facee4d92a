import DateTimePicker, {
  type AndroidNativeProps,
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { DAY_MS, MINUTE_MS, MINUTES_PER_DAY } from '@/domain/time/durations';
import { getOffsetMs, type LocalTime, toLocalTime } from '@/domain/time/local-time';
import { readDevicePreferences } from '@/lib/device-preferences';
import { useTheme } from '@/theme/use-theme';

import type { DatePickerAdapter, DatePickerOptions, InlinePickerProps } from './types';

// The library exchanges instants. UTC has no clock changes, so each wall-clock value is one instant.
const PICKER_TIME_ZONE = 'UTC';

/** The library's day numbers, which start on Sunday, by the app's weekday index. */
const DAY_NUMBERS = [1, 2, 3, 4, 5, 6, 0] as const;

function toPickerDate({ epochDay, minuteOfDay }: LocalTime): Date {
  return new Date(epochDay * DAY_MS + minuteOfDay * MINUTE_MS);
}

function fromPickerDate(date: Date): LocalTime {
  return {
    epochDay: Math.floor(date.getTime() / DAY_MS),
    minuteOfDay: date.getUTCHours() * 60 + date.getUTCMinutes(),
  };
}

function toPickerLimit(epochDay: number | undefined, minuteOfDay: number): Date | undefined {
  return epochDay === undefined ? undefined : toPickerDate({ epochDay, minuteOfDay });
}

function IosPicker({ onChange, ...options }: InlinePickerProps): ReactNode {
  const { scheme, colors } = useTheme();
  return (
    <DateTimePicker
      value={toPickerDate(options.value)}
      minimumDate={toPickerLimit(options.minEpochDay, 0)}
      maximumDate={toPickerLimit(options.maxEpochDay, MINUTES_PER_DAY - 1)}
      timeZoneName={PICKER_TIME_ZONE}
      mode={options.mode}
      display={options.mode === 'time' ? 'spinner' : 'inline'}
      themeVariant={scheme}
      accentColor={colors.positive}
      onValueChange={(_event, date) => onChange(fromPickerDate(date))}
      style={styles.picker}
    />
  );
}

function openAndroidDialog(props: AndroidNativeProps): Promise<Date | null> {
  return new Promise((resolve, reject) =>
    DateTimePickerAndroid.open({
      ...props,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    })
  );
}

/** Android's calendar reads its limits in the device's zone, whatever `timeZoneName` is. */
async function pickAndroidDate(options: DatePickerOptions): Promise<LocalTime | null> {
  const { value, minEpochDay, maxEpochDay } = options;
  const { timeZone, firstWeekdayIndex } = readDevicePreferences();

  function getNoon(epochDay: number): Date {
    const utcNoon = epochDay * DAY_MS + DAY_MS / 2;
    return new Date(utcNoon - getOffsetMs(utcNoon, timeZone));
  }

  const date = await openAndroidDialog({
    mode: 'date',
    value: getNoon(value.epochDay),
    minimumDate: minEpochDay === undefined ? undefined : getNoon(minEpochDay),
    maximumDate: maxEpochDay === undefined ? undefined : getNoon(maxEpochDay),
    timeZoneName: timeZone,
    firstDayOfWeek: DAY_NUMBERS[firstWeekdayIndex],
  });
  return date && toLocalTime(date.getTime(), timeZone);
}

async function pickAndroidTime(value: LocalTime): Promise<LocalTime | null> {
  const date = await openAndroidDialog({
    mode: 'time',
    value: toPickerDate(value),
    timeZoneName: PICKER_TIME_ZONE,
    is24Hour: readDevicePreferences().uses24HourClock,
  });
  return date && fromPickerDate(date);
}

/** Android has no combined picker, so the time dialog follows the date dialog. */
async function pickAndroidValue(options: DatePickerOptions): Promise<LocalTime | null> {
  const { mode, value } = options;
  const date = mode === 'time' ? value : await pickAndroidDate(options);
  if (!date) return null;
  const time = mode === 'date' ? value : await pickAndroidTime(value);
  return time && { epochDay: date.epochDay, minuteOfDay: time.minuteOfDay };
}

export function createNativeDatePicker(): DatePickerAdapter {
  return Platform.OS === 'android'
    ? { kind: 'dialog', pickValue: pickAndroidValue }
    : { kind: 'inline', View: IosPicker };
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
