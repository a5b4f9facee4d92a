import Supercluster from 'supercluster';

import { type Bounds, splitAtAntimeridian } from '../geo/bounds';
import { type Coordinates, RADIANS_PER_DEGREE } from '../geo/coordinates';

const CLUSTER_RADIUS_PX = 48;
/** Points this far outside the view take part too, so that a pan does not regroup those inside. */
const MARGIN_PX = 3 * CLUSTER_RADIUS_PX;
const BIN_WIDTH_PX = 40;
/** Makes a bin square at latitude 45°. Projecting each point instead would double the time. */
const BIN_ASPECT_RATIO = Math.SQRT2;

/** The points of one grid cell. The first one stands for its position. */
type Bin<Point> = [Point, ...Point[]];

export interface Cluster<Point> extends Coordinates {
  /** Starts with the point that comes first in the input. */
  points: Point[];
}

interface BinGroup {
  binIndexes: number[];
}

function addMargin({ south, north, west, east }: Bounds, worldWidthPx: number): Bounds {
  const lngMargin = (360 * MARGIN_PX) / worldWidthPx;
  const latMargin = lngMargin * Math.cos(((south + north) / 2) * RADIANS_PER_DEGREE);
  return {
    south: south - latMargin,
    north: north + latMargin,
    west: west - lngMargin,
    east: east + lngMargin,
  };
}

/** Groups the points in `bounds` on a grid that is fixed to the world. Keeps the input's order. */
function binPoints<Point extends Coordinates>(
  points: Point[],
  { south, north, west, east }: Bounds,
  worldWidthPx: number
): Bin<Point>[] {
  const { floor } = Math;
  const columnsPerDegree = worldWidthPx / BIN_WIDTH_PX / 360;
  const rowsPerDegree = columnsPerDegree * BIN_ASPECT_RATIO;
  const columnCount = floor(east * columnsPerDegree) - floor(west * columnsPerDegree) + 1;
  const bins = new Map<number, Bin<Point>>();
  for (const point of points) {
    const { lat, lng } = point;
    if (lat < south || lat > north || lng < west || lng > east) continue;
    const key = floor(lat * rowsPerDegree) * columnCount + floor(lng * columnsPerDegree);
    const bin = bins.get(key);
    if (bin) bin.push(point);
    else bins.set(key, [point]);
  }
  return [...bins.values()];
}

/**
 * The clusters whose centres lie in `bounds`, on a map that is `worldWidthPx` wide. Binning first
 * gives Supercluster a few hundred inputs, however many points there are.
 */
export function clusterPoints<Point extends Coordinates>(
  points: Point[],
  bounds: Bounds,
  worldWidthPx: number
): Cluster<Point>[] {
  const bins = splitAtAntimeridian(addMargin(bounds, worldWidthPx)).flatMap(part =>
    binPoints(points, part, worldWidthPx)
  );
  // One level at zoom 0, with the radius scaled through `extent` instead.
  const index = new Supercluster<BinGroup, BinGroup>({
    maxZoom: 0,
    radius: CLUSTER_RADIUS_PX,
    extent: worldWidthPx,
    reduce: (cluster, bin) => {
      cluster.binIndexes = cluster.binIndexes.concat(bin.binIndexes);
    },
  }).load(
    bins.map(([{ lat, lng }], binIndex) => ({
      type: 'Feature',
      properties: { binIndexes: [binIndex] },
      geometry: { type: 'Point', coordinates: [lng, lat] },
    }))
  );

  const { west, south, east, north } = bounds;
  return index.getClusters([west, south, east, north], 0).map(({ geometry, properties }) => {
    const [lng = 0, lat = 0] = geometry.coordinates;
    // Supercluster's order of the members differs from one view to the next.
    const members = properties.binIndexes
      .sort((a, b) => a - b)
      .map(binIndex => bins[binIndex] ?? []);
    return { lat, lng, points: new Array<Point>().concat(...members) };
  });
}
