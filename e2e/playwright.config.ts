import { defineConfig } from '@playwright/test';

import { launchOptions } from './support/chromium';

export default defineConfig({
  testMatch: '**/*.spec.ts',
  outputDir: '../test-results',
  globalSetup: '../__tests__/support/buildServerOnce.ts',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { launchOptions, locale: 'en-GB', timezoneId: 'Europe/Rome', actionTimeout: 20_000 },
});
