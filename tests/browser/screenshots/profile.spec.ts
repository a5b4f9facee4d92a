import { expect, test } from '@playwright/test';

import { insertMember, insertPet } from '@/dev/inserts';
import { getCurrentStack, getOrigin } from '@/dev/stack';
import { getAccessRef, getSettingsRef } from '@/functions/src/core/collections';

import { captureScreen } from '../support/capture';
import { getButton, getField, pressButton } from '../support/controls';
import { navigateTo, openApp, server, setIsOnline, signIn } from '../support/device';
import { holdRequests } from '../support/network';

test('changing the profile and the reminder, then restarting offline', async ({ page }) => {
  const member = await insertMember(server, { displayName: 'Robin' });
  await insertPet(server, { ownerId: member.id, name: 'Clover', species: 'rabbit' });
  await openApp(page, { url: '/profile', userId: member.id });
  await pressButton(page, 'Settings');
  await pressButton(page, /^Event reminders/);
  await page.getByRole('radio', { name: '30 minutes before' }).click();
  await expect
    .poll(async () => (await getSettingsRef(server.db, member.id).get()).data().reminderMinutes)
    .toBe(30);

  await pressButton(page, /^Edit profile/);
  await getField(page, 'Your name').fill('R');
  await pressButton(page, 'Save');
  await captureScreen(page, 'profile-edit-invalid');
  await getField(page, 'Your name').fill('  Robin Vale ');
  await pressButton(page, /^Neighbourhood/);
  await page.getByRole('searchbox').fill('Evanst');
  await pressButton(page, /^Evanston Illinois/);
  await pressButton(page, 'Save');
  await expect(page.getByText('Profile saved')).toBeVisible();
  await pressButton(page, 'Back');
  await page.waitForFunction(() => localStorage.getItem('outpaw.queries')?.includes('Robin Vale'));

  for (const portName of ['auth', 'firestoreProxy', 'functions'] as const) {
    await page.route(`${getOrigin(getCurrentStack(), portName)}/**`, route => route.abort());
  }
  await page.reload();
  await expect(page.getByText('Robin Vale')).toBeVisible();
  await setIsOnline(page, false);
  await expect(page.getByText('Evanston')).toBeVisible();
  await captureScreen(page, 'profile-offline');
  await pressButton(page, /^Clover/);
  await expect(getButton(page, 'Edit Clover')).toBeVisible();
  await captureScreen(page, 'pet-offline');
  await pressButton(page, 'Edit Clover');
  await expect(getField(page, 'Name')).toHaveValue('Clover');
});

test('profile and settings', async ({ page }) => {
  await openApp(page, { url: '/profile', userId: 'priya' });
  await expect(page.getByRole('button', { name: /Koda/ })).toBeVisible();
  await captureScreen(page, 'profile');
  await page.getByText('Saved places').scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-end');

  await navigateTo(page, '/member/omar');
  await expect(page.getByRole('button', { name: /Saffron/ })).toBeVisible();
  await captureScreen(page, 'member-profile');

  await navigateTo(page, '/settings');
  await captureScreen(page, 'settings');
  await pressButton(page, /^Event reminders/);
  await captureScreen(page, 'settings-reminders');
  await pressButton(page, 'Close');
  await pressButton(page, /^Edit profile/);
  await captureScreen(page, 'profile-edit');
  await pressButton(page, 'Close');
  for (const [title, name] of [
    ['Privacy', 'privacy'],
    ['Terms', 'terms'],
    ['Community rules', 'rules'],
    ['Credits', 'credits'],
  ]) {
    await pressButton(page, title);
    await captureScreen(page, `settings-${name}`);
    await pressButton(page, 'Back');
  }

  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Sign in or join' })).toBeVisible();
});

test('restricted member with the longest name', async ({ page }) => {
  const member = await insertMember(server, {
    displayName: 'Maximiliana Featherstonehaughs',
    isHidden: true,
  });
  await getAccessRef(server.db, member.id).set({ hiddenUserIds: [], isSuspended: true });
  await openApp(page, { url: '/profile', userId: member.id });
  await expect(page.getByText(/is suspended/)).toBeVisible();
  await captureScreen(page, 'profile-restricted');
  await pressButton(page, 'Add a pet');
  await expect(page.getByText(/can’t post for now/)).toBeVisible();
});

for (const [name, url] of [
  ['profile', '/profile'],
  ['member-profile', '/member/omar'],
  ['pet', '/pet/koda'],
  ['photo-viewer', '/photos/any'],
  ['settings', '/settings'],
  ['profile-edit', '/settings/profile'],
]) {
  test(`${name} while loading and after a timeout`, async ({ page }) => {
    const member = await insertMember(server);
    await openApp(page, { url: '/settings/legal/terms' });
    await holdRequests(page);
    await signIn(page, member.id);
    await navigateTo(page, url);
    await captureScreen(page, `${name}-loading`);
    await getButton(page, 'Try again').waitFor();
    await captureScreen(page, `${name}-error`);
  });
}

test('another member’s profile as a guest, and a missing one', async ({ page }) => {
  await openApp(page, { url: '/member/omar' });
  await page.getByText('Meet the local pets').waitFor();
  await captureScreen(page, 'member-profile-guest');
  await navigateTo(page, '/member/missing');
  await page.getByText('This profile isn’t available').waitFor();
  await captureScreen(page, 'member-profile-not-found');
});
