import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createArea, renderApp } from '@/tests/support/render-app';

it('recentres the map on a city chosen from the suggestions for "Bris"', async () => {
  const { adapters } = await renderApp({ position: createArea() });
  fireEvent.press(await screen.findByRole('button', { name: /^Search for a city/ }));

  fireEvent.changeText(await screen.findByRole('searchbox'), 'Bris');
  fireEvent.press(await screen.findByRole('button', { name: /Brisbane/ }));

  await waitFor(() =>
    expect(adapters.map.getRegion()).toMatchObject({
      lat: expect.closeTo(-27.47, 1),
      lng: expect.closeTo(153.03, 1),
    })
  );
});
