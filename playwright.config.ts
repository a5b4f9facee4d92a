import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/commands/processes';
import { getBrowserPreviewUrl, getCurrentStack } from './dev/stack';

// Run directly, Playwright uses the stack of `npm run dev`.
export default defineConfig({
  workers: 1,
  timeout: 240_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  outputDir: `test-results/${process.env.TEST_WORKER_INDEX ? process.ppid : process.pid}`,
  projects: [
    { name: 'flows', testDir: 'tests/browser/flows' },
    { name: 'faults', testDir: 'tests/browser/faults' },
    { name: 'screenshots', testDir: 'tests/browser/screenshots' },
  ],
  use: {
    baseURL: getBrowserPreviewUrl(getCurrentStack()),
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 1.5,
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--enable-unsafe-swiftshader'],
    },
  },
});
