import { defineConfig } from '@playwright/test';

import { launchOptions, phone } from './support/browser';

export default defineConfig({
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  workers: 2,
  reporter: 'list',
  // Generous, so that only a real hang fails a test on a busy machine.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    channel: 'chromium',
    launchOptions,
    viewport: phone,
    locale: 'en-US',
    timezoneId: 'UTC',
    // Installing the offline copy is slow, so only the tests that need it allow it.
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'browser', testMatch: '*.spec.ts', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'screenshots', testMatch: '*.ts' },
  ],
});
