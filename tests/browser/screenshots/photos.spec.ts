import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { insertEvent, insertMember, insertPet } from '@/dev/inserts';
import { seedPhoto } from '@/dev/seed/photos';
import { DAY_MS } from '@/domain/time/durations';
import { getPhotos } from '@/functions/src/core/collections';

import { captureScreen } from '../support/capture';
import { getButton, getField, pressButton } from '../support/controls';
import { navigateTo, openApp, server, setIsOnline, signIn } from '../support/device';
import { holdRequests } from '../support/network';
import { pickFiles, pickPhotos } from '../support/photos';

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

test('an upload that gets no answer', async ({ page }) => {
  const member = await insertMember(server);
  await openApp(page, { url: '/pet/new', userId: member.id });
  await getField(page, 'Name').fill('Miso');
  const releaseRequests = await holdRequests(page);

  await pickPhotos(page, 'Add photos', ['cat-tabby', 'cat-close-up', 'bird-lorikeet']);
  await expect(getButton(page, 'Still uploading')).toBeVisible({ timeout: 10_000 });
  await captureScreen(page, 'pet-form-slow-upload');
  await pressButton(page, 'Still uploading');
  await captureScreen(page, 'pet-form-slow-upload-menu');
  await pressButton(page, 'Cancel the upload');
  releaseRequests();

  await getButton(page, 'Photo 2 · Pending review').waitFor({ timeout: 60_000 });
  const photosQuery = getPhotos(server.db).where('ownerId', '==', member.id);
  await expect.poll(async () => (await photosQuery.get()).size).toBe(2);
});

test('a profile photo that gets no answer', async ({ page }) => {
  await openApp(page, { url: '/settings/profile', userId: (await insertMember(server)).id });
  await getButton(page, 'Add a photo').waitFor();
  await holdRequests(page);
  await pickPhotos(page, 'Add a photo', ['bird-lorikeet']);
  await getButton(page, 'Still uploading').waitFor();
  await captureScreen(page, 'photo-avatar-slow-upload');
});

test('a rabbit with the longest texts and ten photos', async ({ page }) => {
  const name = 'Sir Reginald Fluffington-Smyth';
  const member = await insertMember(server, { displayName: 'Dana Whitfield' });
  await openApp(page, { url: '/profile', userId: member.id });
  await pressButton(page, 'Add a pet');
  await getField(page, 'Name').fill(name);
  await page.getByRole('radio', { name: 'Rabbit' }).click();
  await getField(page, 'Breed').fill(
    'American Fuzzy Lop crossed with a Continental Giant, perhaps'
  );
  await getField(page, 'Bio').fill('Rules the living room. '.repeat(13));

  const textFile = { name: 'cat.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('Not a cat') };
  await pickFiles(page, 'Add photos', [textFile]);
  await expect(page.getByText(/isn’t a photo we can read/)).toBeVisible();
  await expect(getField(page, 'Name')).toHaveValue(name);
  await captureScreen(page, 'pet-form-unreadable-file');

  const images = ['cat-tabby', 'cat-close-up', 'bird-lorikeet'];
  await pickPhotos(page, 'Add photos', [...images, ...images, ...images, ...images]);
  await getButton(page, 'Photo 10 · Pending review').waitFor({ timeout: 120_000 });
  await expect(getButton(page, 'Add photos')).toHaveCount(0);
  await captureScreen(page, 'pet-form-ten-photos');
  await pressButton(page, 'Save pet');
  await pressButton(page, /^Sir Reginald/);
  await getButton(page, `Edit ${name}`).waitFor();
  await captureScreen(page, 'pet-own-long-text');
  await pressButton(page, `Edit ${name}`);
  await getField(page, 'Bio').scrollIntoViewIfNeeded();
  await captureScreen(page, 'pet-form-long-text');
});

test('a profile photo from upload to another member’s view', async ({ page }) => {
  const member = await insertMember(server, { displayName: `Ola ${randomUUID().slice(0, 4)}` });
  await openApp(page, { url: '/profile', userId: member.id });
  await pressButton(page, /Ola/);
  await pickPhotos(page, 'Add a photo', ['bird-lorikeet']);
  await getButton(page, 'Remove profile photo').waitFor({ timeout: 60_000 });
  await pressButton(page, 'Close');
  await page.getByText('Photo pending review').waitFor();
  await captureScreen(page, 'profile-avatar-pending');

  // The queue shows the oldest photo first, and other tests leave photos in it.
  const [avatar] = (await getPhotos(server.db).where('ownerId', '==', member.id).get()).docs;
  await avatar.ref.update({ createdAt: 0 });
  await signIn(page, 'morgan');
  await pressButton(page, /^Moderation/);
  await page.getByRole('tab', { name: /Photos/ }).click();
  await pressButton(page, `Approve the photo from ${member.displayName}`);
  await page.getByText('Photo approved').waitFor();

  await signIn(page, 'sam');
  await navigateTo(page, `/member/${member.id}`);
  await expect(page.locator(`img[src="${avatar.data().thumbnailUrl}"]`).last()).toBeVisible();
  await page.getByText('No pets added yet').waitFor();
  await captureScreen(page, 'member-profile-without-pets');
});

test('blocking from the photo viewer', async ({ page }) => {
  const member = await insertMember(server);
  const owner = await insertMember(server, { displayName: 'Noor Rahman' });
  const event = await insertEvent(server, { hostId: member.id, startAt: Date.now() - 3 * DAY_MS });
  await seedPhoto(server, 'cat-tabby', {
    context: 'gallery',
    contextId: event.id,
    ownerId: owner.id,
  });
  await openApp(page, { url: `/event/${event.id}`, userId: member.id });
  await pressButton(page, 'Photo 1');
  await pressButton(page, 'More options for Photo');
  await captureScreen(page, 'photo-viewer-menu');
  await pressButton(page, 'Block Noor Rahman');
  await pressButton(page, 'Block');
  await page.getByText('This photo isn’t available').waitFor();
  await captureScreen(page, 'photo-unavailable');
  await pressButton(page, 'Go back');
  await expect(page.getByText('No photos yet')).toBeVisible();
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
  await navigateTo(page, '/pet/missing');
  await page.getByText('This pet isn’t here').waitFor();
  await captureScreen(page, 'pet-not-found');
});

test('a rejected photo among three pets', async ({ page }) => {
  const { id: ownerId } = await insertMember(server, { displayName: 'Dana Whitfield' });
  const target = { ownerId, context: 'pet', contextId: randomUUID() };
  const photos = [
    await seedPhoto(server, 'cat-tabby', target),
    await seedPhoto(server, 'cafe-espresso', {
      ...target,
      status: 'rejected',
      rejectedAt: Date.now(),
    }),
  ];
  const photoIds = photos.map(photo => photo.id);
  await insertPet(server, {
    id: target.contextId,
    ownerId,
    name: 'Miso',
    species: 'cat',
    breed: 'Tabby',
    photoIds,
    createdAt: 0,
  });
  await insertPet(server, { ownerId });
  await insertPet(server, { ownerId, name: 'Kiwi', species: 'bird' });
  await openApp(page, { url: '/profile', userId: ownerId });
  await getButton(page, 'Miso · Tabby · Photo rejected').waitFor();
  await captureScreen(page, 'pets-rejected');
  await navigateTo(page, `/pet/${target.contextId}/edit`);
  await getButton(page, 'Photo 2 · Photo rejected').waitFor();
  await captureScreen(page, 'pet-form-rejected');
});

test('a pet as a guest', async ({ page }) => {
  await openApp(page, { url: '/pet/koda' });
  await page.getByText('Meet the local pets').waitFor();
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
  await getButton(page, /Pending review/).waitFor({ timeout: 60_000 });
  await getButton(page, /Pending review/).evaluate(node =>
    node.scrollIntoView({ block: 'center' })
  );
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
  await getButton(page, /Approve the photo/).waitFor();
  await captureScreen(page, 'photo-queue');
});
