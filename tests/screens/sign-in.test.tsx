import { randomInt, randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { readOutbox } from '@/dev/fakes/senders';
import { insertEvent, insertMember } from '@/dev/inserts';
import { getTestEmail, TEST_PASSWORD } from '@/dev/test-logins';
import { getMembers, getRsvps, getSettingsRef } from '@/functions/src/core/collections';
import { createArea, renderApp, server } from '@/tests/support/render-app';

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function fillCredentials(email, password = TEST_PASSWORD) {
  await pressButton('Continue with e-mail');
  await fillField('E-mail', email);
  await fillField('Password', password);
}

async function insertAccountWithoutProfile() {
  const id = randomUUID();
  await server.auth.createUser({ uid: id, email: getTestEmail(id), password: TEST_PASSWORD });
  return { id, role: 'member' };
}

async function openEventAsGuest() {
  const host = await insertMember(server);
  const event = await insertEvent(server, { hostId: host.id, ...createArea() });
  return { event, ...(await renderApp({ url: `/event/${event.id}` })) };
}

async function readRsvpState(event, userId) {
  return (await getRsvps(server.db, event.id).doc(userId).get()).data()?.state;
}

async function submitProfileStep() {
  await fillField('Your name', ' Robin ');
  await pressButton(/^Neighbourhood/);
  await fillField('Search for a city', 'Brisbane');
  await pressButton(/Queensland/);
  await pressButton('Continue');
}

it('resumes the action that asked for sign-in', async () => {
  const member = await insertMember(server);
  const { event } = await openEventAsGuest();

  await pressButton('Going');
  await fillCredentials(` ${getTestEmail(member.id).toUpperCase()} `);
  await pressButton('Sign in');

  await screen.findByText(/Want a reminder/);
  expect(await readRsvpState(event, member.id)).toBe('going');
});

it('resumes the action after sign-up and onboarding', async () => {
  const { event, firebase } = await openEventAsGuest();

  await pressButton('Going');
  await fillCredentials(getTestEmail(randomUUID()));
  fireEvent.press(screen.getByRole('tab', { name: 'Create account' }));
  await pressButton('Create account');
  await submitProfileStep();
  await pressButton('Not now');
  await pressButton('Skip for now');

  await screen.findByText(/Want a reminder/);
  expect(await readRsvpState(event, firebase.auth.currentUser.uid)).toBe('going');
});

it('stores the name, the rounded home and the acceptance of the terms', async () => {
  const account = await insertAccountWithoutProfile();
  await renderApp({ url: '/profile', member: account });

  await submitProfileStep();
  await screen.findByText('Step 2 of 3');

  const profile = await getMembers(server.db).doc(account.id).get();
  const settings = await getSettingsRef(server.db, account.id).get();
  expect({ ...profile.data(), ...settings.data() }).toMatchObject({
    displayName: 'Robin',
    homeCity: 'Brisbane',
    homeLat: -27.47,
    homeLng: 153.03,
    termsAcceptedAt: expect.any(Number),
  });
});

it('resumes onboarding at the step where the app was closed', async () => {
  const account = await insertAccountWithoutProfile();
  await renderApp({ url: '/profile', member: account });
  await submitProfileStep();
  await screen.findByText('Step 2 of 3');

  await renderApp({ url: '/profile', member: account });

  expect(await screen.findByText('Step 2 of 3')).toBeOnTheScreen();
});

it('does not reopen an onboarding that was closed', async () => {
  const account = await insertAccountWithoutProfile();
  await renderApp({ url: '/profile', member: account });
  await pressButton('Close');

  await renderApp({ url: '/profile', member: account });
  await pressButton('Settings');

  expect(await screen.findByRole('button', { name: 'Delete account' })).toBeOnTheScreen();
  expect(screen.queryByText('Step 1 of 3', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

it('keeps the number after a failed request, and signs in with the texted code', async () => {
  const member = await insertMember(server, { displayName: 'Robin' });
  const lineNumber = randomInt(1000, 10_000);
  const phoneNumber = `+1312555${lineNumber}`;
  await server.auth.updateUser(member.id, { phoneNumber });
  const { adapters, firebase } = await renderApp({ url: '/auth/phone' });
  await pressButton(/^Country/);
  await fillField('Search by country or code', 'usa');
  await pressButton(/United States/);
  await fillField('Phone number', `(312) 555-${lineNumber}`);

  act(() => adapters.connectivity.setIsOnline(false));
  await pressButton('Send code');
  await screen.findByText(/You’re offline/);
  act(() => adapters.connectivity.setIsOnline(true));
  await pressButton('Try again');
  await screen.findByRole('button', { name: /Send a new code in \d+ s/, disabled: true });
  const [{ text }] = await readOutbox(server.db, phoneNumber);
  await fillField('6-digit code', text);

  await waitFor(() => expect(firebase.auth.currentUser?.uid).toBe(member.id));
});
