import { isMatch } from 'es-toolkit/compat';

import type { PetEvent } from '@/domain/events/schemas';
import type { Rsvp } from '@/domain/rsvps/schemas';

import { getEvents, getRsvps } from '../core/collections';
import type { ServerContext } from '../core/context';
import { iteratePages } from '../core/paging';

export function getRsvpCopies(
  event: PetEvent
): Pick<Rsvp, 'eventStartAt' | 'eventEndAt' | 'eventStatus'> {
  return { eventStartAt: event.startAt, eventEndAt: event.endAt, eventStatus: event.status };
}

export async function refreshRsvpCopies({ db }: ServerContext, event: PetEvent): Promise<void> {
  const expectedCopies = getRsvpCopies(event);
  for await (const page of iteratePages(getRsvps(db, event.id))) {
    const staleRefs = page.filter(doc => !isMatch(doc.data(), expectedCopies)).map(doc => doc.ref);
    if (staleRefs.length === 0) continue;

    // The event may have changed again, and a member may have withdrawn, since they were read.
    await db.runTransaction(async transaction => {
      const latestEvent = (await transaction.get(getEvents(db).doc(event.id))).data() ?? event;
      const rsvps = await transaction.getAll(...staleRefs);
      for (const { ref, exists } of rsvps) {
        if (exists) transaction.update(ref, getRsvpCopies(latestEvent));
      }
    });
  }
}
