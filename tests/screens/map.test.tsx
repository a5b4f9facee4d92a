import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { createFakeAdapters } from '@/dev/fakes/adapters';
import { insertEvent, insertMember, insertPlace } from '@/dev/inserts';
import { haveSameItems } from '@/domain/core/have-same-items';
import { getAccessRef } from '@/functions/src/core/collections';
import { refreshPosition } from '@/hooks/location/position-store';
import { createArea, renderApp, server } from '@/tests/support/render-app';

const HOUR_MS = 3_600_000;

function findPin(name) {
  return within(screen.getByTestId('map')).findByRole('button', { name });
}

async function visitAreaWithPark() {
  const area = createArea();
  await insertPlace(server, { ...area, name: 'Elm Park' });
  await renderApp({ position: area });
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('outpaw.mapSnapshot')).toContain('Elm Park')
  );
}

it('opens a park and three events at one coordinate as a list of four', async () => {
  const area = createArea();
  await insertPlace(server, area);
  for (const title of ['First', 'Second', 'Third']) await insertEvent(server, { ...area, title });
  await renderApp({ position: area });

  fireEvent.press(await findPin(/4 at this spot/));

  expect(
    within(screen.getByTestId('preview')).getAllByText(/First|Second|Third|Corner Park/)
  ).toHaveLength(4);
});

it('zooms in on a cluster until its pins separate', async () => {
  const area = createArea();
  await insertPlace(server, { ...area, name: 'Elm Park' });
  await insertPlace(server, { ...area, lat: area.lat + 0.0005 });
  await renderApp({ position: area });

  fireEvent.press(await findPin('2 places'));

  expect(await findPin('Elm Park, Park')).toBeOnTheScreen();
});

it('does not render a marker again after a pan that loads further places', async () => {
  const area = createArea();
  await insertPlace(server, { ...area, name: 'Elm Park' });
  await insertPlace(server, { ...area, lat: area.lat + 0.1, name: 'Oak Park' });
  const adapters = createFakeAdapters();
  const renderMarker = jest.spyOn(adapters.map, 'Marker');
  await renderApp({ adapters, position: area });
  await findPin('Elm Park, Park');
  renderMarker.mockClear();

  act(() => adapters.map.panTo({ ...adapters.map.getRegion(), latDelta: 0.24 }));
  await findPin('Oak Park, Park');

  const labels = renderMarker.mock.calls.map(([props]) => props.accessibilityLabel);
  expect(labels).not.toContain('Elm Park, Park');
});

it('renders neither the overlay nor the sheet after a pan that changes no item in view', async () => {
  const area = createArea();
  await insertPlace(server, { ...area, name: 'Elm Park' });
  const { adapters } = await renderApp({ position: area });
  await screen.findByText('1 place in this area');
  const getRenderedProps = () => [
    screen.getByRole('button', { name: /^Search for a city/ }).props,
    screen.getByRole('button', { name: 'Show my location' }).props,
    screen.getByText('1 place in this area').props,
  ];
  const propsBeforePan = getRenderedProps();
  const region = adapters.map.getRegion();

  act(() => adapters.map.panTo({ ...region, lat: region.lat + 1e-7 }));

  expect(haveSameItems(getRenderedProps(), propsBeforePan)).toBe(true);
});

it('returns to the open list when a preview closes', async () => {
  const area = createArea();
  await insertPlace(server, { ...area, name: 'Elm Park' });
  await renderApp({ position: area });
  fireEvent.press(await screen.findByText('1 place in this area'));
  fireEvent.press(await findPin('Elm Park, Park'));

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.getByText('Elm Park')).toBeOnTheScreen();
});

it('credits the source of the places in view while the list is closed', async () => {
  const area = createArea();
  await insertPlace(server, { ...area, attribution: '© OpenStreetMap contributors' });

  await renderApp({ position: area });

  expect(await screen.findByText('© OpenStreetMap contributors')).toBeOnTheScreen();
});

it('changes a badge with the clock', async () => {
  const area = createArea();
  const event = await insertEvent(server, { ...area, startAt: Date.now() + HOUR_MS });
  const { adapters } = await renderApp({ position: area });
  await findPin(/Morning meetup/);

  act(() => adapters.clock.setNow(event.startAt));

  expect(await findPin('Morning meetup, Now')).toBeOnTheScreen();
});

it('hides the events of a blocked host', async () => {
  const area = createArea();
  const member = await insertMember(server);
  await insertEvent(server, { ...area, hostId: 'blocked-host' });
  await renderApp({ member, position: area });
  await findPin(/Morning meetup/);

  await getAccessRef(server.db, member.id).set({
    hiddenUserIds: ['blocked-host'],
    isSuspended: false,
  });

  expect(await screen.findByText('Nothing in this area')).toBeOnTheScreen();
});

it('shows the last view, marked as out of date, after a start without a connection', async () => {
  await visitAreaWithPark();
  const adapters = createFakeAdapters();
  adapters.connectivity.setIsOnline(false);

  await renderApp({ adapters });

  await screen.findByText('This may be out of date.');
  expect(await findPin('Elm Park, Park')).toBeOnTheScreen();
});

it('shows the last view while the position request never answers', async () => {
  await visitAreaWithPark();
  const adapters = createFakeAdapters();
  adapters.location.setPermission('granted');

  await renderApp({ adapters });

  expect(await findPin('Elm Park, Park')).toBeOnTheScreen();
});

it('says so when a later position request fails', async () => {
  const { adapters } = await renderApp({ position: createArea() });
  await screen.findByText('Nothing in this area');
  adapters.location.getPosition = () => Promise.reject(new Error('No fix'));

  await act(() => refreshPosition(adapters.location));

  expect(await screen.findByText(/^We couldn’t find your location/)).toBeOnTheScreen();
});

it('centres on the neighbourhood with a banner when location is denied', async () => {
  const area = createArea();
  const member = await insertMember(
    server,
    { homeCity: 'Tulsa' },
    { homeLat: area.lat, homeLng: area.lng }
  );
  const adapters = createFakeAdapters();
  adapters.location.setPermission('denied');

  await renderApp({ member, adapters });

  await screen.findByText('Location is off. Showing Tulsa.');
  await waitFor(() => expect(adapters.map.getRegion()).toMatchObject(area));
});

it.each([
  ['undetermined', /^Find pet events/],
  ['denied', /^Location is off for Outpaw/],
])('asks for a city without a centre when the permission is %s', async (permission, message) => {
  const adapters = createFakeAdapters();
  adapters.location.setPermission(permission);

  await renderApp({ adapters });

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('follows the device to another city', async () => {
  const bristol = { lat: 51.45, lng: -2.59 };
  const { adapters } = await renderApp({ position: createArea() });
  await screen.findByText('Nothing in this area');

  adapters.location.setPosition(bristol);
  await act(() => refreshPosition(adapters.location));

  await waitFor(() => expect(adapters.map.getRegion()).toMatchObject(bristol));
});
