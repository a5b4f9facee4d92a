import type { NotificationKind } from './schemas';
import { t } from '../../locales/translate';
import type { EventTiming } from '../events/schemas';
import { formatDay, formatTime, formatZoneLabel } from '../time/format';
import { toLocalTime } from '../time/local-time';

/** "Starts Sat 16 Jan at 9:30am." The date is absolute, since the text is read later. */
export function formatNotificationBody(
  kind: NotificationKind,
  { startAt, timeZone }: Pick<EventTiming, 'startAt' | 'timeZone'>,
  device: { timeZone: string; uses24HourClock: boolean }
): string {
  const time = formatTime(startAt, timeZone, device);
  const zoneLabel = formatZoneLabel(startAt, timeZone, device);
  const start = t('notifications.start', {
    day: formatDay(toLocalTime(startAt, timeZone).epochDay, 'EEE d MMM'),
    time: zoneLabel ? `${time} ${zoneLabel}` : time,
  });
  return t(`notifications.kinds.${kind}`, { start });
}
