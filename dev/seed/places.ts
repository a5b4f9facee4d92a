import { deburr, kebabCase } from 'es-toolkit';

import type { Place } from '@/domain/places/schemas';
import type { ServerContext } from '@/functions/src/core/context';

import { buildPlace } from '../builders';
import { insertPlaces } from '../inserts';
import { BUSINESSES, type BusinessRow, HOURS } from './businesses';
import { type ParkRow, PARKS } from './parks';
import { seedPhoto } from './photos';

function toSeedId(name: string): string {
  return kebabCase(deburr(name).replace(/[^\w ]/g, ''));
}

function buildPark([name, lat, lng, address, knownFor = []]: ParkRow): Place {
  return buildPlace({ id: toSeedId(name), category: 'park', name, lat, lng, address, knownFor });
}

function buildBusiness(
  [name, category, lat, lng, address, hours, ...knownFor]: BusinessRow,
  index: number
): Place {
  const id = toSeedId(name);
  return buildPlace({
    ...{ id, name, category, lat, lng, address, knownFor },
    hours: HOURS[hours],
    // The 555-01xx numbers and the .example domain are reserved for fiction.
    phone: `+1 312 555 01${String(index).padStart(2, '0')}`,
    website: hours === 'unknown' ? '' : `https://${id}.example`,
  });
}

export const SEED_PLACES = [...PARKS.map(buildPark), ...BUSINESSES.map(buildBusiness)];

export async function seedPlaces(context: ServerContext): Promise<void> {
  const contextId = 'the-muddy-boot';
  const { thumbnailUrl, ownerId: thumbnailOwnerId } = await seedPhoto(context, 'cafe-espresso', {
    ownerId: 'sam',
    context: 'place',
    contextId,
  });
  await insertPlaces(
    context,
    SEED_PLACES.map(place =>
      place.id === contextId ? { ...place, thumbnailUrl, thumbnailOwnerId } : place
    )
  );
}
