import type { Locator, Page } from '@playwright/test';

import { getButton } from './support/account';
import { createGroup, createUser, requestToJoin } from './support/api';
import { getToast, openGroup, openGroupSettings } from './support/groups';
import { expect, test } from './support/test';

interface ElementCount {
  selector: string;
  count: number;
}

/**
 * Taps `control`, and taps its center again in the first frame that has the `expected` elements.
 * The page makes the second tap itself, so a slow test runner cannot delay it.
 */
async function tapAgainAfterChange(page: Page, control: Locator, expected: ElementCount) {
  await control.click({ trial: true });
  const box = (await control.boundingBox())!;
  const point = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const secondTap = page.waitForFunction(
    ({ selector, count, x, y }) =>
      document.querySelectorAll(selector).length === count &&
      document.elementFromPoint(x, y)!.dispatchEvent(new MouseEvent('click', { bubbles: true })),
    { ...expected, ...point },
  );
  await page.mouse.click(point.x, point.y);
  await secondTap;
}

test('the second tap on Delete group does not answer its confirmation', async ({ openApp }) => {
  const mei = await createUser();
  const group = await createGroup(mei);
  const { page } = await openApp(mei);
  await openGroupSettings(page, group);

  await tapAgainAfterChange(page, getButton(page, 'Delete group'), {
    selector: '[role=dialog]',
    count: 1,
  });

  await page.getByRole('dialog').getByRole('button', { name: 'Cancel' }).click();
  await expect(getButton(page, 'Delete group')).toBeEnabled();
});

test('the second tap on Approve does not admit the next requester', async ({ openApp }) => {
  const mei = await createUser();
  const group = await createGroup(mei);
  for (const name of ['Sora', 'Noa']) await requestToJoin(await createUser(name), group);
  const { page } = await openApp(mei);
  await openGroup(page, group, 'Members');
  const approveButtons = page.getByRole('button', { name: /^Approve (Sora|Noa)/ });

  await tapAgainAfterChange(page, approveButtons.first(), {
    selector: '[aria-label^="Reject "]',
    count: 1,
  });

  await page.getByRole('button', { name: /^Reject / }).click();
  await expect(getToast(page, 'rejected')).toBeVisible();
});
