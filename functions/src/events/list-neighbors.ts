import { uniqBy } from 'es-toolkit';

import type { PetEvent } from '@/domain/events/schemas';
import type { MemberSettings } from '@/domain/members/schemas';
import { listNeighborsContract, type Neighbor } from '@/domain/neighbors/contracts';
import { isVisibleNeighbor } from '@/domain/neighbors/match';
import { excludeHiddenUsers } from '@/domain/safety/block-filter';

import { type CallContext, defineCallable } from '../core/callable';
import {
  getAccessRef,
  getAllRsvps,
  getEvents,
  getMembers,
  getRsvps,
  getSettingsRef,
} from '../core/collections';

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

async function readAttendees(
  { db }: CallContext<'account'>,
  event: PetEvent
): Promise<Candidate[]> {
  const { docs } = await getRsvps(db, event.id)
    .where('state', '==', 'going')
    .limit(MAX_RSVP_COUNT_PER_EVENT)
    .get();
  const userIds = [...(event.hostId ? [event.hostId] : []), ...docs.map(doc => doc.id)];
  return userIds.map(userId => ({ userId, eventTitle: event.title }));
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
  async context => {
    const { userId, hiddenUserIds } = context.caller;
    const ownSettings = (await getSettingsRef(context.db, userId).get()).data();
    if (!ownSettings) return { neighbors: [] };

    const events = await readAttendedEvents(context);
    const attendees = await Promise.all(events.map(event => readAttendees(context, event)));
    const candidates = excludeHiddenUsers(
      uniqBy(attendees.flat(), attendee => attendee.userId),
      [userId, ...hiddenUserIds],
      attendee => attendee.userId
    ).slice(0, MAX_CANDIDATE_COUNT);

    const matches = await Promise.all(
      candidates.map(candidate => readNeighbor(context, ownSettings, candidate))
    );
    return { neighbors: matches.filter(neighbor => neighbor !== null) };
  }
);
