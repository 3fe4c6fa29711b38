import { existsSync } from 'node:fs';
import path from 'node:path';

import type { BrowserContext, BrowserContextOptions, Page } from '@playwright/test';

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
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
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
export async function configurePreview(context: BrowserContext, apiUrl: string): Promise<void> {
  await context.addInitScript({
    content: `globalThis.AMPARO_API_URL = ${JSON.stringify(apiUrl)};`,
  });
  // NetInfo prefers this API's change event, which `setOffline` does not always fire.
  await context.addInitScript({ content: 'delete Navigator.prototype.connection;' });
}

/** Sets the page's clock forward until the next load. `page.clock` passes through 1970 on first use. */
export async function skipMinutes(page: Page, minuteCount: number): Promise<void> {
  await page.evaluate((offsetMs) => {
    const getPreviousTime = Date.now;
    Date.now = () => getPreviousTime() + offsetMs;
  }, minuteCount * 60_000);
}
