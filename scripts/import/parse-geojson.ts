import { z } from 'zod';

import { locateGeometry } from './geometry';
import { findOsmId } from './osm-id';
import { assertRowCount, type SourceRow } from './source-row';
import { toTags } from './tags';

const WGS84_NAME_PATTERN = /(CRS:?84|\b4326)$/i;
const HSTORE_PAIR_PATTERN = /"((?:[^"\\]|\\.)*)"=>"((?:[^"\\]|\\.)*)"/g;

export const featureCollectionSchema = z.object({
  features: z.array(z.unknown()),
  crs: z.object({ properties: z.object({ name: z.string().optional() }) }).nullish(),
});

const propertiesSchema = z.record(z.string(), z.unknown());

const featureSchema = z.object({
  id: z.union([z.string(), z.number()]).nullish(),
  properties: propertiesSchema.nullish(),
  geometry: z.object({ type: z.string(), coordinates: z.unknown().optional() }).nullish(),
});

/** Reads `"key"=>"value",…`, in which ogr2ogr stores the tags that have no property. */
function parseHstore(text: string): Record<string, string> {
  const pairs = [...text.matchAll(HSTORE_PAIR_PATTERN)];
  return Object.fromEntries(
    pairs.map(([, key = '', value = '']) => [key, value.replace(/\\(.)/g, '$1')])
  );
}

function getNestedTags(value: unknown): Record<string, unknown> {
  if (typeof value === 'string') return parseHstore(value);
  return propertiesSchema.safeParse(value).data ?? {};
}

function parseFeature(value: unknown, rowNumber: number): SourceRow {
  const { data: feature } = featureSchema.safeParse(value);
  if (!feature) {
    const message = 'The item is not a GeoJSON feature';
    return { rowNumber, osmId: null, tags: {}, location: { reason: 'malformed_row', message } };
  }
  const { id, properties, geometry } = feature;
  const { other_tags: otherTags, tags: nestedTags, ...ownTags } = properties ?? {};
  const tags = toTags({
    ...getNestedTags(otherTags ?? nestedTags),
    ...ownTags,
    id: id ?? ownTags.id,
  });
  return {
    rowNumber,
    osmId: findOsmId(tags, geometry?.type ?? ''),
    tags,
    location: locateGeometry(geometry?.coordinates),
  };
}

/** Reads the Overpass Turbo, ogr2ogr and All the Places layouts, and plain properties. */
export function parseGeoJson(collection: z.infer<typeof featureCollectionSchema>): SourceRow[] {
  const crsName = collection.crs?.properties.name;
  if (crsName && !WGS84_NAME_PATTERN.test(crsName)) {
    throw new Error(`The coordinate system is ${crsName}; export the file as WGS 84 (EPSG:4326)`);
  }
  assertRowCount(collection.features.length);
  return collection.features.map((feature, index) => parseFeature(feature, index + 1));
}
