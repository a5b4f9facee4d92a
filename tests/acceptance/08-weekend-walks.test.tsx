import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeAdapters } from '@/dev/fakes/adapters';
import { insertEvent, insertPlace } from '@/dev/inserts';
import { createArea, renderApp, server } from '@/tests/support/render-app';

function getPinLabels() {
  return screen.queryAllByLabelText(/^Pin /).map(pin => pin.props.accessibilityLabel);
}

it('keeps only walks that start on Saturday or Sunday for Weekend and Walks', async () => {
  const area = createArea();
  const rows = [
    ['Pin Friday walk', 'walk', '2027-01-15T18:00Z'],
    ['Pin Saturday walk', 'walk', '2027-01-16T18:00Z'],
    ['Pin Sunday walk', 'walk', '2027-01-17T18:00Z'],
    ['Pin Saturday meetup', 'meetup', '2027-01-16T18:00Z'],
    ['Pin later walk', 'walk', '2027-01-23T18:00Z'],
  ];
  for (const [index, [title, type, start]] of rows.entries()) {
    const lat = area.lat + (index - 2) * 0.008;
    await insertEvent(server, { ...area, lat, title, type, startAt: Date.parse(start) });
  }
  await insertPlace(server, { ...area, lng: area.lng + 0.01, name: 'Pin park' });
  const adapters = createFakeAdapters();
  adapters.clock.setNow(Date.parse('2027-01-13T18:00Z'));
  await renderApp({ adapters, position: area });
  await waitFor(() => expect(getPinLabels()).toHaveLength(6));

  fireEvent.press(screen.getByRole('button', { name: 'Weekend' }));
  fireEvent.press(screen.getByRole('button', { name: 'Walks' }));

  await waitFor(() =>
    expect(getPinLabels().sort()).toEqual(['Pin Saturday walk, Sat', 'Pin Sunday walk, Sun'])
  );
});
