import { randomInt, randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { readOutbox } from '@/dev/fakes/senders';
import { insertMember } from '@/dev/inserts';
import { getAccessRef } from '@/functions/src/core/collections';

import { captureScreen } from '../support/capture';
import { navigateTo, openApp, server, setIsOnline } from '../support/device';

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true }).last();
}

test('e-mail sign-up and onboarding', async ({ page }) => {
  await openApp(page, { url: '/profile', permission: 'undetermined' });
  await captureScreen(page, 'profile-guest');
  await pressButton(page, 'Sign in or join');
  await captureScreen(page, 'sign-in-welcome');

  await pressButton(page, 'Continue with e-mail');
  await getField(page, 'E-mail').fill(`${randomUUID().slice(0, 8)}@outpaw.example`);
  await getField(page, 'Password').fill('a long password');
  await pressButton(page, 'Sign in');
  await expect(page.getByText(/don’t match/)).toBeVisible();
  await captureScreen(page, 'sign-in-email-refused');

  await pressButton(page, 'Forgot your password?');
  await pressButton(page, 'Send link');
  await expect(page.getByText('Check your inbox')).toBeVisible();
  await captureScreen(page, 'sign-in-reset-sent');
  await pressButton(page, 'Back to sign-in');

  await page.getByRole('tab', { name: 'Create account' }).click();
  await pressButton(page, 'Create account');
  await getField(page, 'Your name').fill('Robin Vale');
  await captureScreen(page, 'onboarding-profile');

  await page.reload();
  await expect(getField(page, 'Your name')).toHaveValue('Robin Vale');
  await pressButton(page, /^Neighbourhood/);
  await page.getByRole('searchbox').fill('Evanst');
  await pressButton(page, /^Evanston Illinois/);
  await pressButton(page, 'Continue');
  await expect(page.getByText('Step 2 of 3')).toBeVisible();
  await captureScreen(page, 'onboarding-location');

  await pressButton(page, 'Use my location');
  await getField(page, 'Name').fill('Pepper');
  await captureScreen(page, 'onboarding-pet');
  await pressButton(page, 'Add pet');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByRole('button', { name: /Pepper/ })).toBeVisible();
  await captureScreen(page, 'profile-new-member');
});

test('phone sign-in', async ({ page }) => {
  const nationalNumber = `312555${randomInt(1000, 10_000)}`;
  await openApp(page, { url: '/profile' });
  await pressButton(page, 'Sign in or join');
  await pressButton(page, 'Continue with phone');
  await pressButton(page, /^Country/);
  await page.getByRole('searchbox').fill('un');
  await captureScreen(page, 'sign-in-country');
  await pressButton(page, /^United States/);

  await getField(page, 'Phone number').fill(nationalNumber);
  await setIsOnline(page, false);
  await pressButton(page, 'Send code');
  await captureScreen(page, 'sign-in-phone-offline');
  await setIsOnline(page, true);
  await pressButton(page, 'Try again');

  await expect(getField(page, '6-digit code')).toBeVisible();
  const [{ text }] = await readOutbox(server.db, `+1${nationalNumber}`);
  await getField(page, '6-digit code').fill(text.startsWith('000000') ? '111111' : '000000');
  await expect(page.getByText(/Tries left: 4/)).toBeVisible();
  await captureScreen(page, 'sign-in-code-wrong');

  await getField(page, '6-digit code').fill(text.slice(0, 6));
  await expect(page.getByText('Step 1 of 3')).toBeVisible();
  await pressButton(page, 'Close');
  await expect(page.getByText('You’re almost in')).toBeVisible();
  await captureScreen(page, 'profile-unfinished');

  await pressButton(page, 'Finish your profile');
  await getField(page, 'Your name').fill('Robin Vale');
  await pressButton(page, /^Neighbourhood/);
  await pressButton(page, /^Around here/);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Skip for now');
  await expect(page.getByRole('button', { name: /Host/ }).first()).toBeVisible();
  await expect(page).toHaveURL('/');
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
  await pressButton(page, 'Privacy');
  await captureScreen(page, 'settings-privacy');
  await pressButton(page, 'Back');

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
});
