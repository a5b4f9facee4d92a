import { memoize } from 'es-toolkit';
import Supercluster, { type PointFeature } from 'supercluster';

import { haveSameItems } from '../core/have-same-items';
import type { PetEvent } from '../events/schemas';
import { getRegionBounds, type Region } from '../geo/bounds';
import type { Coordinates } from '../geo/coordinates';
import type { PlaceSummary } from '../places/schemas';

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
  count: number;
  /** The soonest event among the items, or a place when there is none. */
  firstItem: MapItem;
  isCluster: boolean;
  getItems: () => MapItem[];
}

/** Holds across indexes, which a pan rebuilds when it loads further items. */
export function arePinsEqual(a: Pin, b: Pin): boolean {
  return a === b || (a.count === b.count && haveSameItems(a.getItems(), b.getItems()));
}

export const MAX_PIN_COUNT = 80;
const CLUSTER_RADIUS_PX = 48;
/** About 20 m. Zooming in cannot separate items that are closer than this. */
const SAME_SPOT_DEGREES = 0.0002;
/** Clusters are recomputed in half steps of zoom. */
const LEVELS_PER_ZOOM = 2;

interface Summary extends Coordinates {
  itemIndex: number;
  isCluster: boolean;
}

function mergeSummary(total: Summary, other: Summary): void {
  total.itemIndex = Math.min(total.itemIndex, other.itemIndex);
  total.isCluster ||=
    other.isCluster ||
    Math.abs(total.lat - other.lat) > SAME_SPOT_DEGREES ||
    Math.abs(total.lng - other.lng) > SAME_SPOT_DEGREES;
}

export interface PinIndex {
  /** The same pin is the same object after a pan, so its marker does not render again. */
  getPins: (region: Region, viewportWidth: number) => Pin[];
}

/** `items` lists events first, soonest first. Each zoom level is clustered when first shown. */
export function createPinIndex(items: MapItem[]): PinIndex {
  const points = items.map(({ lat, lng }, itemIndex): PointFeature<Summary> => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lng, lat] },
    properties: { lat, lng, itemIndex, isCluster: false },
  }));

  const getLevelIndex = memoize((level: number) => {
    // One level at zoom 0, with the radius scaled instead: `extent` is the world's width in pixels.
    const clusters = new Supercluster<Summary, Summary>({
      maxZoom: 0,
      radius: CLUSTER_RADIUS_PX,
      extent: 2 ** (level / LEVELS_PER_ZOOM),
      map: summary => ({ ...summary }),
      reduce: mergeSummary,
    }).load(points);
    return { clusters, pinsByItemIndex: new Map<number, Pin>() };
  });

  function getLevelPins(level: number, region: Region): Pin[] {
    const { clusters, pinsByItemIndex } = getLevelIndex(level);
    const { west, south, east, north } = getRegionBounds(region);

    return clusters
      .getClusters([west, south, east, north], 0)
      .flatMap(({ geometry, properties }) => {
        const { itemIndex, isCluster } = properties;
        const firstItem = items[itemIndex];
        if (!firstItem) return [];
        const group = 'cluster_id' in properties ? properties : null;
        const [lng = firstItem.lng, lat = firstItem.lat] = isCluster ? geometry.coordinates : [];
        const pin = pinsByItemIndex.get(itemIndex) ?? {
          key: getItemKey(firstItem),
          lat,
          lng,
          firstItem,
          isCluster,
          count: group?.point_count ?? 1,
          getItems: () => (group ? getGroupItems(clusters, group.cluster_id) : [firstItem]),
        };
        pinsByItemIndex.set(itemIndex, pin);
        return pin;
      });
  }

  function getGroupItems(clusters: Supercluster<Summary, Summary>, clusterId: number): MapItem[] {
    const itemIndexes = clusters
      .getLeaves(clusterId, Infinity)
      .map(leaf => leaf.properties.itemIndex);
    return itemIndexes.sort((a, b) => a - b).flatMap(itemIndex => items[itemIndex] ?? []);
  }

  return {
    getPins(region, viewportWidth) {
      const worldWidth = (viewportWidth * 360) / region.lngDelta;
      let level = Math.floor(Math.log2(worldWidth) * LEVELS_PER_ZOOM);
      let pins = getLevelPins(level, region);
      while (pins.length > MAX_PIN_COUNT) {
        level -= 1;
        pins = getLevelPins(level, region);
      }
      return pins.sort((a, b) => (a.key < b.key ? -1 : 1));
    },
  };
}
