import { normalizeSearchText } from '@/domain/core/text';

/** The column and property names of each tag, in order of preference. */
const FIELD_NAMES = {
  id: ['external id', 'id', 'guid', 'uuid', 'global id', 'place id'],
  name: ['name', 'place name', 'business name', 'park name', 'site name', 'store name', 'title'],
  category: ['category', 'place type', 'business type', 'type', 'kind'],
  lat: ['latitude', 'lat', 'y'],
  lng: ['longitude', 'lng', 'lon', 'long', 'x'],
  'addr:full': ['addr full', 'address', 'full address', 'street address', 'addr street address'],
  'addr:housenumber': ['addr housenumber', 'house number'],
  'addr:street': ['addr street', 'street', 'address 1', 'address line 1'],
  'addr:city': ['addr city', 'city', 'town'],
  'addr:state': ['addr state', 'state', 'province'],
  'addr:postcode': ['addr postcode', 'postcode', 'postal code', 'zip', 'zip code'],
  phone: ['phone', 'contact phone', 'phone number', 'telephone', 'tel'],
  website: ['website', 'contact website', 'url', 'web', 'homepage'],
  opening_hours: ['opening hours', 'hours', 'opening times', 'business hours'],
  rating: ['external rating', 'rating'],
  dog: ['dog', 'dogs', 'dogs allowed', 'dog friendly', 'pets allowed', 'pet friendly'],
  leashed: ['leashed', 'leash required', 'on leash', 'on lead'],
  off_lead: ['off lead', 'off leash'],
  restrictions: ['restrictions', 'dog restrictions'],
  fenced: ['fenced'],
  drinking_water: ['drinking water', 'water'],
  outdoor_seating: ['outdoor seating'],
  emergency: ['emergency', 'emergency care'],
  cat: ['cat', 'cats', 'cat friendly'],
  lit: ['lit'],
  wheelchair: ['wheelchair', 'step free'],
  access: ['access'],
  amenity: ['amenity'],
  shop: ['shop'],
  leisure: ['leisure'],
  barrier: ['barrier'],
  osm_id: ['osm id'],
  osm_way_id: ['osm way id'],
  osm_type: ['osm type'],
};

/** Ignores case, spacing, punctuation and a unit in parentheses, as in `Latitude (WGS84)`. */
function toComparisonKey(fieldName: string): string {
  return normalizeSearchText(fieldName.replace(/\(.*\)/, '')).replaceAll(' ', '');
}

const TAGS_BY_KEY = new Map(
  Object.entries(FIELD_NAMES).flatMap(([tag, fieldNames]) =>
    fieldNames.map((fieldName, rank) => [toComparisonKey(fieldName), { tag, rank }] as const)
  )
);

/** Maps each tag to the indexes of its most preferred name. More than one index is a tie. */
export function matchFieldNames(fieldNames: string[]): Map<string, number[]> {
  const ranks = new Map<string, number>();
  const indexesByTag = new Map<string, number[]>();
  fieldNames.forEach((fieldName, index) => {
    const match = TAGS_BY_KEY.get(toComparisonKey(fieldName));
    if (!match) return;
    const bestRank = ranks.get(match.tag) ?? Infinity;
    if (match.rank === bestRank) indexesByTag.get(match.tag)?.push(index);
    if (match.rank >= bestRank) return;
    ranks.set(match.tag, match.rank);
    indexesByTag.set(match.tag, [index]);
  });
  return indexesByTag;
}
