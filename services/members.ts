import {
  type Member,
  type MemberAccess,
  memberAccessSchema,
  memberSchema,
  type MemberSettings,
  memberSettingsSchema,
} from '@/domain/members/schemas';

import { createDocumentSource, type DocumentSource } from './document-source';
import type { FirebaseClients } from './firebase';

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
