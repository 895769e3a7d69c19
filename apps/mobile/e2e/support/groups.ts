import type { Locator, Page } from '@playwright/test';

import { getButton } from './account';
import type { TestGroup } from './api';

export function getToast(page: Page, text: string): Locator {
  return page.getByRole('status').filter({ hasText: text });
}

/** Matches the card of a group in which the user is a member, not a pending request. */
export function getGroupCard(page: Page, group: Pick<TestGroup, 'name'>): Locator {
  return page.getByRole('button', { name: `${group.name}, ` }).filter({ hasText: group.name });
}

export async function openGroup(page: Page, group: TestGroup, tabName?: string): Promise<void> {
  await getGroupCard(page, group).click();
  if (tabName) await page.getByRole('tab', { name: tabName }).click();
}

export async function openGroupSettings(page: Page, group: TestGroup): Promise<void> {
  await openGroup(page, group);
  await getButton(page, `${group.name}, group settings`).click();
}

export async function openJoin(page: Page): Promise<void> {
  await getButton(page, 'Create or join a group').click();
  await pressDialogButton(page, 'Create or join a group', 'Join a group');
}

export function pressDialogButton(page: Page, title: string, label: string): Promise<void> {
  return page
    .getByRole('dialog', { name: title, exact: true })
    .getByRole('button', { name: label, exact: true })
    .click();
}
