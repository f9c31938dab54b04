import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './browser/chromium';

export default defineConfig({
  testDir: 'browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A click is lost if its target moves between mousedown and mouseup. Retries are reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE,
    launchOptions,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // These prevent two layout shifts: a sheet's animation, and the "Reminders are off" banner.
    reducedMotion: 'reduce',
    permissions: ['notifications'],
  },
});
