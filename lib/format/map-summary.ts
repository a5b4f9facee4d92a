import type { MapFilters } from '@/domain/map/filters';
import { t } from '@/locales/translate';

export function formatMapTitle({ time, eventType, category }: MapFilters): string {
  if (category) return t(`categoryGroups.${category}`);
  if (time) return t(`map.titles.${time}`);
  return eventType ? t(`eventTypeGroups.${eventType}`) : t('map.titles.all');
}

/** "3 events and 12 places"; null with neither. */
export function formatMapCounts(eventCount: number, placeCount: number): string | null {
  const events = eventCount > 0 ? t('map.eventCount', { count: eventCount }) : null;
  const places = placeCount > 0 ? t('map.placeCount', { count: placeCount }) : null;
  return events && places ? t('map.both', { events, places }) : (events ?? places);
}
