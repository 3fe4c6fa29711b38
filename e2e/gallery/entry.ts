import type { Page } from '@playwright/test';

import type { MemoryApi } from '../../dev/memoryApi';
import { findText } from '../support/page';

/** One state of one screen. */
export interface GalleryEntry {
  /** `screen-state`, which names the pictures. */
  name: string;
  /** The deep link to open, or a function that picks it from the API's data. */
  path: string | ((api: MemoryApi) => string);
  isSignedOut?: boolean;
  /** Changes the API's data or sets a fault before the app starts. */
  arrange?: (api: MemoryApi) => void;
  /** What the user does to reach the state. */
  act?: (page: Page, api: MemoryApi) => Promise<unknown>;
  /** Text that is visible once the state is reached. A loading state has none. */
  expectedText?: string | RegExp;
}

export const LONG_NAME = 'Maria Auxiliadora da Conceição Albuquerque Cavalcanti de Vasconcellos';
export const LONG_MESSAGE = 'Estou esperando uma resposta há bastante tempo. '
  .repeat(42)
  .slice(0, 2000);

/** The content, loading, failure and offline states of a screen that reads `apiPath`. */
export function buildQueryEntries(
  entry: GalleryEntry & { expectedText: string | RegExp },
  apiPath: string,
): GalleryEntry[] {
  const { name, path, expectedText } = entry;
  return [
    { ...entry, name: `${name}-content` },
    {
      name: `${name}-loading`,
      path,
      arrange: (api) => api.setFault({ path: apiPath, delayMs: Infinity }),
    },
    {
      name: `${name}-failure`,
      path,
      arrange: (api) => api.setFault({ path: apiPath, status: 500 }),
      expectedText: 'Não foi possível carregar',
    },
    {
      ...entry,
      name: `${name}-offline`,
      act: async (page, api) => {
        await entry.act?.(page, api);
        await findText(page, expectedText).waitFor();
        await page.context().setOffline(true);
      },
      expectedText: 'Última atualização',
    },
  ];
}
