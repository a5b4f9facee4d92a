import { compact } from 'es-toolkit';

import type { PetEvent } from '@/domain/events/schemas';

/** The place, meeting point and city that the event has, in that order. */
export function getLocationParts({ placeName, meetingPoint, city }: PetEvent): string[] {
  return compact([placeName, meetingPoint, city]);
}

/** "Lincoln Park, By the conservatory steps, Chicago". */
export function formatEventAddress(event: PetEvent): string {
  return getLocationParts(event).join(', ');
}
