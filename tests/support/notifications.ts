import { randomUUID } from 'node:crypto';

import { readOutbox } from '@/dev/fakes/senders';
import { getDevices, getInbox } from '@/functions/src/notifications/collections';

export async function insertDevice({ db, now }, member, overrides = {}) {
  const device = {
    platform: 'ios',
    pushToken: randomUUID(),
    timeZone: 'America/Chicago',
    uses24HourClock: false,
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
