import { defineConfig } from '@playwright/test';

import { launchOptions, PHONE } from './e2e/support/browser';
import { findHeadlessChromium } from './scripts/support/programs';

const SOUND_SPECS = '**/*.sound.spec.ts';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  // More than the cores, since a test spends half its time waiting for music or for a button's cooldown.
  workers: '150%',
  forbidOnly: process.env.CI === 'true',
  reporter: 'list',
  use: { viewport: PHONE, launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
  projects: [
    {
      name: 'browser',
      testIgnore: SOUND_SPECS,
      use: {
        launchOptions: { ...launchOptions, executablePath: findHeadlessChromium() },
        permissions: ['screen-wake-lock'],
      },
    },
    {
      name: 'sound',
      testMatch: SOUND_SPECS,
      workers: '100%',
      use: { launchOptions: { ...launchOptions, ignoreDefaultArgs: ['--mute-audio'] } },
    },
  ],
});
