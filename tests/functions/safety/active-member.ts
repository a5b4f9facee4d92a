// A member who has used every feature, mostly through the real callables.
import { readFileSync } from 'node:fs';

import { buildEvent } from '@/dev/builders';
import { insertEvent, insertMember, insertPet, insertPlace } from '@/dev/inserts';
import { getEventDraft } from '@/domain/hosting/draft';
import { DAY_MS, HOUR_MS } from '@/domain/time/durations';
import { ENDPOINTS } from '@/functions/src/create-functions';
import { eraseAccount } from '@/functions/src/safety/delete-account';
import { callAs, server } from '@/tests/support/server';

import { decideAs, insertMembers, insertModerator, reportAs } from './support';

export const MEMBER_NAME = 'Zuleika Quartermaine';

const PHONE_NUMBER = '+13125550142';
const JPEG_BASE64 = readFileSync('dev/seed/photos/cat-tabby.jpg', 'base64');

export function callByName(member, name, input, overrides) {
  const callable = ENDPOINTS.find(endpoint => endpoint.name === name);
  return callAs(member, callable, input, overrides);
}

/** Triggers do not fire in this project, so this also runs the work of `eraseDeletedAccount`. */
export async function deleteAccountOf(member) {
  await callByName(member, 'deleteAccount', { isConfirmed: true });
  await eraseAccount(server, member.id);
}

async function addHostedEvents({ member, friend, moderator }) {
  const startAt = Math.ceil(server.now / HOUR_MS) * HOUR_MS + 2 * DAY_MS;
  const draft = getEventDraft(buildEvent({ startAt }));
  for (const eventId of ['upcoming', 'unapproved']) {
    await callByName(member, 'createEvent', { eventId, draft, occurrenceCount: 1 });
  }
  await callByName(moderator, 'approveEvent', { eventId: 'upcoming', revision: 1 });
  const rejection = { eventId: 'unapproved', revision: 1, reason: `Ask ${MEMBER_NAME}` };
  await callByName(moderator, 'rejectEvent', rejection);
  await callByName(friend, 'setRsvp', { eventId: 'upcoming', state: 'going' });
  await insertEvent(server, { id: 'past', hostId: member.id, startAt: server.now - 3 * DAY_MS });
}

async function addAttendance({ member, friend, host }) {
  await insertEvent(server, { id: 'joined', hostId: host.id });
  for (const attendee of [member, friend]) {
    await callByName(attendee, 'setRsvp', { eventId: 'joined', state: 'going' });
  }
  await callByName(member, 'postComment', { eventId: 'joined', commentId: 'comment', text: 'Hi' });
}

async function addPlaceActivity({ member, friend, moderator }) {
  const { id: placeId, lat, lng } = await insertPlace(server, { id: 'park' });
  await callByName(member, 'saveReview', { placeId, stars: 1, text: `${MEMBER_NAME} was here` });
  await callByName(friend, 'saveReview', { placeId, stars: 5, text: '' });
  await callByName(member, 'createCheckIn', {
    checkInId: 'visit',
    placeId,
    position: { lat, lng },
  });
  const correction = { suggestionId: 'correction', placeId, changes: {}, note: 'It has a gate' };
  await callByName(member, 'suggestCorrection', correction);
  await callByName(moderator, 'rejectSuggestion', { suggestionId: 'correction' });
}

async function addPhotos({ member, moderator }) {
  const contextIds = { avatar: member.id, pet: 'pet', place: 'park', gallery: 'past' };
  await insertPet(server, { id: 'pet', ownerId: member.id, photoIds: ['pet-photo'] });
  for (const [context, contextId] of Object.entries(contextIds)) {
    const photoId = `${context}-photo`;
    const upload = { photoId, context, contextId, base64: JPEG_BASE64 };
    const { url } = await callByName(member, 'uploadPhoto', upload);
    await callByName(moderator, 'reviewPhoto', { photoId, url, decision: 'approve' });
  }
}

async function addSafetyRecords({ member, friend, host, moderator }) {
  const note = `${MEMBER_NAME} is involved`;
  await reportAs([friend], { type: 'review', id: member.id, placeId: 'park' }, { note });
  await reportAs([friend], { type: 'event', id: 'past' }, { note });
  await reportAs([friend], { type: 'user', id: member.id }, { note });
  await decideAs(moderator, { type: 'user', id: member.id }, 'dismiss');
  await reportAs([member], { type: 'user', id: host.id }, { note });
  await decideAs({ ...member, role: 'moderator' }, { type: 'user', id: host.id }, 'dismiss');

  const [blocked, blocker] = await insertMembers(2);
  await callByName(member, 'blockMember', { userId: blocked.id });
  await callByName(blocker, 'blockMember', { userId: member.id });
  await callByName(moderator, 'suspendMember', { userId: member.id });
}

async function addPrivateRecords({ member }) {
  await server.auth.updateUser(member.id, { phoneNumber: PHONE_NUMBER });
  await callByName(null, 'requestCode', { phone: PHONE_NUMBER });
  await callByName(member, 'askGuide', {
    questionId: 'question',
    text: 'groomer near me',
    center: { lat: 41.92, lng: -87.65 },
    locationName: null,
    usesMiles: true,
  });
  const paths = ['walks/id', 'savedPlaces/id', 'private/walkSummary'];
  for (const path of paths) await server.db.doc(`users/${member.id}/${path}`).set({ createdAt: 1 });
  const device = { platform: 'ios', pushToken: 'token', localReminders: [], updatedAt: 1 };
  await server.db.doc(`users/${member.id}/devices/id`).set(device);
}

export async function insertActiveMember() {
  const [friend, host] = await insertMembers(2);
  const member = await insertMember(server, { displayName: MEMBER_NAME });
  const members = { member, friend, host, moderator: await insertModerator() };
  await addHostedEvents(members);
  await addAttendance(members);
  await addPlaceActivity(members);
  await addPhotos(members);
  await addPrivateRecords(members);
  await addSafetyRecords(members);
  return members;
}
