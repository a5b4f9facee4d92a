import { insertMember } from '@/dev/inserts';
import { getTestEmail } from '@/dev/test-logins';
import { setRole } from '@/functions/src/accounts/set-role';
import { getMembers } from '@/functions/src/core/collections';
import { server } from '@/tests/support/server';

async function readRoles(userId) {
  const user = await server.auth.getUser(userId);
  const profile = await getMembers(server.db).doc(userId).get();
  return { claim: user.customClaims?.role, profile: profile.data()?.role };
}

it.each([
  ['member', 'moderator'],
  ['moderator', 'member'],
])('changes the claim and the profile from %s to %s', async (initialRole, role) => {
  const member = await insertMember(server, { role: initialRole });

  await setRole(server, getTestEmail(member.id).toUpperCase(), role);

  expect(await readRoles(member.id)).toEqual({ claim: role, profile: role });
});

it('finds an account by its phone number', async () => {
  const member = await insertMember(server);
  await server.auth.updateUser(member.id, { phoneNumber: '+13125550142' });

  await expect(setRole(server, '+1 (312) 555-0142', 'moderator')).resolves.toBe(member.id);
});

it('names a login that has no account', async () => {
  await expect(setRole(server, 'nobody@example.com', 'moderator')).rejects.toThrow(
    'No account has the login "nobody@example.com"'
  );
});

it('sets no claim on an account without a profile', async () => {
  const { uid, email } = await server.auth.createUser({ email: 'new@example.com' });

  await expect(setRole(server, email, 'moderator')).rejects.toThrow('has no profile');

  expect((await readRoles(uid)).claim).toBeUndefined();
});
