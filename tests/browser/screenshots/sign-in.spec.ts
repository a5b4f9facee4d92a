import { randomInt, randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { readOutbox } from '@/dev/fakes/senders';
import { insertMember } from '@/dev/inserts';
import { getCurrentStack, getOrigin } from '@/dev/stack';
import { getTestEmail } from '@/dev/test-logins';
import { getPhoneCodes, hashPhone } from '@/functions/src/accounts/phone-codes';

import { captureScreen } from '../support/capture';
import { getButton, getField, pressButton } from '../support/controls';
import { openApp, server, setIsOnline } from '../support/device';
import { pickPhotos } from '../support/photos';

const PHONE_CODE_STATES = [
  ['expired', { expiresAt: 0 }, /has expired/],
  ['used', { isUsed: true }, /already been used/],
];

/** Goes as far as the code screen, and returns the number in E.164 form. */
async function requestPhoneCode(page) {
  const phone = `+1312555${randomInt(1000, 10_000)}`;
  await openApp(page, { url: '/auth/phone' });
  await getField(page, 'Phone number').fill(phone);
  await pressButton(page, 'Send code');
  await expect(getField(page, '6-digit code')).toBeVisible();
  return phone;
}

async function readPhoneCode(phone) {
  const [{ text }] = await readOutbox(server.db, phone);
  return text.slice(0, 6);
}

async function readResetLink(email) {
  const stack = getCurrentStack();
  const url = `${getOrigin(stack, 'auth')}/emulator/v1/projects/${stack.projectId}/oobCodes`;
  const { oobCodes } = await (await fetch(url)).json();
  return new URL(oobCodes.find(code => code.email === email).oobLink);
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
  await captureScreen(page, 'sign-in-create-account');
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
  await page.getByRole('radio', { name: 'Cat' }).click();
  await captureScreen(page, 'onboarding-pet');
  await pickPhotos(page, 'Add photos', ['cat-tabby', 'cat-close-up']);
  await getButton(page, 'Photo 2 · Pending review').waitFor({ timeout: 60_000 });
  await pressButton(page, 'Add pet');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(getButton(page, 'Pepper · Cat · Pending review')).toBeVisible();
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
  await getField(page, '6-digit code').pressSequentially('482');
  await captureScreen(page, 'sign-in-code');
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

test('refused phone codes', async ({ page }) => {
  const phone = await requestPhoneCode(page);
  const code = await readPhoneCode(phone);
  const codeField = getField(page, '6-digit code');
  const codeRef = getPhoneCodes(server.db).doc(hashPhone(server, phone));
  const storedCode = (await codeRef.get()).data();

  for (const [name, changes, expectedMessage] of PHONE_CODE_STATES) {
    await codeRef.set({ ...storedCode, ...changes });
    await codeField.clear();
    await codeField.fill(code);
    await expect(page.getByText(expectedMessage)).toBeVisible();
    await captureScreen(page, `sign-in-code-${name}`);
  }

  await codeRef.set(storedCode);
  for (const remainingTryCount of [4, 3, 2, 1, 0]) {
    await codeField.fill(`${code.startsWith('0') ? 1 : 0}0000${remainingTryCount}`);
    const expectedMessage = remainingTryCount ? `Tries left: ${remainingTryCount}` : 'Too many';
    await expect(page.getByText(expectedMessage)).toBeVisible();
  }
  const sixthResponse = page.waitForResponse(
    response => response.request().method() === 'POST' && response.url().endsWith('verifyCode')
  );
  await codeField.fill(code);
  await sixthResponse;
  await expect(page.getByText(/Too many wrong tries/)).toBeVisible();
  await captureScreen(page, 'sign-in-code-locked');
});

test('password reset', async ({ page }) => {
  const email = getTestEmail((await insertMember(server, { displayName: 'Robin Vale' })).id);
  await openApp(page, { url: '/profile' });
  await pressButton(page, 'Sign in or join');
  await pressButton(page, 'Continue with e-mail');
  await getField(page, 'E-mail').fill(email);
  await pressButton(page, 'Forgot your password?');
  await captureScreen(page, 'sign-in-reset');
  await pressButton(page, 'Send link');
  await pressButton(page, 'Back to sign-in');

  // The emulator's link takes the password as a parameter, in place of Firebase's form.
  const resetLink = await readResetLink(email);
  resetLink.searchParams.set('newPassword', 'a new password');
  await fetch(resetLink);

  await getField(page, 'Password').fill('a new password');
  await pressButton(page, 'Sign in');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('Robin Vale')).toBeVisible();
});
