import { getOpenStatus, type StatusChange } from '@/domain/places/opening-hours';
import type { PlaceSummary } from '@/domain/places/schemas';
import { formatMinuteOfDay, formatZoneLabel } from '@/domain/time/format';
import { WEEKDAYS } from '@/domain/time/local-time';
import { t } from '@/locales/translate';

import type { FormatContext } from './time';

const CLOSES_SOON_MINUTES = 60;

interface OpenStatusText {
  tone: 'positive' | 'caution' | 'negative' | 'secondary';
  /** "Open", "Closes soon", "Closed" or "Hours not listed". */
  label: string;
  /** Follows the label directly: " until 4pm" or " · Opens Mon 8am". */
  detail: string;
}

export function describeOpenStatus(
  place: Pick<PlaceSummary, 'hours' | 'timeZone'>,
  context: FormatContext
): OpenStatusText {
  function formatChange(change: StatusChange, hasWeekday: boolean): string {
    const weekday = WEEKDAYS[change.weekdayIndex];
    return [
      hasWeekday && weekday && t(`weekdaysShort.${weekday}`),
      formatMinuteOfDay(change.minuteOfDay, context),
      formatZoneLabel(context.now, place.timeZone, context),
    ]
      .filter(Boolean)
      .join(' ');
  }

  const { state, nextChange } = getOpenStatus(place, context.now);
  if (state === 'unknown') return { tone: 'secondary', label: t('hours.unknown'), detail: '' };
  if (state === 'closed') {
    const time = nextChange && formatChange(nextChange, nextChange.dayOffset > 0);
    const detail = time ? ` · ${t('hours.opens', { time })}` : '';
    return { tone: 'negative', label: t('hours.closed'), detail };
  }
  if (!nextChange) {
    return { tone: 'positive', label: t('hours.open'), detail: ` ${t('hours.allDay')}` };
  }
  const time = formatChange(nextChange, nextChange.minutesUntil > 24 * 60);
  return nextChange.minutesUntil <= CLOSES_SOON_MINUTES
    ? { tone: 'caution', label: t('hours.closesSoon'), detail: ` · ${time}` }
    : { tone: 'positive', label: t('hours.open'), detail: ` ${t('time.until', { time })}` };
}
