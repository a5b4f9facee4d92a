// Writes documents directly, for the seed, tests and benchmarks.
import { chunk } from 'es-toolkit';

import type { PetEvent } from '@/domain/events/schemas';
import type { Member, MemberSettings } from '@/domain/members/schemas';
import type { Pet } from '@/domain/pets/schemas';
import type { Photo } from '@/domain/photos/schemas';
import type { Place } from '@/domain/places/schemas';
import {
  getEvents,
  getMembers,
  getPets,
  getPhotos,
  getSettingsRef,
} from '@/functions/src/core/collections';
import type { ServerContext } from '@/functions/src/core/context';
import { writePlaces } from '@/functions/src/places/write-places';

import {
  buildEvent,
  buildMember,
  buildPet,
  buildPhoto,
  buildPlace,
  buildSettings,
} from './builders';
import { getTestEmail, TEST_PASSWORD } from './test-logins';

const PLACES_PER_TRANSACTION = 400;

/** Creates the Auth account, with the test password, and the profile and settings. */
export async function insertMember(
  { db, auth }: ServerContext,
  overrides: Partial<Member> = {},
  settings: Partial<MemberSettings> = {}
): Promise<Member> {
  const member = buildMember(overrides);
  await auth.createUser({
    uid: member.id,
    email: getTestEmail(member.id),
    password: TEST_PASSWORD,
  });
  if (member.role === 'moderator') await auth.setCustomUserClaims(member.id, { role: member.role });
  await db
    .batch()
    .set(getMembers(db).doc(member.id), member)
    .set(getSettingsRef(db, member.id), buildSettings(settings))
    .commit();
  return member;
}

export async function insertPet(
  { db }: ServerContext,
  overrides: Parameters<typeof buildPet>[0]
): Promise<Pet> {
  const pet = buildPet(overrides);
  await getPets(db).doc(pet.id).set(pet);
  return pet;
}

export async function insertPhoto(
  { db }: ServerContext,
  overrides: Parameters<typeof buildPhoto>[0]
): Promise<Photo> {
  const photo = buildPhoto(overrides);
  await getPhotos(db).doc(photo.id).set(photo);
  return photo;
}

export async function insertEvent(
  { db }: ServerContext,
  overrides: Partial<PetEvent> = {}
): Promise<PetEvent> {
  const event = buildEvent(overrides);
  await getEvents(db).doc(event.id).set(event);
  return event;
}

export async function insertPlaces({ db }: ServerContext, places: Place[]): Promise<void> {
  for (const batch of chunk(places, PLACES_PER_TRANSACTION)) {
    const changes = batch.map(after => ({ before: null, after }));
    await db.runTransaction(transaction => writePlaces(db, transaction, changes));
  }
}

export async function insertPlace(
  context: ServerContext,
  overrides: Partial<Place> = {}
): Promise<Place> {
  const place = buildPlace(overrides);
  await insertPlaces(context, [place]);
  return place;
}
