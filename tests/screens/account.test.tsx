import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { signInWithEmailAndPassword } from 'firebase/auth';

import { insertRsvp } from '@/dev/attendance-inserts';
import { createFakeAdapters } from '@/dev/fakes/adapters';
import { insertEvent, insertMember, insertPet } from '@/dev/inserts';
import { getTestEmail, TEST_PASSWORD } from '@/dev/test-logins';
import { DAY_MS } from '@/domain/time/durations';
import { setRole } from '@/functions/src/accounts/set-role';
import { getMembers, getSettingsRef } from '@/functions/src/core/collections';
import { renderApp, server } from '@/tests/support/render-app';

async function pressButton(name) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
}

async function signOut() {
  await pressButton('Settings');
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');
  await screen.findByRole('button', { name: 'Sign in or join' });
}

function readStoredQueries() {
  return AsyncStorage.getItem('outpaw.queries');
}

it('shows nothing of the first member after another signs in', async () => {
  const first = await insertMember(server, { displayName: 'Wilhelmina' });
  const second = await insertMember(server, { displayName: 'Robin' });
  await insertPet(server, { ownerId: first.id, name: 'Pepper' });
  const { firebase } = await renderApp({ url: '/profile', member: first });
  await screen.findByText('Pepper');

  await signOut();
  await signInWithEmailAndPassword(firebase.auth, getTestEmail(second.id), TEST_PASSWORD);
  await screen.findByText('Robin');

  expect(
    screen.queryByText(/Wilhelmina|Pepper/, { includeHiddenElements: true })
  ).not.toBeOnTheScreen();
});

it('stores nothing of the first member after another signs in', async () => {
  const first = await insertMember(server, { displayName: 'Beatrix' });
  const second = await insertMember(server, { displayName: 'Quentin' });
  const { firebase } = await renderApp({ url: '/profile', member: first });
  await screen.findByText('Beatrix');

  await signOut();
  await signInWithEmailAndPassword(firebase.auth, getTestEmail(second.id), TEST_PASSWORD);
  await waitFor(async () => expect(await readStoredQueries()).toContain('Quentin'));

  expect(await readStoredQueries()).not.toContain(first.id);
});

it('removes the stored queries at a sign-out without a connection', async () => {
  const member = await insertMember(server, { displayName: 'Wilhelmina' });
  const { adapters } = await renderApp({ url: '/profile', member });
  await waitFor(async () => expect(await readStoredQueries()).toContain('Wilhelmina'));
  act(() => adapters.connectivity.setIsOnline(false));

  await signOut();

  expect(await readStoredQueries()).not.toMatch(new RegExp(`Wilhelmina|${member.id}`));
});

it('shows the profile after a restart without a connection', async () => {
  const member = await insertMember(server, { displayName: 'Ottoline' });
  await renderApp({ url: '/profile', member });
  await waitFor(async () => expect(await readStoredQueries()).toContain('Ottoline'));
  const adapters = createFakeAdapters();
  adapters.connectivity.setIsOnline(false);

  await renderApp({ url: '/profile', member, adapters });

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.getByText('Ottoline')).toBeOnTheScreen();
});

it('offers Moderation only once the role is set', async () => {
  const member = await insertMember(server, { displayName: 'Robin' });
  await renderApp({ url: '/profile', member });
  await screen.findByText('Robin');
  expect(screen.queryByText('Moderation')).not.toBeOnTheScreen();

  await setRole(server, getTestEmail(member.id), 'moderator');

  expect(await screen.findByText('Moderation')).toBeOnTheScreen();
});

it('saves the reminder lead time', async () => {
  const member = await insertMember(server);
  await renderApp({ url: '/settings', member });

  await pressButton(/Event reminders/);
  fireEvent.press(await screen.findByRole('radio', { name: '2 hours before' }));

  await waitFor(async () => {
    expect((await getSettingsRef(server.db, member.id).get()).data().reminderMinutes).toBe(120);
  });
});

it('keeps the server’s fields when the name is edited', async () => {
  const member = await insertMember(server, { role: 'moderator' });
  await renderApp({ url: '/settings/profile', member });

  fireEvent.changeText(await screen.findByLabelText('Your name'), 'Robin');
  await pressButton('Save');
  await screen.findByText('Profile saved');

  const profile = await getMembers(server.db).doc(member.id).get();
  expect(profile.data()).toEqual({ ...member, displayName: 'Robin' });
});

it('shows a new neighbour on returning to Profile after an event', async () => {
  const [member, host] = await Promise.all([insertMember(server), insertMember(server)]);
  await renderApp({ url: '/profile', member });
  await screen.findByText('Find an event nearby');
  await screen.findByRole('button', { name: '0 Attended' });
  await pressButton('Settings');
  const event = await insertEvent(server, { hostId: host.id, startAt: Date.now() - DAY_MS });
  await insertRsvp(server, event, member.id);

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /^Alex, met at/ })).toBeOnTheScreen();
});
