import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { insertMember } from '@/dev/inserts';
import { buildWalk, insertWalks } from '@/dev/walk-inserts';
import { DAY_MS } from '@/domain/time/durations';
import { renderApp, server } from '@/tests/support/render-app';
import { createDevice, NOW, pressButton, readServerDates } from '@/tests/support/walks';

it('shows a streak of 4 after a 10-minute walk follows three walked days', async () => {
  const member = await insertMember(server);
  const walks = [1, 2, 3].map(dayCount =>
    buildWalk({ userId: member.id, startedAt: NOW - dayCount * DAY_MS })
  );
  await insertWalks(server, member.id, walks);
  await renderApp({ url: '/walks', member, adapters: createDevice() });
  await screen.findByText('3-day streak');

  await pressButton('Add a walk');
  fireEvent.changeText(await screen.findByLabelText('Minutes'), '10');
  await pressButton('Save walk');

  expect(await screen.findByText('4-day streak')).toBeOnTheScreen();
  await waitFor(async () => expect(await readServerDates(member)).toContain('2027-01-10'));
});
