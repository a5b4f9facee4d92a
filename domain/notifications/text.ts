import type { InboxEntry } from './schemas';
import { t } from '../../locales/translate';
import { formatDay, formatTime, formatZoneLabel } from '../time/format';
import { toLocalTime } from '../time/local-time';

type Subject = Pick<InboxEntry, 'kind' | 'eventStartAt' | 'previousStartAt' | 'timeZone'>;

/** "Starts Sat 16 Jan at 9:30am." The date is absolute, since the text is read later. */
export function formatNotificationBody(
  { kind, eventStartAt, previousStartAt, timeZone }: Subject,
  device: { timeZone: string; uses24HourClock: boolean }
): string {
  function formatStart(startAt: number): string {
    return t('notifications.start', {
      day: formatDay(toLocalTime(startAt, timeZone).epochDay, 'EEE d MMM'),
      time: formatTime(startAt, timeZone, device),
    });
  }

  const zoneLabel = formatZoneLabel(eventStartAt, timeZone, device);
  const start = zoneLabel ? `${formatStart(eventStartAt)} ${zoneLabel}` : formatStart(eventStartAt);
  return previousStartAt
    ? t('notifications.moved', { previousStart: formatStart(previousStartAt), start })
    : t(`notifications.kinds.${kind}`, { start });
}
