import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { router } from 'expo-router';

import { buildPlace } from '@/dev/builders';
import { insertMember, insertPlace, insertPlaces } from '@/dev/inserts';
import { insertReview } from '@/dev/review-inserts';
import { getTileId, snapToTiles } from '@/domain/geo/tiles';
import { getAccessRef, getPlaces } from '@/functions/src/core/collections';
import { getCheckIns } from '@/functions/src/places/collections';
import { useTileStore } from '@/hooks/places/tile-store';
import { rejectSuggestion, suggestCorrection } from '@/services/place-suggestions';
import * as reviewService from '@/services/reviews';
import { connectAs, createArea, renderApp, server } from '@/tests/support/render-app';

const DAYTIME_HOURS = Array(7).fill('09:00-17:00');

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function readPlace(placeId) {
  return (await getPlaces(server.db).doc(placeId).get()).data();
}

describe('the Places tab', () => {
  it('shows an open vet at 11 pm after two taps', async () => {
    const position = createArea();
    const allDay = Array(7).fill('00:00-24:00');
    await insertPlaces(server, [
      buildPlace({ ...position, name: 'Night Vet', category: 'vet', hours: allDay }),
      buildPlace({ ...position, name: 'Day Vet', category: 'vet', hours: DAYTIME_HOURS }),
      buildPlace({ ...position, name: 'Night Park', hours: allDay }),
    ]);
    const { adapters } = await renderApp({ url: '/places', position });
    act(() => adapters.clock.setNow(Date.parse('2027-01-11T23:00:00-06:00')));
    await screen.findByText('Day Vet');

    await pressButton('Open now');
    await pressButton('Vets');

    expect(await screen.findByText(/^1 place within/)).toBeOnTheScreen();
    expect(screen.getByText('Night Vet')).toBeOnTheScreen();
  });

  it('opens a listed place from the cache while offline', async () => {
    const position = createArea();
    await insertPlace(server, { ...position, name: 'Night Vet' });
    const { adapters } = await renderApp({ url: '/places', position });
    await screen.findByText('Night Vet');

    act(() => adapters.connectivity.setIsOnline(false));
    await pressButton(/^Night Vet/);

    expect(await screen.findByRole('button', { name: 'Directions' })).toBeOnTheScreen();
    expect(screen.getByText('This may be out of date.')).toBeOnTheScreen();
  });

  it('hides the thumbnail that a blocked member added', async () => {
    const position = createArea();
    const member = await insertMember(server);
    const thumbnailUrl = 'https://media.invalid/thumbnail';
    await insertPlace(server, { ...position, thumbnailUrl, thumbnailOwnerId: 'blocked' });
    await renderApp({ url: '/places', member, position });
    const countImages = () => screen.UNSAFE_queryAllByProps({ source: thumbnailUrl }).length;
    await waitFor(() => expect(countImages()).toBeGreaterThan(0));

    await getAccessRef(server.db, member.id).set({
      hiddenUserIds: ['blocked'],
      isSuspended: false,
    });

    await waitFor(() => expect(countImages()).toBe(0));
  });

  it('reads only the tiles that can hold a place of the first page', async () => {
    const { lat, lng } = createArea();
    const { north, west, east } = snapToTiles({ south: lat, north: lat, west: lng, east: lng });
    const position = { lat: north - 0.001, lng: (west + east) / 2 };
    const nearest = buildPlace({ ...position, lat: north + 0.001, name: 'Next Tile Park' });
    const others = range(21).map(() => buildPlace({ ...position, lat: north - 0.005 }));
    await insertPlaces(server, [nearest, ...others]);

    await renderApp({ url: '/places', position });

    const [firstRow] = await screen.findAllByText(/ Park$/);
    expect(firstRow).toHaveTextContent('Next Tile Park');
    expect([...useTileStore.getState().tiles.keys()]).toEqual([position, nearest].map(getTileId));
  });

  it('finds a distant place after widening the radius', async () => {
    const position = createArea();
    await insertPlace(server, { ...position, lat: position.lat + 0.1, name: 'Distant Meadow' });
    await renderApp({ url: '/places', position });

    await pressButton(/^Search (10 miles|15 km)$/);

    expect(await screen.findByText('Distant Meadow')).toBeOnTheScreen();
  });
});

describe('the place detail', () => {
  it('offers no Website button for a javascript: address', async () => {
    const place = await insertPlace(server, { ...createArea(), website: 'javascript:alert(1)' });
    await renderApp({ url: `/place/${place.id}` });

    await screen.findByRole('button', { name: 'Directions' });

    expect(screen.queryByRole('button', { name: 'Website' })).not.toBeOnTheScreen();
  });

  it('shows a posted review in the rating and in the member’s list', async () => {
    const [member, place] = await Promise.all([
      insertMember(server),
      insertPlace(server, createArea()),
    ]);
    await renderApp({ url: `/place/${place.id}`, member });

    fireEvent.press(await screen.findByRole('radio', { name: '4 stars' }));
    fireEvent.changeText(await screen.findByLabelText('Your review (optional)'), 'Plenty of shade');
    await pressButton('Post review');

    expect(await screen.findByText('4.0')).toBeOnTheScreen();
    act(() => router.push('/profile/reviews'));
    expect(await screen.findByText('Plenty of shade')).toBeOnTheScreen();
  });

  it('tells a suspended member so on the review form', async () => {
    const member = await insertMember(server);
    const place = await insertPlace(server, createArea());
    await getAccessRef(server.db, member.id).set({ hiddenUserIds: [], isSuspended: true });

    await renderApp({ url: `/place/${place.id}/review`, member });

    expect(await screen.findByText(/Your account is suspended/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Post review' })).toBeDisabled();
  });

  it('keeps the place open when a review is saved after its form was closed', async () => {
    const place = await insertPlace(server, createArea());
    let resolveRequest;
    jest
      .spyOn(reviewService, 'saveReview')
      .mockImplementationOnce(() => new Promise(resolve => (resolveRequest = resolve)));
    await renderApp({ url: `/place/${place.id}`, member: await insertMember(server) });
    fireEvent.press(await screen.findByRole('radio', { name: '4 stars' }));
    await pressButton('Post review');
    await waitFor(() => expect(resolveRequest).toBeDefined());
    await pressButton('Close');
    await screen.findByRole('heading', { name: place.name });

    await act(async () => resolveRequest());

    await screen.findByText('Thanks for your review');
    expect(screen.getByRole('heading', { name: place.name })).toBeOnTheScreen();
  });

  it('shows a hidden review to its author with a notice, and deletes it', async () => {
    const [member, place] = await Promise.all([
      insertMember(server),
      insertPlace(server, createArea()),
    ]);
    await insertReview(server, { placeId: place.id, authorId: member.id, isHidden: true });
    await renderApp({ url: `/place/${place.id}`, member });
    await screen.findByText(/^Hidden after reports/);

    await pressButton('More options for your review');
    await pressButton('Delete your review');
    await pressButton('Delete');

    expect(await screen.findByText('No reviews yet')).toBeOnTheScreen();
  });

  it('lists a saved place on the profile', async () => {
    const [member, place] = await Promise.all([
      insertMember(server),
      insertPlace(server, { ...createArea(), name: 'Willow Green' }),
    ]);
    await renderApp({ url: `/place/${place.id}`, member });

    await pressButton('Save Willow Green');
    await screen.findByText('Saved to your places');
    act(() => router.replace('/profile/saved'));

    await screen.findByRole('heading', { name: 'Saved places' });
    expect(await screen.findByRole('button', { name: /^Willow Green/ })).toBeOnTheScreen();
  });
});

it('marks a removed place in the member’s check-ins', async () => {
  const member = await insertMember(server);
  const place = await insertPlace(server, { ...createArea(), isRemoved: true });
  await getCheckIns(server.db, member.id).add({
    placeId: place.id,
    userId: member.id,
    createdAt: Date.now(),
  });

  await renderApp({ url: '/profile/check-ins', member });

  expect(await screen.findByText(/No longer listed$/)).toBeOnTheScreen();
});

it('shows the author how a suggestion was decided', async () => {
  const [member, moderator, place] = await Promise.all([
    insertMember(server),
    insertMember(server, { role: 'moderator' }),
    insertPlace(server, createArea()),
  ]);
  const correction = { suggestionId: place.id, placeId: place.id, changes: {}, note: 'Closed' };
  await suggestCorrection(await connectAs(member), correction);
  await rejectSuggestion(await connectAs(moderator), place.id);

  await renderApp({ url: '/profile/suggestions', member });

  expect(await screen.findByText('Not accepted')).toBeOnTheScreen();
});

describe('a moderator', () => {
  it('sets hours that pass midnight', async () => {
    const [member, place] = await Promise.all([
      insertMember(server, { role: 'moderator' }),
      insertPlace(server, { ...createArea(), hours: DAYTIME_HOURS }),
    ]);
    const { adapters } = await renderApp({ url: `/place/${place.id}/edit`, member });

    await pressButton(/^Sunday: /);
    adapters.datePicker.setNextValue({ minuteOfDay: 120 });
    await pressButton(/^Closes: /);
    await screen.findByRole('button', { name: /^Closes next day: / });
    await pressButton('Use these hours');
    await pressButton('Save');
    await screen.findByText('Place updated');

    expect(await readPlace(place.id)).toMatchObject({
      hours: [...DAYTIME_HOURS.slice(0, 6), '09:00-02:00'],
      editedFields: ['hours'],
    });
  });

  it('approves a member’s correction from the queue', async () => {
    const [author, member, place] = await Promise.all([
      insertMember(server),
      insertMember(server, { role: 'moderator' }),
      insertPlace(server, { ...createArea(), name: `Park ${Date.now()}` }),
    ]);
    const address = `${Date.now()} Elm Street`;
    await suggestCorrection(await connectAs(author), {
      suggestionId: place.id,
      placeId: place.id,
      changes: { address },
      note: '',
    });
    await renderApp({ url: '/moderation', member });

    fireEvent.press(await screen.findByRole('tab', { name: /^Places/ }));
    await screen.findByText(address);
    await pressButton(`Approve: ${place.name}`);

    await screen.findByText('Suggestion approved');
    await waitFor(() => expect(screen.queryByText(address)).not.toBeOnTheScreen());
    expect(await readPlace(place.id)).toMatchObject({ address });
  });
});
