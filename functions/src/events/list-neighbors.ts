import { compact } from 'es-toolkit';

import type { PetEvent } from '@/domain/events/schemas';
import type { MemberSettings } from '@/domain/members/schemas';
import { listNeighborsContract, type Neighbor } from '@/domain/neighbors/contracts';
import { isVisibleNeighbor } from '@/domain/neighbors/match';

import { type CallContext, defineCallable } from '../core/callable';
import {
  getAccessRef,
  getAllRsvps,
  getEvents,
  getMembers,
  getRsvps,
  getSettingsRef,
} from '../core/collections';
import { iteratePages } from '../core/paging';

// These bound the reads of one request, whatever the member's history and the events' sizes.
const MAX_EVENT_COUNT = 10;
const MAX_RSVP_COUNT_PER_EVENT = 40;
const MAX_CANDIDATE_COUNT = 100;

type Candidate = Pick<Neighbor, 'userId' | 'eventTitle'>;

/** The caller's latest attended events, latest first. */
async function readAttendedEvents({
  db,
  now,
  caller,
}: CallContext<'account'>): Promise<PetEvent[]> {
  const [hosted, rsvps] = await Promise.all([
    getEvents(db)
      .where('hostId', '==', caller.userId)
      .where('status', '==', 'live')
      .where('isHidden', '==', false)
      .where('endAt', '<=', now)
      .orderBy('endAt', 'desc')
      .limit(MAX_EVENT_COUNT)
      .get(),
    getAllRsvps(db)
      .where('userId', '==', caller.userId)
      .where('state', '==', 'going')
      .where('eventStatus', '==', 'live')
      .where('eventEndAt', '<=', now)
      .orderBy('eventEndAt', 'desc')
      .limit(MAX_EVENT_COUNT)
      .get(),
  ]);
  const joined = await Promise.all(
    rsvps.docs.map(doc => getEvents(db).doc(doc.data().eventId).get())
  );
  return [...hosted.docs, ...joined]
    .flatMap(doc => doc.data() ?? [])
    .filter(event => event.status === 'live' && !event.isHidden && event.endAt <= now)
    .sort((first, second) => second.endAt - first.endAt)
    .slice(0, MAX_EVENT_COUNT);
}

/** Yields the host and then pages of attendees for each event, and reads a page only on demand. */
async function* iterateAttendees(
  context: CallContext<'account'>,
  pageSize: number
): AsyncGenerator<Candidate[]> {
  for (const { id, hostId, title: eventTitle } of await readAttendedEvents(context)) {
    if (hostId) yield [{ userId: hostId, eventTitle }];
    const goingQuery = getRsvps(context.db, id).where('state', '==', 'going');
    let rsvpCount = 0;
    for await (const page of iteratePages(goingQuery, pageSize)) {
      yield page.map(rsvp => ({ userId: rsvp.id, eventTitle }));
      rsvpCount += page.length;
      if (rsvpCount >= MAX_RSVP_COUNT_PER_EVENT) break;
    }
  }
}

async function readNeighbor(
  { db }: CallContext<'account'>,
  ownSettings: MemberSettings,
  candidate: Candidate
): Promise<Neighbor | null> {
  const settings = (await getSettingsRef(db, candidate.userId).get()).data();
  if (!settings || !isVisibleNeighbor(ownSettings, settings)) return null;
  const [profile, access] = await Promise.all([
    getMembers(db).doc(candidate.userId).get(),
    getAccessRef(db, candidate.userId).get(),
  ]);
  const member = profile.data();
  if (!member || member.isHidden || access.data()?.isSuspended) return null;
  return { ...candidate, displayName: member.displayName, avatarUrl: member.avatarUrl };
}

export const listNeighbors = defineCallable(
  listNeighborsContract,
  { access: 'account' },
  async (context, { maxCount }) => {
    const { userId, hiddenUserIds } = context.caller;
    const ownSettings = (await getSettingsRef(context.db, userId).get()).data();
    if (!ownSettings) return { neighbors: [] };

    const neighbors: Neighbor[] = [];
    const checkedUserIds: string[] = [];
    const pageSize = Math.min(maxCount, MAX_RSVP_COUNT_PER_EVENT);
    for await (const attendees of iterateAttendees(context, pageSize)) {
      const skippedUserIds = [userId, ...hiddenUserIds, ...checkedUserIds];
      const candidates = attendees.filter(attendee => !skippedUserIds.includes(attendee.userId));
      checkedUserIds.push(...candidates.map(candidate => candidate.userId));
      const matches = await Promise.all(
        candidates.map(candidate => readNeighbor(context, ownSettings, candidate))
      );
      neighbors.push(...compact(matches));
      if (neighbors.length >= maxCount || checkedUserIds.length >= MAX_CANDIDATE_COUNT) break;
    }
    return { neighbors: neighbors.slice(0, maxCount) };
  }
);
