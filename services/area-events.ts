import {
  collection,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  type Query,
  type QueryDocumentSnapshot,
  startAfter,
  where,
} from 'firebase/firestore';

import { eventSchema, type PetEvent } from '@/domain/events/schemas';
import { getStartRange } from '@/domain/events/time-filter';
import { splitAtAntimeridian } from '@/domain/geo/bounds';
import { getCoveringCellIds } from '@/domain/geo/cells';
import { countTiles } from '@/domain/geo/tiles';
import type { EventArea } from '@/domain/map/event-area';
import { MAX_VISIBLE_TILE_COUNT } from '@/domain/map/viewport';
import { HOUR_MS } from '@/domain/time/durations';

import type { FirebaseClients } from './firebase';
import { parseDocuments } from './parse';
import { awaitRequest } from './request';

const PAGE_SIZE = 250;
/** A view of one city loads up to 2,000 events; a wider view loads only the soonest page. */
const MAX_CITY_PAGE_COUNT = 8;
/** The result also holds events that come to match while it is cached. */
const LOOKAHEAD_MS = HOUR_MS;

export interface AreaEvents {
  events: PetEvent[];
  /** False when later events were left out. */
  isComplete: boolean;
}

async function fetchPages(eventQuery: Query, maxPageCount: number): Promise<AreaEvents> {
  const snapshots: QueryDocumentSnapshot[] = [];
  let isComplete = false;
  for (let pageIndex = 0; pageIndex < maxPageCount && !isComplete; pageIndex += 1) {
    const cursor = pageIndex === 0 ? [] : [startAfter(snapshots.at(-1))];
    const request = getDocsFromServer(query(eventQuery, ...cursor, limit(PAGE_SIZE)));
    const { docs } = await awaitRequest(request, `page ${pageIndex} of the events in an area`);
    snapshots.push(...docs);
    isComplete = docs.length < PAGE_SIZE;
  }
  return { events: parseDocuments(snapshots, eventSchema), isComplete };
}

export async function fetchAreaEvents(
  { db }: FirebaseClients,
  area: EventArea,
  now: number
): Promise<AreaEvents> {
  const { minStartAt, maxStartAt } = getStartRange(area.time, now);
  // Snapping adds up to one row and one column to the tiles in view.
  const maxPageCount =
    countTiles(area.bounds) <= 1.25 * MAX_VISIBLE_TILE_COUNT ? MAX_CITY_PAGE_COUNT : 1;

  const results = await Promise.all(
    splitAtAntimeridian(area.bounds).map(bounds => {
      const eventQuery = query(
        collection(db, 'events'),
        where('status', '==', 'live'),
        where('isHidden', '==', false),
        ...(area.eventType ? [where('type', '==', area.eventType)] : []),
        where('cellIds', 'array-contains-any', getCoveringCellIds(bounds)),
        where('startAt', '>=', minStartAt),
        where('startAt', '<=', maxStartAt + LOOKAHEAD_MS),
        where('lat', '>=', bounds.south),
        where('lat', '<=', bounds.north),
        where('lng', '>=', bounds.west),
        where('lng', '<=', bounds.east),
        orderBy('startAt')
      );
      return fetchPages(eventQuery, maxPageCount);
    })
  );
  return {
    events: results.flatMap(result => result.events),
    isComplete: results.every(result => result.isComplete),
  };
}
