import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  globalSetup: './globalSetup.ts',
  use: {
    ...baseConfig.use,
    baseURL: process.env.E2E_PREVIEW_URL,
    contextOptions: { reducedMotion: 'reduce' },
  },
});
