import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitForElementToBeRemoved } from '@testing-library/react-native';

import { insertMember } from '@/dev/inserts';
import { closeApp, renderApp, server } from '@/tests/support/render-app';
import { createDevice, pressButton, startWalk, walkDistance } from '@/tests/support/walks';

it('shows a walk recorded in airplane mode on a second device after reconnecting', async () => {
  const member = await insertMember(server);
  const adapters = createDevice({ isOnline: false });
  await renderApp({ url: '/walks', member, adapters });
  await startWalk();
  await walkDistance(adapters, 800);
  await pressButton('Finish');
  await pressButton('Done');
  await screen.findByText('Waiting to sync');

  act(() => adapters.connectivity.setIsOnline(true));
  await waitForElementToBeRemoved(() => screen.queryByText('Waiting to sync'));
  closeApp();
  await AsyncStorage.clear();
  await renderApp({ url: '/walks', member, adapters: createDevice() });

  expect(await screen.findByRole('button', { name: /^Today/ })).toHaveTextContent(/10 min0\.8 km$/);
});
