import type { ServerContext } from '@/functions/src/core/context';

import { seedEvents } from './events';
import { seedMembers } from './members';
import { seedPlaces } from './places';

/** Fills an empty database with a lived-in Chicago, dated from `context.now`. */
export async function seedDemoData(context: ServerContext): Promise<void> {
  await seedMembers(context);
  await seedPlaces(context);
  await seedEvents(context);
}
