import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { onDocumentUpdated } from 'firebase-functions/firestore';

import { type AttendeePreview, MAX_ATTENDEE_PREVIEW_COUNT } from '@/domain/events/schemas';
import type { Member } from '@/domain/members/schemas';

import { getAllRsvps, getEvents, getMembers, getRsvps } from '../core/collections';
import type { Endpoint, ServerContext } from '../core/context';
import { BACKGROUND_TIMEOUT_SECONDS } from '../core/job';
import { iteratePages } from '../core/paging';

/** Leaves room for a member who is leaving and for hidden ones. */
const CANDIDATE_COUNT = 2 * MAX_ATTENDEE_PREVIEW_COUNT;
const PREVIEW_SOURCE_FIELDS = ['displayName', 'avatarUrl', 'isHidden'];

function toPreviews(members: (Member | undefined)[]): AttendeePreview[] {
  return members.flatMap(member =>
    member && !member.isHidden
      ? [{ userId: member.id, displayName: member.displayName, avatarUrl: member.avatarUrl }]
      : []
  );
}

export function appendPreview(previews: AttendeePreview[], member: Member): AttendeePreview[] {
  return [...previews, ...toPreviews([member])].slice(0, MAX_ATTENDEE_PREVIEW_COUNT);
}

/** Builds the previews from the earliest Going members, without `excludedUserId`. */
export async function readPreviews(
  db: Firestore,
  transaction: Transaction,
  eventId: string,
  excludedUserId?: string
): Promise<AttendeePreview[]> {
  const { docs } = await transaction.get(
    getRsvps(db, eventId).where('state', '==', 'going').orderBy('updatedAt').limit(CANDIDATE_COUNT)
  );
  const memberRefs = docs
    .filter(({ id }) => id !== excludedUserId)
    .map(({ id }) => getMembers(db).doc(id));
  const members = memberRefs.length > 0 ? await transaction.getAll(...memberRefs) : [];
  return toPreviews(members.map(member => member.data())).slice(0, MAX_ATTENDEE_PREVIEW_COUNT);
}

async function refreshEventPreviews(db: Firestore, eventId: string, userId: string): Promise<void> {
  await db.runTransaction(async transaction => {
    const eventRef = getEvents(db).doc(eventId);
    const previews = (await transaction.get(eventRef)).data()?.attendeePreviews;
    if (!previews) return;
    const isListed = previews.some(preview => preview.userId === userId);
    if (!isListed && previews.length === MAX_ATTENDEE_PREVIEW_COUNT) return;
    transaction.update(eventRef, {
      attendeePreviews: await readPreviews(db, transaction, eventId),
    });
  });
}

/** Reads the current profiles, so a repeated or late run is harmless. */
export async function refreshMemberPreviews({ db }: ServerContext, userId: string): Promise<void> {
  const goingRsvps = getAllRsvps(db)
    .where('userId', '==', userId)
    .where('state', '==', 'going')
    .orderBy('eventEndAt', 'desc');
  for await (const page of iteratePages(goingRsvps)) {
    for (const rsvp of page) await refreshEventPreviews(db, rsvp.data().eventId, userId);
  }
}

export const syncAttendeePreviews: Endpoint = {
  name: 'syncAttendeePreviews',
  createFunction: getContext =>
    onDocumentUpdated(
      { document: 'users/{userId}', retry: true, timeoutSeconds: BACKGROUND_TIMEOUT_SECONDS },
      async ({ data, params }) => {
        const hasChanged = PREVIEW_SOURCE_FIELDS.some(
          field => data?.before.get(field) !== data?.after.get(field)
        );
        if (hasChanged) await refreshMemberPreviews(await getContext(), params.userId);
      }
    ),
};
