import { fireEvent, screen } from '@testing-library/react-native';

import { insertMember } from '@/dev/inserts';
import { createArea, renderApp, server } from '@/tests/support/render-app';

it('shows a submitted and approved event on the map of a second member, with a time badge', async () => {
  const area = createArea();
  const host = await insertMember(server);
  const title = `Puppy hour ${host.id.slice(0, 8)}`;

  await renderApp({ url: `/host?lat=${area.lat}&lng=${area.lng}`, member: host });
  fireEvent.press(await screen.findByRole('button', { name: 'Use this spot' }));
  fireEvent.changeText(await screen.findByLabelText('Title'), title);
  fireEvent.press(screen.getByRole('button', { name: 'Submit event' }));
  await screen.findByText(/Only you can see this until a moderator approves it/);

  await renderApp({
    url: '/moderation',
    member: await insertMember(server, { role: 'moderator' }),
  });
  fireEvent.press(await screen.findByRole('button', { name: `Approve ${title}` }));
  await screen.findByText('Event approved');

  await renderApp({ member: await insertMember(server), position: area });

  const pinLabel = new RegExp(`^${title}, (Mon|Tue|Wed|Thu|Fri|Sat|Sun)$`);
  expect(await screen.findByRole('button', { name: pinLabel })).toBeOnTheScreen();
});
