import { act, fireEvent, screen } from '@testing-library/react-native';

import { insertRsvp } from '@/dev/attendance-inserts';
import { insertEvent, insertMember, insertPlace } from '@/dev/inserts';
import { getEventDraft } from '@/domain/hosting/draft';
import { DAY_MS, HOUR_MS } from '@/domain/time/durations';
import { getEvents } from '@/functions/src/core/collections';
import { updateEvent } from '@/services/hosting';
import { connectAs, createArea, renderApp, server } from '@/tests/support/render-app';

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function readHostedEvents(host) {
  const { docs } = await getEvents(server.db).where('hostId', '==', host.id).get();
  return docs.map(doc => doc.data());
}

async function insertHostedEvent(overrides = {}) {
  const host = await insertMember(server);
  const title = `Walk ${host.id.slice(0, 8)}`;
  return {
    host,
    event: await insertEvent(server, { ...createArea(), hostId: host.id, title, ...overrides }),
  };
}

async function openQueueWithEvent() {
  const hosted = await insertHostedEvent({ status: 'pending', startAt: Date.now() + HOUR_MS });
  await renderApp({
    url: '/moderation',
    member: await insertMember(server, { role: 'moderator' }),
  });
  await screen.findByText(hosted.event.title);
  return hosted;
}

it('keeps the draft after a failed submit, and submits it on the next try', async () => {
  const host = await insertMember(server);
  const place = await insertPlace(server, createArea());
  const { adapters } = await renderApp({ url: `/host?placeId=${place.id}`, member: host });
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Park picnic');
  act(() => adapters.connectivity.setIsOnline(false));
  await pressButton('Submit event');
  await screen.findByText(/You’re offline/);

  act(() => adapters.connectivity.setIsOnline(true));
  await pressButton('Submit event');

  await screen.findByText('Sent for approval');
  expect(await readHostedEvents(host)).toMatchObject([
    { title: 'Park picnic', placeName: place.name },
  ]);
});

it('restores the draft after a restart', async () => {
  const host = await insertMember(server);
  const place = await insertPlace(server, createArea());
  await renderApp({ url: `/host?placeId=${place.id}`, member: host });
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Pa');

  await renderApp({ url: '/host', member: host });

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Pa');
});

it('moves the pin to a place that is tapped in the picker', async () => {
  const { host, event } = await insertHostedEvent();
  await insertPlace(server, { name: 'Mill Green', lat: event.lat + 0.005, lng: event.lng });
  await renderApp({ url: `/host?copyOf=${event.id}`, member: host });

  await pressButton(/Move pin/);
  await pressButton('Mill Green');
  await screen.findByText('Mill Green');
  await pressButton('Use this spot');

  expect(await screen.findByRole('button', { name: 'Mill Green · Move pin' })).toBeOnTheScreen();
});

it('warns before saving an edit that returns the event to screening', async () => {
  const { host, event } = await insertHostedEvent();
  const { adapters } = await renderApp({ url: `/host?eventId=${event.id}`, member: host });
  adapters.datePicker.setNextValue({
    epochDay: getEventDraft(event).start.epochDay + 1,
    minuteOfDay: 720,
  });
  await pressButton(/^Starts/);
  await screen.findByText('A new time or pin needs approval again.');

  await pressButton('Save changes');

  expect(await screen.findByText('Send it back for approval?')).toBeOnTheScreen();
  expect(await readHostedEvents(host)).toMatchObject([{ status: 'live' }]);
});

it('refuses the approval of an event that was edited meanwhile, and shows the new revision', async () => {
  const { host, event } = await openQueueWithEvent();
  const draft = { ...getEventDraft(event), description: `Edited by ${host.id}` };
  await updateEvent(await connectAs(host), { eventId: event.id, draft });

  await pressButton(`Approve ${event.title}`);

  expect(await screen.findByText(/Check the new version/)).toBeOnTheScreen();
  expect(await screen.findByText(draft.description)).toBeOnTheScreen();
  expect(await readHostedEvents(host)).toMatchObject([{ status: 'pending' }]);
});

it('shows the host the reason that the moderator typed', async () => {
  const { host, event } = await openQueueWithEvent();
  await pressButton(`Reject ${event.title}`);
  fireEvent.changeText(await screen.findByLabelText('Reason'), 'Say where to meet');
  await pressButton('Reject event');
  await screen.findByText('Event rejected');

  await renderApp({ url: `/event/${event.id}`, member: host });

  expect(await screen.findByText(/Say where to meet/)).toBeOnTheScreen();
});

it('cancels an event from its menu after a confirmation', async () => {
  const { host, event } = await insertHostedEvent();
  await renderApp({ url: `/event/${event.id}`, member: host });

  await pressButton(`More options for ${event.title}`);
  await pressButton('Cancel event');
  await screen.findByText(`Cancel ${event.title}?`);
  await pressButton('Cancel event');

  await screen.findByText('Event cancelled');
  expect(await readHostedEvents(host)).toMatchObject([{ status: 'cancelled' }]);
});

it('lists the host of an attended event as a neighbour on Profile', async () => {
  const { event } = await insertHostedEvent({ startAt: Date.now() - DAY_MS });
  const member = await insertMember(server);
  await insertRsvp(server, event, member.id);

  await renderApp({ url: '/profile', member });

  expect(
    await screen.findByRole('button', { name: `Alex, met at ${event.title}` })
  ).toBeOnTheScreen();
});
