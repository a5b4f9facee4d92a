import type { Tags } from './source-row';

const OSM_ID_PATTERN = /^(node|way|relation)\/\d{1,19}$/;

/** ogr2ogr omits the object type, which follows from the geometry of the layer. */
const OGR_OBJECT_TYPES: Partial<Record<string, string>> = { Point: 'node', LineString: 'way' };

export function isOsmId(id: string): boolean {
  return OSM_ID_PATTERN.test(id);
}

/** Finds the OpenStreetMap id in any of the forms that exporters write. */
export function findOsmId(tags: Tags, geometryType: string): string | null {
  const objectType = tags.osm_type ?? OGR_OBJECT_TYPES[geometryType] ?? 'relation';
  const candidates = [
    tags['@id'],
    tags.id,
    tags.osm_id,
    `${tags['@type'] ?? tags.osm_type}/${tags.id}`,
    `way/${tags.osm_way_id}`,
    `${objectType}/${tags.osm_id}`,
  ];
  return candidates.find(candidate => candidate !== undefined && isOsmId(candidate)) ?? null;
}
