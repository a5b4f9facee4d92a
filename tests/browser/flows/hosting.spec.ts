import { expect, test } from '@playwright/test';

import { insertMember } from '@/dev/inserts';

import { navigateTo, openApp, server } from '../support/device';
import { pickPhotos } from '../support/photos';

test('a weekly event reaches a second member’s map after one approval', async ({ browser }) => {
  // Away from the demo city, so that the pin is not in a cluster.
  const position = { lat: 36 + Math.random() * 4, lng: -96 + Math.random() * 4 };
  const host = await insertMember(server);
  const title = `Fetch club ${host.id.slice(0, 4)}`;

  const hostPage = await browser.newPage();
  await openApp(hostPage, { userId: host.id, position });
  await hostPage.getByRole('button', { name: 'Host an event' }).first().click();
  await hostPage.getByRole('button', { name: 'Use this spot' }).click();
  await hostPage.getByLabel('Title', { exact: true }).fill(title);
  await hostPage.getByRole('switch', { name: 'Repeat weekly' }).click();
  await pickPhotos(hostPage, 'Add a photo', ['dog-golden-retriever']);
  await hostPage.getByRole('button', { name: /Pending review/ }).waitFor({ timeout: 60_000 });
  await hostPage.getByRole('button', { name: 'Submit event' }).click();
  await hostPage.getByText('Waiting for approval').waitFor();

  const moderatorPage = await browser.newPage();
  await openApp(moderatorPage, { userId: 'morgan' });
  await navigateTo(moderatorPage, '/moderation');
  await moderatorPage.getByRole('button', { name: `Approve ${title}` }).click();
  await hostPage.getByText('Your event is on the map for everyone nearby.').waitFor();
  await Promise.all([hostPage.close(), moderatorPage.close()]);

  const memberPage = await browser.newPage();
  await openApp(memberPage, { userId: 'sam', position });

  const pinLabel = new RegExp(`^${title}, \\w{3}$`);
  await expect(memberPage.getByRole('button', { name: pinLabel })).toBeVisible();
});
