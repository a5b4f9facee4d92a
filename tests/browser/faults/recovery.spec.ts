import { expect, test } from '@playwright/test';

import { insertComment } from '@/dev/attendance-inserts';
import { insertEvent, insertMember } from '@/dev/inserts';
import { getEvents } from '@/functions/src/core/collections';

import {
  dropResponse,
  ignoreRequest,
  interceptEndpoint,
  refuseIdToken,
  refuseRefreshToken,
} from './fault-injection';
import { getButton, getField, pressButton } from '../support/controls';
import { navigateTo, openApp, server, setIsOnline, signIn } from '../support/device';

const REMOTE_POSITION = { lat: 41.5, lng: -100.5 };

test.describe.configure({ mode: 'parallel' });

test('listeners that the rules ended follow changes again after a new sign-in', async ({
  page,
}) => {
  const host = await insertMember(server);
  const event = await insertEvent(server, {
    ...REMOTE_POSITION,
    hostId: host.id,
    status: 'pending',
  });
  await openApp(page, { userId: host.id });
  await navigateTo(page, `/event/${event.id}`);
  await page.getByText('Waiting for approval').waitFor();
  await interceptEndpoint(page, '/cancelEvent', refuseIdToken);
  await interceptEndpoint(page, '/v1/token', refuseRefreshToken, { times: 1 });
  for (const name of [/^More options/, 'Cancel event', 'Cancel event'])
    await pressButton(page, name);
  await getButton(page, 'Continue with e-mail').waitFor();
  // The screen beneath sign-in keeps the event, which a guest cannot read.
  await expect(page.getByText('This may be out of date.')).toBeAttached();
  await expect(page.getByText('Waiting for approval')).toBeAttached();

  await signIn(page, host.id);
  await expect(page.getByText('This may be out of date.')).toHaveCount(0);
  await getEvents(server.db).doc(event.id).update({ title: 'Evening meetup' });

  await expect(page.getByRole('heading', { name: 'Evening meetup' })).toBeVisible();
});

test('a list with several pages follows its listener', async ({ page }) => {
  const author = await insertMember(server);
  const event = await insertEvent(server, REMOTE_POSITION);
  function insertNumberedComment(number) {
    const createdAt = event.createdAt + number;
    const fields = { eventId: event.id, authorId: author.id, createdAt };
    return insertComment(server, { ...fields, text: `Comment ${number}` });
  }
  await Promise.all(Array.from({ length: 25 }, (_, index) => insertNumberedComment(index + 1)));
  await openApp(page, { url: `/event/${event.id}/comments` });
  async function scrollToComment(number, deltaY) {
    await page.mouse.move(195, 400);
    await expect(async () => {
      await page.mouse.wheel(0, deltaY);
      const comment = page.getByText(`Comment ${number}`, { exact: true });
      await expect(comment).toBeInViewport({ timeout: 500 });
    }).toPass({ timeout: 30_000 });
  }
  await scrollToComment(1, 400);

  await insertNumberedComment(26);

  await scrollToComment(26, -400);
  // This one has moved from the first page to the second.
  await scrollToComment(6, 300);
});

test('a walk syncs once after an unanswered commit and a lost response', async ({ page }) => {
  const { id } = await insertMember(server);
  const countWalks = async () => (await server.db.collection(`users/${id}/walks`).get()).size;
  async function reconnectDevice() {
    await setIsOnline(page, false);
    await setIsOnline(page, true);
  }
  await openApp(page, { url: '/walks', userId: id });
  await page.getByText('No walks yet').waitFor();
  const stopIgnoring = await interceptEndpoint(page, ':commit', ignoreRequest);
  await pressButton(page, 'Add a walk');
  await getField(page, 'Minutes').fill('25');
  await Promise.all([page.waitForRequest(/:commit/), pressButton(page, 'Save walk')]);

  stopIgnoring();
  await interceptEndpoint(page, ':commit', dropResponse, { times: 1 });
  await reconnectDevice();

  await expect.poll(countWalks).toBe(1);
  await page.waitForFunction(() => !Object.keys(localStorage).some(key => key.includes('.queue.')));
  await expect(page.getByText('Waiting to sync')).toHaveCount(0);
  expect(await countWalks()).toBe(1);
});
