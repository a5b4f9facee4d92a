import { expect, test } from '@playwright/test';

import { insertEvent, insertMember } from '@/dev/inserts';
import { DAY_MS } from '@/domain/time/durations';

import { captureScreen } from '../support/capture';
import { pressButton } from '../support/controls';
import { navigateTo, openApp, server, setIsOnline, signIn } from '../support/device';
import { pickPhotos } from '../support/photos';
import { scrollListTo } from '../support/scroll-list';

// Far from the demo city, so that these events stay out of other screenshots.
const BRISBANE = { lat: -27.47, lng: 153.03 };

async function pickTime(page, fieldName, time) {
  await pressButton(page, fieldName);
  await page.getByLabel('Time', { exact: true }).fill(time);
  await pressButton(page, 'Done');
}

test('new event', async ({ page }) => {
  await openApp(page, { url: '/host' });
  await captureScreen(page, 'host-guest');
  await signIn(page, 'sam');
  await page.getByRole('button', { name: 'Use this spot' }).waitFor();
  await captureScreen(page, 'host-pin-picker');

  await pressButton(page, 'Use this spot');
  await page.getByLabel('Title').fill('Puppy social hour');
  await pickTime(page, /^Ends/, '09:00');
  await expect(page.getByText('End must be after the start')).toBeVisible();
  await page.getByRole('button', { name: /Move pin/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'host-form');

  await pickTime(page, /^Ends/, '11:30');
  await page.getByRole('switch', { name: 'Repeat weekly' }).click();
  await pressButton(page, 'More weeks');
  await page.getByLabel('Spots (optional)').fill('0');
  await pressButton(page, 'Submit event');
  await expect(page.getByText(/Enter a whole number/)).toBeVisible();
  await captureScreen(page, 'host-form-details');
});

test('a draft after a restart, until it is discarded', async ({ page }) => {
  const host = await insertMember(server);
  await openApp(page, { url: '/host', userId: host.id });
  await pressButton(page, 'Use this spot');
  await page.getByLabel('Title', { exact: true }).fill('Puppy social hour');

  await page.reload();
  await page.getByText('We kept your draft.').waitFor({ timeout: 60_000 });
  await expect(page.getByLabel('Title', { exact: true })).toHaveValue('Puppy social hour');
  await captureScreen(page, 'host-form-draft');

  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');
  await navigateTo(page, '/host');
  await expect(page.getByRole('button', { name: 'Use this spot' })).toBeVisible();
});

test('no draft after a submission', async ({ page }) => {
  await openApp(page, {
    url: '/host?lat=-27.47&lng=153.03',
    userId: (await insertMember(server)).id,
  });
  await pressButton(page, 'Use this spot');
  await page.getByLabel('Title', { exact: true }).fill('River walk');
  await pressButton(page, 'Submit event');
  await page.getByText('Waiting for approval').waitFor();

  await navigateTo(page, '/host');

  await expect(page.getByRole('button', { name: 'Use this spot' })).toBeVisible();
});

test('pending and expired events', async ({ page }) => {
  const host = await insertMember(server);
  const fields = {
    ...BRISBANE,
    city: 'Brisbane',
    hostId: host.id,
    status: 'pending',
    isAwaitingReview: false,
  };
  const pending = await insertEvent(server, fields);
  const expired = await insertEvent(server, { ...fields, startAt: Date.now() - DAY_MS });
  await openApp(page, { url: `/event/${pending.id}`, userId: host.id });
  await page.getByRole('button', { name: 'Notify me' }).waitFor();
  await captureScreen(page, 'host-panel-pending');

  await navigateTo(page, `/event/${expired.id}`);
  await page.getByText('Not approved in time').waitFor();
  await captureScreen(page, 'host-panel-expired');

  await navigateTo(page, '/profile/events?tab=hosted');
  await page.getByRole('button', { name: /Expired/ }).waitFor();
  await captureScreen(page, 'own-events-hosted');
});

test('rejected event', async ({ page }) => {
  await openApp(page, { userId: 'priya' });
  await navigateTo(page, '/event/yard-sale');
  await page.getByRole('button', { name: 'Edit and resubmit' }).waitFor();
  await captureScreen(page, 'host-panel-rejected');
  await pressButton(page, 'Edit and resubmit');
  await page.getByRole('button', { name: 'Resubmit event' }).waitFor();
  await captureScreen(page, 'host-form-rejected');
});

test('rescheduling and cancelling an occurrence', async ({ page }) => {
  const host = await insertMember(server, { displayName: 'Harper Quinn' });
  const event = await insertEvent(server, {
    ...BRISBANE,
    city: 'Brisbane',
    hostId: host.id,
    seriesId: host.id,
    title: 'River walk',
  });
  await openApp(page, { userId: host.id });
  await navigateTo(page, `/event/${event.id}`);
  await pressButton(page, 'Edit event');
  await pickTime(page, /^Starts/, '07:07');
  await pressButton(page, 'Save changes');
  await page.getByText('Send it back for approval?').waitFor();
  await captureScreen(page, 'host-rescreening-warning');

  await pressButton(page, 'Save and send for approval');
  await page.getByText(/Your change is with a moderator/).waitFor();
  await pressButton(page, /More options for River walk/);
  await captureScreen(page, 'host-menu');

  await pressButton(page, 'Cancel this and all that follow');
  await page.getByText('Cancel this date and all that follow?').waitFor();
  await pressButton(page, 'Cancel this and all that follow');
  await pressButton(page, 'Host again');
  await expect(page.getByLabel('Title', { exact: true })).toHaveValue('River walk');
});

test('a failed cover upload, then a pending cover', async ({ page }) => {
  const host = await insertMember(server);
  const event = await insertEvent(server, { ...BRISBANE, city: 'Brisbane', hostId: host.id });
  await openApp(page, { url: `/event/${event.id}`, userId: host.id });
  await pressButton(page, 'Edit event');
  await page.getByRole('button', { name: 'Add a photo' }).waitFor();

  await setIsOnline(page, false);
  await pickPhotos(page, 'Add a photo', ['dog-golden-retriever']);
  await page.getByRole('button', { name: 'Upload failed' }).waitFor();
  await setIsOnline(page, true);
  await pressButton(page, 'Save changes');
  await page.getByText('A photo didn’t upload').waitFor();
  await pressButton(page, 'Keep editing');

  await pressButton(page, 'Upload failed');
  await pressButton(page, 'Retry the upload');
  await page.getByRole('button', { name: /Pending review/ }).waitFor({ timeout: 60_000 });
  await pressButton(page, 'Save changes');
  await page.getByText(/Only you can see your cover photo/).waitFor();
  await captureScreen(page, 'host-pending-cover');
});

test('a rejected series, resubmitted and then cancelled', async ({ page }) => {
  const host = await insertMember(server);
  const title = `Fetch club ${host.id.slice(0, 4)}`;
  await openApp(page, { url: '/host?lat=-27.47&lng=153.03', userId: host.id });
  await pressButton(page, 'Use this spot');
  await page.getByLabel('Title', { exact: true }).fill(title);
  await page.getByRole('switch', { name: 'Repeat weekly' }).click();
  await pressButton(page, 'Submit event');
  await page.getByText('Waiting for approval').waitFor();

  await signIn(page, 'morgan');
  await navigateTo(page, '/moderation');
  await scrollListTo(page, page.getByRole('button', { name: `Reject ${title}` }));
  await pressButton(page, `Reject ${title}`);
  await pressButton(page, 'Needs detail');
  await pressButton(page, 'Reject event');
  await page.getByText('Event rejected').waitFor();

  await signIn(page, host.id);
  await navigateTo(page, '/inbox');
  await page.getByText(/^Not approved. See why/).click();
  await pressButton(page, 'Edit and resubmit');
  await page.getByText(/^Not approved: Please say more/).waitFor();
  await captureScreen(page, 'host-form-rejected-series');
  await pressButton(page, 'Resubmit event');
  await page.getByText('Waiting for approval').last().waitFor();

  await pressButton(page, `More options for ${title}`);
  await pressButton(page, 'Cancel this and all that follow');
  await page.getByText('Cancel this date and all that follow?').waitFor();
  await pressButton(page, 'Cancel this and all that follow');
  await expect(page.getByText('4 dates cancelled')).toBeVisible();
});

test('events queue', async ({ page }) => {
  await openApp(page, { userId: 'morgan' });
  await navigateTo(page, '/moderation');
  await page.getByText('After-work fetch club').waitFor();
  await captureScreen(page, 'moderation-events');

  await pressButton(page, 'Reject After-work fetch club');
  await pressButton(page, 'Needs detail');
  await captureScreen(page, 'moderation-events-reject');
  await pressButton(page, 'Close');

  await scrollListTo(page, page.getByText('Boulevard loop'));
  await page.getByText('Boulevard loop').evaluate(node => node.scrollIntoView());
  await captureScreen(page, 'moderation-events-edited');
});

test('empty events queue', async ({ page }) => {
  // Other specs need the seeded queue, so this page's query asks for a value that no event has.
  const filterPattern = /(isAwaitingReview.*?)booleanValue%22%3Atrue/g;
  await page.route(/Firestore\/Listen/, route =>
    route.fallback({
      postData: route.request().postData()?.replace(filterPattern, '$1integerValue%22%3A0'),
    })
  );
  await openApp(page, { url: '/moderation', userId: 'morgan' });
  await page.getByText('No events waiting').waitFor();
  await captureScreen(page, 'moderation-events-empty');
});

test('no neighbours yet', async ({ page }) => {
  await openApp(page, { userId: (await insertMember(server)).id });
  await navigateTo(page, '/profile');
  await page
    .getByText('Find an event nearby')
    .evaluate(node => node.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'neighbors-empty');
});

test('neighbours', async ({ page }) => {
  await openApp(page, { userId: 'priya' });
  await navigateTo(page, '/profile');
  await page
    .getByRole('button', { name: /met at/ })
    .first()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'neighbors');
  await pressButton(page, 'See all neighbours');
  await captureScreen(page, 'neighbors-sheet');
});
