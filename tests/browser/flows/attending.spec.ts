import { expect, test } from '@playwright/test';

import { insertEvent, insertMember } from '@/dev/inserts';
import { DAY_MS, HOUR_MS } from '@/domain/time/durations';

import { pressButton } from '../support/controls';
import { navigateTo, openApp, server } from '../support/device';
import { scrollListTo } from '../support/scroll-list';

// 09:00 in Brisbane, which has no clock changes, while the devices keep Chicago time.
const START_AT = (Math.floor(Date.now() / DAY_MS) + 1) * DAY_MS + 23 * HOUR_MS;
const BRISBANE = { lat: -27.47, lng: 153.03, city: 'Brisbane' };

function expectReminders(page, expectedDueAts) {
  function readDueAts() {
    return [...globalThis.device.adapters.notifications.scheduled.values()].map(
      ({ dueAt }) => dueAt
    );
  }
  return expect.poll(() => page.evaluate(readDueAts)).toEqual(expectedDueAts);
}

test('an attendee’s device follows a walk that its host moves', async ({ browser }) => {
  const [host, attendee] = await Promise.all([insertMember(server), insertMember(server)]);
  const title = `River walk ${host.id.slice(0, 4)}`;
  const event = await insertEvent(server, {
    ...BRISBANE,
    hostId: host.id,
    title,
    startAt: START_AT,
  });

  const attendeePage = await browser.newPage();
  await openApp(attendeePage, { url: `/event/${event.id}`, userId: attendee.id });
  await pressButton(attendeePage, 'Going');
  await pressButton(attendeePage, 'Turn on notifications');
  await expectReminders(attendeePage, [START_AT - HOUR_MS]);
  await navigateTo(attendeePage, '/profile/events');

  const hostPage = await browser.newPage();
  await openApp(hostPage, { url: `/event/${event.id}`, userId: host.id });
  await pressButton(hostPage, 'Edit event');
  await pressButton(hostPage, /^Starts/);
  await hostPage.getByLabel('Time', { exact: true }).fill('15:00');
  await pressButton(hostPage, 'Done');
  await pressButton(hostPage, 'Save changes');
  await pressButton(hostPage, 'Save and send for approval');
  await attendeePage.getByText(/3pm Brisbane time · Going/).waitFor();
  await expectReminders(attendeePage, []);
  await hostPage.close();

  const moderatorPage = await browser.newPage();
  await openApp(moderatorPage, { url: '/moderation', userId: 'morgan' });
  await moderatorPage
    .getByRole('button', { name: /^Approve/ })
    .first()
    .waitFor();
  await scrollListTo(
    moderatorPage,
    moderatorPage.getByRole('button', { name: `Approve ${title}` })
  );
  await pressButton(moderatorPage, `Approve ${title}`);
  await moderatorPage.getByText('Event approved').waitFor();
  await moderatorPage.close();

  await navigateTo(attendeePage, '/inbox');
  await pressButton(attendeePage, /The change is confirmed.*3pm Brisbane time/);
  await attendeePage.getByRole('button', { name: 'Add to calendar' }).waitFor();
  await expectReminders(attendeePage, [START_AT + 5 * HOUR_MS]);
});

test('a traveller takes an event to other apps in the venue’s time', async ({ page }) => {
  const event = await insertEvent(server, { ...BRISBANE, startAt: START_AT });
  await openApp(page, { url: `/event/${event.id}` });

  for (const name of ['Add to calendar', 'Share', 'Directions']) await pressButton(page, name);

  const handedOver = await page.evaluate(() => {
    const { calendar, links } = globalThis.device.adapters;
    return { entries: calendar.entries, requests: links.requests };
  });
  expect(handedOver).toMatchObject({
    entries: [{ startAt: START_AT, timeZone: 'Australia/Brisbane' }],
    requests: [expect.stringContaining('9am to 11am · Brisbane time'), 'directions:-27.47,153.03'],
  });
});
