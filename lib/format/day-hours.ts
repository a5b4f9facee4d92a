import { ALL_DAY_HOURS } from '@/domain/places/day-hours';
import { type HoursInterval, parseDayHours } from '@/domain/places/opening-hours';
import { formatMinuteOfDay } from '@/domain/time/format';
import { WEEKDAYS } from '@/domain/time/local-time';
import { t } from '@/locales/translate';

import type { FormatContext } from './time';

export function formatWeekday(weekdayIndex: number, form: 'weekdays' | 'weekdaysShort'): string {
  return t(`${form}.${WEEKDAYS[weekdayIndex] ?? 'monday'}`);
}

export function formatInterval({ start, end }: HoursInterval, context: FormatContext): string {
  return t('placeDetail.hoursInterval', {
    start: formatMinuteOfDay(start, context),
    end: formatMinuteOfDay(end, context),
  });
}

/** "Closed", "Open 24 hours", or one line for each interval. */
export function formatDayHours(dayHours: string, context: FormatContext): string {
  if (dayHours === ALL_DAY_HOURS) return t('placeDetail.openAllDay');
  const intervals = parseDayHours(dayHours);
  if (!intervals) return t('hours.unknown');
  if (intervals.length === 0) return t('hours.closed');
  return intervals.map(interval => formatInterval(interval, context)).join('\n');
}
