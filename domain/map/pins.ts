import { type Cluster, clusterPoints } from './clusters';
import { haveSameItems } from '../core/have-same-items';
import type { PetEvent } from '../events/schemas';
import { type Bounds, getRegionBounds, type Region } from '../geo/bounds';
import { type Coordinates, RADIANS_PER_DEGREE, wrapLongitude } from '../geo/coordinates';
import type { PlaceCategory, PlaceSummary } from '../places/schemas';

export type MapItem = PetEvent | PlaceSummary;

export function isEvent(item: MapItem): item is PetEvent {
  return 'startAt' in item;
}

export function getItemKey(item: MapItem): string {
  return `${isEvent(item) ? 'event' : 'place'}:${item.id}`;
}

/** One marker: a single item, several items at one spot, or a cluster that zooming separates. */
export interface Pin extends Coordinates {
  key: string;
  items: MapItem[];
  /** The soonest event among the items, or a place when there is none. */
  firstItem: MapItem;
  isCluster: boolean;
}

export function arePinsEqual(a: Pin, b: Pin): boolean {
  return a.lat === b.lat && a.lng === b.lng && haveSameItems(a.items, b.items);
}

/** The category that all items of `pin` have, or null. */
export function getSharedCategory({ firstItem, items }: Pin): PlaceCategory | null {
  if (isEvent(firstItem)) return null;
  const { category } = firstItem;
  return items.every(item => !isEvent(item) && item.category === category) ? category : null;
}

export const MAX_PIN_COUNT = 80;
const MAX_EVENT_PIN_COUNT = 40;
/** Above this many loaded places they form larger clusters, which leaves room for the events. */
const DENSE_PLACE_COUNT = 500;
const EVENT_PIN_CLEARANCE_PX = 38;
/** About 20 m. Zooming in cannot separate items that are closer than this. */
const SAME_SPOT_DEGREES = 0.0002;
/** Clusters change in half steps of zoom. */
const LEVELS_PER_ZOOM = 2;

function getWorldWidthPx(level: number): number {
  return 2 ** (level / LEVELS_PER_ZOOM);
}

function isSameSpot(a: Coordinates, b: Coordinates): boolean {
  return (
    Math.abs(a.lat - b.lat) <= SAME_SPOT_DEGREES && Math.abs(a.lng - b.lng) <= SAME_SPOT_DEGREES
  );
}

function createPin({ points: items, ...center }: Cluster<MapItem>): Pin {
  const [firstItem] = items;
  if (!firstItem) throw new RangeError(`The cluster at ${center.lat}, ${center.lng} has no points`);
  const isCluster = !items.every(item => isSameSpot(item, firstItem));
  const { lat, lng } = isCluster ? center : firstItem;
  return { key: getItemKey(firstItem), lat, lng, items, firstItem, isCluster };
}

/** Clusters at `level`, or at the next lower one that gives at most `maxCount` pins. */
function clusterItems(items: MapItem[], bounds: Bounds, level: number, maxCount: number): Pin[] {
  const clusters = clusterPoints(items, bounds, getWorldWidthPx(level));
  return clusters.length <= maxCount
    ? clusters.map(createPin)
    : clusterItems(items, bounds, level - 1, maxCount);
}

/** An event's pin would cover that of its venue at any zoom, so it takes in the venue. */
function mergeVenues(eventPins: Pin[], placePins: Pin[]): Pin[] {
  const pins = [...eventPins];
  for (const placePin of placePins) {
    const eventPin = placePin.isCluster
      ? undefined
      : eventPins.find(pin => !pin.isCluster && isSameSpot(pin, placePin));
    if (eventPin) eventPin.items = [...eventPin.items, ...placePin.items];
    else pins.push(placePin);
  }
  return pins;
}

/** A cluster has no true position, so one that an event's pin would cover moves clear of it. */
function avoidEventPins(placePin: Pin, eventPins: Pin[], worldWidthPx: number): Pin {
  if (!placePin.isCluster) return placePin;
  const lngClearance = (360 * EVENT_PIN_CLEARANCE_PX) / worldWidthPx;
  const latClearance = lngClearance * Math.cos(placePin.lat * RADIANS_PER_DEGREE);
  const coveringPin = eventPins.find(
    ({ lat, lng }) =>
      Math.abs(lat - placePin.lat) < latClearance && Math.abs(lng - placePin.lng) < lngClearance
  );
  if (!coveringPin) return placePin;
  const lngOffset = placePin.lng < coveringPin.lng ? -lngClearance : lngClearance;
  return { ...placePin, lng: wrapLongitude(coveringPin.lng + lngOffset) };
}

/**
 * Events cluster apart from places, so that a city's parks do not absorb them. `events` is sorted
 * soonest first. The result is sorted by key, so a pan reorders no marker.
 */
export function getPins(
  { events, places }: { events: PetEvent[]; places: PlaceSummary[] },
  region: Region,
  viewportWidthPx: number
): Pin[] {
  const bounds = getRegionBounds(region);
  const worldWidthPx = (viewportWidthPx * 360) / region.lngDelta;
  const level = Math.floor(Math.log2(worldWidthPx) * LEVELS_PER_ZOOM);
  const placeLevel = places.length > DENSE_PLACE_COUNT ? level - 1 : level;

  const eventPins = clusterItems(events, bounds, level, MAX_EVENT_PIN_COUNT);
  const placePins = clusterItems(places, bounds, placeLevel, MAX_PIN_COUNT - eventPins.length).map(
    pin => avoidEventPins(pin, eventPins, getWorldWidthPx(level))
  );
  return mergeVenues(eventPins, placePins).sort((a, b) => (a.key < b.key ? -1 : 1));
}
