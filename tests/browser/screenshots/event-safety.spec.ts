import { expect, test } from '@playwright/test';

import { insertComment, insertRsvp } from '@/dev/attendance-inserts';
import { insertEvent, insertMember } from '@/dev/inserts';
import { HOUR_MS } from '@/domain/time/durations';
import { getEvents } from '@/functions/src/core/collections';

import { captureScreen } from '../support/capture';
import { pressButton } from '../support/controls';
import { navigateTo, openApp, server, signIn } from '../support/device';

// Far from the seeded city, so that these events stay off its map.
const REMOTE_VENUE = { lat: 44.98, lng: -93.27, city: 'Minneapolis' };

async function sendReport(page, menuItemName) {
  await pressButton(page, menuItemName);
  await page.getByRole('radio').first().click();
  await pressButton(page, 'Send report');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('reporting and blocking from an event and a comment', async ({ page }) => {
  const [member, host, author] = await Promise.all(
    ['Maya', 'Harper', 'Robin'].map(displayName => insertMember(server, { displayName }))
  );
  const event = await insertEvent(server, { ...REMOTE_VENUE, hostId: host.id });
  await insertComment(server, { eventId: event.id, authorId: author.id, text: 'Cheap kibble' });
  await insertComment(server, { eventId: event.id, authorId: member.id, text: 'On my way' });
  await openApp(page, { url: `/event/${event.id}`, userId: member.id });

  await pressButton(page, 'More options for Your comment');
  await pressButton(page, 'Delete comment');
  await pressButton(page, 'Delete');
  await expect(page.getByText('On my way')).toBeHidden();

  await pressButton(page, 'More options for Robin’s comment');
  await captureScreen(page, 'event-comment-menu');
  await sendReport(page, 'Report comment');
  await pressButton(page, 'More options for Robin’s comment');
  await pressButton(page, 'Block Robin');
  await pressButton(page, 'Block');
  await expect(page.getByText('Cheap kibble')).toBeHidden();

  await pressButton(page, `More options for ${event.title}`);
  await sendReport(page, 'Report event');
  await pressButton(page, `More options for ${event.title}`);
  await pressButton(page, 'Block Harper');
  await pressButton(page, 'Block');
  await expect(page.getByText('This event isn’t available')).toBeVisible();
});

test('an edited event that is hidden and then removed', async ({ page }) => {
  const [host, attendee] = await Promise.all([insertMember(server), insertMember(server)]);
  const title = `Lantern walk ${host.id.slice(0, 4)}`;
  const event = await insertEvent(server, {
    ...REMOTE_VENUE,
    hostId: host.id,
    title,
    startAt: Date.now() + HOUR_MS,
    isHidden: true,
    goingCount: 1,
  });
  await insertRsvp(server, event, attendee.id);
  await openApp(page, { url: `/event/${event.id}`, userId: host.id });
  await page.getByText('Hidden for now').waitFor();
  await captureScreen(page, 'host-panel-hidden');

  await getEvents(server.db).doc(event.id).update({ isAwaitingReview: true });
  await signIn(page, 'morgan');
  await navigateTo(page, '/moderation');
  await pressButton(page, `Remove ${title}`);
  await pressButton(page, 'Remove event');
  await page.getByText('Event removed').waitFor();

  await signIn(page, host.id);
  await navigateTo(page, '/inbox');
  await page.getByText('A moderator removed your event.').click();
  await page.getByText('Removed by a moderator').last().waitFor();
  await captureScreen(page, 'host-panel-removed');

  await signIn(page, attendee.id);
  await page.getByText('This event was removed').last().waitFor();
  await captureScreen(page, 'event-removed');
});

test('a moderator removes an unreported comment', async ({ page }) => {
  const author = await insertMember(server, { displayName: 'Robin' });
  const event = await insertEvent(server, REMOTE_VENUE);
  await insertComment(server, { eventId: event.id, authorId: author.id, text: 'Cheap kibble' });
  await openApp(page, { url: `/event/${event.id}`, userId: 'morgan' });
  await pressButton(page, 'More options for Robin’s comment');
  await captureScreen(page, 'moderation-comment-menu');

  await pressButton(page, 'Remove for everyone');
  await pressButton(page, 'Remove');

  await expect(page.getByText('Cheap kibble')).toBeHidden();
});

test('an RSVP holder reads the comments and attendees of a pending event', async ({ page }) => {
  const holder = await insertMember(server);
  const other = await insertMember(server, { displayName: 'Robin' });
  const event = await insertEvent(server, { ...REMOTE_VENUE, status: 'pending', goingCount: 2 });
  for (const member of [holder, other]) await insertRsvp(server, event, member.id);
  await insertComment(server, { eventId: event.id, authorId: other.id, text: 'Still coming' });

  await openApp(page, { url: `/event/${event.id}`, userId: holder.id });

  await expect(page.getByText('Still coming')).toBeVisible();
  await navigateTo(page, `/event/${event.id}/attendees`);
  await expect(page.getByText('Robin').filter({ visible: true })).toBeVisible();
});
