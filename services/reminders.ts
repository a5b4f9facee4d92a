import { compact } from 'es-toolkit';
import { collectionGroup, where } from 'firebase/firestore';

import type { PetEvent } from '@/domain/events/schemas';
import { rsvpSchema } from '@/domain/rsvps/schemas';

import { getEventSource } from './events';
import type { FirebaseClients } from './firebase';
import { createListSource, MAX_COUNT } from './list-source';

/** The next events that the member is going to. Rejects when any read fails. */
export async function fetchGoingEvents(
  firebase: FirebaseClients,
  userId: string,
  now: number
): Promise<PetEvent[]> {
  const { items } = await createListSource({
    key: ['rsvps', userId, 'going'],
    collection: collectionGroup(firebase.db, 'rsvps'),
    filters: [
      where('userId', '==', userId),
      where('state', '==', 'going'),
      where('eventStartAt', '>', now),
    ],
    sortBy: ['eventStartAt', 'asc'],
    schema: rsvpSchema,
    pageSize: MAX_COUNT,
  }).fetchPage(null);
  const requests = items.map(({ eventId }) => getEventSource(firebase, eventId).fetch());
  return compact(await Promise.all(requests));
}
