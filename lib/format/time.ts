import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { MINUTE_MS } from '@/domain/time/durations';
import { formatDay } from '@/domain/time/format';
import { toLocalTime } from '@/domain/time/local-time';
import { t } from '@/locales/translate';

import type { DevicePreferences } from '../device-preferences';

/** What formatting depends on. Components get it from `useFormatContext`. */
export interface FormatContext extends DevicePreferences {
  now: number;
}

/** "2 Jan", "Yesterday", "Today", "Tomorrow", "Sat" up to six days ahead, then "Sat 16 Jan". */
export function formatRelativeDay(instant: number, timeZone: string, now: number): string {
  const { epochDay } = toLocalTime(instant, timeZone);
  const dayOffset = epochDay - toLocalTime(now, timeZone).epochDay;
  if (dayOffset === 0) return t('time.today');
  if (dayOffset === 1) return t('time.tomorrow');
  if (dayOffset === -1) return t('time.yesterday');
  if (dayOffset < 0) return formatDay(epochDay, 'd MMM');
  return formatDay(epochDay, dayOffset <= 6 ? 'EEE' : 'EEE d MMM');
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
