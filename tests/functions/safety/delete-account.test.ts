import { insertEvent, insertMember } from '@/dev/inserts';
import {
  DELETION_RECORD_LIFETIME_MS,
  DELETION_RESUME_DELAY_MS,
  resumeAccountDeletions,
} from '@/functions/src/safety/delete-account';
import { server } from '@/tests/support/server';

import { callByName, insertActiveMember, MEMBER_NAME } from './active-member';
import { readCollection, readDocument } from './support';

function deleteAccountOf(member) {
  return callByName(member, 'deleteAccount', { isConfirmed: true });
}

/** Every document below `parent`, also those whose own parent document is missing. */
async function readAllDocuments(parent = server.db) {
  const collections = await parent.listCollections();
  const refs = (await Promise.all(collections.map(list => list.listDocuments()))).flat();
  const groups = await Promise.all(
    refs.map(async ref => [await ref.get(), ...(await readAllDocuments(ref))])
  );
  return groups.flat().filter(snapshot => snapshot.exists);
}

async function findTraces(member) {
  const documents = await readAllDocuments();
  return documents
    .filter(snapshot => {
      const text = snapshot.ref.path + JSON.stringify({ ...snapshot.data(), bytes: null });
      return [member.id, MEMBER_NAME, server.mediaBaseUrl].some(trace => text.includes(trace));
    })
    .map(snapshot => snapshot.ref.path);
}

/** Fails the `failingCallIndex`th transaction, as a lost connection to Firestore would. */
async function interruptDeletion(member, failingCallIndex) {
  const runTransaction = server.db.runTransaction.bind(server.db);
  const spy = jest.spyOn(server.db, 'runTransaction');
  spy.mockImplementation(update =>
    spy.mock.calls.length > failingCallIndex
      ? Promise.reject(new Error('Interrupted'))
      : runTransaction(update)
  );
  await expect(deleteAccountOf(member)).rejects.toThrow('Interrupted');
  spy.mockRestore();
}

async function insertPartlyDeletedMember() {
  const member = await insertMember(server);
  await insertEvent(server, { hostId: member.id });
  await interruptDeletion(member, 0);
  return member;
}

describe('for a member who has used every feature', () => {
  it('leaves neither their id, name, photos, phone records nor login', async () => {
    const { member } = await insertActiveMember();
    expect((await findTraces(member)).length).toBeGreaterThan(40);

    await deleteAccountOf(member);

    expect(await findTraces(member)).toEqual([]);
    expect(await readCollection('mediaFiles')).toEqual([]);
    expect(await readCollection('phoneCodes')).toEqual([]);
    await expect(server.auth.getUser(member.id)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  it('leaves what other members see correct', async () => {
    const { member, friend } = await insertActiveMember();

    await deleteAccountOf(member);

    expect({
      joined: await readDocument('events/joined'),
      upcoming: await readDocument('events/upcoming'),
      past: await readDocument('events/past'),
      unapproved: await readDocument('events/unapproved'),
      park: await readDocument('places/park'),
      inbox: await readCollection(`users/${friend.id}/notifications`),
      reportCount: (await readCollection('reports')).length,
    }).toMatchObject({
      joined: { goingCount: 1, attendeePreviews: [{ userId: friend.id }] },
      upcoming: { status: 'cancelled', hostId: null },
      past: { status: 'live', hostId: null },
      unapproved: undefined,
      park: { starCounts: [0, 0, 0, 0, 1], thumbnailUrl: null },
      inbox: [{ kind: 'cancelled', eventId: 'upcoming' }],
      reportCount: 4,
    });
  });

  it('finishes on retry after failures at several points', async () => {
    const { member } = await insertActiveMember();
    for (const failingCallIndex of [1, 3, 3, 2]) await interruptDeletion(member, failingCallIndex);

    await deleteAccountOf(member);

    expect(await findTraces(member)).toEqual([]);
    expect(await readDocument('places/park')).toMatchObject({ starCounts: [0, 0, 0, 0, 1] });
  });
});

describe('while a deletion is unfinished', () => {
  it('refuses posts by the member', async () => {
    const member = await insertPartlyDeletedMember();
    const event = await insertEvent(server);

    const request = callByName(member, 'setRsvp', { eventId: event.id, state: 'going' });

    await expect(request).rejects.toMatchObject({ reason: 'suspended' });
  });

  it('refuses a block that would store their id', async () => {
    const member = await insertPartlyDeletedMember();

    const request = callByName(await insertMember(server), 'blockMember', { userId: member.id });

    await expect(request).rejects.toMatchObject({ reason: 'not_found' });
  });

  it('lets the job finish it', async () => {
    const member = await insertPartlyDeletedMember();

    await resumeAccountDeletions.run({ ...server, now: server.now + DELETION_RESUME_DELAY_MS });

    expect(await findTraces(member)).toEqual([]);
  });
});

it('deletes an account that never finished onboarding', async () => {
  const { uid } = await server.auth.createUser({ email: 'new@example.com' });

  await deleteAccountOf({ id: uid });

  expect((await server.auth.listUsers()).users).toEqual([]);
});

it('succeeds again when the first response was lost', async () => {
  const member = await insertMember(server);
  await deleteAccountOf(member);

  await deleteAccountOf(member);

  expect(await findTraces(member)).toEqual([]);
});

it.each([
  [DELETION_RECORD_LIFETIME_MS - 1, 1],
  [DELETION_RECORD_LIFETIME_MS, 0],
])('keeps, %d ms after a deletion, %d records of it', async (elapsedMs, expectedCount) => {
  await deleteAccountOf(await insertMember(server));

  await resumeAccountDeletions.run({ ...server, now: server.now + elapsedMs });

  expect(await readCollection('accountDeletions')).toHaveLength(expectedCount);
});
