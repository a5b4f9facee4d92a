import { expect } from '@playwright/test';

/** Scrolls a virtualised list down until it has rendered `locator`. */
export async function scrollListTo(page, locator) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    if ((await locator.count()) === 0) await page.mouse.wheel(0, 500);
    await expect(locator).toBeAttached({ timeout: 500 });
  }).toPass({ intervals: [0], timeout: 60_000 });
}
