import { z } from 'zod';

import { countSchema, idSchema, instantSchema } from '../core/schemas';
import { coordinatesSchema } from '../geo/coordinates';

export const PLACE_CATEGORIES = [
  'vet',
  'groomer',
  'trainer',
  'park',
  'store',
  'cafe',
  'other',
] as const;
export type PlaceCategory = (typeof PLACE_CATEGORIES)[number];

/** The `knownFor` values that have an icon and a filter. Any other value is free text. */
export const PLACE_FEATURES = [
  'off_lead',
  'fenced',
  'water',
  'pets_inside',
  'outdoor_seating',
  'emergency_care',
  'cat_friendly',
  'lit',
  'step_free',
  'boarding',
  'adoption',
] as const;
export type PlaceFeature = (typeof PLACE_FEATURES)[number];

export function isPlaceFeature(value: string): value is PlaceFeature {
  return PLACE_FEATURES.some(feature => feature === value);
}

/** What an import or a moderator states about a place. Absent text is the empty string. */
const placeDetailsSchema = coordinatesSchema.extend({
  name: z.string(),
  category: z.enum(PLACE_CATEGORIES),
  address: z.string(),
  /** Seven strings, Monday first, such as `09:00-12:30,14:00-18:00`; empty when unknown. */
  hours: z.array(z.string()),
  hoursNote: z.string(),
  knownFor: z.array(z.string()),
  phone: z.string(),
  website: z.string(),
  externalRating: z.number().min(0).max(5).nullable(),
});
export type PlaceDetails = z.infer<typeof placeDetailsSchema>;

/** `places/{placeId}`. */
export const placeSchema = placeDetailsSchema.extend({
  id: idSchema,
  /** `node/123`, `way/123` or `relation/123` for OpenStreetMap; empty for a place added in the app. */
  externalId: z.string(),
  /** The credit that the data's licence requires; empty when there is none. */
  attribution: z.string(),
  timeZone: z.string(),
  /** A removed place keeps its document, so that an import does not restore it. */
  isRemoved: z.boolean(),
  /** The details that a moderator changed, which an import does not overwrite. */
  editedFields: z.array(placeDetailsSchema.keyof()),
  /** The number of visible reviews with 1, 2, 3, 4 and 5 stars. */
  starCounts: z.array(countSchema).length(5),
  /** Copied from an approved photo of the place. */
  thumbnailUrl: z.string().nullable(),
  /** The member who added that photo, so that a block can hide it. */
  thumbnailOwnerId: idSchema.nullable().default(null),
  cachedAt: instantSchema,
});
export type Place = z.infer<typeof placeSchema>;

/** What a pin, a filter, a distance sort and a list row need. */
export const placeSummarySchema = placeSchema.pick({
  id: true,
  name: true,
  category: true,
  lat: true,
  lng: true,
  timeZone: true,
  hours: true,
  knownFor: true,
  externalRating: true,
  starCounts: true,
  thumbnailUrl: true,
  thumbnailOwnerId: true,
  attribution: true,
});
export type PlaceSummary = z.infer<typeof placeSummarySchema>;
