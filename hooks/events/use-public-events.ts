import { uniqBy } from 'es-toolkit';

import type { PetEvent } from '@/domain/events/schemas';
import { hasEventEnded } from '@/domain/events/time-filter';
import {
  type EventGroupField,
  getPastHostEventsSource,
  getUpcomingEventsSource,
} from '@/services/events';

import { useFirebase } from '../core/use-dependencies';
import { useNow } from '../core/use-format-context';
import { type List, useList } from '../core/use-list';
import { useUnblockedItems } from '../members/use-hidden-users';

export function useUpcomingEvents(field: EventGroupField, id: string): List<PetEvent> {
  const now = useNow();
  const list = useList(getUpcomingEventsSource(useFirebase(), { field, id }, now));
  const items = useUnblockedItems(list.items, 'hostId');
  return { ...list, items: items.filter(event => !hasEventEnded(event, now)) };
}

/** Lists a series once, by its next date. */
export function useNextEvents(field: 'hostId' | 'placeId', id: string): List<PetEvent> {
  const list = useUpcomingEvents(field, id);
  return { ...list, items: uniqBy(list.items, event => event.seriesId ?? event.id) };
}

export function usePastHostEvents(hostId: string): List<PetEvent> {
  const list = useList(getPastHostEventsSource(useFirebase(), hostId, useNow()));
  return { ...list, items: useUnblockedItems(list.items, 'hostId') };
}
