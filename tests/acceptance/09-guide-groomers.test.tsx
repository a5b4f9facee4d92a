import { fireEvent, screen, within } from '@testing-library/react-native';

import { insertMember, insertPlace } from '@/dev/inserts';
import { createArea, renderApp, server } from '@/tests/support/render-app';

async function askForGroomers(position) {
  await renderApp({ url: '/guide', member: await insertMember(server), position });
  fireEvent.changeText(await screen.findByLabelText('Ask the guide'), 'groomer near me');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

it('lists groomers with a numbered pin each', async () => {
  const position = createArea();
  await insertPlace(server, { ...position, category: 'groomer', name: 'Fluff & Fold' });
  await insertPlace(server, {
    ...position,
    lat: position.lat + 0.01,
    category: 'groomer',
    name: 'Tidy Tails',
  });
  await insertPlace(server, { ...position, category: 'vet' });

  await askForGroomers(position);

  expect(await screen.findByText(/^I found 2 groomers/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /1 · Fluff & Fold/ })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /2 · Tidy Tails/ })).toBeOnTheScreen();
  const map = await screen.findByTestId('map', { includeHiddenElements: true });
  expect(within(map).getAllByText(/^\d$/, { includeHiddenElements: true })).toHaveLength(2);
});

it('says that no groomers were found, and offers a wider search', async () => {
  await askForGroomers(createArea());

  expect(await screen.findByText(/^I found no groomers/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Search (10 miles|15 km)$/ })).toBeOnTheScreen();
});
