import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { insertEvent, insertMember, insertPlace } from '@/dev/inserts';
import { seedPhoto } from '@/dev/seed/photos';
import { setPlaceRemoved } from '@/functions/src/places/catalog';
import { saveReview } from '@/functions/src/places/reviews';
import { submitReport } from '@/functions/src/safety/submit-report';

import { captureScreen } from '../support/capture';
import { pressButton } from '../support/controls';
import { navigateTo, openApp, server, setIsOnline } from '../support/device';
import { holdRequests } from '../support/network';

const REMOTE_AREA = { lat: 44.5, lng: -100.2 };

function callAs(userId, callable, input) {
  const identity = { userId, isModerator: userId === 'morgan', address: 'test' };
  return callable.handleRequest({ ...server, now: Date.now() }, identity, input);
}

test('report, block and unblock', async ({ page }) => {
  const member = await insertMember(server);
  const other = await insertMember(server, { displayName: 'Maximilian Featherstonehaugh' });
  await openApp(page, { userId: member.id });
  await navigateTo(page, `/member/${other.id}`);
  await pressButton(page, `More options for ${other.displayName}`);
  await captureScreen(page, 'safety-menu');

  await pressButton(page, 'Report member');
  await pressButton(page, 'Send report');
  await expect(page.getByText('Choose a reason')).toBeVisible();
  await page.getByRole('radio', { name: 'Spam or a scam' }).click();
  await page.getByLabel('Note (optional)').fill('Keeps advertising puppies.');
  await captureScreen(page, 'safety-report-sheet');
  await pressButton(page, 'Send report');
  await expect(page.getByText('Thank you. A moderator')).toBeVisible();

  await pressButton(page, `More options for ${other.displayName}`);
  await page.getByRole('button', { name: /^Block / }).click();
  await captureScreen(page, 'safety-block-confirmation');
  await pressButton(page, 'Block');
  await expect(page.getByText('You blocked')).toBeVisible();

  await navigateTo(page, '/settings/blocked');
  await page.getByRole('button', { name: /^Unblock / }).waitFor();
  await captureScreen(page, 'safety-blocked-list');
  await page.getByRole('button', { name: /^Unblock / }).click();
  await pressButton(page, 'Unblock');
  await page.getByText('You haven’t blocked anyone').waitFor();
  await captureScreen(page, 'safety-blocked-empty');
});

test('delete account', async ({ page }) => {
  await openApp(page, { userId: (await insertMember(server)).id });
  await navigateTo(page, '/settings/delete-account');
  await page.getByText('Here’s what goes').waitFor();
  await captureScreen(page, 'safety-delete-account');

  await setIsOnline(page, false);
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');
  await page.getByText('You’re offline.').waitFor();
  await captureScreen(page, 'safety-delete-account-offline');

  await setIsOnline(page, true);
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await captureScreen(page, 'safety-account-deleted');
});

test('delete account with a silent server', async ({ page }) => {
  await openApp(page, { url: '/settings/delete-account', userId: (await insertMember(server)).id });
  await pressButton(page, 'Delete my account');
  await holdRequests(page);

  await pressButton(page, 'Delete for good');

  await expect(page.getByText('We couldn’t confirm the deletion')).toBeVisible({ timeout: 10_000 });
  await captureScreen(page, 'safety-delete-account-unconfirmed');
});

test('loading and failed lists', async ({ page }) => {
  const moderator = await insertMember(server, { role: 'moderator' });
  await openApp(page, { url: '/settings', userId: moderator.id });
  await page.getByText('Delete account').waitFor();
  await holdRequests(page);

  for (const [name, url] of [
    ['safety-blocked', '/settings/blocked'],
    ['moderation-log', '/moderation/log'],
    ['moderation-reports', '/moderation?tab=reports'],
  ]) {
    await navigateTo(page, url);
    await captureScreen(page, `${name}-loading`);
  }
  await expect(page.getByRole('button', { name: 'Try again' }).last()).toBeVisible();
  await captureScreen(page, 'moderation-reports-error');
});

async function insertReportedTargets(owner) {
  const title = 'Crypto seminar';
  const description = 'Learn how I doubled my savings. Pets optional.';
  const event = await insertEvent(server, { ...REMOTE_AREA, hostId: owner.id, title, description });
  const place = await insertPlace(server, { ...REMOTE_AREA, name: 'Prairie Dog Park' });
  await callAs(owner.id, saveReview, { placeId: place.id, stars: 1, text: 'Run by idiots.' });
  const photoFields = { ownerId: owner.id, context: 'gallery', contextId: randomUUID() };
  const photo = await seedPhoto(server, 'cafe-espresso', photoFields);
  const targets = [
    { type: 'photo', id: photo.id },
    { type: 'review', id: owner.id, placeId: place.id },
    { type: 'event', id: event.id },
  ];

  const reporter = await insertMember(server, { displayName: 'Ida Moreno' });
  for (const target of targets) {
    await callAs(reporter.id, submitReport, { target, reason: 'not_pet', note: '' });
  }
  await callAs(owner.id, saveReview, { placeId: place.id, stars: 1, text: 'Not for us.' });
  return targets;
}

test('reports queue, suspension and log', async ({ page }) => {
  const owner = await insertMember(server, { displayName: 'Victor Lund' });
  const targets = await insertReportedTargets(owner);
  await openApp(page, { userId: 'morgan' });
  await page.getByRole('tab', { name: 'Profile' }).click();
  const moderationRow = page.getByRole('button', { name: /^Moderation.*Reports\s\d/ });
  await moderationRow.waitFor();
  await captureScreen(page, 'moderation-profile-row');
  await moderationRow.click();
  await page.getByRole('tab', { name: /^Reports/ }).click();
  await page.getByText('Looks like a puppy mill.').waitFor();
  await captureScreen(page, 'moderation-reports');

  for (const target of targets) {
    const card = page.getByTestId(`report-case-${target.id}`);
    await expect(async () => {
      await page.mouse.move(195, 500);
      await page.mouse.wheel(0, 200);
      await expect(card).toBeVisible({ timeout: 500 });
    }).toPass();
    await card.evaluate(element => element.scrollIntoView());
    await card.getByText('Ida Moreno').waitFor();
    await captureScreen(page, `moderation-reported-${target.type}`);
    if (target.type === 'photo') {
      await pressButton(card, 'More options for Victor Lund');
      await pressButton(page, 'Suspend Victor Lund');
      await pressButton(page, 'Suspend');
      await card.getByText('Suspended').waitFor();
    }
    await pressButton(card, target.type === 'review' ? 'Dismiss' : 'Remove');
    if (target.type !== 'review') await pressButton(page.getByRole('dialog'), 'Remove');
    await expect(card).toHaveCount(0);
  }

  await pressButton(page, 'More options for Moderation');
  await pressButton(page, 'Moderation log');
  await page.getByText('Event removed').first().waitFor();
  await captureScreen(page, 'moderation-log');
  await navigateTo(page, '/moderation/suspended');
  await page.getByRole('button', { name: 'Restore Victor Lund' }).first().waitFor();
  await captureScreen(page, 'moderation-suspended');
  await pressButton(page, 'Restore Victor Lund');
  await pressButton(page, 'Restore');
  await expect(page.getByText('Victor Lund can post again')).toBeVisible();
});

test('the log leads to a removed place', async ({ page }) => {
  const place = await insertPlace(server, { ...REMOTE_AREA, name: `Kennel ${Date.now()}` });
  await callAs('morgan', setPlaceRemoved, { placeId: place.id, isRemoved: true });
  await openApp(page, { userId: 'morgan' });
  await navigateTo(page, '/moderation/log');
  await page.getByText(place.name).waitFor();
  await captureScreen(page, 'moderation-log-place');

  await page.getByText(place.name).click();

  await expect(page.getByRole('button', { name: 'Restore place' })).toBeVisible();
});

test('account screens opened by a guest', async ({ page }) => {
  await openApp(page, { url: '/settings/delete-account' });
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await captureScreen(page, 'safety-delete-account-guest');
});
