import type { Page } from '@playwright/test';

import { SEEDED_SESSION } from '../../dev/memoryApi/seededUser';

/** Leaves in the preview's storage what a sign-in leaves there. */
export async function storeSeededSession(page: Page): Promise<void> {
  await page.addInitScript(
    (session) => localStorage.setItem('secure:session', JSON.stringify(session)),
    SEEDED_SESSION,
  );
}
