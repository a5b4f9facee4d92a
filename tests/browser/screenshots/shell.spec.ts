import { expect, test } from '@playwright/test';

import { captureScreen } from '../support/capture';
import { getButton, pressButton } from '../support/controls';
import { openApp, setIsOnline } from '../support/device';

test('unknown link while offline', async ({ page }) => {
  await openApp(page, { url: '/no/such/route' });
  await setIsOnline(page, false);
  await captureScreen(page, 'shell-not-found-offline');
});

test('link with an id that Firestore refuses', async ({ page }) => {
  await openApp(page, { url: '/event/__reserved__' });

  await expect(page.getByText('This event isn’t available')).toBeVisible();
});

test('toast above a scrolled detail screen', async ({ page }) => {
  await openApp(page, { url: '/event/lakefront-loop' });
  await page.getByText('Hosted by Priya Nair').hover();
  await page.mouse.wheel(0, 280);
  await pressButton(page, /^Share/);
  await captureScreen(page, 'shell-toast');
});

test('the control check reports a small control without a role or a label', async ({ page }) => {
  await openApp(page, { url: '/no/such/route' });

  await getButton(page, 'Back').evaluate(button => {
    button.removeAttribute('role');
    button.removeAttribute('aria-label');
    button.style.height = '30px';
  });

  expect(await page.evaluate(() => globalThis.device.findControlFaults())).toEqual([
    '"" has no role',
    'A button of 44×30 has no label',
    '"" has a target of 44×30, below 44',
  ]);
});
