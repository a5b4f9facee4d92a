import { test } from '@playwright/test';

import { captureScreen } from '../support/capture';
import { openApp, setIsOnline } from '../support/device';

test('unknown link while offline', async ({ page }) => {
  await openApp(page, { url: '/no/such/route' });
  await setIsOnline(page, false);
  await captureScreen(page, 'shell-not-found-offline');
});
