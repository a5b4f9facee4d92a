import { randomUUID } from 'node:crypto';

import { readOutbox } from '@/dev/fakes/senders';
import { getRsvps } from '@/functions/src/core/collections';
import { getDevices, getInbox } from '@/functions/src/notifications/collections';

/** Writes only the RSVP document, and leaves the event's counts unchanged. */
export function insertRsvpDocument({ db, now }, event, member, state = 'going') {
  return getRsvps(db, event.id).doc(member.id).set({
    eventId: event.id,
    userId: member.id,
    state,
    petIds: [],
    eventStartAt: event.startAt,
    eventEndAt: event.endAt,
    updatedAt: now,
  });
}

export async function insertDevice({ db, now }, member, overrides = {}) {
  const device = {
    platform: 'ios',
    pushToken: randomUUID(),
    localReminders: [],
    updatedAt: now,
    ...overrides,
  };
  await getDevices(db, member.id).add(device);
  return device;
}

export async function readDevices({ db }, member) {
  return (await getDevices(db, member.id).get()).docs.map(doc => doc.data());
}

export async function readInbox({ db }, member) {
  return (await getInbox(db, member.id).orderBy('createdAt').get()).docs.map(doc => doc.data());
}

export function readPushes({ db }, { pushToken }) {
  return readOutbox(db, pushToken);
}
