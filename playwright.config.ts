import os from 'node:os';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { DEVICE_OPTIONS, findChromium } from './e2e/support/browser';
import { OUTPUT_DIRECTORY } from './e2e/support/environment';

export default defineConfig({
  testDir: 'e2e',
  testIgnore: 'gallery/**',
  outputDir: path.join(OUTPUT_DIRECTORY, 'results'),
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  workers: Math.min(os.availableParallelism(), 4),
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...DEVICE_OPTIONS,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--no-first-run',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
      ],
    },
  },
});
