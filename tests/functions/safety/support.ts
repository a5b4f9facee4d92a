import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';

import { insertEvent, insertMember, insertPhoto, insertPlace } from '@/dev/inserts';
import { getTargetPath } from '@/domain/safety/reports';
import { postComment } from '@/functions/src/attendance/comments';
import { saveReview } from '@/functions/src/places/reviews';
import { getReportCaseRef } from '@/functions/src/safety/collections';
import { decideReportCase } from '@/functions/src/safety/decide-report-case';
import { submitReport } from '@/functions/src/safety/submit-report';
import { callAs, server } from '@/tests/support/server';

export function insertMembers(count) {
  return Promise.all(range(count).map(() => insertMember(server)));
}

export function insertModerator() {
  return insertMember(server, { role: 'moderator' });
}

/** Each function publishes one item of `owner` and returns it as a report target. */
export const TARGET_FACTORIES = {
  async event(owner) {
    return { type: 'event', id: (await insertEvent(server, { hostId: owner.id })).id };
  },
  async comment(owner) {
    const [eventId, commentId] = [(await insertEvent(server)).id, randomUUID()];
    await callAs(owner, postComment, { eventId, commentId, text: 'Buy followers' });
    return { type: 'comment', id: commentId, eventId };
  },
  async photo(owner) {
    const fields = { ownerId: owner.id, context: 'gallery', contextId: 'event' };
    return { type: 'photo', id: (await insertPhoto(server, fields)).id };
  },
  async review(owner) {
    const placeId = (await insertPlace(server)).id;
    await callAs(owner, saveReview, { placeId, stars: 1, text: 'Buy followers' });
    return { type: 'review', id: owner.id, placeId };
  },
  async user(owner) {
    return { type: 'user', id: owner.id };
  },
};

export async function insertTarget(type) {
  const owner = await insertMember(server);
  return { owner, target: await TARGET_FACTORIES[type](owner) };
}

export async function reportAs(members, target, fields = {}) {
  for (const member of members) {
    await callAs(member, submitReport, { target, reason: 'spam', note: '', ...fields });
  }
}

export function decideAs(moderator, target, decision) {
  const caseId = getReportCaseRef(server.db, target).id;
  return callAs(moderator, decideReportCase, { caseId, decision });
}

export async function readDocument(path) {
  return (await server.db.doc(path).get()).data();
}

export async function readCollection(path) {
  return (await server.db.collection(path).get()).docs.map(doc => doc.data());
}

export function readTargetDocument(target) {
  return readDocument(getTargetPath(target));
}
