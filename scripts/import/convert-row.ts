import { createHash } from 'node:crypto';

import { compact, uniq } from 'es-toolkit';

import { normalizeSearchText } from '@/domain/core/text';
import type { Coordinates } from '@/domain/geo/coordinates';
import { createPlace } from '@/domain/places/create-place';
import { MAX_PLACE_TEXT_LENGTHS } from '@/domain/places/draft';
import { toPhoneUrl, toWebsiteUrl } from '@/domain/places/links';
import {
  type Place,
  PLACE_FEATURES,
  type PlaceCategory,
  type PlaceFeature,
} from '@/domain/places/schemas';

import { classifyRow, getDogRule, isDogPark } from './classify';
import { convertHours } from './convert-hours';
import { getFeatureStatements } from './features';
import { isRowProblem, type RowProblem, type SourceRow, type Tags } from './source-row';
import { parseDecimal } from './tags';

const OSM_ATTRIBUTION = '© OpenStreetMap contributors';
export const DEFAULT_DOG_PARK_NAME = 'Dog park';

const TEXT_FIELDS = ['name', 'address', 'hoursNote', 'phone', 'website'] as const;
const CLOSED_ACCESS_VALUES = ['private', 'no'];
const PUBLIC_ACCESS_VALUES = ['', 'yes', 'public', 'permissive', 'designated'];
/** About 10 m, so that a spreadsheet's rounding seldom changes a derived id. */
const ID_DECIMAL_COUNT = 4;

export interface ImportOptions {
  now: number;
  category?: PlaceCategory;
  attribution?: string;
  /** Prefixes the file's own ids, which another file may also use. */
  source?: string;
}

export interface ImportedRow {
  rowNumber: number;
  place: Place;
  /** The features that the row denies, which a re-import removes. */
  absentFeatures: PlaceFeature[];
  /** One message for each optional value that is invalid and was left out. */
  warnings: string[];
}

function computeHash(text: string): string {
  return createHash('sha256').update(text).digest('hex').slice(0, 24);
}

function getIds(
  { osmId, tags }: SourceRow,
  { name, lat, lng }: Coordinates & { name: string },
  source: string | undefined
): Pick<Place, 'id' | 'externalId'> {
  if (osmId) return { id: `osm-${osmId.replace('/', '-')}`, externalId: osmId };
  const position = [lat, lng].map(degrees => degrees.toFixed(ID_DECIMAL_COUNT));
  // Spreadsheet tools rewrite the id 17 as 17.0.
  const fileId = tags.id?.normalize('NFKC').replace(/^(\d+)[.,]0+$/, '$1');
  const externalId = fileId
    ? compact([source, fileId]).join(':')
    : `hash:${computeHash([normalizeSearchText(name), ...position].join())}`;
  return { id: `import-${computeHash(externalId)}`, externalId };
}

function formatAddress(tags: Tags): string {
  const unit = tags['addr:unit']?.replace(/^(?=\d|[A-Z]\d*$)/, 'Unit ');
  const street = compact([tags['addr:housenumber'], tags['addr:street']]).join(' ');
  const streetAddress =
    tags['addr:full'] ?? compact([unit, tags['addr:housename'], street]).join(', ');
  const addressParts = streetAddress.split(', ');
  const region = compact([tags['addr:state'], tags['addr:postcode']]).join(' ');
  return uniq(compact([...addressParts, tags['addr:suburb'], tags['addr:city'], region])).join(
    ', '
  );
}

function readOptionalValues(
  tags: Tags
): Pick<Place, 'phone' | 'website' | 'externalRating'> & { warnings: string[] } {
  // OpenStreetMap separates several values with semicolons.
  const [firstPhone = ''] = (tags.phone ?? '').split(';');
  const [firstWebsite = ''] = (tags.website ?? '').split(/; ?(?=https?:|www\.)/);
  const rating = parseDecimal(tags.rating ?? '');

  const phone = toPhoneUrl(firstPhone) ? firstPhone.trim() : '';
  const website = toWebsiteUrl(firstWebsite) ?? '';
  // Exports write 0 for a place that nobody has rated.
  const externalRating = rating > 0 && rating <= 5 ? rating : null;
  const warnings = compact([
    tags.phone && !phone && `phone "${tags.phone}" is not a phone number`,
    tags.website && !website && `website "${tags.website}" is not an http or https address`,
    tags.rating && rating !== 0 && !externalRating && `rating "${tags.rating}" is not from 0 to 5`,
  ]);
  return { phone, website, externalRating, warnings };
}

function findAccessProblem(tags: Tags): RowProblem | null {
  if (CLOSED_ACCESS_VALUES.includes(tags.access?.toLowerCase() ?? '')) {
    return { reason: 'private_access', message: `Access is "${tags.access}"` };
  }
  const dogRule = getDogRule(tags);
  if (dogRule === 'forbidden') {
    return { reason: 'dogs_not_allowed', message: `Dogs are not allowed (dog is "${tags.dog}")` };
  }
  if (dogRule === null) {
    const message = `dog "${tags.dog}" is not one of yes, no, leashed, unleashed, outside`;
    return { reason: 'invalid_value', message };
  }
  return null;
}

function getName(tags: Tags): string | undefined {
  const isPublic = PUBLIC_ACCESS_VALUES.includes(tags.access?.toLowerCase() ?? '');
  return tags.name ?? (isPublic && isDogPark(tags) ? DEFAULT_DOG_PARK_NAME : undefined);
}

function findLengthProblem(place: Place): RowProblem | null {
  for (const field of TEXT_FIELDS) {
    const { length } = place[field];
    const maxLength = MAX_PLACE_TEXT_LENGTHS[field];
    if (length <= maxLength) continue;
    const message = `${field} has ${length} characters, above the limit of ${maxLength}`;
    return { reason: 'invalid_value', message };
  }
  return null;
}

export function convertRow(row: SourceRow, options: ImportOptions): ImportedRow | RowProblem {
  const { rowNumber, osmId, tags, location } = row;
  if (isRowProblem(location)) return location;
  const accessProblem = findAccessProblem(tags);
  if (accessProblem) return accessProblem;
  const category = classifyRow(tags, options.category);
  if (typeof category !== 'string') return category;
  const name = getName(tags);
  if (!name) return { reason: 'missing_name', message: 'The row has no name' };

  const statements = getFeatureStatements(tags, category);
  const { warnings, ...optionalValues } = readOptionalValues(tags);
  const place = createPlace(
    {
      ...getIds(row, { name, ...location }, options.source),
      name,
      category,
      ...location,
      address: formatAddress(tags),
      ...convertHours(tags.opening_hours ?? ''),
      knownFor: PLACE_FEATURES.filter(feature => statements[feature] === true),
      ...optionalValues,
      attribution: osmId ? OSM_ATTRIBUTION : (options.attribution ?? ''),
    },
    options.now
  );
  const absentFeatures = PLACE_FEATURES.filter(feature => statements[feature] === false);
  return findLengthProblem(place) ?? { rowNumber, place, absentFeatures, warnings };
}
