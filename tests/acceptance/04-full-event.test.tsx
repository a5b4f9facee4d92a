import { fireEvent, screen } from '@testing-library/react-native';

import { insertEvent, insertMember } from '@/dev/inserts';
import { setRsvp } from '@/services/rsvps';
import { connectAs, createArea, renderApp, server } from '@/tests/support/render-app';

it('offers only Interested when capacity is 1 and another member is Going', async () => {
  const event = await insertEvent(server, { ...createArea(), capacity: 1 });
  const otherDevice = await connectAs(await insertMember(server));
  await setRsvp(otherDevice, { eventId: event.id, state: 'going' });

  await renderApp({ url: `/event/${event.id}`, member: await insertMember(server) });
  fireEvent.press(await screen.findByRole('button', { name: 'Interested' }));

  expect(
    await screen.findByRole('button', { name: 'Interested', selected: true })
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Going' })).not.toBeOnTheScreen();
});
