import type { EventContent } from '@/domain/events/schemas';
import { formatDay } from '@/domain/time/format';
import { toLocalTime } from '@/domain/time/local-time';
import { formatEventTimeRange } from '@/lib/format/event-time';
import type { FormatContext } from '@/lib/format/time';
import { t } from '@/locales/translate';

export function formatSchedule(event: EventContent, context: FormatContext): string {
  const date = formatDay(toLocalTime(event.startAt, event.timeZone).epochDay, 'EEE d MMM');
  return t('dateTimeField.dateAndTime', { date, time: formatEventTimeRange(event, context) });
}

export function formatVenue({ placeName, city }: EventContent): string {
  return [placeName, city].filter(Boolean).join(', ') || t('hostForm.droppedPin');
}
