import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

import { size } from '../../src/theme/tokens';
import { GALLERY_ENTRIES } from './entries';
import { openEntry } from './openEntry';

const CONTROL_ROLES = [
  'button',
  'checkbox',
  'combobox',
  'link',
  'radio',
  'searchbox',
  'switch',
  'tab',
  'textbox',
] as const;

// These concern a keyboard in a browser. A phone's screen reader scrolls and skips hidden views itself.
const BROWSER_ONLY_RULES = ['aria-hidden-focus', 'scrollable-region-focusable'];

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .include('#root')
    .options({ resultTypes: ['violations'] })
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

function findSmallTargets(page: Page): Promise<string[]> {
  const controls = CONTROL_ROLES.map((role) => page.getByRole(role)).reduce((all, next) =>
    all.or(next),
  );
  return controls.evaluateAll(
    (elements: HTMLElement[], minimumSize) =>
      elements
        .filter(
          ({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minimumSize,
        )
        .map((element) => `small target: ${element.ariaLabel ?? element.textContent}`),
    size.touchTarget,
  );
}

for (const entry of GALLERY_ENTRIES) {
  test(`${entry.name} is accessible`, async ({ page }) => {
    await openEntry(page, entry);

    const findings = [...(await findSeriousViolations(page)), ...(await findSmallTargets(page))];

    expect(findings).toEqual([]);
  });
}
