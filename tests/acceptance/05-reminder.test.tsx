import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { insertEvent, insertMember } from '@/dev/inserts';
import { MINUTE_MS } from '@/domain/time/durations';
import { createArea, renderApp, server } from '@/tests/support/render-app';

it('reminds a Going member 60 minutes before the start, and a tap opens the event', async () => {
  const member = await insertMember(server, {}, { reminderMinutes: 60 });
  const event = await insertEvent(server, { ...createArea(), title: 'Canal loop' });
  const { adapters } = await renderApp({ url: `/event/${event.id}`, member });
  const { clock, notifications } = adapters;

  fireEvent.press(await screen.findByRole('button', { name: 'Going' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Turn on notifications' }));
  await waitFor(() => expect(notifications.scheduled.size).toBe(1));
  act(() => router.replace('/inbox'));

  act(() => clock.setNow(event.startAt - 61 * MINUTE_MS));
  expect(notifications.shown).toEqual([]);
  act(() => clock.setNow(event.startAt - 60 * MINUTE_MS));
  expect(notifications.shown).toMatchObject([{ title: 'Canal loop' }]);

  expect(screen.queryByText('You’re going')).not.toBeOnTheScreen();
  act(() => notifications.tapNotification(notifications.shown[0].data));
  expect(await screen.findByRole('heading', { name: 'Canal loop' })).toBeOnTheScreen();
});
