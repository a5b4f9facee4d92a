// The Auth emulator serves client requests from the stack's own project, which tests share.
import { randomUUID } from 'node:crypto';

import { deleteApp } from 'firebase/app';
import { confirmPasswordReset } from 'firebase/auth';

import { createNodeClients } from '@/dev/node-clients';
import { createDevContext } from '@/dev/server-context';
import { getOrigin, getStack } from '@/dev/stack';
import { getTestEmail, TEST_PASSWORD } from '@/dev/test-logins';
import { requestPasswordReset, signInWithEmail, signUpWithEmail } from '@/services/sign-in';

const stack = getStack('test');
const { auth } = createDevContext(stack);
const firebase = createNodeClients(stack);

afterAll(() => deleteApp(firebase.auth.app));

function buildCredentials() {
  return { email: getTestEmail(randomUUID()), password: TEST_PASSWORD };
}

async function insertAccount(overrides = {}) {
  const credentials = buildCredentials();
  await auth.createUser({ ...credentials, ...overrides });
  return credentials;
}

async function readResetCode(email) {
  const url = `${getOrigin(stack, 'auth')}/emulator/v1/projects/${stack.projectId}/oobCodes`;
  const { oobCodes } = await (await fetch(url)).json();
  return oobCodes.find(code => code.email === email).oobCode;
}

it('refuses a wrong password', async () => {
  const { email } = await insertAccount();

  const request = signInWithEmail(firebase, { email, password: 'another password' });

  await expect(request).rejects.toMatchObject({ reason: 'credentials_wrong' });
});

it('refuses an unknown address with the reason for a wrong password', async () => {
  await expect(signInWithEmail(firebase, buildCredentials())).rejects.toMatchObject({
    reason: 'credentials_wrong',
  });
});

it('refuses a disabled account', async () => {
  const credentials = await insertAccount({ disabled: true });

  await expect(signInWithEmail(firebase, credentials)).rejects.toMatchObject({
    reason: 'account_disabled',
  });
});

it('refuses a sign-up with an address that has an account', async () => {
  await expect(signUpWithEmail(firebase, await insertAccount())).rejects.toMatchObject({
    reason: 'email_in_use',
  });
});

it('signs in with the password that a reset link set', async () => {
  const { email } = await insertAccount();
  await requestPasswordReset(firebase, email);
  await confirmPasswordReset(firebase.auth, await readResetCode(email), 'a new password');

  await signInWithEmail(firebase, { email, password: 'a new password' });

  expect(firebase.auth.currentUser.email).toBe(email);
});

it('accepts a reset request for an unknown address', async () => {
  await expect(requestPasswordReset(firebase, buildCredentials().email)).resolves.toBeUndefined();
});
