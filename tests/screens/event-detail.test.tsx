import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { insertComment, insertRsvp } from '@/dev/attendance-inserts';
import { createFakeAdapters } from '@/dev/fakes/adapters';
import { insertEvent, insertMember, insertPet } from '@/dev/inserts';
import { DAY_MS } from '@/domain/time/durations';
import {
  getAccessRef,
  getComments,
  getEvents,
  getMembers,
  getRsvps,
} from '@/functions/src/core/collections';
import { getUpcomingEventsSource } from '@/services/events';
import { countAttendedEvents } from '@/services/rsvps';
import { connectAs, createArea, renderApp, server } from '@/tests/support/render-app';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: path => `outpaw:/${path}`,
}));

let member;

beforeEach(async () => {
  member = await insertMember(server, { displayName: 'Maya' });
});

function createEvent(overrides = {}) {
  return insertEvent(server, { ...createArea(), ...overrides });
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

function openEvent(event, subpath = '') {
  const adapters = createFakeAdapters();
  adapters.notifications.setPermission('blocked');
  return renderApp({ url: `/event/${event.id}${subpath}`, member, adapters });
}

describe('RSVP', () => {
  it('lists the member with the pet that they chose after Going', async () => {
    await insertPet(server, { ownerId: member.id, name: 'Waffles' });
    await openEvent(await createEvent());

    await pressButton('Going');
    await pressButton(/Bringing a pet/);
    await screen.findByRole('checkbox', { name: 'Waffles', checked: true });
    await pressButton('Save');
    await screen.findByText('with Waffles');
    await pressButton('1 going. See who');

    expect(await screen.findByRole('button', { name: 'Maya' })).toHaveTextContent(/with Waffles/);
  });

  it('sends nothing for an offline Going, also after reconnecting', async () => {
    const event = await createEvent();
    const { adapters } = await openEvent(event);
    await screen.findByRole('button', { name: 'Going' });
    await screen.findByText('Ask a question, share a tip or say hello.');
    act(() => adapters.connectivity.setIsOnline(false));

    await pressButton('Going');
    await screen.findByText(/You’re offline/);
    act(() => adapters.connectivity.setIsOnline(true));
    await insertComment(server, { eventId: event.id, authorId: member.id, text: 'Reconnected' });
    await screen.findByText('Reconnected');

    expect((await getRsvps(server.db, event.id).get()).empty).toBe(true);
  });

  it.each([
    ['going', 'You’re going'],
    ['host', 'You’re hosting'],
  ])('opens an event offline after a restart in the role %s', async (role, expectedText) => {
    const hostId = role === 'host' ? member.id : 'other';
    const event = await createEvent({ title: `Stored as ${role}`, hostId });
    if (role === 'going') await insertRsvp(server, event, member.id);
    await renderApp({ url: '/profile/events', member });
    await waitFor(async () =>
      expect(await AsyncStorage.getItem('outpaw.queries')).toContain(event.title)
    );
    const adapters = createFakeAdapters();
    adapters.connectivity.setIsOnline(false);

    await renderApp({ url: `/event/${event.id}`, member, adapters });

    expect(await screen.findByRole('heading', { name: event.title })).toBeOnTheScreen();
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

it('copies a new display name into the attendee previews through the trigger', async () => {
  const event = await createEvent();
  await insertRsvp(server, event, member.id);

  await getMembers(server.db).doc(member.id).update({ displayName: 'Robin' });

  await waitFor(async () => {
    const storedEvent = (await getEvents(server.db).doc(event.id).get()).data();
    expect(storedEvent.attendeePreviews).toMatchObject([{ displayName: 'Robin' }]);
  });
});

describe('comments', () => {
  it('keeps the text of an offline comment and posts it only on a second tap', async () => {
    const event = await createEvent();
    const { adapters } = await openEvent(event, '/comments');
    await screen.findByText('No comments yet');
    fireEvent.changeText(screen.getByLabelText('Your comment'), 'Is there parking?');
    act(() => adapters.connectivity.setIsOnline(false));
    await pressButton('Post comment');
    await screen.findByText(/You’re offline/);

    act(() => adapters.connectivity.setIsOnline(true));
    await insertComment(server, { eventId: event.id, authorId: 'other', text: 'Reconnected' });
    await screen.findByText('Reconnected');
    expect((await getComments(server.db, event.id).get()).size).toBe(1);
    await pressButton('Post comment');

    expect(await screen.findByText('Is there parking?')).toBeOnTheScreen();
  });

  it('tells a suspended member so before they can type', async () => {
    await getAccessRef(server.db, member.id).set({ hiddenUserIds: [], isSuspended: true });

    await openEvent(await createEvent(), '/comments');

    expect(await screen.findByText(/Your account is suspended/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your comment')).toBeDisabled();
  });

  it('deletes an own comment after confirmation', async () => {
    const event = await createEvent();
    await insertComment(server, { eventId: event.id, authorId: member.id });
    await openEvent(event, '/comments');

    await pressButton('More options for Your comment');
    await pressButton('Delete comment');
    await pressButton('Delete');

    expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
  });

  it('tells the author that reports have hidden their comment', async () => {
    const event = await createEvent();
    await insertComment(server, { eventId: event.id, authorId: member.id, isHidden: true });

    await openEvent(event);

    expect(await screen.findByText(/Only you can see this/)).toBeOnTheScreen();
  });
});

describe('detail', () => {
  it('shows the event of a blocked host as not found', async () => {
    await getAccessRef(server.db, member.id).set({ hiddenUserIds: ['host'], isSuspended: false });

    await openEvent(await createEvent({ hostId: 'host' }));

    expect(await screen.findByText('This event isn’t available')).toBeOnTheScreen();
  });

  it('shows an unavailable event on a retry after its approval', async () => {
    const event = await createEvent({ status: 'pending' });
    await openEvent(event);
    await screen.findByText('This event isn’t available');
    await getEvents(server.db).doc(event.id).update({ status: 'live' });

    await pressButton('Try again');

    expect(await screen.findByRole('heading', { name: event.title })).toBeOnTheScreen();
  });

  it('tells an RSVP holder that the event was removed, without its content', async () => {
    const event = await createEvent({ status: 'removed' });
    await insertRsvp(server, event, member.id);

    await openEvent(event);

    expect(await screen.findByText('This event was removed')).toBeOnTheScreen();
  });

  it('hands the event to the calendar, the share sheet and the maps app', async () => {
    const event = await createEvent({ placeName: 'Oz Park' });
    const { adapters } = await renderApp({ url: `/event/${event.id}` });

    await pressButton('Add to calendar');
    await pressButton('Share');
    await pressButton('Directions');

    const { title, startAt, endAt } = event;
    expect(adapters.calendar.entries).toMatchObject([
      { title, startAt, endAt, location: 'Oz Park, Chicago' },
    ]);
    expect(adapters.links.requests).toEqual([
      expect.stringContaining(`outpaw://event/${event.id}`),
      `directions:${event.lat},${event.lng}`,
    ]);
  });
});

describe('event lists', () => {
  async function insertPastEvents() {
    const startAt = Date.now() - 3 * DAY_MS;
    await createEvent({ startAt, title: 'Past hosted', hostId: member.id });
    for (const [title, status, state] of [
      ['Past going', 'live', 'going'],
      ['Past interested', 'live', 'interested'],
      ['Past cancelled', 'cancelled', 'going'],
    ]) {
      const event = await createEvent({ startAt: startAt - DAY_MS, title, status });
      await insertRsvp(server, event, member.id, { state });
    }
  }

  function getTitles(pattern) {
    return screen.getAllByText(pattern).map(element => element.props.children);
  }

  it('merges RSVPs and pending hosted events by start', async () => {
    const startAt = Date.now() + DAY_MS;
    await createEvent({ title: 'Next hosted', hostId: member.id, status: 'pending' });
    await insertRsvp(server, await createEvent({ title: 'Next going', startAt }), member.id);

    await renderApp({ url: '/profile/events?tab=upcoming', member });

    await waitFor(() => expect(getTitles(/^Next /)).toEqual(['Next going', 'Next hosted']));
  });

  it('lists as attended only live events that the member hosted or was Going to', async () => {
    await insertPastEvents();
    await renderApp({ url: '/profile/events?tab=hosted', member });
    await screen.findByText('Past hosted');

    fireEvent.press(screen.getByRole('tab', { name: 'Attended' }));

    await waitFor(() => expect(getTitles(/^Past /)).toEqual(['Past hosted', 'Past going']));
  });

  it('counts as attended only live events that the member hosted or was Going to', async () => {
    await insertPastEvents();

    expect(await countAttendedEvents(await connectAs(member), member.id, Date.now())).toBe(2);
  });

  it.each(['hostId', 'placeId', 'seriesId'])(
    'gives a guest only public events by %s',
    async field => {
      const id = member.id;
      const event = await createEvent({ [field]: id });
      await createEvent({ [field]: id, status: 'pending' });
      await createEvent({ [field]: id, isHidden: true });
      await createEvent({ [field]: id, startAt: Date.now() - DAY_MS });

      const source = getUpcomingEventsSource(await connectAs(), { field, id }, Date.now());

      expect((await source.fetchPage(null)).items).toMatchObject([{ id: event.id }]);
    }
  );
});
