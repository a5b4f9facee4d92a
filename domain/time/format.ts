// Times in words, for screens and for pushes.
import { format } from 'date-fns/format';

import { getOffsetMs, toLocalDate, toLocalTime } from './local-time';
import { t } from '../../locales/translate';

interface ClockPreference {
  uses24HourClock: boolean;
}

/** "6pm", "9:30am" or "18:00". */
export function formatMinuteOfDay(
  minuteOfDay: number,
  { uses24HourClock }: ClockPreference
): string {
  const hour = Math.floor(minuteOfDay / 60) % 24;
  const minutes = String(minuteOfDay % 60).padStart(2, '0');
  if (uses24HourClock) return `${String(hour).padStart(2, '0')}:${minutes}`;
  const time = minutes === '00' ? `${hour % 12 || 12}` : `${hour % 12 || 12}:${minutes}`;
  return t(hour < 12 ? 'time.am' : 'time.pm', { time });
}

export function formatTime(instant: number, timeZone: string, clock: ClockPreference): string {
  return formatMinuteOfDay(toLocalTime(instant, timeZone).minuteOfDay, clock);
}

/** Formats a calendar day with a date-fns `pattern`, such as `EEE d MMM`. */
export function formatDay(epochDay: number, pattern: string): string {
  return format(new Date(`${toLocalDate(epochDay)}T12:00`), pattern);
}

/** "Brisbane time" when the venue's clock differs from the device's, otherwise null. */
export function formatZoneLabel(
  instant: number,
  timeZone: string,
  device: { timeZone: string }
): string | null {
  if (getOffsetMs(instant, timeZone) === getOffsetMs(instant, device.timeZone)) return null;
  const city = timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return t('time.zoneLabel', { city });
}
