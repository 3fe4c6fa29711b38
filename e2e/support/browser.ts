import { existsSync } from 'node:fs';
import path from 'node:path';

import type { BrowserContext, BrowserContextOptions } from '@playwright/test';

// The headless shell opens a page about three times as fast as the full browser.
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

export const DEVICE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'pt-BR',
  timezoneId: 'America/Sao_Paulo',
} satisfies BrowserContextOptions;

export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executable = process.env.CHROMIUM_PATH || candidates.find((file) => existsSync(file));
  if (!executable) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executable;
}

/** Makes the preview call `apiUrl` in every page that `context` loads from now on. */
export async function setApiUrl(context: BrowserContext, apiUrl: string): Promise<void> {
  await context.addInitScript({
    content: `globalThis.AMPARO_API_URL = ${JSON.stringify(apiUrl)};`,
  });
}
