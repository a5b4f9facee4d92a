// One file, so that the coverage check at the end sees every request.
import { randomUUID } from 'node:crypto';
import { dirname } from 'node:path/posix';

import { filterAsync, isUndefined, omit, omitBy, without } from 'es-toolkit';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore/lite';

import { getAccountDeletionRef } from '@/functions/src/safety/collections';

import { ACCESS_CASES, ANYONE } from './access-cases';
import { PET, PROFILE } from './documents';
import { adminDb, connectAs, fetchUnevaluatedLines, isAllowed, loadRules } from './environment';
import { FIELD_CASES } from './field-cases';

const OPERATIONS = ['get', 'list', 'create', 'update', 'delete'];

beforeAll(loadRules);
afterAll(() => adminDb.terminate());

async function connectActor(actor, ownerId) {
  if (actor === 'guest') return connectAs(null);
  if (actor === 'other') return connectAs(randomUUID());
  if (actor === 'moderator') return connectAs(randomUUID(), { role: 'moderator' });
  if (actor === 'suspended') {
    await adminDb.doc(`users/${ownerId}/private/access`).set({ isSuspended: true });
  }
  if (actor === 'deleted') {
    await getAccountDeletionRef(adminDb, ownerId).set({ userId: ownerId, requestedAt: 1 });
  }
  return connectAs(ownerId);
}

/** Each actor gets an owner and a document of its own, so the actors run in parallel. */
async function tryOperations(actor, { getPath, getData, parent }, listFields) {
  const ownerId = randomUUID();
  const db = await connectActor(actor, ownerId);
  const [path, data] = [getPath(ownerId), getData(ownerId)];
  const filters = listFields.map(field => where(field, '==', data[field]));
  if (parent) await adminDb.doc(parent.getPath(ownerId)).set(parent.getData(ownerId));

  const create = await isAllowed(setDoc(doc(db, path), data));
  await adminDb.doc(path).set(data);
  return {
    create,
    get: await isAllowed(getDoc(doc(db, path))),
    list: await isAllowed(getDocs(query(collection(db, dirname(path)), ...filters, limit(1)))),
    update: await isAllowed(updateDoc(doc(db, path), data)),
    delete: await isAllowed(deleteDoc(doc(db, path))),
  };
}

describe('access', () => {
  it.each(
    ACCESS_CASES.map(([name, document, allowed, listFields = []]) => ({
      name,
      document,
      allowed,
      listFields,
    }))
  )('allows exactly the listed operations on $name', async ({ document, allowed, listFields }) => {
    const results = await Promise.all(
      ANYONE.map(actor => tryOperations(actor, document, listFields))
    );

    const actorsByOperation = OPERATIONS.map(operation => [
      operation,
      ANYONE.filter((_actor, index) => results[index][operation]),
    ]);
    expect(Object.fromEntries(actorsByOperation.filter(([, actors]) => actors.length))).toEqual(
      allowed
    );
  });
});

async function tryFieldValue({ getPath, getData }, field, value) {
  const ownerId = randomUUID();
  const ref = doc(connectAs(ownerId), getPath(ownerId));
  const data = omitBy({ ...getData(ownerId), [field]: value }, isUndefined);

  const create = await isAllowed(setDoc(ref, data));
  await adminDb.doc(ref.path).set(getData(ownerId));
  return { value, create, update: await isAllowed(setDoc(ref, data)) };
}

describe.each(FIELD_CASES)('the fields of %s', (_name, document, fields) => {
  it.each(Object.entries(fields))('checks %s', async (field, { accepted = [], refused }) => {
    const results = await Promise.all(
      [...accepted, ...refused].map(value => tryFieldValue(document, field, value))
    );

    expect(results).toEqual([
      ...accepted.map(value => ({ value, create: true, update: true })),
      ...refused.map(value => ({ value, create: false, update: false })),
    ]);
  });
});

describe('ownership and roles', () => {
  it("refuses to take over another member's pet", async () => {
    await adminDb.doc('pets/taken').set(PET.getData('owner'));

    const request = setDoc(doc(connectAs('other'), 'pets/taken'), PET.getData('other'));

    expect(await isAllowed(request)).toBe(false);
  });

  it('refuses to approve a photo, even for a moderator', async () => {
    await adminDb.doc('photos/pending').set({ ownerId: 'staff', status: 'pending' });
    const db = connectAs('staff', { role: 'moderator' });

    const request = updateDoc(doc(db, 'photos/pending'), { status: 'approved' });

    expect(await isAllowed(request)).toBe(false);
  });

  it('takes the role from the claim and not from the profile', async () => {
    await adminDb.doc('users/unclaimed').set({ ...PROFILE.getData(), role: 'moderator' });

    expect(await isAllowed(getDoc(doc(connectAs('unclaimed'), 'reports/any')))).toBe(false);
  });

  it.each([
    [{ displayName: 'Alexis' }, true],
    [{ createdAt: 2 }, false],
    [{ isHidden: false }, false],
    [{ avatarUrl: null }, false],
  ])('answers the change %j to a profile with server fields with %s', async (change, expected) => {
    const serverFields = { role: 'member', isHidden: true, avatarUrl: 'https://media.invalid/a' };
    await adminDb.doc('users/complete').set({ ...PROFILE.getData(), ...serverFields });

    const request = updateDoc(doc(connectAs('complete'), 'users/complete'), change);

    expect(await isAllowed(request)).toBe(expected);
  });

  it('lets a member whose suspension has ended post', async () => {
    await adminDb.doc('users/restored/private/access').set({ isSuspended: false });

    const request = setDoc(doc(connectAs('restored'), 'pets/restored'), PET.getData('restored'));

    expect(await isAllowed(request)).toBe(true);
  });
});

const EVENT_READERS = ['guest', 'other', 'holder', 'host', 'moderator'];
const PHOTO = { ownerId: 'author', status: 'approved', isHidden: false, contextId: 'parent' };

// prettier-ignore
describe.each([
  ['live', { status: 'live' }, EVENT_READERS],
  ['cancelled while live', { status: 'cancelled', wasLiveWhenCancelled: true }, EVENT_READERS],
  ['cancelled while pending', { status: 'cancelled' }, ['holder', 'host', 'moderator']],
  ['pending', { status: 'pending' }, ['holder', 'host', 'moderator']],
  ['rejected', { status: 'rejected' }, ['holder', 'host', 'moderator']],
  ['hidden', { status: 'live', isHidden: true }, ['host', 'moderator']],
  ['removed', { status: 'removed' }, ['host', 'moderator']],
])('an event that is %s', (_name, fields, expectedReaders) => {
  beforeAll(async () => {
    const event = { hostId: 'host', isHidden: false, wasLiveWhenCancelled: false, ...fields };
    await adminDb.doc('events/parent').set(event);
    await adminDb.doc('events/parent/rsvps/holder').set({ userId: 'holder' });
  });

  it('opens for exactly its readers', async () => {
    expect(await findReaders(db => getDoc(doc(db, 'events/parent')))).toEqual(expectedReaders);
  });

  it.each([
    ['comments', 'events/parent/comments/id', { authorId: 'author', status: 'visible', isHidden: false }],
    ['gallery', 'photos/gallery', { ...PHOTO, context: 'gallery' }],
    ['cover', 'photos/cover', { ...PHOTO, context: 'event' }],
  ])('shows its %s to the same readers', async (_child, path, data) => {
    expect(await findChildReaders(path, data)).toEqual({ get: expectedReaders, list: expectedReaders });
  });

  it('shows its RSVPs to those of them who are signed in', async () => {
    const expectedMembers = without(expectedReaders, 'guest');

    const readers = await findChildReaders('events/parent/rsvps/author', { state: 'going' });

    expect(readers).toEqual({ get: expectedMembers, list: expectedMembers });
  });

  it('lets an RSVP holder read their own RSVP', async () => {
    const request = getDoc(doc(connectAs('holder'), 'events/parent/rsvps/holder'));

    expect(await isAllowed(request)).toBe(true);
  });
});

function findReaders(read) {
  return filterAsync(EVENT_READERS, reader => {
    const claims = reader === 'moderator' ? { role: 'moderator' } : {};
    return isAllowed(read(connectAs(reader === 'guest' ? null : reader, claims)));
  });
}

/** The list query leaves out the author, as the app's public queries do. */
async function findChildReaders(path, data) {
  await adminDb.doc(path).set(data);
  const filters = Object.entries(omit(data, ['authorId', 'ownerId'])).map(([field, value]) =>
    where(field, '==', value)
  );
  return {
    get: await findReaders(db => getDoc(doc(db, path))),
    list: await findReaders(db =>
      getDocs(query(collection(db, dirname(path)), ...filters, limit(1)))
    ),
  };
}

describe('queries', () => {
  const LIVE_FILTERS = [where('status', '==', 'live'), where('isHidden', '==', false)];

  it.each([
    ['places', 100, []],
    ['placeTiles', 100, []],
    ['pets', 100, [where('ownerId', '==', 'member')]],
    ['events', 500, LIVE_FILTERS],
  ])('bounds a list of %s at %d', async (path, maxCount, filters) => {
    const unbounded = query(collection(connectAs('member'), path), ...filters);
    const queries = [query(unbounded, limit(maxCount)), query(unbounded, limit(maxCount + 1))];

    const results = await Promise.all([...queries, unbounded].map(q => isAllowed(getDocs(q))));

    expect(results).toEqual([true, false, false]);
  });

  it.each([
    ['events', [where('status', '==', 'live')]],
    ['photos', [where('status', '==', 'approved'), where('context', '==', 'place')]],
    ['photos', [where('status', '==', 'approved'), where('isHidden', '==', false)]],
    ['pets', []],
    ['events/live/comments', [where('status', '==', 'visible')]],
    ['places/place/reviews', [where('status', '==', 'visible')]],
  ])('refuses a list of %s that could include hidden documents', async (path, filters) => {
    await adminDb.doc('events/live').set({ status: 'live', isHidden: false });
    const list = query(collection(connectAs('member'), path), ...filters);

    expect(await isAllowed(getDocs(query(list, limit(1))))).toBe(false);
  });

  it.each([
    ['rsvps', 'userId'],
    ['reviews', 'authorId'],
  ])('lists %s across parents only for their own member', async (groupId, field) => {
    const results = await Promise.all(
      ['owner', 'other', null].map(userId => {
        const group = collectionGroup(connectAs(userId), groupId);
        return isAllowed(getDocs(query(group, where(field, '==', 'owner'), limit(1))));
      })
    );

    expect(results).toEqual([true, false, false]);
  });
});

it('has evaluated every expression of the rules in the tests above', async () => {
  expect(await fetchUnevaluatedLines()).toEqual([]);
});
