import { expect, test } from '@playwright/test';

import { insertEvent, insertPlace } from '@/dev/inserts';

import { captureScreen } from '../support/capture';
import { openApp, server, setIsOnline } from '../support/device';

test('pins, preview and list', async ({ page }) => {
  await openApp(page);
  await page.getByText(/events and \d+ places in this area/).waitFor();
  await captureScreen(page, 'map');

  await page
    .getByRole('button', { name: /^Retriever meetup|events and places, Now/ })
    .first()
    .click();
  await page.getByRole('button', { name: /^Retriever meetup/ }).dispatchEvent('click');
  await expect(page.getByTestId('preview')).toBeVisible();
  await captureScreen(page, 'map-preview');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Show my location' }).click();
  await page.getByRole('button', { name: 'This week', exact: true }).click();
  await page.getByText(/events in this area/).click();
  await captureScreen(page, 'map-list');
});

test('city search, an empty city and cached pins', async ({ page }) => {
  await openApp(page);
  await page.getByText(/places in this area/).waitFor();
  await page.getByRole('button', { name: /^Search for a city/ }).click();
  await page.getByRole('searchbox').fill('Bris');
  await captureScreen(page, 'map-city-search');

  await page.getByRole('searchbox').fill('Oslo');
  await page.getByRole('searchbox').press('Enter');
  await page.getByText('Nothing in this area').click();
  await captureScreen(page, 'map-empty');

  await page.getByText('Nothing in this area').click();
  await page.getByRole('button', { name: 'Show my location' }).click();
  await page.getByText(/places in this area/).waitFor();
  await setIsOnline(page, false);
  await page.evaluate(() => globalThis.device.adapters.clock.setOffset(3_600_000));
  await page.getByText('This may be out of date.').waitFor();
  await captureScreen(page, 'map-offline');
});

test('first start, then location denied', async ({ page }) => {
  await openApp(page, { permission: 'undetermined' });
  await page.getByText('Where shall we explore?').waitFor();
  await captureScreen(page, 'map-first-start');

  await page.getByRole('button', { name: 'Use my location' }).click();
  await captureScreen(page, 'map-location-purpose');

  await page.getByRole('button', { name: 'Not now' }).click();
  await page.evaluate(() => globalThis.device.signIn('sam'));
  await page.getByText('Location is off. Showing Chicago.').waitFor();
  await page.getByText(/places in this area/).waitFor();
  await captureScreen(page, 'map-location-off');
});

test('a park with three events', async ({ page }) => {
  const position = { lat: 39 + Math.random(), lng: -89 + Math.random() };
  const park = await insertPlace(server, { ...position, name: 'Prairie Bark Park' });
  for (const title of ['Puppy hour', 'Recall practice', 'Sunset stroll']) {
    await insertEvent(server, { ...position, title, placeId: park.id, hostId: 'priya' });
  }
  await openApp(page, { position });
  await page.getByRole('button', { name: /4 at this spot$/ }).click();
  await captureScreen(page, 'map-shared-spot');

  await page.getByTestId('preview').getByText('Prairie Bark Park').click();
  await page.getByText('Recall practice').filter({ visible: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'place-events');
});

test('a position request that never answers', async ({ page }) => {
  await openApp(page, { position: null });
  await page.getByText(/^We couldn’t find your location. Try again/).waitFor();
  await captureScreen(page, 'map-no-position');

  await page.getByRole('button', { name: 'Choose a city', exact: true }).click();
  await page.getByRole('searchbox').fill('Chicago');
  await page.getByRole('searchbox').press('Enter');
  await page.getByText(/places in this area/).waitFor();
});

test('zoomed out', async ({ page }) => {
  await openApp(page);
  await page.getByText(/places in this area/).waitFor();
  await page.mouse.move(195, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(page.getByText(/Zoom in for places/)).toBeVisible({ timeout: 1000 });
  }).toPass();
  await captureScreen(page, 'map-zoomed-out');
});
