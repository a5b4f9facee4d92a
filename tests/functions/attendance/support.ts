import { getAccessRef, getEvents } from '@/functions/src/core/collections';
import { getInbox } from '@/functions/src/notifications/collections';
import { server } from '@/tests/support/server';

export async function readEvent(event) {
  return (await getEvents(server.db).doc(event.id).get()).data();
}

export async function readInboxKinds(member) {
  const { docs } = await getInbox(server.db, member.id).get();
  return docs.map(doc => doc.data().kind);
}

export function setAccess(member, access) {
  return getAccessRef(server.db, member.id).set({
    isSuspended: false,
    hiddenUserIds: [],
    ...access,
  });
}
