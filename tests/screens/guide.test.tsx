import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { insertEvent, insertMember, insertPlace } from '@/dev/inserts';
import { getTestEmail, TEST_PASSWORD } from '@/dev/test-logins';
import { getEvents } from '@/functions/src/core/collections';
import { askGuide } from '@/services/guide';
import { connectAs, createArea, renderApp, server } from '@/tests/support/render-app';

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function askQuestion(text) {
  await fillField('Ask the guide', text);
  await pressButton('Send');
}

async function askOnOtherDevice(member, center, texts) {
  const firebase = await connectAs(member);
  for (const text of texts) {
    await askGuide(firebase, {
      questionId: randomUUID(),
      text,
      center,
      locationName: null,
      usesMiles: false,
    });
  }
}

it('advises phoning while offline, and finds a vet on retry', async () => {
  const position = createArea();
  await insertPlace(server, {
    ...position,
    category: 'vet',
    name: 'Night Vet',
    phone: '+1 312 555 0100',
  });
  const { adapters } = await renderApp({
    url: '/guide',
    member: await insertMember(server),
    position,
  });
  await screen.findByText('Ask a neighbour who knows');
  act(() => adapters.connectivity.setIsOnline(false));

  await askQuestion('my dog ate chocolate');
  await screen.findByRole('button', { name: 'Try again' });
  expect(screen.getByText('Phone a vet now')).toBeOnTheScreen();
  act(() => adapters.connectivity.setIsOnline(true));
  await pressButton('Try again');

  // One button is in the advice, and one under the vet's row.
  await waitFor(() =>
    expect(screen.getAllByRole('button', { name: 'Call Night Vet' })).toHaveLength(2)
  );
});

it('lists vets for a guest’s emergency without sign-in', async () => {
  const position = createArea();
  await insertPlace(server, { ...position, category: 'vet', name: 'Night Vet' });
  await insertPlace(server, position);
  await renderApp({ url: '/guide', position });

  await askQuestion('my cat is bleeding');
  await pressButton('Show nearby vets');

  expect(await screen.findByText(/^1 place within/)).toBeOnTheScreen();
  expect(screen.getByText('Night Vet')).toBeOnTheScreen();
});

it('marks an old card whose event was cancelled', async () => {
  const position = createArea();
  const member = await insertMember(server);
  const event = await insertEvent(server, position);
  await askOnOtherDevice(member, position, ['meetups']);
  await getEvents(server.db)
    .doc(event.id)
    .update({ status: 'cancelled', wasLiveWhenCancelled: true });

  await renderApp({ url: '/guide', member, position });

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

it('mounts maps for the two newest replies only', async () => {
  const position = createArea();
  const member = await insertMember(server);
  await insertPlace(server, position);
  await askOnOtherDevice(member, position, ['parks', 'parks', 'parks']);

  await renderApp({ url: '/guide', member, position });

  await waitFor(() => expect(screen.getAllByText('1 · Corner Park')).toHaveLength(3));
  expect(screen.getAllByTestId('map', { includeHiddenElements: true })).toHaveLength(2);
});

it('asks a guest’s question after sign-in', async () => {
  const member = await insertMember(server);
  await renderApp({ url: '/guide', position: createArea() });

  await askQuestion('trainer');
  await pressButton('Continue with e-mail');
  await fillField('E-mail', getTestEmail(member.id));
  await fillField('Password', TEST_PASSWORD);
  await pressButton('Sign in');

  expect(await screen.findByText(/^I found no trainers/)).toBeOnTheScreen();
});
