import { sortBy, uniqBy } from 'es-toolkit';
import type { Firestore, Query } from 'firebase-admin/firestore';

import type { PetEvent } from '@/domain/events/schemas';
import { type Bounds, getBoundsAround, splitAtAntimeridian } from '@/domain/geo/bounds';
import { getCoveringCellIds } from '@/domain/geo/cells';
import { getDistanceM } from '@/domain/geo/coordinates';
import { getTimeZoneAt } from '@/domain/geo/time-zone';
import { type GuideSearch, MAX_RESULT_COUNT } from '@/domain/guide/schemas';
import { getWindowStartRange, matchesTimeWindow } from '@/domain/guide/time-window';
import { excludeHiddenUsers } from '@/domain/safety/block-filter';

import type { SearchResult } from './search-result';
import type { CallContext } from '../core/callable';
import { getEvents } from '../core/collections';
import { iteratePages } from '../core/paging';

const PAGE_SIZE = 20;

function createEventQuery(
  db: Firestore,
  search: GuideSearch,
  bounds: Bounds,
  now: number
): Query<PetEvent> {
  const { minStartAt, maxStartAt } = getWindowStartRange(
    search.timeWindow,
    getTimeZoneAt(search.center),
    now
  );
  const liveEvents = getEvents(db).where('status', '==', 'live').where('isHidden', '==', false);
  return (search.eventType ? liveEvents.where('type', '==', search.eventType) : liveEvents)
    .where('cellIds', 'array-contains-any', getCoveringCellIds(bounds))
    .where('startAt', '>=', minStartAt)
    .where('startAt', '<=', maxStartAt)
    .where('lat', '>=', bounds.south)
    .where('lat', '<=', bounds.north)
    .where('lng', '>=', bounds.west)
    .where('lng', '<=', bounds.east)
    .orderBy('startAt');
}

/** Reads pages, soonest first, until it has enough matches or there are no more. */
export async function findEvents(
  { db, now, caller }: CallContext,
  search: GuideSearch
): Promise<SearchResult> {
  function selectMatches(events: PetEvent[]): PetEvent[] {
    const matches = excludeHiddenUsers(events, caller.hiddenUserIds, event => event.hostId).filter(
      event =>
        getDistanceM(search.center, event) <= search.radiusM &&
        matchesTimeWindow(event, search.timeWindow, now)
    );
    return uniqBy(sortBy(matches, ['startAt']), event => event.seriesId ?? event.id);
  }

  const candidates: PetEvent[] = [];
  let isExhaustive = true;
  for (const bounds of splitAtAntimeridian(getBoundsAround(search.center, search.radiusM))) {
    for await (const page of iteratePages(createEventQuery(db, search, bounds, now), PAGE_SIZE)) {
      candidates.push(...page.map(doc => doc.data()));
      if (page.length === PAGE_SIZE && selectMatches(candidates).length >= MAX_RESULT_COUNT) {
        isExhaustive = false;
        break;
      }
    }
  }
  const ids = selectMatches(candidates).map(event => event.id);
  return { search, ids, outcome: { matchCount: ids.length, isExhaustive, isFirstOpen: false } };
}
