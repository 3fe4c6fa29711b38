import { test } from '@playwright/test';

import { GALLERY_ENTRIES } from './entries';
import { openEntry } from './openEntry';
import { savePictures } from './pictures';

for (const entry of GALLERY_ENTRIES) {
  test(`pictures of ${entry.name}`, async ({ page }) => {
    await openEntry(page, entry);

    await savePictures(page, entry.name);
  });
}
