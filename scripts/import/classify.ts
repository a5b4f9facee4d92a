import { normalizeSearchText } from '@/domain/core/text';
import { PLACE_CATEGORIES, type PlaceCategory } from '@/domain/places/schemas';

import type { RowProblem, Tags } from './source-row';
import { parseBoolean } from './tags';

/** An object with the tags of two categories gets the earlier one. */
const OSM_TAGS: Record<PlaceCategory, string[]> = {
  vet: ['amenity=veterinary'],
  groomer: ['shop=pet_grooming'],
  trainer: ['amenity=animal_training'],
  park: ['leisure=park', 'leisure=dog_park'],
  store: ['shop=pet'],
  cafe: ['amenity=cafe', 'amenity=pub', 'amenity=bar', 'amenity=biergarten'],
  other: ['amenity=animal_boarding', 'amenity=animal_shelter'],
};
const OSM_CATEGORY_KEYS = ['amenity', 'shop', 'leisure'];

const CATEGORY_NAME_PATTERNS: Record<PlaceCategory, RegExp> = {
  vet: /^((vet|veterinary|veterinarian)( clinic| practice| surgery| hospital)?|animal hospital)s?$/,
  groomer: /^(dog |pet )?(groomers?|grooming)$/,
  trainer: /^(dog |pet |animal )?(trainers?|training)$/,
  park: /^(dog )?parks?$/,
  store: /^(pet )?(stores?|shops?|supplies)$/,
  cafe: /^(cafe|coffee shop|pub|bar)s?$/,
  other: /^(other|(animal )?(boarding|shelter)|kennel|cattery|daycare)s?$/,
};

type DogRule = 'unstated' | 'forbidden' | 'allowed' | 'leashed' | 'unleashed' | 'restricted';

const DOG_RULE_PATTERNS: [DogRule, RegExp][] = [
  ['unstated', /^(unknown)?$/],
  ['forbidden', /^no dogs$/],
  ['allowed', /^(inside|permissive|official|welcome)$/],
  ['leashed', /^(leashed|on (leash|lead))( only)?$/],
  ['unleashed', /^(unleashed|off (leash|lead))$/],
  ['restricted', /^(outside|outdoors?|limited|conditional|(yes )?leashed unleashed)( only)?$/],
];

/** Returns null for an unrecognized `dog` value. */
export function getDogRule({ dog = '' }: Tags): DogRule | null {
  const isAllowed = parseBoolean(dog);
  if (isAllowed !== null) return isAllowed ? 'allowed' : 'forbidden';
  const text = normalizeSearchText(dog);
  return DOG_RULE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}

/** Returns `key=value` for each value of the keys that decide a category. */
export function getCategoryTags(tags: Tags): string[] {
  return OSM_CATEGORY_KEYS.flatMap(
    key => tags[key]?.split(';').map(value => `${key}=${value.trim().toLowerCase()}`) ?? []
  );
}

export function isDogPark(tags: Tags): boolean {
  return (
    getCategoryTags(tags).includes('leisure=dog_park') ||
    normalizeSearchText(tags.category ?? '').startsWith('dog park')
  );
}

export function parseCategoryName(name: string): PlaceCategory | undefined {
  const text = normalizeSearchText(name);
  return PLACE_CATEGORIES.find(category => CATEGORY_NAME_PATTERNS[category].test(text));
}

export function hasCategoryField(tags: Tags): boolean {
  return tags.category !== undefined || getCategoryTags(tags).length > 0;
}

function describeUnknownCategory(message: string): RowProblem {
  return { reason: 'unknown_category', message };
}

/** `defaultCategory` applies only to a row that states no category of its own. */
export function classifyRow(
  tags: Tags,
  defaultCategory: PlaceCategory | undefined
): PlaceCategory | RowProblem {
  if (!hasCategoryField(tags)) {
    return defaultCategory ?? describeUnknownCategory('The row has no category; see --category');
  }
  const namedCategory = parseCategoryName(tags.category ?? '');
  if (namedCategory) return namedCategory;

  const categoryTags = getCategoryTags(tags);
  const category = PLACE_CATEGORIES.find(candidate =>
    OSM_TAGS[candidate].some(tag => categoryTags.includes(tag))
  );
  if (!category) {
    const statedCategory = categoryTags.join(', ') || tags.category;
    return describeUnknownCategory(
      `Category "${statedCategory}" matches none of ${PLACE_CATEGORIES.join(', ')}`
    );
  }
  if (category === 'cafe' && getDogRule(tags) === 'unstated') {
    return describeUnknownCategory(`${categoryTags.join(', ')} has no tag that allows dogs`);
  }
  return category;
}
