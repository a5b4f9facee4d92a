import { z } from 'zod';

import {
  type EventDraft,
  eventDraftSchema,
  getEventDraft,
  INVALID_CAPACITY_ISSUE,
  isValidCapacity,
  occurrenceCountSchema,
} from './draft';
import { assertCapacity } from './edit';
import {
  addWeeks,
  DraftError,
  resolveEditedTiming,
  resolveOccurrences,
  toEpochMinute,
} from './schedule';
import { describeIssue } from '../core/schemas';
import type { PetEvent } from '../events/schemas';
import type { Coordinates } from '../geo/coordinates';
import { getTimeZoneAt } from '../geo/time-zone';
import { MINUTES_PER_DAY, DAYS_PER_WEEK } from '../time/durations';
import { toLocalTime } from '../time/local-time';

const DEFAULT_START_MINUTE = 10 * 60;
const DEFAULT_END_MINUTE = 11 * 60;

/** Null for an empty field, and NaN for text that is not a whole number. */
function parseCapacity(text: string): number | null {
  const digits = text
    .normalize('NFKC')
    .trim()
    .replace(/[,. ](?=\d{3}$)/, '');
  if (digits === '') return null;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

const formFieldsSchema = eventDraftSchema.extend({
  capacity: z.string().refine(text => {
    const capacity = parseCapacity(text);
    return capacity === null || isValidCapacity(capacity);
  }, INVALID_CAPACITY_ISSUE),
  occurrenceCount: occurrenceCountSchema,
});
export type EventFormValues = z.infer<typeof formFieldsSchema>;

/** Accepts unfinished text, for a form that is stored while it is being filled in. */
export const unfinishedFormSchema = formFieldsSchema.extend({
  title: z.string(),
  description: z.string(),
  meetingPoint: z.string(),
  capacity: z.string(),
});

export function toEventDraft({ occurrenceCount: _count, ...values }: EventFormValues): EventDraft {
  return { ...values, capacity: parseCapacity(values.capacity) };
}

/** Runs the server's checks and reports each refusal on its field. */
export function createEventFormSchema(
  editedEvent: PetEvent | null,
  getNow: () => number
): z.ZodType<EventFormValues, EventFormValues> {
  return formFieldsSchema.superRefine((values, context) => {
    try {
      if (editedEvent) {
        resolveEditedTiming(editedEvent, values, getNow());
        assertCapacity(parseCapacity(values.capacity), editedEvent);
      } else {
        resolveOccurrences(values, values.occurrenceCount, getNow());
      }
    } catch (error) {
      if (!(error instanceof DraftError)) throw error;
      const description = describeIssue(error.reason, error.params);
      context.addIssue({ code: 'custom', path: [error.field], ...description });
    }
  });
}

/** A blank form for tomorrow morning at `pin`. */
export function getNewFormValues(
  { lat, lng }: Coordinates,
  placeId: string | null,
  now: number
): EventFormValues {
  const epochDay = toLocalTime(now, getTimeZoneAt({ lat, lng })).epochDay + 1;
  return {
    pin: { lat, lng },
    placeId,
    title: '',
    type: 'meetup',
    start: { epochDay, minuteOfDay: DEFAULT_START_MINUTE },
    end: { epochDay, minuteOfDay: DEFAULT_END_MINUTE },
    description: '',
    meetingPoint: '',
    capacity: '',
    coverPhotoId: null,
    occurrenceCount: 1,
  };
}

export function getEditFormValues(event: PetEvent): EventFormValues {
  return { ...getEventDraft(event), capacity: String(event.capacity ?? ''), occurrenceCount: 1 };
}

/** `event` on the next same weekday and time that is after both its own date and `now`. */
export function getCopyFormValues(event: PetEvent, now: number): EventFormValues {
  const values = getEditFormValues(event);
  const elapsedMinutes =
    toEpochMinute(toLocalTime(now, event.timeZone)) - toEpochMinute(values.start);
  const weekCount = Math.max(0, Math.floor(elapsedMinutes / MINUTES_PER_DAY / DAYS_PER_WEEK)) + 1;
  return {
    ...values,
    start: addWeeks(values.start, weekCount),
    end: addWeeks(values.end, weekCount),
  };
}
