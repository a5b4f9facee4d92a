import { partition, uniq } from 'es-toolkit';
import { z } from 'zod';

import {
  getPlaceChanges,
  MAX_KNOWN_FOR_COUNT,
  MAX_PLACE_TEXT_LENGTHS,
  type PlaceChanges,
  type PlaceDraft,
  placeDraftSchema,
} from './draft';
import { isPlaceFeature, PLACE_FEATURES } from './schemas';
import { suggestionNoteSchema } from './suggestion';
import { describeIssue } from '../core/schemas';
import { coordinatesSchema } from '../geo/coordinates';

const MAX_OTHER_KNOWN_FOR_COUNT = MAX_KNOWN_FOR_COUNT - PLACE_FEATURES.length;

function splitAtCommas(text: string): string[] {
  return uniq(text.split(',').map(part => part.trim())).filter(Boolean);
}

/** `placeDraftSchema` in the shape of the editor's controls, with a note for the moderators. */
export const placeFormSchema = placeDraftSchema
  .omit({ lat: true, lng: true, category: true, knownFor: true })
  .extend({
    category: placeDraftSchema.shape.category
      .nullable()
      .refine(category => category !== null, describeIssue('place_category_required'))
      .pipe(placeDraftSchema.shape.category),
    pin: coordinatesSchema
      .nullable()
      .refine(pin => pin !== null, describeIssue('place_pin_required'))
      .pipe(coordinatesSchema),
    features: z.array(z.enum(PLACE_FEATURES)),
    otherKnownFor: z
      .string()
      .transform(splitAtCommas)
      .refine(
        values => values.length <= MAX_OTHER_KNOWN_FOR_COUNT,
        describeIssue('too_many_known_for', { maxCount: MAX_OTHER_KNOWN_FOR_COUNT })
      )
      .refine(
        values => values.every(value => value.length <= MAX_PLACE_TEXT_LENGTHS.knownFor),
        describeIssue('known_for_too_long', { maxLength: MAX_PLACE_TEXT_LENGTHS.knownFor })
      ),
    note: suggestionNoteSchema,
  });
export type PlaceFormValues = z.input<typeof placeFormSchema>;
export type PlaceFormOutput = z.output<typeof placeFormSchema>;

export interface PlaceSubmission {
  draft: PlaceDraft;
  /** The fields that differ from the draft with which the form opened. */
  changes: PlaceChanges;
  note: string;
}

export function toPlaceFormValues(draft: PlaceDraft | null): PlaceFormValues {
  const [features, otherKnownFor] = partition(draft?.knownFor ?? [], isPlaceFeature);
  return {
    name: draft?.name ?? '',
    category: draft?.category ?? null,
    pin: draft && { lat: draft.lat, lng: draft.lng },
    address: draft?.address ?? '',
    phone: draft?.phone ?? '',
    website: draft?.website ?? '',
    hours: draft?.hours ?? [],
    hoursNote: draft?.hoursNote ?? '',
    features,
    otherKnownFor: otherKnownFor.join(', '),
    note: '',
  };
}

export function toPlaceSubmission(
  initialDraft: PlaceDraft | null,
  { pin, features, otherKnownFor, note, ...fields }: PlaceFormOutput
): PlaceSubmission {
  const draft = { ...fields, ...pin, knownFor: uniq([...features, ...otherKnownFor]) };
  if (!initialDraft) return { draft, changes: draft, note };

  // The form lists features before free text, which must not count as a change.
  const initialValues = toPlaceFormValues(initialDraft);
  const knownFor = [...initialValues.features, ...splitAtCommas(initialValues.otherKnownFor)];
  return { draft, changes: getPlaceChanges({ ...initialDraft, knownFor }, draft), note };
}
