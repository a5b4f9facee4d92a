// AsyncStorage is localStorage in the browser.
import { expect, test } from '@playwright/test';

import { insertMember, insertPet } from '@/dev/inserts';

import { pressButton } from '../support/controls';
import { navigateTo, openApp, server } from '../support/device';

const STORE_NAMES = [
  'device',
  'eventDrafts',
  'mapSnapshot',
  'notificationPrompt',
  'onboarding',
  'queries',
  'search',
  'session',
];
const UNREADABLE_VALUES = {
  'cut off': '{"version":1,"state":{"dra',
  'of another shape': '{"version":1,"state":7,"value":7,"timestamp":1,"clientState":7}',
  'from a newer release': '{"version":99,"state":{},"value":{},"buster":"99"}',
};
const TEXTS_BY_ROUTE = {
  '/': /places in this area/,
  '/walks': /can’t be read or synced/,
  '/profile': 'Clover',
  '/event/pup-parade': /Hosted by/,
  '/host': 'Use this spot',
};

test.describe.configure({ mode: 'parallel' });

function readStorage(page) {
  return page.evaluate(() => ({ ...localStorage }));
}

for (const [description, text] of Object.entries(UNREADABLE_VALUES)) {
  test(`every stored value is ${description}`, async ({ page }) => {
    const { id } = await insertMember(server);
    await insertPet(server, { ownerId: id, name: 'Clover' });
    const walkKeys = ['active.walk', 'chunk.0', 'queue.unsynced', 'route.1~unsynced'].map(
      name => `outpaw.walks.${id}.${name}`
    );
    const keys = [...STORE_NAMES.map(name => `outpaw.${name}`), ...walkKeys];
    await page.addInitScript(
      entries => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
      keys.map(key => [key, text])
    );

    await openApp(page, { userId: id });

    for (const [route, expectedText] of Object.entries(TEXTS_BY_ROUTE)) {
      await navigateTo(page, route);
      await expect(page.getByText(expectedText).last()).toBeVisible();
    }
    expect(await readStorage(page)).toMatchObject({
      ...Object.fromEntries(walkKeys.map(key => [key, text])),
      'outpaw.eventDrafts.unreadable': text,
      'outpaw.onboarding.unreadable': text,
    });
  });
}

test('nothing that a member read stays stored after a sign-out', async ({ page }) => {
  const { id } = await insertMember(server);
  await insertPet(server, { ownerId: id, name: 'Clover' });
  await openApp(page, { url: '/profile', userId: id });
  const readQueries = async () => (await readStorage(page))['outpaw.queries'];
  await expect.poll(readQueries).toContain('Clover');

  await pressButton(page, 'Settings');
  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog'), 'Sign out');
  await page.getByRole('button', { name: 'Sign in or join' }).waitFor();

  // A save that follows the sign-out's own could store what was still being read.
  const signedOutAt = Date.now();
  await navigateTo(page, '/event/pup-parade');
  await expect
    .poll(async () => JSON.parse(await readQueries()).timestamp)
    .toBeGreaterThan(signedOutAt);
  expect(await readQueries()).not.toContain(id);
});
