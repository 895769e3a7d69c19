import type { Locator, Page } from '@playwright/test';

/** Opens the filter sheet of the English app. */
export function openFilterSheet(page: Page): Promise<void> {
  return page.getByRole('button', { name: /^Filters/ }).click();
}

export function getSheetChip(page: Page, sectionTitle: string, name: string): Locator {
  return page
    .getByRole('group', { name: sectionTitle, exact: true })
    .getByRole('button', { name, exact: true });
}

export function closeFilterSheet(page: Page): Promise<void> {
  return page.getByRole('button', { name: /^Show \d+ place/ }).click();
}
