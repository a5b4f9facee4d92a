import { compact, isEqual } from 'es-toolkit';
import { z } from 'zod';

import { isClosedRing, locateGeometry, type Position } from './geometry';
import { assertRowCount, type SourceRow } from './source-row';
import { toTags } from './tags';

export const overpassResponseSchema = z.object({
  elements: z.array(z.unknown()),
  remark: z.string().optional(),
});

const pointSchema = z
  .object({ lat: z.number(), lon: z.number() })
  .transform(({ lat, lon }): Position => [lon, lat]);
// A vertex outside the query's bounding box is null.
const lineSchema = z.array(pointSchema.nullable()).transform(points => compact(points));
const memberSchema = z.object({
  type: z.string(),
  ref: z.number(),
  role: z.string(),
  geometry: lineSchema.optional(),
});
const elementSchema = z.object({
  type: z.enum(['node', 'way', 'relation']),
  id: z.int().positive(),
  tags: z.record(z.string(), z.unknown()).optional(),
  lat: z.number().optional(),
  lon: z.number().optional(),
  center: pointSchema.optional(),
  geometry: lineSchema.optional(),
  nodes: z.array(z.number()).optional(),
  members: z.array(memberSchema).optional(),
});
type OsmElement = z.infer<typeof elementSchema>;
type ElementsById = Map<string, OsmElement>;

function getOsmId({ type, id }: OsmElement): string {
  return `${type}/${id}`;
}

/** The vertices of a node or a way, whether inline or given as references to other elements. */
function getVertices(element: OsmElement | undefined, elementsById: ElementsById): Position[] {
  if (!element) return [];
  const { lat, lon, geometry, nodes = [] } = element;
  if (lat !== undefined && lon !== undefined) return [[lon, lat]];
  return geometry ?? nodes.flatMap(id => getVertices(elementsById.get(`node/${id}`), elementsById));
}

/** A relation's ring can consist of several ways, in any order and direction. */
function joinLines(lines: Position[][]): Position[][] {
  const remainingLines = lines.filter(line => line.length > 0);
  const rings: Position[][] = [];
  for (let ring = remainingLines.pop(); ring; ring = remainingLines.pop()) {
    while (!isClosedRing(ring)) {
      const end: Position | undefined = ring.at(-1);
      const index = remainingLines.findIndex(
        line => isEqual(line[0], end) || isEqual(line.at(-1), end)
      );
      if (index === -1) break;
      const [line = []] = remainingLines.splice(index, 1);
      ring = ring.concat(isEqual(line[0], end) ? line : [...line].reverse());
    }
    rings.push(ring);
  }
  return rings;
}

/** Returns the element's coordinates in GeoJSON form. */
function getCoordinates(element: OsmElement, elementsById: ElementsById): unknown {
  const vertices = getVertices(element, elementsById);
  if (vertices.length > 0) return vertices;

  const getRings = (role: string): Position[][] =>
    joinLines(
      (element.members ?? [])
        .filter(member => member.type === 'way' && (member.role || 'outer') === role)
        .map(way => way.geometry ?? getVertices(elementsById.get(`way/${way.ref}`), elementsById))
    );
  const holes = getRings('inner');
  const polygons = getRings('outer').map(outline => [outline, ...holes]);
  return polygons.length > 0 ? polygons : element.center;
}

/** Reads the output of `out center`, `out geom`, or `out body` with the members appended. */
export function parseOverpass(response: z.infer<typeof overpassResponseSchema>): SourceRow[] {
  if (response.remark?.includes('error')) {
    throw new Error(`The Overpass response is incomplete: ${response.remark}`);
  }
  const elements = response.elements.map(element => elementSchema.safeParse(element).data);
  const elementsById = new Map(compact(elements).map(element => [getOsmId(element), element]));

  const rows = elements.flatMap((element, index): SourceRow[] => {
    const rowNumber = index + 1;
    if (!element) {
      const message = 'The item is not a valid node, way or relation';
      return [{ rowNumber, osmId: null, tags: {}, location: { reason: 'malformed_row', message } }];
    }
    // An element without tags only supplies the geometry of another.
    if (!element.tags) return [];
    const location = locateGeometry(getCoordinates(element, elementsById));
    return [{ rowNumber, osmId: getOsmId(element), tags: toTags(element.tags), location }];
  });
  assertRowCount(rows.length);
  return rows;
}
