import { mkdirSync } from 'node:fs';

import { expect } from '@playwright/test';
import sharp from 'sharp';

import { setSafeAreaInsets } from './device';

const IS_LARGE_TEXT = process.env.LARGE_TEXT === '1';
const OUTPUT_DIRECTORY = IS_LARGE_TEXT ? 'screenshots/large-text' : 'screenshots';
const GAP = 24;
const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };
const DEFAULT_VARIANT = { ...LARGE_PHONE, colorScheme: 'light' };
const THEME_VARIANTS = [
  DEFAULT_VARIANT,
  { ...LARGE_PHONE, colorScheme: 'dark' },
  { ...SMALL_PHONE, colorScheme: 'dark' },
  { ...SMALL_PHONE, colorScheme: 'light' },
];
const LARGE_TEXT_VARIANTS = [
  { ...LARGE_PHONE, colorScheme: 'light', fontScale: 2 },
  { ...SMALL_PHONE, colorScheme: 'light', fontScale: 2 },
];
const VARIANTS = IS_LARGE_TEXT ? LARGE_TEXT_VARIANTS : THEME_VARIANTS;
const MAX_SETTLE_FRAME_COUNT = 6;

async function applyVariant(page, { viewport, insets, colorScheme, fontScale = 1 }) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await setSafeAreaInsets(page, insets);
  await page.evaluate(value => globalThis.device.setFontScale(value), fontScale);
}

// Runs in the page. An image outside the viewport loads lazily, so it may never complete.
function areVisibleImagesLoaded() {
  return [...document.images].every(image => {
    const { width, top, left } = image.getBoundingClientRect();
    return image.complete || width === 0 || top > innerHeight || left > innerWidth;
  });
}

/** Takes pictures until two in a row are equal, so that images and map tiles have drawn. */
async function takeSettledScreenshot(page) {
  await page.waitForFunction(areVisibleImagesLoaded);
  await page.locator('[data-drawing]:visible').first().waitFor({ state: 'detached' });
  let previous = await page.screenshot();
  for (let frameCount = 1; frameCount < MAX_SETTLE_FRAME_COUNT; frameCount += 1) {
    const current = await page.screenshot();
    if (current.equals(previous)) break;
    previous = current;
  }
  return previous;
}

/**
 * Writes `screenshots/NAME.png`: the screen in both themes at both phone sizes, side by side. With
 * `LARGE_TEXT=1` it writes `screenshots/large-text/NAME.png`: both sizes with text at 200%. The
 * test fails for each control that `findControlFaults` reports.
 */
export async function captureScreen(page, name) {
  const layers = [];
  let left = 0;
  let height = 0;
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    const input = await takeSettledScreenshot(page);
    const controlFaults = await page.evaluate(() => globalThis.device.findControlFaults());
    expect.soft(controlFaults, `The controls of ${name}`).toEqual([]);
    const size = await sharp(input).metadata();
    layers.push({ input, left, top: 0 });
    left += size.width + GAP;
    height = Math.max(height, size.height);
  }
  await applyVariant(page, DEFAULT_VARIANT);

  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  await sharp({ create: { width: left - GAP, height, channels: 3, background: '#888888' } })
    .composite(layers)
    .toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
}
