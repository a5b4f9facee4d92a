// One test for each kind of fault that the shared read and write mechanisms handle.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { insertEvent, insertMember } from '@/dev/inserts';
import { getTestEmail, TEST_PASSWORD } from '@/dev/test-logins';
import {
  getComments,
  getEvents,
  getMembers,
  getSettingsRef,
} from '@/functions/src/core/collections';
import { updateIdToken } from '@/services/id-token';
import { signInWithEmail } from '@/services/sign-in';
import { startFaultyProxy } from '@/tests/support/faulty-proxy';
import { createArea, renderApp, server } from '@/tests/support/render-app';

const UNREACHABLE_MESSAGE = /can’t reach Outpaw/;

async function typeComment(reroute) {
  const event = await insertEvent(server, createArea());
  await renderApp({
    url: `/event/${event.id}/comments`,
    member: await insertMember(server),
    reroute,
  });
  fireEvent.changeText(await screen.findByLabelText('Your comment'), 'Is there parking?');
  return event;
}

async function typeCommentBehindProxy(fault) {
  const proxy = await startFaultyProxy('functions', fault);
  const event = await typeComment(({ functions }) =>
    connectFunctionsEmulator(functions, ...proxy.address)
  );
  return { proxy, event };
}

function postComment() {
  fireEvent.press(screen.getByRole('button', { name: 'Post comment' }));
}

async function countComments(event) {
  return (await getComments(server.db, event.id).get()).size;
}

function silenceWarnings() {
  const spy = jest.spyOn(console, 'warn').mockImplementation(() => {});
  return () => spy.mockRestore();
}

it('keeps the text when the functions accept a request and never answer', async () => {
  await typeCommentBehindProxy('silent');

  postComment();

  await screen.findByText(UNREACHABLE_MESSAGE);
  expect(screen.getByLabelText('Your comment')).toHaveDisplayValue('Is there parking?');
});

it('stores one comment when the first response is lost and the member posts again', async () => {
  const { proxy, event } = await typeCommentBehindProxy('lostResponse');
  postComment();
  await screen.findByText(UNREACHABLE_MESSAGE);

  proxy.clearFault();
  await waitFor(() => expect(screen.getByRole('button', { name: 'Post comment' })).toBeEnabled());
  postComment();

  await waitFor(() => expect(screen.getByLabelText('Your comment')).toHaveDisplayValue(''));
  expect(await countComments(event)).toBe(1);
});

it('sends one request for a double tap', async () => {
  const event = await typeComment();
  const fetchSpy = jest.spyOn(globalThis, 'fetch');

  postComment();
  postComment();

  await waitFor(async () => expect(await countComments(event)).toBe(1));
  expect(fetchSpy.mock.calls.filter(([url]) => String(url).endsWith('/postComment'))).toHaveLength(
    1
  );
  fetchSpy.mockRestore();
});

describe('when the session is revoked', () => {
  async function typeNameAndRevokeSession() {
    const member = await insertMember(server, { displayName: 'Maya' });
    const { firebase } = await renderApp({ url: '/settings/profile', member });
    fireEvent.changeText(await screen.findByDisplayValue('Maya'), 'Robin');
    await server.auth.updateUser(member.id, { disabled: true });
    await expect(updateIdToken(firebase, { isForced: true })).rejects.toThrow();
    await screen.findByText('Your session has ended. Sign in again.');
    return { member, firebase };
  }

  it('keeps the typed text for a member who signs in again', async () => {
    const { member, firebase } = await typeNameAndRevokeSession();
    await server.auth.updateUser(member.id, { disabled: false });

    await signInWithEmail(firebase, { email: getTestEmail(member.id), password: TEST_PASSWORD });

    await screen.findByRole('button', { name: 'Save' });
    expect(screen.getByDisplayValue('Robin')).toBeOnTheScreen();
  });

  it('makes a guest of a member who leaves sign-in', async () => {
    await typeNameAndRevokeSession();

    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(await screen.findByText('Sign in to edit your profile.')).toBeOnTheScreen();
  });
});

it('shows an error for a silent Firestore, and recovers without a restart', async () => {
  const proxy = await startFaultyProxy('firestoreProxy', 'silent');
  const event = await insertEvent(server, createArea());
  await renderApp({
    url: `/event/${event.id}`,
    reroute: ({ db }) => connectFirestoreEmulator(db, ...proxy.address),
  });
  await screen.findByText(UNREACHABLE_MESSAGE);

  proxy.clearFault();

  expect(
    await screen.findByRole('heading', { name: event.title }, { timeout: 40_000 })
  ).toBeOnTheScreen();
});

it('leaves the profile unchanged and keeps the text when the rules refuse a write', async () => {
  const member = await insertMember(server, { displayName: 'Maya' });
  // Saving writes the stored settings back, and the rules refuse an unknown field.
  await getSettingsRef(server.db, member.id).update({ unknownField: true });
  await renderApp({ url: '/settings/profile', member });
  fireEvent.changeText(await screen.findByDisplayValue('Maya'), 'Robin');

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText(/can’t do that with this account/);
  expect(screen.getByDisplayValue('Robin')).toBeOnTheScreen();
  expect((await getMembers(server.db).doc(member.id).get()).data().displayName).toBe('Maya');
});

it('skips an invalid document and shows the others', async () => {
  const restoreWarnings = silenceWarnings();
  const area = createArea();
  await insertEvent(server, { ...area, title: 'Valid walk' });
  const invalidEvent = await insertEvent(server, area);
  await getEvents(server.db).doc(invalidEvent.id).update({ title: 7 });

  await renderApp({ position: area });

  expect(await screen.findByText('1 event in this area')).toBeOnTheScreen();
  await getEvents(server.db).doc(invalidEvent.id).delete();
  restoreWarnings();
});

it.each([
  ['corrupt', '{"version":1,"state":{"recentCi'],
  ['from a newer release', '{"version":99,"state":{}}'],
])('starts with a stored value that is %s, and keeps a copy of it', async (_description, text) => {
  const restoreWarnings = silenceWarnings();
  await AsyncStorage.multiSet([
    ['outpaw.search', text],
    ['outpaw.queries', text],
  ]);

  await renderApp({ position: createArea() });

  await screen.findByText('Nothing in this area');
  expect(await AsyncStorage.getItem('outpaw.search.unreadable')).toBe(text);
  restoreWarnings();
});
