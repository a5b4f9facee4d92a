import { expect, type Page, test } from '@playwright/test';

import { insertEvent, insertMember } from '@/dev/inserts';
import { getEvents } from '@/functions/src/core/collections';
import { askGuide } from '@/functions/src/guide/ask-guide';

import { captureScreen } from '../support/capture';
import { navigateTo, openApp, server, setIsOnline } from '../support/device';
import { holdRequests } from '../support/network';

function tapButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

async function askQuestion(page: Page, question: string) {
  await page.getByLabel('Ask the guide').fill(question);
  await tapButton(page, 'Send');
}

function waitForText(page: Page, text: string | RegExp) {
  return page.getByText(text).last().waitFor();
}

test('conversation', async ({ page }) => {
  const member = await insertMember(server);
  await openApp(page, { url: '/guide', userId: member.id });
  await waitForText(page, 'Ask a neighbour who knows');
  await captureScreen(page, 'guide-welcome');

  await tapButton(page, 'Groomer near me');
  await waitForText(page, /^1 · /);
  await captureScreen(page, 'guide-places');

  await askQuestion(page, 'any meetups?');
  await waitForText(page, /I found .*meetup/);
  await captureScreen(page, 'guide-events');

  await askQuestion(page, 'my dog ate chocolate');
  await waitForText(page, /I found .*vet/);
  await page
    .getByRole('alert')
    .getByRole('button', { name: /^Call / })
    .waitFor();
  await captureScreen(page, 'guide-urgent');

  await askQuestion(page, 'what is the capital of France');
  await waitForText(page, /I didn’t catch that/);
  await captureScreen(page, 'guide-not-understood');

  await tapButton(page, 'Show earlier questions');
  await waitForText(page, /I found .*groomer/);
  await captureScreen(page, 'guide-earlier');

  await tapButton(page, 'Show on a map');
  await page.getByRole('button', { name: /^1 · / }).first().click();
  await expect(page).toHaveURL(/\/place\//);
});

test('no results, offline and clearing', async ({ page }) => {
  const member = await insertMember(server);
  await openApp(page, { url: '/guide', userId: member.id, position: { lat: 44.5, lng: -100.5 } });
  await askQuestion(page, 'trainer');
  await waitForText(page, /I found no trainers/);
  await captureScreen(page, 'guide-no-results');

  await tapButton(page, 'Search 10 miles');
  await waitForText(page, /within 10 miles/);
  await setIsOnline(page, false);
  await askQuestion(page, `${'She was fine an hour ago. '.repeat(9)}Now she can’t breathe`);
  await waitForText(page, 'Try again');
  await captureScreen(page, 'guide-offline');

  await setIsOnline(page, true);
  await tapButton(page, 'Try again');
  await waitForText(page, /I found no vets/);
  await captureScreen(page, 'guide-urgent-no-results');

  await tapButton(page, /^More/);
  await tapButton(page, /Clear history/);
  await waitForText(page, 'Clear this conversation?');
  await tapButton(page, 'Clear history');
  await waitForText(page, 'Ask a neighbour who knows');
});

test('cancelled and removed events', async ({ page }) => {
  const position = { lat: 45 + Math.random(), lng: -102 + Math.random() };
  const member = await insertMember(server);
  const cancelled = await insertEvent(server, { ...position, title: 'Prairie pups' });
  const removed = await insertEvent(server, position);
  await askGuide.handleRequest(
    server,
    { userId: member.id, isModerator: false, address: '' },
    { questionId: 'first', text: 'meetups', center: position, locationName: null, usesMiles: true }
  );

  const events = getEvents(server.db);
  await events.doc(cancelled.id).update({ status: 'cancelled', wasLiveWhenCancelled: true });
  await events.doc(removed.id).update({ status: 'removed' });
  await openApp(page, { url: '/guide', userId: member.id, position });
  await waitForText(page, /no longer available/);
  await captureScreen(page, 'guide-old-cards');
});

test('missed emergency on a small phone', async ({ page }) => {
  const member = await insertMember(server);
  await openApp(page, { url: '/guide', userId: member.id });
  await askQuestion(page, 'she seems off');
  await waitForText(page, /^1 · /);
  await captureScreen(page, 'guide-health-prompt');

  await page.setViewportSize({ width: 320, height: 568 });
  await tapButton(page, 'Emergency vet');
  const callButton = page.getByRole('alert').getByRole('button', { name: /^Call / });
  await expect(callButton).toBeInViewport({ ratio: 1 });
});

test('loading and error', async ({ page }) => {
  const member = await insertMember(server);
  await openApp(page, { url: '/places', userId: member.id });
  await waitForText(page, 'The Muddy Boot');
  const releaseRequests = await holdRequests(page);
  await navigateTo(page, '/guide');
  await captureScreen(page, 'guide-loading');
  await waitForText(page, 'Try again');
  await captureScreen(page, 'guide-error');

  await askQuestion(page, 'dog friendly pub');
  await waitForText(page, 'Looking…');
  await captureScreen(page, 'guide-searching');
  releaseRequests();
});

test('guest with an emergency', async ({ page }) => {
  await openApp(page, { url: '/guide' });
  await askQuestion(page, 'my cat is bleeding');
  await waitForText(page, /^Phone a vet now/);
  await captureScreen(page, 'guide-guest');
});
