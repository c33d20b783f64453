import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';

import { PHONE } from './e2e/support/browser';
import { chromiumForTests, LAUNCH_OPTIONS } from './scripts/chromium';

export default defineConfig({
  testDir: 'e2e',
  testIgnore: ['**/e2e/phones/**', '**/e2e/engines/**'],
  fullyParallel: true,
  workers: Math.max(1, Math.floor(availableParallelism() * 0.75)),
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    launchOptions: { ...LAUNCH_OPTIONS, executablePath: chromiumForTests },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
