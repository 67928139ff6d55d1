import { defineConfig } from '@playwright/test';

import baseConfig from '../playwright.config';

export default defineConfig(baseConfig, {
  testMatch: '**/*.screens.ts',
  outputDir: '../../test-results',
  globalSetup: '../support/startPreview.ts',
  timeout: 180_000,
});
