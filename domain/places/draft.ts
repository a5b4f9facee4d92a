import { isEqual, pick } from 'es-toolkit';
import { z } from 'zod';

import { toPhoneUrl, toWebsiteUrl } from './links';
import { parseDayHours } from './opening-hours';
import { PLACE_CATEGORIES } from './schemas';
import { createTextSchema, describeIssue } from '../core/schemas';
import { coordinatesSchema } from '../geo/coordinates';
import { DAYS_PER_WEEK } from '../time/durations';

export const MAX_PLACE_TEXT_LENGTHS = {
  name: 120,
  address: 200,
  dayHours: 120,
  hoursNote: 300,
  knownFor: 40,
  phone: 100,
  website: 500,
} as const;
export const MAX_KNOWN_FOR_COUNT = 16;

function isValidWeek(hours: string[]): boolean {
  const hasValidLength = hours.length === 0 || hours.length === DAYS_PER_WEEK;
  return hasValidLength && hours.every(dayHours => parseDayHours(dayHours) !== null);
}

/** The details that a moderator can enter and a member can suggest. */
export const placeDraftSchema = coordinatesSchema.extend({
  name: createTextSchema(1, MAX_PLACE_TEXT_LENGTHS.name),
  category: z.enum(PLACE_CATEGORIES),
  address: createTextSchema(0, MAX_PLACE_TEXT_LENGTHS.address),
  hours: z
    .array(z.string().max(MAX_PLACE_TEXT_LENGTHS.dayHours))
    .refine(isValidWeek, describeIssue('invalid_hours')),
  hoursNote: createTextSchema(0, MAX_PLACE_TEXT_LENGTHS.hoursNote),
  knownFor: z
    .array(createTextSchema(1, MAX_PLACE_TEXT_LENGTHS.knownFor))
    .refine(
      values => values.length <= MAX_KNOWN_FOR_COUNT,
      describeIssue('too_many_known_for', { maxCount: MAX_KNOWN_FOR_COUNT })
    ),
  phone: createTextSchema(0, MAX_PLACE_TEXT_LENGTHS.phone).refine(
    phone => phone === '' || toPhoneUrl(phone) !== null,
    describeIssue('invalid_place_phone')
  ),
  website: createTextSchema(0, MAX_PLACE_TEXT_LENGTHS.website).refine(
    website => website === '' || toWebsiteUrl(website) !== null,
    describeIssue('invalid_website')
  ),
});
export type PlaceDraft = z.infer<typeof placeDraftSchema>;
type PlaceDraftField = keyof PlaceDraft;

/** An edit names only the fields that it changes, so it cannot revert a concurrent edit. */
export const placeChangesSchema = placeDraftSchema.partial();
export type PlaceChanges = z.infer<typeof placeChangesSchema>;

const DRAFT_FIELDS = placeDraftSchema.keyof().options;

/** The fields in which `after` differs from `before`. A moved pin counts as `lat` and `lng`. */
export function getChangedFields(before: PlaceDraft, after: PlaceDraft): PlaceDraftField[] {
  const hasMoved = before.lat !== after.lat || before.lng !== after.lng;
  return DRAFT_FIELDS.filter(field =>
    field === 'lat' || field === 'lng' ? hasMoved : !isEqual(before[field], after[field])
  );
}

export function getPlaceChanges(before: PlaceDraft, after: PlaceDraft): PlaceChanges {
  return pick(after, getChangedFields(before, after));
}
