import type { MapFilters } from '@/domain/map/filters';

import { t } from '../i18n';

export function formatMapTitle({ time, eventType, category }: MapFilters): string {
  if (category) return t(`categoryGroups.${category}`);
  if (time) return t(`map.titles.${time}`);
  return eventType ? t(`eventTypeGroups.${eventType}`) : t('map.titles.all');
}

/** "3 events and 12 places in this area"; null with neither. */
export function formatMapCounts(eventCount: number, placeCount: number): string | null {
  const events = t('map.eventCount', { count: eventCount });
  const places = t('map.placeCount', { count: placeCount });
  if (eventCount > 0 && placeCount > 0)
    return t('map.inArea', { counts: t('map.both', { events, places }) });
  if (eventCount === 0 && placeCount === 0) return null;
  return t('map.inArea', { counts: eventCount > 0 ? events : places });
}
