import { expect, test } from '@playwright/test';

import { insertEvent, insertMember, insertPet } from '@/dev/inserts';
import { seedPhoto } from '@/dev/seed/photos';
import { DAY_MS } from '@/domain/time/durations';

import { captureScreen } from '../support/capture';
import { navigateTo, openApp, server, setIsOnline } from '../support/device';
import { pickPhotos } from '../support/photos';

function getButton(page, name) {
  return page.getByRole('button', { name, exact: typeof name === 'string' });
}

test('adding, viewing, editing and deleting a pet', async ({ page }) => {
  const member = await insertMember(server, { displayName: 'Dana Whitfield' });
  await openApp(page, { url: '/profile', userId: member.id });
  await getButton(page, 'Add a pet').waitFor();
  await captureScreen(page, 'pets-none');
  await getButton(page, 'Add a pet').click();
  await getButton(page, 'Save pet').click();
  await captureScreen(page, 'pet-form-empty');

  await page.getByLabel('Name', { exact: true }).fill('Marmalade');
  await page.getByRole('radio', { name: 'Cat' }).click();
  await page.getByLabel('Breed').fill('tab');
  await pickPhotos(page, 'Add photos', ['cat-tabby', 'cat-close-up']);
  await getButton(page, /Photo 2 · Pending review/).waitFor({ timeout: 60_000 });
  await setIsOnline(page, false);
  await pickPhotos(page, 'Add photos', ['park-woodland-stream']);
  await getButton(page, 'Upload failed').waitFor();
  await captureScreen(page, 'pet-form-failed-upload');

  await setIsOnline(page, true);
  await getButton(page, 'Upload failed').click();
  await getButton(page, 'Retry the upload').click();
  await getButton(page, /Photo 3 · Pending review/).waitFor();
  await getButton(page, /Photo 2 · Pending review/).click();
  await getButton(page, 'Make this the main photo').click();
  await getButton(page, 'Ginger tabby').click();
  await getButton(page, 'Lap cat').click();
  await getButton(page, 'Your own').click();
  await page.getByLabel('Another word for them').fill('sock thief');
  await getButton(page, 'Add this word').click();
  await page.getByLabel('Bio').fill('Sleeps in the fruit bowl.\nSay hello with a slow blink.');
  await captureScreen(page, 'pet-form-personality');

  await getButton(page, 'Save pet').click();
  await getButton(page, /Marmalade · Ginger tabby · Pending review/).waitFor();
  await captureScreen(page, 'pets-pending');
  await getButton(page, /Marmalade · Ginger tabby/).click();
  await getButton(page, 'Photo 1 of Marmalade').waitFor();
  await captureScreen(page, 'pet-own');

  await getButton(page, 'Photo 1 of Marmalade').click();
  await page.getByText('1 of 3').waitFor();
  await page.mouse.move(330, 420);
  await page.mouse.down();
  await page.mouse.move(40, 420, { steps: 6 });
  await page.mouse.up();
  await page.getByText('2 of 3').waitFor();
  await captureScreen(page, 'photo-viewer');
  await getButton(page, 'More options for Photo').click();
  await getButton(page, 'Delete photo').click();
  await getButton(page, 'Delete photo').click();
  await page.getByText('Photo deleted').waitFor();

  await getButton(page, 'Edit Marmalade').click();
  await getButton(page, /Photo 2 · Pending review/).click();
  await getButton(page, 'Remove photo').click();
  await getButton(page, 'Save pet').click();
  await expect(getButton(page, 'Save pet')).toBeHidden();
  await getButton(page, 'More options for Marmalade').click();
  await getButton(page, 'Delete pet').click();
  await getButton(page, 'Delete pet').click();
  await expect(page.getByText('Add your first pet')).toBeVisible();
});

test('pets of other members', async ({ page }) => {
  const owner = await insertMember(server, { displayName: 'Maximiliana Featherstonehaugh' });
  const pet = await insertPet(server, {
    ownerId: owner.id,
    name: 'Sir Reginald Fluffington III',
    species: 'rabbit',
    breed: 'American Fuzzy Lop crossed with a Continental Giant',
    personality: ['Gentle', 'Eats skirting boards', 'Foodie', 'Digger', 'Shy'],
    bio: 'Rules the living room from under the sofa.',
  });
  await openApp(page, { url: '/pet/koda', userId: 'sam' });
  await getButton(page, 'Photo 1 of Koda').waitFor();
  await captureScreen(page, 'pet-other');
  await navigateTo(page, `/pet/${pet.id}`);
  await page.getByText(/Rules the living room/).waitFor();
  await captureScreen(page, 'pet-long-text');
});

test('a pet as a guest', async ({ page }) => {
  await openApp(page, { url: '/pet/koda' });
  await page.getByText('Pets are for members').waitFor();
  await captureScreen(page, 'pet-guest');
});

test('an event gallery and a profile photo', async ({ page }) => {
  const host = await insertMember(server, { displayName: 'Noor Rahman' });
  const event = await insertEvent(server, { hostId: host.id, startAt: Date.now() - 3 * DAY_MS });
  const target = { context: 'gallery', contextId: event.id };
  await seedPhoto(server, 'dog-golden-retriever', { ...target, ownerId: 'priya' });
  await seedPhoto(server, 'park-meadow-and-hills', { ...target, ownerId: 'sam' });
  await seedPhoto(server, 'cafe-espresso', { ...target, ownerId: host.id, isHidden: true });
  await openApp(page, { url: `/event/${event.id}`, userId: host.id });
  await pickPhotos(page, 'Add photos', ['park-woodland-stream']);
  await getButton(page, /Pending review/).scrollIntoViewIfNeeded({ timeout: 60_000 });
  await captureScreen(page, 'photo-gallery');

  await navigateTo(page, '/settings/profile');
  await pickPhotos(page, 'Add a photo', ['bird-lorikeet']);
  await getButton(page, 'Remove profile photo').waitFor();
  await captureScreen(page, 'photo-avatar');
  await getButton(page, 'Remove profile photo').click();
  await getButton(page, 'Remove photo').click();
  await expect(getButton(page, 'Add a photo')).toBeVisible();
});

test('the moderation queue', async ({ page }) => {
  await openApp(page, { url: '/moderation', userId: 'morgan' });
  await page.getByRole('tab', { name: /Photos/ }).click();
  await getButton(page, /Approve the photo/)
    .first()
    .waitFor();
  await captureScreen(page, 'photo-queue');
});
