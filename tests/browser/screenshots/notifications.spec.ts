import { expect, test } from '@playwright/test';

import { buildEvent } from '@/dev/builders';
import { insertEvent, insertMember } from '@/dev/inserts';
import { HOUR_MS } from '@/domain/time/durations';
import { notifyUsers } from '@/functions/src/notifications/notify';

import { captureScreen } from '../support/capture';
import { navigateTo, openApp, server, signIn } from '../support/device';

const LONG_TITLE =
  'The annual neighbourhood costume parade for dogs, cats and very patient rabbits';
const NOTICES = [
  { kind: 'comment', title: 'Lakefront loop', type: 'walk', actorId: 'sam' },
  { kind: 'cancelled', title: LONG_TITLE, type: 'contest' },
  { kind: 'confirmed', title: 'Boulevard loop', type: 'walk' },
  { kind: 'expired', title: 'Frisbee hour', type: 'meetup' },
  { kind: 'capacity_available', title: 'Puppy social hour', type: 'meetup' },
  { kind: 'rescheduled', title: 'Recall games', type: 'class' },
  { kind: 'approved', title: 'Meet the rescue cats', type: 'adoption' },
  { kind: 'rejected', title: 'Yard sale', type: 'other' },
  { kind: 'on_hold', title: 'Beach morning', type: 'meetup' },
  { kind: 'removed', title: 'Kibble clearance', type: 'other' },
  { kind: 'reminder', title: 'Greyhound stroll', type: 'walk' },
];

test('the inbox as a guest, empty, and with every kind of entry', async ({ page }) => {
  const member = await insertMember(server);
  await openApp(page, { url: '/inbox' });
  await page.getByText('Stay in the loop').waitFor();
  await captureScreen(page, 'inbox-guest');

  await signIn(page, member.id);
  await page.getByText('Nothing here yet').waitFor();
  await captureScreen(page, 'inbox-empty');

  await page.getByRole('button', { name: 'Turn on' }).click();
  await page.getByRole('button', { name: 'Find an event' }).click();
  for (const [index, { kind, actorId, ...eventFields }] of NOTICES.entries()) {
    const notice = { kind, actorId, event: buildEvent(eventFields), dedupeKey: '1' };
    await notifyUsers({ ...server, now: Date.now() - index ** 2 * HOUR_MS }, [member.id], notice);
  }
  const bell = page.getByRole('button', { name: 'Notifications, unread' });
  await bell.waitFor();
  await captureScreen(page, 'inbox-bell');

  await bell.click();
  await page.getByText(/commented on your event/).waitFor();
  await captureScreen(page, 'inbox');

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
});

test('the permission prompt at the first Going, then the reminder', async ({ page }) => {
  const member = await insertMember(server);
  const event = await insertEvent(server, { lat: 44.98, lng: -93.27, hostId: 'sam' });
  await openApp(page, { url: '/inbox', userId: member.id });
  await navigateTo(page, `/event/${event.id}`);

  await page.getByRole('button', { name: 'Going', exact: true }).click();
  await page.getByText('Want a reminder?').waitFor();
  await captureScreen(page, 'notifications-prompt');

  await page.getByRole('button', { name: 'Turn on notifications' }).click();
  await page.waitForFunction(() => globalThis.device.adapters.notifications.scheduled.size === 1);
  await page.evaluate(now => globalThis.device.adapters.clock.setNow(now), event.startAt - HOUR_MS);
  await expect(page.getByRole('alert').filter({ hasText: 'Starts' })).toBeVisible();
});
