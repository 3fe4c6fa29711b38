import path from 'node:path';

import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/scripts/paths';
import { waitForStableLayout } from './openEntry';

const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, 'output/screenshots');
const MAX_PICTURE_HEIGHT = 2600;

/** A browser has no system text size, so this does to each text what a phone's 200% setting does. */
async function doubleTextSize(page: Page): Promise<void> {
  await page.evaluate(() => {
    const texts = [...document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea')].map(
      (element) => {
        const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
        return { element, fontSize, lineHeight, fontFamily };
      },
    );
    for (const { element, fontSize, lineHeight, fontFamily } of texts) {
      if (fontFamily.includes('MaterialIcons')) continue;
      // AppText's `isSizeCapped` marks text that grows less.
      const scale = element.dataset.testid === 'capped-text' ? 1.4 : 2;
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  });
}

/** Makes the viewport as tall as the content of the screen on top. */
async function revealScrolledContent(page: Page, width: number, height: number): Promise<void> {
  await page.setViewportSize({ width, height });
  const hiddenHeight = await page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('#root div')]
        .filter(
          (element) =>
            getComputedStyle(element).overflowY === 'auto' &&
            !element.closest('[aria-hidden="true"]'),
        )
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
  await page.setViewportSize({
    width,
    height: Math.min(height + hiddenHeight, MAX_PICTURE_HEIGHT),
  });
}

export async function savePictures(page: Page, name: string): Promise<void> {
  const savePicture = async (variant: string) => {
    await waitForStableLayout(page);
    await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, variant, `${name}.png`) });
  };

  // A phone has no pointer, whose hover would tint the control that was last pressed.
  await page.mouse.move(0, 0);
  await page.emulateMedia({ colorScheme: 'dark' });
  await savePicture('dark');
  await page.emulateMedia({ colorScheme: 'light' });
  await savePicture('light');
  await revealScrolledContent(page, 390, 844);
  await savePicture('full-length');
  await page.setViewportSize({ width: 320, height: 640 });
  await waitForStableLayout(page);
  await doubleTextSize(page);
  await revealScrolledContent(page, 320, 640);
  await savePicture('large-text');
}
