import { AppError } from '@/domain/core/errors';
import { type Member, type MemberAccess, memberAccessSchema } from '@/domain/members/schemas';

import { getAccessRef, getMembers } from './collections';
import type { ServerContext } from './context';

/**
 * - `guest`: anyone.
 * - `account`: signed in, even when suspended or without a profile. For reads and withdrawals.
 * - `member`: has a profile and is not suspended. For anything that posts.
 * - `moderator`: a member with the role claim.
 */
export type AccessLevel = 'guest' | 'account' | 'member' | 'moderator';

export interface Identity {
  userId: string | null;
  isModerator: boolean;
  address: string;
}

interface AccountCaller extends Identity, MemberAccess {
  userId: string;
}

interface MemberCaller extends AccountCaller {
  profile: Member;
}

interface Callers {
  guest: Identity;
  account: AccountCaller;
  member: MemberCaller;
  moderator: MemberCaller;
}
export type CallerFor<Access extends AccessLevel> = Callers[Access];

async function authorizeAccount({ db }: ServerContext, identity: Identity): Promise<AccountCaller> {
  const { userId } = identity;
  if (userId === null) throw new AppError('sign_in_required', 'The request has no ID token');
  const access = (await getAccessRef(db, userId).get()).data() ?? memberAccessSchema.parse({});
  return { ...identity, ...access, userId };
}

async function authorizeMember(context: ServerContext, identity: Identity): Promise<MemberCaller> {
  const caller = await authorizeAccount(context, identity);
  if (caller.isSuspended) throw new AppError('suspended', `User ${caller.userId} is suspended`);
  const profile = (await getMembers(context.db).doc(caller.userId).get()).data();
  if (!profile) throw new AppError('profile_required', `User ${caller.userId} has no profile`);
  return { ...caller, profile };
}

async function authorizeModerator(
  context: ServerContext,
  identity: Identity
): Promise<MemberCaller> {
  const caller = await authorizeMember(context, identity);
  if (!caller.isModerator) {
    throw new AppError('moderator_required', `User ${caller.userId} lacks the moderator claim`);
  }
  return caller;
}

type Authorizers = {
  [Access in AccessLevel]: (context: ServerContext, identity: Identity) => Promise<Callers[Access]>;
};

const AUTHORIZERS: Authorizers = {
  guest: async (_context, identity) => identity,
  account: authorizeAccount,
  member: authorizeMember,
  moderator: authorizeModerator,
};

export function authorizeCaller<Access extends AccessLevel>(
  context: ServerContext,
  identity: Identity,
  access: Access
): Promise<CallerFor<Access>> {
  return AUTHORIZERS[access](context, identity);
}
