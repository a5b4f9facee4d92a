import { expect, test } from '@playwright/test';

import { insertMember, insertPet } from '@/dev/inserts';

import { pressButton } from '../support/controls';
import { openApp, server } from '../support/device';

function readStoredQueries(page) {
  return page.evaluate(() => localStorage.getItem('outpaw.queries'));
}

test('a sign-out with live listeners leaves nothing of the account stored', async ({ page }) => {
  const member = await insertMember(server);
  await insertPet(server, { ownerId: member.id, name: 'Pepper' });
  await openApp(page, { url: '/walks', userId: member.id });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect.poll(() => readStoredQueries(page)).toContain('Pepper');

  await pressButton(page, 'Settings');
  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Sign in or join' }).waitFor();
  // The guest's next read makes the app store its cache again.
  await page.getByRole('tab', { name: 'Places' }).click();
  const firstValue = await readStoredQueries(page);
  await expect.poll(() => readStoredQueries(page)).not.toBe(firstValue);

  expect(await readStoredQueries(page)).not.toContain(member.id);
});
