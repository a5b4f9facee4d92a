// Each entry of the action tables stores what its action needs, and describes the action:
// - `url`, then the controls to `open` and the `fields` to fill, lead to it;
// - the controls to `submit`, or `send`, start it, and those to `retry` when they differ;
// - `hasInlineError` when the screen shows its error, and not a toast;
// - `endpoint` ends the URL of its request;
// - `countEffects` counts what it changed, which must end as `effectCount`, or 1;
// - `finalMessage` is for a retry that the server rightly refuses.
// A control is a button's name, or a function from the page to a locator.
import { randomInt, randomUUID } from 'node:crypto';

import { insertEvent, insertMember, insertPlace } from '@/dev/inserts';
import { seedPhoto } from '@/dev/seed/photos';
import { getCurrentStack, getOrigin } from '@/dev/stack';
import { MINUTE_MS } from '@/domain/time/durations';
import { getPlaceSuggestions } from '@/functions/src/places/collections';
import { getReportCaseRef } from '@/functions/src/safety/collections';
import { submitReport } from '@/functions/src/safety/submit-report';

import { getButton } from '../support/controls';
import { server } from '../support/device';

const { db } = server;

export const MENU = /^More options for/;

/** In Nebraska, away from the seeded cities. */
export function createPosition() {
  return { lat: 41 + Math.random(), lng: -101 + Math.random() };
}

export function createName(prefix) {
  return `${prefix} ${randomUUID().slice(0, 6)}`;
}

export function callAs({ id, role }, callable, input) {
  const identity = { userId: id, isModerator: role === 'moderator', address: 'test' };
  return callable.handleRequest({ ...server, now: Date.now() }, identity, input);
}

export function inDialog(name) {
  return page => getButton(page.getByRole('dialog'), name);
}

export function byRole(role, name) {
  return page => page.getByRole(role, { name }).last();
}

export async function countDocuments(path, fields = {}) {
  let query = db.collection(path);
  for (const [name, value] of Object.entries(fields)) query = query.where(name, '==', value);
  return (await query.get()).size;
}

/** For a collection that held one matching document. */
export async function countDeletions(path, fields) {
  return 1 - (await countDocuments(path, fields));
}

export async function readField(path, name) {
  return (await db.doc(path).get()).get(name);
}

export function countLogEntries(moderator) {
  return countDocuments('moderationLog', { moderatorId: moderator.id });
}

export function countSessions(page) {
  return page.evaluate(
    () => Object.keys(localStorage).filter(key => key.startsWith('firebase:authUser')).length
  );
}

export async function countResetLinks(email) {
  const stack = getCurrentStack();
  const url = `${getOrigin(stack, 'auth')}/emulator/v1/projects/${stack.projectId}/oobCodes`;
  const { oobCodes } = await (await fetch(url)).json();
  return oobCodes.filter(code => code.email === email).length;
}

export function createPhoneNumber() {
  return `+1312555${randomInt(1000, 10_000)}`;
}

export async function insertRemoteEvent(overrides) {
  const hostId = (await insertMember(server)).id;
  return insertEvent(server, { ...createPosition(), hostId, ...overrides });
}

// Each queue shows its earliest item first, and holds the items of other tests.
export function insertPendingEvent() {
  const startAt = Date.now() + 10 * MINUTE_MS;
  return insertRemoteEvent({ title: createName('Fetch club'), status: 'pending', startAt });
}

export async function insertPendingPhoto() {
  const owner = await insertMember(server, { displayName: createName('Dana') });
  const fields = { ownerId: owner.id, context: 'avatar', contextId: owner.id };
  await seedPhoto(server, 'cat-tabby', { ...fields, status: 'pending', createdAt: 0 });
  return owner;
}

export async function insertCorrection() {
  const place = await insertPlace(server, { ...createPosition(), name: createName('Park') });
  const id = randomUUID();
  await getPlaceSuggestions(db)
    .doc(id)
    .set({
      id,
      authorId: (await insertMember(server)).id,
      placeId: place.id,
      placeName: place.name,
      changes: { address: 'County Road 12' },
      note: '',
      status: 'pending',
      createdAt: 0,
    });
  return place;
}

export async function insertReportCase() {
  const target = { type: 'event', id: (await insertRemoteEvent()).id };
  await callAs(await insertMember(server), submitReport, { target, reason: 'spam', note: '' });
  await getReportCaseRef(db, target).update({ openedAt: 0 });
  return page => page.getByTestId(`report-case-${target.id}`);
}

export const PLACE_FORM_CONTROLS = ['Park', 'Drop a pin', 'Use this spot'];
