import { DAYS_PER_WEEK } from '@/domain/time/durations';
import { formatDay, formatTime } from '@/domain/time/format';
import { toEpochDay, toLocalTime } from '@/domain/time/local-time';
import { getUnitLengthM } from '@/domain/walks/form';
import type { WalkChange } from '@/domain/walks/queue';
import type { Walk } from '@/domain/walks/schemas';
import { t } from '@/locales/translate';

import { type FormatContext, formatDuration } from './time';

/** Below this distance a pace is mostly measurement error. */
const MIN_PACE_DISTANCE_M = 50;
const MAX_PACE_SEC = 100 * 60;
const MAX_DAYS_WITHOUT_YEAR = 180;

export function getUnitName({ usesMiles }: FormatContext): 'miles' | 'kilometers' {
  return usesMiles ? 'miles' : 'kilometers';
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function formatMinutesAndSeconds(totalSec: number): string {
  return `${Math.floor(totalSec / 60)}:${padTwoDigits(totalSec % 60)}`;
}

/** "7:05" or "1:07:05". */
export function formatStopwatch(totalSec: number): string {
  const hours = Math.floor(totalSec / 3600);
  const rest = formatMinutesAndSeconds(totalSec % 3600);
  return hours > 0 ? `${hours}:${rest.padStart(5, '0')}` : rest;
}

/** "40 s" or "32 min". */
export function formatWalkDuration(durationSec: number): string {
  return durationSec < 60
    ? t('walks.seconds', { seconds: durationSec })
    : formatDuration(durationSec);
}

/** In kilometres or miles. */
export function toDeviceUnit(distanceM: number, { usesMiles }: FormatContext): number {
  return distanceM / getUnitLengthM(usesMiles);
}

/** "0.8 km" or "12.4 mi": walks keep one unit, so that their figures can be compared. */
export function formatWalkDistance(distanceM: number, context: FormatContext): string {
  return t(`units.${getUnitName(context)}`, { value: toDeviceUnit(distanceM, context).toFixed(1) });
}

/** Minutes and seconds per kilometre or mile. */
export function formatPace(durationSec: number, distanceM: number, context: FormatContext): string {
  const paceSec = Math.round(durationSec / toDeviceUnit(distanceM, context));
  const isMeaningful = distanceM >= MIN_PACE_DISTANCE_M && paceSec < MAX_PACE_SEC;
  return isMeaningful ? formatMinutesAndSeconds(paceSec) : t('walks.noFigure');
}

function formatPastDay(epochDay: number, todayEpochDay: number): string {
  const dayCount = todayEpochDay - epochDay;
  if (dayCount === 0) return t('time.today');
  if (dayCount === 1) return t('time.yesterday');
  if (dayCount > 0 && dayCount < DAYS_PER_WEEK) return formatDay(epochDay, 'EEEE');
  return formatDay(epochDay, dayCount <= MAX_DAYS_WITHOUT_YEAR ? 'EEE d MMM' : 'd MMM yyyy');
}

/** "Today, 7:40am". The time is left out where the device's zone would put it on another day. */
export function formatWalkStart({ localDate, startedAt }: Walk, context: FormatContext): string {
  const { now, timeZone } = context;
  const epochDay = toEpochDay(localDate);
  const day = formatPastDay(epochDay, toLocalTime(now, timeZone).epochDay);
  if (toLocalTime(startedAt, timeZone).epochDay !== epochDay) return day;
  return t('walks.dayAndTime', { day, time: formatTime(startedAt, timeZone, context) });
}

export function formatWalkTitle({ startedAt }: Walk, { timeZone }: FormatContext): string {
  const hour = toLocalTime(startedAt, timeZone).minuteOfDay / 60;
  if (hour < 4 || hour >= 22) return t('walkDetail.partOfDay.night');
  if (hour < 12) return t('walkDetail.partOfDay.morning');
  return t(hour < 17 ? 'walkDetail.partOfDay.afternoon' : 'walkDetail.partOfDay.evening');
}

export function formatWeekTitle(firstEpochDay: number, currentWeekStart: number): string {
  if (firstEpochDay === currentWeekStart) return t('walks.thisWeek');
  if (firstEpochDay === currentWeekStart - DAYS_PER_WEEK) return t('walks.lastWeek');
  return t('walks.weekOf', { date: formatDay(firstEpochDay, 'd MMM') });
}

export function formatSyncStatus({ isDeleted, refusalReason }: WalkChange): string {
  if (!refusalReason) return t('walks.waiting');
  const reason = t(`errors.${refusalReason}`);
  return t(isDeleted ? 'walks.refusedDeletion' : 'walks.refused', { reason });
}
