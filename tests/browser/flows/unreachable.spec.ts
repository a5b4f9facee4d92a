// Opens every screen that reads from the server while the server cannot be reached.
import { expect, test } from '@playwright/test';

import { navigateTo, openApp, setIsOnline } from '../support/device';

const ROUTES = [
  '/guide',
  '/inbox',
  '/event/pup-parade',
  '/event/pup-parade/attendees',
  '/event/pup-parade/comments',
  '/host?eventId=pup-parade',
  '/host?placeId=the-downs',
  '/member/priya',
  '/pet/koda',
  '/pet/koda/edit',
  '/place/the-downs',
  '/place/the-downs/edit',
  '/place/the-downs/review',
  '/place/the-downs/reviews',
  '/profile/check-ins',
  '/profile/events?tab=attended',
  '/profile/reviews',
  '/profile/saved',
  '/settings/blocked',
  '/moderation?tab=events',
  '/moderation?tab=photos',
  '/moderation?tab=reports',
  '/moderation?tab=places',
  '/moderation/log',
  '/moderation/suspended',
  '/walks',
  '/profile',
];
const FAILURE_TEXT = /You’re offline|can’t reach Outpaw|may be out of date/;

const FAULTS = {
  'no connection': page => setIsOnline(page, false),
  async 'a server that never answers'(page) {
    await page.route(/Firestore\/|\/v1\/projects\/|\/us-central1\//, () => {});
    // Reconnecting drops the stream that is already open.
    await setIsOnline(page, false);
    await setIsOnline(page, true);
  },
};

for (const [name, applyFault] of Object.entries(FAULTS)) {
  test(`every screen reports ${name}`, async ({ page }) => {
    await openApp(page, { userId: 'morgan' });
    await page.getByText(/places in this area/).waitFor();
    await page.waitForFunction(() => localStorage.getItem('outpaw.queries')?.includes('Morgan'));
    await applyFault(page);

    for (const route of ROUTES) {
      await navigateTo(page, route);
      await expect
        .soft(page.getByText(FAILURE_TEXT).filter({ visible: true }).first(), route)
        .toBeVisible({ timeout: 12_000 });
      await expect.soft(page.getByRole('progressbar'), route).toHaveCount(0, { timeout: 12_000 });
      await page.evaluate(() => globalThis.device.router.dismissTo('/'));
    }
  });
}
