import { basename, join } from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { MIN_TOUCH_SIZE } from '../../src/theme/tokens';
import { OUTPUT_DIRECTORY } from './environment';
import { expect, test } from './test';

const FAILING_IMPACTS = ['serious', 'critical'];
// A phone scrolls by touch, so a scroll view needs no keyboard focus.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];
// A multi-line field can extend its target with `hitSlop`, which a browser does not apply.
const CONTROL_SELECTOR =
  'button, input, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';
// Reanimated runs transitions from JavaScript, where Playwright cannot observe their end.
const TRANSITION_DURATION_MS = 600;

/** Saves `.output/screenshots/<variant>/<area>-<name>.png` and checks the page's accessibility. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const { file, project } = test.info();
  const fileName = `${basename(file, '.capture.ts')}-${name}.png`;
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page.screenshot({ path: join(OUTPUT_DIRECTORY, 'screenshots', project.name, fileName) });
  expect.soft(await findAccessibilityViolations(page), `accessibility of ${fileName}`).toEqual([]);
  expect.soft(await findSmallControls(page), `touch targets of ${fileName}`).toEqual([]);
}

function findSmallControls(page: Page): Promise<string[]> {
  const controls = page.locator(CONTROL_SELECTOR).filter({ visible: true });
  return controls.evaluateAll(
    (elements: HTMLElement[], minSize) =>
      elements
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map(
          ({ ariaLabel, offsetWidth, offsetHeight }) =>
            `${ariaLabel}: ${offsetWidth}×${offsetHeight}`,
        ),
    MIN_TOUCH_SIZE,
  );
}

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations
    .filter(({ impact }) => impact && FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ failureSummary, html }) => `${id}: ${failureSummary} ${html}`),
    );
}
