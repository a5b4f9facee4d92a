import { compact } from 'es-toolkit';

import type { PetEvent } from '@/domain/events/schemas';

/** "Lincoln Park, By the conservatory steps, Chicago". */
export function formatEventAddress({ placeName, meetingPoint, city }: PetEvent): string {
  return compact([placeName, meetingPoint, city]).join(', ');
}
