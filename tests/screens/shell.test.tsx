import { act, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { insertEvent, insertMember } from '@/dev/inserts';
import { createArea, renderApp, server } from '@/tests/support/render-app';

it('shows the not-found screen for an unknown link', async () => {
  await renderApp({ url: '/no/such/route' });

  expect(await screen.findByText('This trail goes cold')).toBeOnTheScreen();
});

it('shows the connection banner while offline', async () => {
  const { adapters } = await renderApp({ member: await insertMember(server) });

  act(() => adapters.connectivity.setIsOnline(false));

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});

it('leads a guest back to the map from a link that started the app', async () => {
  const event = await insertEvent(server, createArea());
  await renderApp({ url: `/event/${event.id}` });
  await screen.findByText(event.title);

  act(() => router.back());

  expect(await screen.findByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
});

it('hides an open sheet while a link shows another screen', async () => {
  const event = await insertEvent(server, createArea());
  await renderApp({ url: `/event/${event.id}`, member: await insertMember(server) });
  await userEvent.press(await screen.findByRole('button', { name: /^More/ }));
  await screen.findByRole('button', { name: /^Report/ });

  act(() => router.push('/no/such/route'));

  expect(await screen.findByText('This trail goes cold')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Report/ })).toBeNull();
});
