import { doc, type DocumentReference } from 'firebase/firestore/lite';

import { type Preferences, type ProfileInput, roundHome } from '@/domain/members/profile';
import {
  DEFAULT_REMINDER_MINUTES,
  type Member,
  type MemberAccess,
  memberAccessSchema,
  memberSchema,
  type MemberSettings,
  memberSettingsSchema,
} from '@/domain/members/schemas';

import { createDocumentSource, type DocumentSource } from './document-source';
import type { FirebaseClients } from './firebase';
import { commitWrites } from './request';

export function getMemberSource(firebase: FirebaseClients, userId: string): DocumentSource<Member> {
  return createDocumentSource(firebase, ['users', userId], memberSchema);
}

export function getSettingsSource(
  firebase: FirebaseClients,
  userId: string
): DocumentSource<MemberSettings> {
  const pathSegments = ['users', userId, 'private', 'settings'];
  return createDocumentSource(firebase, pathSegments, memberSettingsSchema);
}

export function getAccessSource(
  firebase: FirebaseClients,
  userId: string
): DocumentSource<MemberAccess> {
  return createDocumentSource(firebase, ['users', userId, 'private', 'access'], memberAccessSchema);
}

function getSettingsRef({ liteDb }: FirebaseClients, userId: string): DocumentReference {
  return doc(liteDb, 'users', userId, 'private', 'settings');
}

interface OwnDocuments {
  profile: Member;
  settings: MemberSettings;
}

/**
 * Creates or updates the profile and the home together, so a retry after a lost response is safe.
 * The first save records `now` as the acceptance of the terms.
 */
export function saveProfile(
  firebase: FirebaseClients,
  userId: string,
  { displayName, home }: ProfileInput,
  now: number
): Promise<OwnDocuments> {
  const profileRef = doc(firebase.liteDb, 'users', userId);
  const settingsRef = getSettingsRef(firebase, userId);
  const { name: homeCity, lat: homeLat, lng: homeLng } = roundHome(home);

  return commitWrites(firebase, `Saving the profile of user ${userId}`, async transaction => {
    const [storedProfile, storedSettings] = await Promise.all([
      transaction.get(profileRef),
      transaction.get(settingsRef),
    ]);
    const profile = { createdAt: now, ...storedProfile.data(), displayName, homeCity };
    const settings = {
      reminderMinutes: DEFAULT_REMINDER_MINUTES,
      isVisibleToNeighbors: true,
      termsAcceptedAt: now,
      ...storedSettings.data(),
      homeLat,
      homeLng,
    };
    transaction.set(profileRef, profile).set(settingsRef, settings);
    return { profile: memberSchema.parse({ ...profile, id: userId }), settings };
  });
}

export function savePreferences(
  firebase: FirebaseClients,
  userId: string,
  changes: Partial<Preferences>
): Promise<void> {
  return commitWrites(firebase, `Saving the preferences of user ${userId}`, transaction => {
    transaction.update(getSettingsRef(firebase, userId), changes);
  });
}
