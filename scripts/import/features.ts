import type { PlaceCategory, PlaceFeature } from '@/domain/places/schemas';

import { getCategoryTags, getDogRule, isDogPark } from './classify';
import type { Tags } from './source-row';
import { parseBoolean } from './tags';

/** True or false where the tags say so, and null where they say nothing. */
type FeatureStatements = Record<PlaceFeature, boolean | null>;

function getOffLeadStatement(tags: Tags): boolean | null {
  const dogRule = getDogRule(tags);
  if (dogRule === 'leashed' || parseBoolean(tags.leashed) === true) return false;
  // A restriction can require a lead at some hours or in some parts.
  if (tags.restrictions && parseBoolean(tags.restrictions) !== false) return null;
  if (dogRule === 'unleashed' || parseBoolean(tags.leashed) === false) return true;
  return parseBoolean(tags.off_lead) ?? (isDogPark(tags) || null);
}

function getPetsInsideStatement(tags: Tags): boolean | null {
  const dogRule = getDogRule(tags);
  if (dogRule === 'restricted') return false;
  return dogRule === 'unstated' ? null : true;
}

export function getFeatureStatements(tags: Tags, category: PlaceCategory): FeatureStatements {
  const isPark = category === 'park';
  const isCafeOrStore = category === 'cafe' || category === 'store';
  return {
    off_lead: isPark ? getOffLeadStatement(tags) : null,
    fenced: isPark ? (parseBoolean(tags.fenced) ?? (tags.barrier === 'fence' || null)) : null,
    water: parseBoolean(tags.drinking_water),
    pets_inside: isCafeOrStore ? getPetsInsideStatement(tags) : null,
    outdoor_seating: parseBoolean(tags.outdoor_seating),
    emergency_care: category === 'vet' ? parseBoolean(tags.emergency) : null,
    cat_friendly: parseBoolean(tags.cat),
    lit: parseBoolean(tags.lit),
    step_free: parseBoolean(tags.wheelchair),
    boarding: getCategoryTags(tags).includes('amenity=animal_boarding') || null,
    adoption: parseBoolean(tags['animal_shelter:adoption']),
  };
}
