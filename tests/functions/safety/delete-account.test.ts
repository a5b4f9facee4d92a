import { insertEvent, insertMember } from '@/dev/inserts';
import { getAccountDeletionRef } from '@/functions/src/safety/collections';
import {
  DELETION_RECORD_LIFETIME_MS,
  eraseAccount,
  sweepDeletedAccounts,
} from '@/functions/src/safety/delete-account';
import { server } from '@/tests/support/server';

import { callByName, deleteAccountOf, insertActiveMember, MEMBER_NAME } from './active-member';
import { readCollection, readDocument } from './support';

jest.mock('firebase-functions/logger');

function requestDeletion(member) {
  return callByName(member, 'deleteAccount', { isConfirmed: true });
}

function runSweep(elapsedMs) {
  return sweepDeletedAccounts.run({ ...server, now: server.now + elapsedMs });
}

/** The record holds the user id for the sweeps, and the last of them deletes it. */
function getRecordPath(member) {
  return getAccountDeletionRef(server.db, member.id).path;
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
async function interruptErasure(member, failingCallIndex) {
  const runTransaction = server.db.runTransaction.bind(server.db);
  const spy = jest.spyOn(server.db, 'runTransaction');
  spy.mockImplementation(update =>
    spy.mock.calls.length > failingCallIndex
      ? Promise.reject(new Error('Interrupted'))
      : runTransaction(update)
  );
  await expect(eraseAccount(server, member.id)).rejects.toThrow('Interrupted');
  spy.mockRestore();
}

async function insertMemberAwaitingErasure() {
  const member = await insertMember(server);
  await insertEvent(server, { hostId: member.id });
  await requestDeletion(member);
  return member;
}

afterEach(() => jest.restoreAllMocks());

describe('for a member who has used every feature', () => {
  it('leaves no id, name, photo or phone record outside the deletion record', async () => {
    const { member } = await insertActiveMember();
    expect((await findTraces(member)).length).toBeGreaterThan(40);

    await deleteAccountOf(member);

    expect(await findTraces(member)).toEqual([getRecordPath(member)]);
    expect(await readCollection('mediaFiles')).toEqual([]);
    expect(await readCollection('phoneCodes')).toEqual([]);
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
    await requestDeletion(member);
    for (const failingCallIndex of [1, 3, 3, 2]) await interruptErasure(member, failingCallIndex);

    await eraseAccount(server, member.id);

    expect(await findTraces(member)).toEqual([getRecordPath(member)]);
    expect(await readDocument('places/park')).toMatchObject({ starCounts: [0, 0, 0, 0, 1] });
  });
});

describe('between the request and the erasure', () => {
  it('has deleted the login', async () => {
    const member = await insertMemberAwaitingErasure();

    await expect(server.auth.getUser(member.id)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  it('refuses posts by the member', async () => {
    const member = await insertMemberAwaitingErasure();
    const event = await insertEvent(server);

    const request = callByName(member, 'setRsvp', { eventId: event.id, state: 'going' });

    await expect(request).rejects.toMatchObject({ reason: 'suspended' });
  });

  it('refuses a block that would store their id', async () => {
    const member = await insertMemberAwaitingErasure();

    const request = callByName(await insertMember(server), 'blockMember', { userId: member.id });

    await expect(request).rejects.toMatchObject({ reason: 'not_found' });
  });

  it('lets the job finish it', async () => {
    const member = await insertMemberAwaitingErasure();

    await runSweep(0);

    expect(await findTraces(member)).toEqual([getRecordPath(member)]);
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

  expect(await findTraces(member)).toEqual([getRecordPath(member)]);
});

it('succeeds when the trigger deletes the login during the request', async () => {
  const member = await insertMember(server);
  const deleteUser = server.auth.deleteUser.bind(server.auth);
  jest.spyOn(server.auth, 'deleteUser').mockImplementationOnce(async userId => {
    await deleteUser(userId);
    return deleteUser(userId);
  });

  await expect(requestDeletion(member)).resolves.toEqual({});
});

describe('the sweep', () => {
  it('erases a comment that was authorized before the deletion and committed after it', async () => {
    const [member, event] = [await insertMember(server), await insertEvent(server)];
    const runTransaction = server.db.runTransaction.bind(server.db);
    jest.spyOn(server.db, 'runTransaction').mockImplementationOnce(async update => {
      await deleteAccountOf(member);
      return runTransaction(update);
    });
    await callByName(member, 'postComment', { eventId: event.id, commentId: 'late', text: 'Hi' });
    expect(await findTraces(member)).toContain(`events/${event.id}/comments/late`);

    await runSweep(DELETION_RECORD_LIFETIME_MS);

    expect(await findTraces(member)).toEqual([]);
  });

  it('keeps the record until the end of its lifetime', async () => {
    await deleteAccountOf(await insertMember(server));

    await runSweep(DELETION_RECORD_LIFETIME_MS - 1);

    expect(await readCollection('accountDeletions')).toHaveLength(1);
  });

  it('keeps an expired record whose erasure failed', async () => {
    await insertMemberAwaitingErasure();
    jest.spyOn(server.db, 'runTransaction').mockRejectedValueOnce(new Error('Interrupted'));

    await runSweep(DELETION_RECORD_LIFETIME_MS);

    expect(await readCollection('accountDeletions')).toHaveLength(1);
  });
});
