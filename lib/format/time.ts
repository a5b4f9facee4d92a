import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { MINUTE_MS } from '@/domain/time/durations';
import { getOffsetMs, toLocalDate, toLocalTime } from '@/domain/time/local-time';
import { t } from '@/locales/translate';

import type { DevicePreferences } from '../device-preferences';

/** What formatting depends on. Components get it from `useFormatContext`. */
export interface FormatContext extends DevicePreferences {
  now: number;
}

type ClockPreference = Pick<DevicePreferences, 'uses24HourClock'>;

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

/** "Today", "Tomorrow", "Yesterday", "Sat" up to six days ahead, otherwise "16 Jan". */
export function formatRelativeDay(instant: number, timeZone: string, now: number): string {
  const { epochDay } = toLocalTime(instant, timeZone);
  const dayOffset = epochDay - toLocalTime(now, timeZone).epochDay;
  if (dayOffset === 0) return t('time.today');
  if (dayOffset === 1) return t('time.tomorrow');
  if (dayOffset === -1) return t('time.yesterday');
  return formatDay(epochDay, dayOffset > 0 && dayOffset <= 6 ? 'EEE' : 'd MMM');
}

/** "Brisbane time" when the venue's clock differs from the device's, otherwise null. */
export function formatZoneLabel(
  instant: number,
  timeZone: string,
  context: FormatContext
): string | null {
  if (getOffsetMs(instant, timeZone) === getOffsetMs(instant, context.timeZone)) return null;
  const city = timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return t('time.zoneLabel', { city });
}

/** "Just now" or "2 days ago". */
export function formatTimeAgo(instant: number, now: number): string {
  if (now - instant < MINUTE_MS) return t('time.justNow');
  return formatDistanceStrict(instant, now, { addSuffix: true, roundingMethod: 'floor' });
}

/** "32 min" or "3 h 10 min". */
export function formatDuration(durationSec: number): string {
  const totalMinutes = Math.floor(durationSec / 60);
  const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  if (hours === 0) return t('time.minutes', { minutes });
  return minutes === 0 ? t('time.hours', { hours }) : t('time.hoursMinutes', { hours, minutes });
}
