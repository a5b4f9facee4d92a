import type { EventType, PetEvent } from '../events/schemas';
import type { TimeFilter } from '../events/time-filter';
import { type Bounds, isInBounds } from '../geo/bounds';

/** What one events query of the map asks for. */
export interface EventArea {
  bounds: Bounds;
  time: TimeFilter | null;
  eventType: EventType | null;
}

/** Whether the complete result for `outer` holds every event of `inner`. */
export function coversArea(outer: EventArea, inner: EventArea): boolean {
  return (
    (outer.time === null || outer.time === inner.time) &&
    (outer.eventType === null || outer.eventType === inner.eventType) &&
    outer.bounds.south <= inner.bounds.south &&
    outer.bounds.north >= inner.bounds.north &&
    outer.bounds.west <= inner.bounds.west &&
    outer.bounds.east >= inner.bounds.east
  );
}

function isListedEvent(event: PetEvent | null): event is PetEvent {
  return event?.status === 'live' && !event.isHidden;
}

/** The events of `area` with the current version of one of them; null is an unreadable event. */
export function replaceAreaEvent(
  area: EventArea,
  events: PetEvent[],
  eventId: string,
  event: PetEvent | null
): PetEvent[] {
  const otherEvents = events.filter(({ id }) => id !== eventId);
  return isListedEvent(event) && isInBounds(event, area.bounds)
    ? [...otherEvents, event]
    : otherEvents;
}
