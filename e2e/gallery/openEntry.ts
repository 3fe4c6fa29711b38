import { expect, type Page } from '@playwright/test';
import { getResponse } from 'msw';

import { createMemoryApi, type MemoryApi } from '../../dev/memoryApi';
import { MEMORY_API_URL } from '../../dev/memoryApi/support';
import { configurePreview } from '../support/browser';
import { type GalleryEntry } from './entry';
import { storeSeededSession } from './storeSeededSession';
import { findText } from '../support/page';

async function serveMemoryApi(page: Page, api: MemoryApi): Promise<void> {
  await configurePreview(page.context(), MEMORY_API_URL);
  await page.routeWebSocket(/:8999\//, () => {});
  await page.route(`${MEMORY_API_URL}/**`, async (route) => {
    const call = route.request();
    const body = call.postDataBuffer();
    const request = new Request(call.url(), {
      method: call.method(),
      headers: call.headers(),
      body: body && new Uint8Array(body),
    });
    const response = await getResponse(api.handlers, request);
    if (!response || response.type === 'error') {
      return route.abort();
    }
    return route.fulfill({
      status: response.status,
      contentType: response.headers.get('content-type') ?? undefined,
      body: Buffer.from(await response.arrayBuffer()),
    });
  });
}

/** Brings the preview to the state of `entry`, against an in-memory API of its own. */
export async function openEntry(page: Page, entry: GalleryEntry): Promise<void> {
  const api = createMemoryApi();
  entry.arrange?.(api);
  await serveMemoryApi(page, api);
  if (!entry.isSignedOut) {
    await storeSeededSession(page);
  }

  await page.goto(typeof entry.path === 'string' ? entry.path : entry.path(api));
  await entry.act?.(page, api);
  await expect(
    entry.expectedText
      ? findText(page, entry.expectedText)
      : page.getByRole('progressbar', { name: 'Carregando' }).last(),
  ).toBeVisible();
  await page.waitForFunction(() => document.fonts.status === 'loaded');
  await waitForStableLayout(page);
}

/** Resolves when the document has not changed for a moment: transitions and fetches have ended. */
export async function waitForStableLayout(page: Page): Promise<void> {
  let previousMarkup = '';
  await expect
    .poll(
      async () => {
        const markup = await page.locator('#root').innerHTML();
        const isStable = markup === previousMarkup;
        previousMarkup = markup;
        return isStable;
      },
      { intervals: [250] },
    )
    .toBe(true);
}
