import { expect, test } from '@playwright/test';
import { range } from 'es-toolkit';

import { insertMember, insertPet } from '@/dev/inserts';
import { buildWalk, insertWalks } from '@/dev/walk-inserts';
import { buildSample } from '@/dev/walk-samples';
import { DAY_MS, HOUR_MS } from '@/domain/time/durations';

import { captureScreen } from '../support/capture';
import { pressButton } from '../support/controls';
import { navigateTo, openApp, server, setIsOnline, signIn } from '../support/device';
import { holdRequests } from '../support/network';

function getNow(page) {
  return page.evaluate(() => globalThis.device.adapters.clock.getNow());
}

function setNow(page, now) {
  return page.evaluate(instant => globalThis.device.adapters.clock.setNow(instant), now);
}

/** Most of a loop through Lincoln Park, in 25 minutes. */
async function walkLoop(page) {
  const startAt = await getNow(page);
  const samples = range(150).map(index => {
    const angle = index / 27;
    const northM = 380 * Math.sin(angle) + 25 * Math.sin(angle * 5);
    return buildSample(startAt + index * 10_000, { northM, eastM: 190 * Math.cos(angle) });
  });
  await setNow(page, samples.at(-1).timestamp);
  await page.evaluate(
    batch => globalThis.device.adapters.walkTracker.deliverSamples(batch),
    samples
  );
}

async function insertWalker(dayOffsets) {
  const { id: userId } = await insertMember(server);
  const pet = await insertPet(server, { ownerId: userId, name: 'Biscuit', species: 'dog' });
  const walks = dayOffsets.map(offset =>
    buildWalk({ userId, petIds: [pet.id], startedAt: Date.now() - offset * DAY_MS })
  );
  await insertWalks(server, userId, walks);
  return userId;
}

test('guest, journal and detail', async ({ page }) => {
  await openApp(page, { url: '/walks' });
  await page.getByText('Every walk counts').waitFor();
  await captureScreen(page, 'walks-guest');

  await signIn(page, 'priya');
  await page.getByText('Your best is 12 days').waitFor();
  await page.getByText('with Koda').first().waitFor();
  await captureScreen(page, 'walks-journal');
  await page.getByText('with Koda').first().hover();
  await page.mouse.wheel(0, 560);
  await page.getByText('Recent weeks').waitFor();
  await captureScreen(page, 'walks-chart');

  await navigateTo(page, '/walk/walk-1');
  await page.getByText('Who came along').waitFor();
  await captureScreen(page, 'walks-detail');
});

test('recording, a restart and the summary', async ({ page }) => {
  await openApp(page, { url: '/walks', userId: await insertWalker([1, 2, 3]) });
  await page.getByRole('checkbox', { name: 'Biscuit' }).waitFor();
  await pressButton(page, 'Start walk');
  await page.getByRole('button', { name: 'Pause' }).waitFor();
  await walkLoop(page);
  await captureScreen(page, 'walks-live');

  await page.reload();
  await page.getByRole('button', { name: 'Resume', exact: true }).waitFor({ timeout: 60_000 });
  await captureScreen(page, 'walks-interrupted');
  await navigateTo(page, '/walks');
  await page.getByRole('button', { name: 'Resume or save' }).last().waitFor();
  await captureScreen(page, 'walks-active-card');

  await page.getByRole('button', { name: 'Resume or save' }).last().click();
  await setNow(page, Date.now() + HOUR_MS / 2);
  await setIsOnline(page, false);
  await page.getByRole('button', { name: 'Save walk' }).last().click();
  await page.getByText('4-day streak!').waitFor();
  await captureScreen(page, 'walks-summary');
  await pressButton(page, 'Done');
  await expect(page.getByText('Waiting to sync', { exact: true }).last()).toBeVisible();
  await captureScreen(page, 'walks-waiting');
  await setIsOnline(page, true);
  await expect(page.getByText('Waiting to sync', { exact: true })).toHaveCount(0);
});

test('empty journal, manual entry and a forgotten time-only walk', async ({ page }) => {
  await openApp(page, { url: '/walks', userId: await insertWalker([]), permission: 'blocked' });
  await page.getByText('No walks yet').waitFor();
  await captureScreen(page, 'walks-empty');

  await pressButton(page, 'Add a walk');
  await page.getByLabel(/^Distance in/).fill('far');
  await pressButton(page, 'Save walk');
  await page.getByText('Enter a number, like 2.5').waitFor();
  await captureScreen(page, 'walks-form-errors');
  await page.getByLabel('Minutes').fill('25');
  await page.getByLabel(/^Distance in/).fill('2,5');
  await pressButton(page, 'Save walk');
  await page.getByText('25 min with Biscuit').waitFor();

  await pressButton(page, 'Start walk');
  await page.getByText(/records time only/).waitFor();
  await captureScreen(page, 'walks-time-only');
  await setNow(page, (await getNow(page)) + 5 * HOUR_MS);
  await pressButton(page, 'Finish');
  await page.getByText('When did you finish?').waitFor();
  await captureScreen(page, 'walks-end-time');

  await pressButton(page, 'Close');
  await pressButton(page, 'Pause');
  await pressButton(page, 'Resume');
  await pressButton(page, 'Discard walk');
  await pressButton(page, 'Discard');
  await page.getByText('25 min with Biscuit').click();
  await page.getByRole('button', { name: /^More options/ }).click();
  await pressButton(page, 'Edit walk');
  await page.getByLabel('Minutes').fill('3');
  await page.getByLabel(/^Distance in/).fill('');
  await captureScreen(page, 'walks-edit');
  await pressButton(page, 'Save walk');
  await page.getByLabel('Time: 3:00').waitFor();
  await captureScreen(page, 'walks-detail-short');
  await page.getByRole('button', { name: /^More options/ }).click();
  await pressButton(page, 'Delete walk');
  await pressButton(page, 'Delete');
  await expect(page.getByText('No walks yet')).toBeVisible();
});

test('refused, unreadable and unstorable walks', async ({ page }) => {
  const userId = await insertWalker([1]);
  const walk = buildWalk({ id: 'refused', userId, startedAt: Date.now() - HOUR_MS });
  const value = { walk, isDeleted: false, syncedWalk: null, refusalReason: 'not_allowed' };
  await page.addInitScript(
    entries => entries.forEach(([key, text]) => localStorage.setItem(key, text)),
    [
      [`outpaw.walks.${userId}.queue.refused`, JSON.stringify({ version: 1, value })],
      [`outpaw.walks.${userId}.queue.corrupt`, '{"version":'],
    ]
  );
  await openApp(page, { url: '/walks', userId });
  await page.getByText(/can’t be read or synced/).waitFor();
  await page.getByText(/^Not synced/).waitFor();
  await captureScreen(page, 'walks-unreadable');
  await pressButton(page, 'Discard');
  await pressButton(page.getByRole('dialog'), 'Discard');
  await expect(page.getByText(/can’t be read or synced/)).toHaveCount(0);

  await page.getByText(/^Not synced/).click();
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen(page, 'walks-refused');
  await pressButton(page, 'Try again');
  await expect(page.getByText(/^Not synced/)).toHaveCount(0);
  await pressButton(page, 'Back');

  await pressButton(page, 'Start walk');
  await page.getByRole('button', { name: 'Pause' }).waitFor();
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('The storage is full');
    };
  });
  await walkLoop(page);
  await page.getByText(/can’t save your progress/).waitFor();
  await captureScreen(page, 'walks-storage-full');
  await pressButton(page, 'Finish');
  await expect(page.getByText(/couldn’t save that/)).toBeVisible();
});

test('loading, failed and missing walks', async ({ page }) => {
  await openApp(page, { url: '/settings', userId: await insertWalker([1]) });
  await page.getByText('Delete account').waitFor();
  const releaseRequests = await holdRequests(page);
  await navigateTo(page, '/walks');
  await page.getByRole('button', { name: 'Start walk' }).waitFor();
  await captureScreen(page, 'walks-loading');
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen(page, 'walks-error');

  await navigateTo(page, '/walk/missing');
  await captureScreen(page, 'walks-detail-loading');
  releaseRequests();
  await expect(page.getByRole('button', { name: 'Go back' })).toBeVisible({ timeout: 30_000 });
  await captureScreen(page, 'walks-detail-missing');
});
