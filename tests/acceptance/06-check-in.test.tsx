import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { insertMember, insertPlace } from '@/dev/inserts';
import { METERS_PER_DEGREE } from '@/domain/geo/coordinates';
import { refreshPosition } from '@/hooks/location/position-store';
import { createArea, renderApp, server } from '@/tests/support/render-app';

function getPositionNorthOf({ lat, lng }, distanceM) {
  return { lat: lat + distanceM / METERS_PER_DEGREE, lng };
}

async function openParkFrom(distanceM) {
  const [member, park] = await Promise.all([
    insertMember(server),
    insertPlace(server, createArea()),
  ]);
  const position = getPositionNorthOf(park, distanceM);
  const { adapters } = await renderApp({ url: `/place/${park.id}`, member, position });
  await screen.findByText('Get closer');
  return { adapters, member, park };
}

it('disables Check in at 400 m with a "Get closer" hint', async () => {
  await openParkFrom(400);

  expect(screen.getByRole('button', { name: 'Check in' })).toBeDisabled();
  expect(screen.getByText(/^You’re (400 m|0.2 mi) away$/)).toBeOnTheScreen();
});

it('checks in once the member has walked to 50 m', async () => {
  const { adapters, member, park } = await openParkFrom(400);

  act(() => adapters.location.setPosition(getPositionNorthOf(park, 50)));
  await waitFor(() => expect(screen.getByRole('button', { name: 'Check in' })).toBeEnabled());
  fireEvent.press(screen.getByRole('button', { name: 'Check in' }));

  expect(await screen.findByText(/^Next check-in at /)).toBeOnTheScreen();
  expect(await screen.findByText('1 check-in in the last 2 hours')).toBeOnTheScreen();
  expect((await server.db.collection(`users/${member.id}/checkIns`).get()).size).toBe(1);
});

it('withholds Check in after a failed position request, until a retry succeeds', async () => {
  const { adapters, park } = await openParkFrom(400);
  const getPosition = jest.spyOn(adapters.location, 'getPosition');
  const watchPosition = jest.spyOn(adapters.location, 'watchPosition');
  getPosition.mockRejectedValue(new Error('Location services are disabled'));
  watchPosition.mockRejectedValue(new Error('Location services are disabled'));
  await act(() => refreshPosition(adapters.location));
  await screen.findByText('Can’t find you');

  getPosition.mockRestore();
  watchPosition.mockRestore();
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await screen.findByText('Get closer');
  act(() => adapters.location.setPosition(park));

  expect(await screen.findByText('You’re here')).toBeOnTheScreen();
});
