import { defineConfig } from '@playwright/test';

import { launchOptions, PHONE } from './e2e/support/browser';

const SOUND_SPECS = '**/*.sound.spec.ts';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  // One for each core, since a test spends half its time waiting for music or for a button's cooldown.
  workers: '100%',
  forbidOnly: process.env.CI === 'true',
  reporter: 'list',
  use: { viewport: PHONE, launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'browser', testIgnore: SOUND_SPECS },
    {
      name: 'sound',
      testMatch: SOUND_SPECS,
      use: { launchOptions: { ...launchOptions, ignoreDefaultArgs: ['--mute-audio'] } },
    },
  ],
});
