import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { insertMember, insertPet } from '@/dev/inserts';
import { getPhotos } from '@/functions/src/core/collections';

import { openApp, server } from '../support/device';
import { pickPhotos } from '../support/photos';

async function openDevice(browser, options) {
  const page = await browser.newPage();
  await openApp(page, options);
  return page;
}

test('a photo reaches a moderator, and a third member only after approval', async ({ browser }) => {
  const owner = await insertMember(server, { displayName: `Dana ${randomUUID().slice(0, 4)}` });
  const pet = await insertPet(server, { ownerId: owner.id, name: 'Pickle' });

  const ownerPage = await openDevice(browser, { url: `/pet/${pet.id}/edit`, userId: owner.id });
  await pickPhotos(ownerPage, 'Add photos', ['dog-golden-retriever']);
  await ownerPage.getByRole('button', { name: /Pending review/ }).waitFor({ timeout: 60_000 });
  await ownerPage.getByRole('button', { name: 'Save pet' }).click();
  await ownerPage.getByText('Pickle is saved').waitFor();
  await ownerPage.close();
  // The queue shows the oldest photo first, and other tests leave photos in it.
  const { docs } = await getPhotos(server.db).where('ownerId', '==', owner.id).get();
  await docs[0].ref.update({ createdAt: 0 });

  const viewerPage = await openDevice(browser, { url: `/pet/${pet.id}`, userId: 'sam' });
  const viewerPhoto = viewerPage.getByRole('button', { name: 'Photo 1 of Pickle' });
  await viewerPage.getByText(`Lives with ${owner.displayName}`).waitFor();

  const moderatorPage = await openDevice(browser, { url: '/moderation', userId: 'morgan' });
  await moderatorPage.getByRole('tab', { name: /Photos/ }).click();
  const approveButton = moderatorPage.getByLabel(`Approve the photo from ${owner.displayName}`);
  await approveButton.waitFor();
  await expect(viewerPhoto).toHaveCount(0);

  await approveButton.click();

  await expect(approveButton).toHaveCount(0);
  await expect(viewerPhoto.locator(`img[src="${docs[0].data().url}"]`)).toBeVisible();
});
