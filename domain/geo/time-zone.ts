import tzLookup from '@photostructure/tz-lookup';

import type { Coordinates } from './coordinates';

export function getTimeZoneAt({ lat, lng }: Coordinates): string {
  return tzLookup(lat, lng);
}
