import type { Page } from '@playwright/test';

import { SEEDED_SESSION } from '../../dev/memoryApi/seededUser';
import { OWNER_KEY, SECURE_SESSION_KEY } from '../../src/services/storage/keys';

/** Leaves in the preview's storage what a sign-in leaves there, before the first load only. */
export async function storeSeededSession(page: Page): Promise<void> {
  await page.addInitScript(
    ({ session, ownerKey, sessionKey }) => {
      if (localStorage.getItem(ownerKey)) return;
      const owner = { userId: session.userId, lastActiveAt: Date.now(), clockOffsetMs: 0 };
      localStorage.setItem(ownerKey, JSON.stringify(owner));
      localStorage.setItem(`secure:${sessionKey}`, JSON.stringify(session));
    },
    { session: SEEDED_SESSION, ownerKey: OWNER_KEY, sessionKey: SECURE_SESSION_KEY },
  );
}
