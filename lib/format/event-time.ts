import type { EventTiming } from '@/domain/events/schemas';
import { hasEventEnded, isEventRunning } from '@/domain/events/time-filter';
import { formatDay, formatTime, formatZoneLabel } from '@/domain/time/format';
import { toLocalTime } from '@/domain/time/local-time';
import { t } from '@/locales/translate';

import { joinFacts } from './text';
import { type FormatContext, formatRelativeDay } from './time';

export interface TimeBadge {
  kind: 'now' | 'upcoming' | 'past';
  text: string;
}

/** "Now", "Today 6pm", "Sat" up to six days ahead, then "16 Jan", and "Past" after the end. */
export function getTimeBadge(event: EventTiming, context: FormatContext): TimeBadge {
  const { startAt, timeZone } = event;
  if (hasEventEnded(event, context.now)) return { kind: 'past', text: t('time.past') };
  if (isEventRunning(event, context.now)) return { kind: 'now', text: t('time.now') };

  const startDay = toLocalTime(startAt, timeZone).epochDay;
  const dayOffset = startDay - toLocalTime(context.now, timeZone).epochDay;
  const text =
    dayOffset === 0
      ? `${t('time.today')} ${formatTime(startAt, timeZone, context)}`
      : formatDay(startDay, dayOffset <= 6 ? 'EEE' : 'd MMM');
  return { kind: 'upcoming', text };
}

/** For a card: "Sat 9:30am", "Now · until 11am" or "Ended · Yesterday". */
export function formatEventStart(event: EventTiming, context: FormatContext): string {
  const { startAt, endAt, timeZone } = event;
  const day = formatRelativeDay(startAt, timeZone, context.now);
  if (hasEventEnded(event, context.now)) return joinFacts(t('time.ended'), day);

  const text = isEventRunning(event, context.now)
    ? joinFacts(t('time.now'), t('time.until', { time: formatTime(endAt, timeZone, context) }))
    : `${day} ${formatTime(startAt, timeZone, context)}`;
  const zoneLabel = formatZoneLabel(startAt, timeZone, context);
  return zoneLabel ? `${text} ${zoneLabel}` : text;
}

/** "Saturday 16 January". */
export function formatEventDate({ startAt, timeZone }: EventTiming): string {
  return formatDay(toLocalTime(startAt, timeZone).epochDay, 'EEEE d MMMM');
}

/** "9:30am to 11am", with the end's weekday and the zone where they are needed. */
export function formatEventTimeRange(event: EventTiming, context: FormatContext): string {
  const { startAt, endAt, timeZone } = event;
  const endDay = toLocalTime(endAt, timeZone).epochDay;
  const endTime = formatTime(endAt, timeZone, context);
  const isSameDay = endDay === toLocalTime(startAt, timeZone).epochDay;
  const range = t('time.range', {
    start: formatTime(startAt, timeZone, context),
    end: isSameDay ? endTime : `${formatDay(endDay, 'EEE')} ${endTime}`,
  });
  return joinFacts(range, formatZoneLabel(startAt, timeZone, context));
}
