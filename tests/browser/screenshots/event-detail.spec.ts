import { expect, test } from '@playwright/test';

import { insertComment, insertRsvp } from '@/dev/attendance-inserts';
import { buildEvent } from '@/dev/builders';
import { insertEvent, insertMember, insertPet } from '@/dev/inserts';
import { eventContentSchema } from '@/domain/events/schemas';
import { DAY_MS } from '@/domain/time/durations';
import { t } from '@/locales/translate';

import { captureScreen } from '../support/capture';
import { getButton } from '../support/controls';
import { navigateTo, openApp, server, setIsOnline } from '../support/device';
import { holdRequests } from '../support/network';
import { pickPhotos } from '../support/photos';

// Far from the seeded city, so that these events stay off its map.
const REMOTE_VENUE = { lat: 44.98, lng: -93.27, city: 'Minneapolis', hostId: 'sam' };

async function captureAt(page, text, name) {
  const locator = page.getByText(text).last();
  await locator.evaluate(element => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, name);
}

test('event as a guest', async ({ page }) => {
  await openApp(page, { url: '/event/lakefront-loop' });
  await page.getByText('Hosted by Priya Nair').waitFor();
  await captureScreen(page, 'event-guest');
  await captureAt(page, 'Other dates', 'event-other-dates');
  await captureAt(page, 'Comments', 'event-guest-scrolled');

  await page.getByRole('button', { name: /See who/ }).click();
  await captureAt(page, 'Meet the pack', 'event-attendees-guest');

  await navigateTo(page, '/event/puppy-social');
  await captureAt(page, /This event is full/, 'event-full');

  await navigateTo(page, '/event/missing');
  await captureAt(page, 'This event isn’t available', 'event-not-found');
});

test('joining and commenting', async ({ page }) => {
  const member = await insertMember(server, { displayName: 'Maya Lindqvist' });
  await insertPet(server, { ownerId: member.id, name: 'Waffles' });
  await insertPet(server, { ownerId: member.id, name: 'Olive', species: 'cat' });
  const event = await insertEvent(server, { ...REMOTE_VENUE, title: 'Mill ruins meetup' });
  await openApp(page, { url: `/event/${event.id}`, userId: member.id });

  await getButton(page, 'Going').click();
  await getButton(page, 'Not now').click();
  await page.getByText('Bringing a pet?').click();
  await page.getByRole('checkbox', { name: 'Waffles' }).click();
  await captureScreen(page, 'event-pets');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByText('with Waffles').waitFor();
  await captureScreen(page, 'event-going');
  await getButton(page, 'Change your RSVP').click();
  await captureScreen(page, 'event-rsvp-menu');
  await page.getByText('Can’t go').click();
  await page.getByText('No one is going yet').waitFor();

  await getButton(page, 'Add a comment').click();
  await captureAt(page, 'No comments yet', 'event-comments-empty');
  await insertComment(server, { eventId: event.id, authorId: 'sam', text: 'Bring a towel.' });
  await insertComment(server, { eventId: event.id, authorId: member.id, isHidden: true });
  await page.getByLabel('Your comment', { exact: true }).fill('Is the path gritted in winter?');
  await getButton(page, 'Post comment').click();
  await expect(page.getByLabel('Your comment', { exact: true })).toHaveValue('');
  await page.getByLabel('Your comment', { exact: true }).fill('A long thought. '.repeat(30));
  await captureScreen(page, 'event-comments');
});

test('events of a host', async ({ page }) => {
  await openApp(page, { url: '/event/retriever-meetup', userId: 'priya' });
  await page.getByText('with Koda and Miso').waitFor();
  await captureScreen(page, 'event-running-host');

  await page.getByRole('button', { name: /See who/ }).click();
  await page.getByText('with Biscuit').waitFor();
  await captureScreen(page, 'event-attendees');

  await navigateTo(page, '/event/pond-walk');
  await captureAt(page, 'Photos', 'event-ended-gallery');

  await navigateTo(page, '/profile/events');
  await captureAt(page, 'Yappy hour', 'own-events-upcoming');
  await page.getByRole('tab', { name: 'Attended' }).click();
  await captureAt(page, 'Old Town wander', 'own-events-attended');
});

test('adding a photo after the end', async ({ page }) => {
  const member = await insertMember(server);
  const startAt = Date.now() - DAY_MS;
  const event = await insertEvent(server, { ...REMOTE_VENUE, startAt, goingCount: 1 });
  await insertRsvp(server, event, member.id);
  await openApp(page, { url: `/event/${event.id}`, userId: member.id });

  await pickPhotos(page, 'Add photos', ['dog-golden-retriever']);

  await page.getByRole('button', { name: /Pending review/ }).waitFor({ timeout: 60_000 });
  await captureAt(page, 'Add photos', 'event-gallery-pending');
});

test('events that are not live', async ({ page }) => {
  const member = await insertMember(server);
  await openApp(page, { url: '/profile/events?tab=hosted', userId: member.id });
  await captureAt(page, 'You haven’t hosted yet', 'own-events-empty');

  const fields = {
    ...REMOTE_VENUE,
    title: 'The very long midwinter lantern walk for senior dogs and their patient humans',
    meetingPoint: 'Under the third arch of the Stone Arch Bridge, on the downtown side',
    type: 'walk',
  };
  for (const status of ['pending', 'rejected', 'cancelled']) {
    const event = await insertEvent(server, {
      ...fields,
      status,
      goingCount: 1,
      approvedContent: eventContentSchema.parse(
        buildEvent({ ...fields, startAt: Date.now() + DAY_MS })
      ),
    });
    await insertRsvp(server, event, member.id);
    await navigateTo(page, `/event/${event.id}`);
    await page.getByText(t(`eventStatuses.${status}`), { exact: true }).waitFor();
    await captureScreen(page, `event-${status}`);
  }
});

test('an event that nobody has joined, then without a connection', async ({ page }) => {
  const member = await insertMember(server);
  const event = await insertEvent(server, { ...REMOTE_VENUE, title: 'Mill ruins meetup' });
  await openApp(page, { url: `/event/${event.id}`, userId: member.id });
  await page.getByRole('button', { name: /See who/ }).click();
  await captureAt(page, t('attendees.emptyTitle'), 'event-attendees-empty');

  await getButton(page, 'Back').click();
  await setIsOnline(page, false);
  await getButton(page, 'Going').click();
  await page
    .getByText(/You’re offline/)
    .first()
    .waitFor();
  await captureScreen(page, 'event-offline-cached');

  await navigateTo(page, '/event/sniffari');
  await captureAt(page, 'We couldn’t load this', 'event-offline');
});

test('waiting for a spot', async ({ page }) => {
  const member = await insertMember(server);
  const event = await insertEvent(server, { ...REMOTE_VENUE, capacity: 8, goingCount: 8 });
  await openApp(page, { url: `/event/${event.id}`, userId: member.id });

  await getButton(page, 'Interested').click();

  await getButton(page, 'Notify me').waitFor();
  await captureScreen(page, 'event-full-interested');
});

test('event screens while loading', async ({ page }) => {
  const member = await insertMember(server);
  await openApp(page, { url: '/event/lakefront-loop', userId: member.id });
  await getButton(page, 'Going').waitFor();
  await holdRequests(page);

  for (const [url, name] of [
    ['/event/lakefront-loop/attendees', 'event-attendees-loading'],
    ['/event/sniffari', 'event-loading'],
    ['/profile/events?tab=attended', 'own-events-loading'],
    ['/host?copyOf=puppy-social', 'host-form-loading'],
    ['/inbox', 'inbox-loading'],
  ]) {
    await navigateTo(page, url);
    await captureScreen(page, name);
  }
});
