import { expect, test } from '@playwright/test';
import { range } from 'es-toolkit';

import { buildPlace } from '@/dev/builders';
import { insertEvent, insertPlace, insertPlaces } from '@/dev/inserts';

import { captureScreen } from '../support/capture';
import { openApp, server, setIsOnline } from '../support/device';
import { holdRequests } from '../support/network';

// A real click retries with scrolling while the sheet moves, which shifts its clipped container.
async function toggleList(page, headerText) {
  await page.getByText(headerText).dispatchEvent('click');
}

test('pins, preview and list', async ({ page }) => {
  await openApp(page);
  await page.getByText(/events and \d+ places in this area/).waitFor();
  await captureScreen(page, 'map');

  await page
    .getByRole('button', { name: /^Retriever meetup|events, Now/ })
    .first()
    .click();
  await page.getByRole('button', { name: /^Retriever meetup/ }).dispatchEvent('click');
  await expect(page.getByTestId('preview')).toBeVisible();
  await captureScreen(page, 'map-preview');

  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await page.getByRole('button', { name: 'Show my location' }).click();
  await page.getByRole('button', { name: 'This week', exact: true }).click();
  await toggleList(page, /events in this area/);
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
  await toggleList(page, 'Nothing in this area');
  await captureScreen(page, 'map-empty');

  await toggleList(page, 'Nothing in this area');
  await page.getByRole('button', { name: 'Show my location' }).click();
  await page.getByText(/places in this area/).waitFor();
  await setIsOnline(page, false);
  await page.evaluate(() => globalThis.device.adapters.clock.setOffset(3_600_000));
  await page.getByText('This may be out of date.').waitFor();
  await captureScreen(page, 'map-offline');
});

test('loading, a failure and filters without a match', async ({ page }) => {
  await openApp(page);
  await page.getByText(/places in this area/).waitFor();
  await page.getByRole('button', { name: /^Search for a city/ }).click();
  await captureScreen(page, 'map-city-search-blank');
  await page.getByRole('searchbox').fill('Xyzzy');
  await captureScreen(page, 'map-city-search-empty');

  const releaseRequests = await holdRequests(page);
  await page.getByRole('searchbox').fill('Oslo');
  await page.getByRole('searchbox').press('Enter');
  await toggleList(page, 'Looking around…');
  await captureScreen(page, 'map-loading');

  await toggleList(page, 'We couldn’t load this area');
  await expect(page.getByRole('button', { name: /^Around here/, expanded: false })).toBeVisible();
  await toggleList(page, 'We couldn’t load this area');
  await captureScreen(page, 'map-error');

  await releaseRequests();
  await toggleList(page, 'Around here');
  await page.getByRole('button', { name: 'Vets', exact: true }).click();
  await page.getByRole('button', { name: 'Open now' }).click();
  await toggleList(page, 'Nothing in this area');
  await captureScreen(page, 'map-no-match');
});

test('approximate location', async ({ page }) => {
  await openApp(page, { permission: 'approximate' });
  await page.getByText(/places in this area/).waitFor();
  await captureScreen(page, 'map-location-approximate');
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

test('a city with hundreds of parks', async ({ page }) => {
  const position = { lat: 36 + Math.random(), lng: -101 + Math.random() };
  const generatePoint = spreadDegrees => ({
    lat: position.lat + (Math.random() - 0.5) * spreadDegrees,
    lng: position.lng + (Math.random() - 0.5) * spreadDegrees,
  });
  await insertPlaces(
    server,
    range(600).map(index =>
      buildPlace({ ...generatePoint(0.05), category: index % 40 ? 'park' : 'vet' })
    )
  );
  for (const type of ['meetup', 'walk', 'class', 'contest']) {
    await insertEvent(server, { ...generatePoint(0.022), type, hostId: 'priya' });
  }
  await openApp(page, { position });
  await page.getByText(/places in this area/).waitFor();
  await captureScreen(page, 'map-dense');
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
