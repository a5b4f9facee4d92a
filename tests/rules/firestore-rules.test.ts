// One file, so that the coverage check at the end sees every request.
import { randomUUID } from 'node:crypto';
import { dirname } from 'node:path/posix';

import { isUndefined, omitBy } from 'es-toolkit';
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
    await getAccountDeletionRef(adminDb, ownerId).set({ userId: null, updatedAt: 1 });
  }
  return connectAs(ownerId);
}

/** Each actor gets an owner and a document of its own, so the actors run in parallel. */
async function tryOperations(actor, { getPath, getData }, listFields) {
  const ownerId = randomUUID();
  const db = await connectActor(actor, ownerId);
  const [path, data] = [getPath(ownerId), getData(ownerId)];
  const filters = listFields.map(field => where(field, '==', data[field]));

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

describe('an RSVP holder', () => {
  it.each([
    ['pending', false, true],
    ['pending', true, false],
    ['removed', false, false],
  ])('reading a %s event with isHidden %s gets %s', async (status, isHidden, expected) => {
    await adminDb.doc('events/edited').set({ hostId: 'host', status, isHidden });
    await adminDb.doc('events/edited/rsvps/holder').set({ userId: 'holder' });

    expect(await isAllowed(getDoc(doc(connectAs('holder'), 'events/edited')))).toBe(expected);
  });
});

describe('queries', () => {
  const LIVE_FILTERS = [where('status', '==', 'live'), where('isHidden', '==', false)];

  it.each([
    ['places', 100, []],
    ['placeTiles', 100, []],
    ['pets', 100, []],
    ['events', 500, LIVE_FILTERS],
  ])('bounds a list of %s at %d', async (path, maxCount, filters) => {
    const unbounded = query(collection(connectAs('member'), path), ...filters);
    const queries = [query(unbounded, limit(maxCount)), query(unbounded, limit(maxCount + 1))];

    const results = await Promise.all([...queries, unbounded].map(q => isAllowed(getDocs(q))));

    expect(results).toEqual([true, false, false]);
  });

  it.each([
    ['events', 'live'],
    ['photos', 'approved'],
    ['events/event/comments', 'visible'],
    ['places/place/reviews', 'visible'],
  ])('refuses a list of %s that could include hidden documents', async (path, status) => {
    const list = query(collection(connectAs('member'), path), where('status', '==', status));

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
