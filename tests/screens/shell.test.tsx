import { act, screen } from '@testing-library/react-native';

import { insertMember } from '@/dev/inserts';
import { renderApp, server } from '@/tests/support/render-app';

it('shows the not-found screen for an unknown link', async () => {
  await renderApp({ url: '/no/such/route' });

  expect(await screen.findByText('This trail goes cold')).toBeOnTheScreen();
});

it('shows the connection banner while offline', async () => {
  const { adapters } = await renderApp({ member: await insertMember(server) });

  act(() => adapters.connectivity.setIsOnline(false));

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});
