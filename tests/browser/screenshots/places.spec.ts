import { expect, type Page, test } from '@playwright/test';

import { insertMember, insertPlace } from '@/dev/inserts';
import { insertReview } from '@/dev/review-inserts';

import { captureScreen } from '../support/capture';
import { navigateTo, openApp, server, setIsOnline, setPosition, signIn } from '../support/device';
import { holdRequests } from '../support/network';

// In the Indiana countryside, away from the seeded cities.
const REMOTE_POSITION = { lat: 40.6 + Math.random() / 2, lng: -87.2 + Math.random() / 2 };

function tapButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

function scrollTo(page: Page, text: string) {
  return page
    .getByText(text, { exact: true })
    .last()
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
}

test('list', async ({ page }) => {
  await openApp(page, { url: '/places' });
  await page.getByText('The Muddy Boot').waitFor();
  await captureScreen(page, 'places-list');

  await tapButton(page, 'Open now');
  await tapButton(page, 'Vets');
  await page.getByText(/ places within /).waitFor();
  await captureScreen(page, 'places-open-vets');

  await tapButton(page, 'Filters');
  await tapButton(page, 'Fenced');
  await captureScreen(page, 'places-filters');
  await tapButton(page, 'Done');
  await captureScreen(page, 'places-no-match');
});

test('list without places', async ({ page }) => {
  await openApp(page, { url: '/places', position: { lat: 44.5, lng: -100.5 } });
  await tapButton(page, 'Trainers');
  await page.getByText('No trainers here yet').waitFor();
  await captureScreen(page, 'places-empty');

  await setIsOnline(page, false);
  await tapButton(page, 'Search 10 miles');
  await captureScreen(page, 'places-offline');
});

test('name without a match', async ({ page }) => {
  await openApp(page, { url: '/places', userId: 'priya' });
  await tapButton(page, 'Vets');
  await page.getByLabel('Search by name').fill('Friendship');
  await page.getByText('Nothing matches').waitFor();
  await captureScreen(page, 'places-no-name-match');

  await tapButton(page, 'Suggest a place');
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Friendship');
  await captureScreen(page, 'place-form-prefilled');
});

test('loading, error and not found', async ({ page }) => {
  await openApp(page, { url: '/place/unknown', position: { lat: 44.5, lng: -100.5 } });
  await page.getByRole('button', { name: 'Go back' }).last().waitFor();
  await captureScreen(page, 'place-not-found');

  const releaseRequests = await holdRequests(page);
  await navigateTo(page, '/places');
  await captureScreen(page, 'places-loading');
  await navigateTo(page, '/place/oz-park');
  await captureScreen(page, 'place-loading');
  await setIsOnline(page, false);
  await navigateTo(page, '/place/the-muddy-boot');
  await page.getByRole('button', { name: 'Try again' }).last().waitFor();
  await captureScreen(page, 'place-error');
  releaseRequests();
});

test('empty profile lists', async ({ page }) => {
  const member = await insertMember(server);
  await openApp(page, { url: '/places', userId: member.id });
  for (const name of ['saved', 'check-ins', 'reviews', 'suggestions']) {
    await navigateTo(page, `/profile/${name}`);
    await page.getByRole('button', { name: 'Browse places' }).last().waitFor();
    await captureScreen(page, `profile-${name}-empty`);
  }
});

test('detail', async ({ page }) => {
  await openApp(page, { url: '/place/the-muddy-boot', userId: 'priya' });
  await page.getByText('Sam Okafor').waitFor();
  await captureScreen(page, 'place-detail');

  await tapButton(page, /^(Open|Close[ds]) /);
  await scrollTo(page, 'Thursday');
  await captureScreen(page, 'place-hours');
  await scrollTo(page, 'Sam Okafor');
  await captureScreen(page, 'place-reviews');
  await scrollTo(page, 'Host here');
  await captureScreen(page, 'place-detail-end');
  await tapButton(page, 'See all reviews');
  await page.getByText('Aiko Tanaka').waitFor();
  await captureScreen(page, 'place-all-reviews');

  await navigateTo(page, '/place/oz-park');
  await page.getByText('No reviews yet').waitFor();
  await captureScreen(page, 'place-without-details');
});

test('profile lists', async ({ page }) => {
  await openApp(page, { url: '/profile/saved' });
  await captureScreen(page, 'profile-saved-guest');
  await signIn(page, 'priya');
  await page.getByText('Night Owl Animal ER').waitFor();
  await captureScreen(page, 'profile-saved');
  await navigateTo(page, '/profile/check-ins');
  await page.getByText('Wiggly Field').waitFor();
  await captureScreen(page, 'profile-check-ins');
  await navigateTo(page, '/profile/reviews');
  await page.getByText('Kindred Paws Veterinary').waitFor();
  await captureScreen(page, 'profile-reviews');
});

test('check-in and review', async ({ page }) => {
  const member = await insertMember(server);
  const place = await insertPlace(server, {
    ...REMOTE_POSITION,
    name: 'The Saint Francis of Assisi Memorial Veterinary Hospital and Rehabilitation Centre',
    category: 'vet',
    hoursNote: 'By appointment, April to October',
    externalRating: 4.2,
    attribution: '© OpenStreetMap contributors',
  });
  await openApp(page, { url: `/place/${place.id}`, userId: member.id });
  await setPosition(page, REMOTE_POSITION);
  await tapButton(page, /^Save /);
  await page.getByText('Saved to your places').waitFor();
  await tapButton(page, 'Check in');
  await page.getByText('1 check-in in the last 2 hours').waitFor();
  await captureScreen(page, 'place-checked-in');

  await tapButton(page, 'Write a review');
  await page.getByLabel('Your review (optional)').fill('Kind, quick and clear about costs.');
  await tapButton(page, 'Post review');
  await page.getByText('Choose from 1 to 5 stars').waitFor();
  await page.getByRole('radio', { name: '4 stars' }).last().click();
  await captureScreen(page, 'review-form');
  await tapButton(page, 'Post review');
  await page.getByText('Thanks for your review').waitFor();

  await insertReview(server, { placeId: place.id, authorId: member.id, isHidden: true });
  await page.getByText(/^Hidden after reports/).waitFor();
  await scrollTo(page, 'You');
  await captureScreen(page, 'review-hidden');
});

test('suggestion and moderation', async ({ page }) => {
  const member = await insertMember(server);
  const name = `Sniff Trail ${Date.now() % 10_000}`;
  await openApp(page, { url: '/place/new', userId: member.id, position: REMOTE_POSITION });
  await tapButton(page, 'Send suggestion');
  await page.getByText('Drop a pin where the place is').waitFor();
  await captureScreen(page, 'place-form-errors');

  await page.getByLabel('Name', { exact: true }).fill(name);
  await tapButton(page, 'Park');
  await tapButton(page, 'Drop a pin');
  await page.getByRole('dialog').getByRole('button').last().click();
  await page.getByRole('switch').click();
  await tapButton(page, /^Saturday: /);
  await tapButton(page, 'Add more hours');
  await tapButton(page, 'Sun');
  await captureScreen(page, 'place-form-day-hours');
  await tapButton(page, 'Use these hours');
  await tapButton(page, 'Off-lead');
  await scrollTo(page, 'Friday');
  await captureScreen(page, 'place-form-hours');
  await tapButton(page, 'Send suggestion');
  await page.getByText(/^Thanks!/).waitFor();

  await signIn(page, 'morgan');
  await navigateTo(page, '/moderation');
  await page
    .getByRole('tab', { name: /^Places/ })
    .last()
    .click();
  await page.getByText(name).waitFor();
  await captureScreen(page, 'moderation-places');
  await tapButton(page, `More options for ${name}`);
  await tapButton(page, 'Edit, then approve');
  await page.getByLabel('Address (optional)').fill('County Road 12');
  await captureScreen(page, 'place-form-approval');
  await tapButton(page, 'Approve');
  await page.getByText('Suggestion approved').waitFor();

  await navigateTo(page, '/places');
  await tapButton(page, new RegExp(name));
  await expect(page.getByText(/County Road 12/)).toBeVisible();
  await tapButton(page, `More options for ${name}`);
  await tapButton(page, 'Remove place');
  await page.getByText(`Remove ${name}?`).waitFor();
  await tapButton(page, 'Remove place');
  await page.getByText('This place was removed').waitFor();
  await captureScreen(page, 'place-removed');
  await tapButton(page, 'Restore place');
  await page.getByText('Place restored').waitFor();
  await page.getByRole('alert').waitFor({ state: 'hidden' });

  await signIn(page, member.id);
  await navigateTo(page, '/profile/suggestions');
  await page.getByText('Accepted', { exact: true }).waitFor();
  await captureScreen(page, 'profile-suggestions');
});

test('without location access', async ({ page }) => {
  await openApp(page, { url: '/place/night-owl-animal-er', userId: 'sam', permission: 'denied' });
  await page.getByText('Location is off', { exact: true }).waitFor();
  await captureScreen(page, 'place-location-off');
  await navigateTo(page, '/places');
  await page.getByText(/^In Chicago/).waitFor();
  await captureScreen(page, 'places-location-off');
});

test('new place and a rejected correction', async ({ page }) => {
  const member = await insertMember(server);
  const name = `Barn Door Café ${Date.now() % 10_000}`;
  await openApp(page, { url: '/places', userId: 'morgan', position: REMOTE_POSITION });
  await tapButton(page, 'Add a place');
  await page.getByLabel('Name', { exact: true }).fill(name);
  await tapButton(page, 'Café');
  await tapButton(page, 'Drop a pin');
  await page.getByRole('dialog').getByRole('button').last().click();
  await tapButton(page, 'Add place');
  await page.getByText('No reviews yet').waitFor();
  await captureScreen(page, 'place-added');

  await signIn(page, member.id);
  await tapButton(page, /^Suggest an edit/);
  await tapButton(page, 'Send suggestion');
  await page.getByText(/^Change something above/).waitFor();
  await page.getByLabel('Note for the moderators (optional)').fill('Closed for the winter');
  await tapButton(page, 'Send suggestion');
  await page.getByText(/^Thanks!/).waitFor();

  await signIn(page, 'morgan');
  await navigateTo(page, '/moderation');
  await page
    .getByRole('tab', { name: /^Places/ })
    .last()
    .click();
  await tapButton(page, `Reject: ${name}`);
  await tapButton(page, 'Reject');
  await expect(page.getByText('Suggestion rejected')).toBeVisible();
});

test('check-in with an approximate position', async ({ page }) => {
  await openApp(page, { url: '/place/oz-park', permission: 'approximate' });
  await page.getByText('Precise location is off').waitFor();
  await captureScreen(page, 'place-location-approximate');
});

test('check-in without a fix', async ({ page }) => {
  await openApp(page, { url: '/place/oz-park', position: null });
  await page.getByText('Can’t find you').waitFor();
  await captureScreen(page, 'place-no-fix');
});
