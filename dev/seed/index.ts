import type { ServerContext } from '@/functions/src/core/context';

import { seedEventActivity } from './event-activity';
import { seedEvents } from './events';
import { seedHosting } from './hosting';
import { seedMembers } from './members';
import { seedNotifications } from './notifications';
import { seedPendingPhotos } from './pending-photos';
import { seedPlaceActivity } from './place-activity';
import { seedPlaces } from './places';
import { seedReports } from './reports';
import { seedWalks } from './walks';

/** Fills an empty database with a lived-in Chicago, dated from `context.now`. */
export async function seedDemoData(context: ServerContext): Promise<void> {
  await seedMembers(context);
  await seedPlaces(context);
  await seedEvents(context);
  await seedEventActivity(context);
  await seedHosting(context);
  await seedPlaceActivity(context);
  await seedPendingPhotos(context);
  await seedNotifications(context);
  await seedReports(context);
  await seedWalks(context);
}
