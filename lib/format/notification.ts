import type { EventTiming } from '@/domain/events/schemas';
import type { NotificationKind } from '@/domain/notifications/schemas';
import { formatDay, formatTime, formatZoneLabel } from '@/domain/time/format';
import { toLocalTime } from '@/domain/time/local-time';
import { t } from '@/locales/translate';

import type { FormatContext } from './time';

/** "Starts Sat 16 Jan at 9:30am." The date is absolute, since the text is read later. */
export function formatNotificationBody(
  kind: NotificationKind,
  { startAt, timeZone }: Pick<EventTiming, 'startAt' | 'timeZone'>,
  context: FormatContext
): string {
  const time = formatTime(startAt, timeZone, context);
  const zoneLabel = formatZoneLabel(startAt, timeZone, context);
  const start = t('notifications.start', {
    day: formatDay(toLocalTime(startAt, timeZone).epochDay, 'EEE d MMM'),
    time: zoneLabel ? `${time} ${zoneLabel}` : time,
  });
  return t(`notifications.kinds.${kind}`, { start });
}
