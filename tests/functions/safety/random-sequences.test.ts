import { randomUUID } from 'node:crypto';

import { range, sortBy } from 'es-toolkit';
import fc from 'fast-check';

import { insertEvent, insertMember, insertPlace } from '@/dev/inserts';
import { AppError } from '@/domain/core/errors';
import { getTileId } from '@/domain/geo/tiles';
import { getEventDraft } from '@/domain/hosting/draft';
import { encodeTileEntry } from '@/domain/places/tile';
import { DAY_MS, HOUR_MS } from '@/domain/time/durations';
import { getEvents, getPlaces } from '@/functions/src/core/collections';
import { server } from '@/tests/support/server';

import { callByName, deleteAccountOf } from './active-member';
import {
  decideAs,
  insertMembers,
  insertModerator,
  readCollection,
  readDocument,
  reportAs,
} from './support';

const SEED = Number(process.env.SEQUENCE_SEED ?? 1);
const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 3);
const STEP_COUNT = 50;
const MEMBER_COUNT = 5;

async function readEvent(eventId) {
  return (await getEvents(server.db).doc(eventId).get()).data();
}

/** Edits an event as its host, and has a moderator approve the edit. */
async function editEvent({ eventId, moderator, amount }, changeDraft) {
  const event = await readEvent(eventId);
  if (!event?.hostId) return;
  const draft = changeDraft(getEventDraft(event), amount);
  await callByName({ id: event.hostId }, 'updateEvent', { eventId, draft });
  await callByName(moderator, 'approveEvent', { eventId, revision: event.revision + 1 });
}

async function cancelEvent({ eventId, member }) {
  const id = (await readEvent(eventId))?.hostId ?? member.id;
  await callByName({ id }, 'cancelEvent', { eventId, includesFollowing: false });
}

/** Has up to `amount + 1` members report one of the place's reviews. */
async function reportReview({ placeId, members, memberIndex, amount }) {
  const reviews = sortBy(await readCollection(`places/${placeId}/reviews`), ['stars', 'text']);
  const id = reviews[memberIndex % reviews.length]?.authorId ?? 'nobody';
  const reporters = members.filter(member => member.id !== id).slice(0, amount + 1);
  await reportAs(reporters, { type: 'review', id, placeId });
}

async function decideOpenCase({ placeIds, moderator }, decision) {
  const cases = sortBy(await readCollection('reportCases'), ['excerpt']);
  const openCase = cases.find(
    ({ status, target }) => status === 'open' && placeIds.includes(target.placeId)
  );
  await decideAs(moderator, openCase?.target ?? { type: 'user', id: 'nobody' }, decision);
}

// Each operation has a weight, so that RSVPs and reviews exist for the rarer ones to act on.
// prettier-ignore
const OPERATIONS = {
  going: [8, ({ member, eventId }) => callByName(member, 'setRsvp', { eventId, state: 'going' })],
  interested: [3, ({ member, eventId }) => callByName(member, 'setRsvp', { eventId, state: 'interested' })],
  withdraw: [2, ({ member, eventId }) => callByName(member, 'deleteRsvp', { eventId })],
  editCapacity: [2, step => editEvent(step, (draft, capacity) => ({ ...draft, capacity }))],
  movePin: [1, step => editEvent(step, draft => ({ ...draft, pin: { ...draft.pin, lat: draft.pin.lat + 0.01 } }))],
  cancel: [1, cancelEvent],
  block: [2, ({ member, others }) => callByName(member, 'blockMember', { userId: others[0].id })],
  unblock: [2, ({ member, others }) => callByName(member, 'unblockMember', { userId: others[0].id })],
  review: [9, ({ member, placeId, amount, index }) => callByName(member, 'saveReview', { placeId, stars: amount, text: `Step ${index}` })],
  deleteReview: [2, ({ member, placeId }) => callByName(member, 'deleteReview', { placeId })],
  report: [6, reportReview],
  dismiss: [3, step => decideOpenCase(step, 'dismiss')],
  remove: [2, step => decideOpenCase(step, 'remove')],
  deleteAccount: [2, async ({ member, members, memberIndex }) => {
    await deleteAccountOf(member);
    members[memberIndex] = await insertMember(server);
  }],
};

const stepArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(OPERATIONS).map(([name, [weight]]) => ({
      weight,
      arbitrary: fc.constant(name),
    }))
  ),
  memberIndex: fc.nat(MEMBER_COUNT - 1),
  itemIndex: fc.nat(1),
  amount: fc.integer({ min: 1, max: 5 }),
});

async function createScene() {
  const members = await insertMembers(MEMBER_COUNT);
  const startAt = Math.ceil(server.now / HOUR_MS) * HOUR_MS + 2 * DAY_MS;
  const [eventIds, placeIds] = [range(2).map(() => randomUUID()), range(2).map(() => randomUUID())];
  for (const [index, id] of eventIds.entries()) {
    await insertEvent(server, { id, hostId: members[index].id, startAt, capacity: 2 });
  }
  for (const id of placeIds) await insertPlace(server, { id });
  return { members, eventIds, placeIds, moderator: await insertModerator() };
}

/** Resolves with false for a refusal, which is a valid outcome of a random step. */
async function runStep(scene, step) {
  const member = scene.members[step.memberIndex];
  const [, runOperation] = OPERATIONS[step.name];
  try {
    await runOperation({
      ...scene,
      ...step,
      member,
      others: scene.members.filter(other => other !== member),
      eventId: scene.eventIds[step.itemIndex],
      placeId: scene.placeIds[step.itemIndex],
    });
    return true;
  } catch (error) {
    if (error instanceof AppError) return false;
    throw error;
  }
}

async function assertEventMatchesRsvps(eventId) {
  const [event, rsvps] = await Promise.all([
    readEvent(eventId),
    readCollection(`events/${eventId}/rsvps`),
  ]);
  if (!event) return expect(rsvps).toEqual([]);
  const goingIds = rsvps.filter(({ state }) => state === 'going').map(({ userId }) => userId);

  expect(event.goingCount).toBe(goingIds.length);
  expect(event.goingCount).toBeLessThanOrEqual(event.capacity);
  expect(event.interestedCount).toBe(rsvps.length - goingIds.length);
  expect(sortBy(event.attendeePreviews, ['userId'])).toMatchObject(
    goingIds.sort().map(userId => ({ userId }))
  );
}

async function assertPlaceMatchesReviews(placeId) {
  const place = (await getPlaces(server.db).doc(placeId).get()).data();
  const [tile, reviews] = await Promise.all([
    readDocument(`placeTiles/${getTileId(place)}`),
    readCollection(`places/${placeId}/reviews`),
  ]);
  const shown = reviews.filter(({ status, isHidden }) => status === 'visible' && !isHidden);

  expect(place.starCounts).toEqual(
    range(1, 6).map(stars => shown.filter(review => review.stars === stars).length)
  );
  expect(tile.entries[placeId]).toBe(encodeTileEntry(place));
}

it(
  'keeps counts, ratings and tiles equal to what their source documents imply',
  async () => {
    const sequenceArbitrary = fc.array(stepArbitrary, {
      minLength: STEP_COUNT,
      maxLength: STEP_COUNT,
    });
    const succeededNames = new Set();
    const property = fc.asyncProperty(sequenceArbitrary, async steps => {
      const scene = await createScene();
      for (const [index, step] of steps.entries()) {
        if (await runStep(scene, { ...step, index })) succeededNames.add(step.name);
        await Promise.all([
          ...scene.eventIds.map(assertEventMatchesRsvps),
          ...scene.placeIds.map(assertPlaceMatchesReviews),
        ]);
      }
    });

    // Shrinking would replay many sequences against the emulator.
    await fc.assert(property, {
      seed: SEED,
      numRuns: SEQUENCE_COUNT,
      unbiased: true,
      endOnFailure: true,
    });
    expect(succeededNames).toEqual(new Set(Object.keys(OPERATIONS)));
  },
  SEQUENCE_COUNT * 60_000
);
