import { defineConfig } from '@playwright/test';

import { launchOptions } from './scripts/chromium';
import { PHONE } from './tests/browser/support/Phone';

export default defineConfig({
  testDir: 'tests/browser',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    actionTimeout: 20_000,
    launchOptions: launchOptions(),
    screenshot: 'only-on-failure',
  },
});
