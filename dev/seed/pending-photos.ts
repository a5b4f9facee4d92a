import { FieldValue } from 'firebase-admin/firestore';

import { HOUR_MS, MINUTE_MS } from '@/domain/time/durations';
import { getPets } from '@/functions/src/core/collections';
import type { ServerContext } from '@/functions/src/core/context';

import { seedPhoto } from './photos';

/** Two photos for the moderators' queue. Run it after `seedMembers`. */
export async function seedPendingPhotos(context: ServerContext): Promise<void> {
  const petPhoto = await seedPhoto(context, 'cat-close-up', {
    ownerId: 'priya',
    context: 'pet',
    contextId: 'miso',
    status: 'pending',
    createdAt: context.now - 3 * HOUR_MS,
  });
  await getPets(context.db)
    .doc('miso')
    .update({ photoIds: FieldValue.arrayUnion(petPhoto.id) });

  await seedPhoto(context, 'park-woodland-stream', {
    ownerId: 'tom',
    context: 'avatar',
    contextId: 'tom',
    status: 'pending',
    createdAt: context.now - 25 * MINUTE_MS,
  });
}
