import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { insertEvent, insertMember } from '@/dev/inserts';
import { postComment } from '@/services/comments';
import { setRsvp } from '@/services/rsvps';
import { blockMember } from '@/services/safety';
import { connectAs, createArea, renderApp, server } from '@/tests/support/render-app';

async function insertScene() {
  const ana = await insertMember(server, { displayName: 'Ana' });
  const ben = await insertMember(server, { displayName: 'Ben' });
  const event = await insertEvent(server, { ...createArea(), hostId: ana.id });
  return { ana, ben, event };
}

it("removes B's comments for A when A blocks B", async () => {
  const { ana, ben, event } = await insertScene();
  await postComment(await connectAs(ben), { eventId: event.id, commentId: 'c', text: 'Go away' });
  await renderApp({ url: `/event/${event.id}`, member: ana });
  await screen.findByText('Go away');

  fireEvent.press(await screen.findByRole('button', { name: 'More options for Ben’s comment' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Block Ben' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Block' }));

  await waitFor(() => expect(screen.queryByText('Go away')).not.toBeOnTheScreen());
});

it("offers B no RSVP to A's event", async () => {
  const { ana, ben, event } = await insertScene();
  await blockMember(await connectAs(ana), ben.id);

  await renderApp({ url: `/event/${event.id}`, member: ben });

  expect(await screen.findByText('This event isn’t available')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Going' })).not.toBeOnTheScreen();
});

it("refuses B's RSVP when the callable is called directly", async () => {
  const { ana, ben, event } = await insertScene();
  await blockMember(await connectAs(ana), ben.id);

  const request = setRsvp(await connectAs(ben), { eventId: event.id, state: 'going' });

  await expect(request).rejects.toMatchObject({ reason: 'event_unavailable' });
});
