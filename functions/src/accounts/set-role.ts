import { normalizePhoneNumber } from '@/domain/auth/phone-number';
import type { Role } from '@/domain/members/schemas';

import { getMembers } from '../core/collections';
import type { ServerContext } from '../core/context';

/** `login` is an e-mail address or an international phone number. Returns the user id. */
export async function setRole(
  { auth, db }: Pick<ServerContext, 'auth' | 'db'>,
  login: string,
  role: Role
): Promise<string> {
  const isEmail = login.includes('@');
  const phoneNumber = isEmail ? null : normalizePhoneNumber(login);
  if (!isEmail && !phoneNumber) {
    throw new Error(`"${login}" is neither an e-mail address nor an international phone number`);
  }
  const identifier = phoneNumber ? { phoneNumber } : { email: login.trim().toLowerCase() };
  const [user] = (await auth.getUsers([identifier])).users;
  if (!user) throw new Error(`No account has the login "${login}"; sign up in the app first`);

  const profileRef = getMembers(db).doc(user.uid);
  if (!(await profileRef.get()).exists) {
    throw new Error(`The account "${login}" has no profile; finish onboarding in the app first`);
  }
  // The claim comes first: a device refreshes its token when it sees the profile's role change.
  await auth.setCustomUserClaims(user.uid, { ...user.customClaims, role });
  await profileRef.update({ role });
  return user.uid;
}
