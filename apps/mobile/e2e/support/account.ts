import type { Locator, Page } from '@playwright/test';

import { createTranslator, type Translate } from './createTranslator';

const ENGLISH = createTranslator('en');

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function getSettingsTab(page: Page, t: Translate = ENGLISH): Locator {
  return page.getByRole('tab', { name: t('tabs.Settings') });
}

export async function submitSignIn(
  page: Page,
  { email, password }: { email: string; password: string },
  t: Translate = ENGLISH,
): Promise<void> {
  await getField(page, t('account:email')).fill(email);
  await getField(page, t('account:password')).fill(password);
  await getButton(page, t('account:signIn.submit')).click();
}

/** Starts on Sign in. */
export async function submitSignUp(
  page: Page,
  { email, password, name = 'Mei' }: { email: string; password: string; name?: string },
  t: Translate = ENGLISH,
): Promise<void> {
  await getButton(page, t('account:signIn.createAccount')).click();
  await getField(page, t('account:displayName')).fill(name);
  await getField(page, t('account:email')).fill(email);
  await getField(page, t('account:password')).fill(password);
  await getButton(page, t('account:signUp.submit')).click();
}

export async function confirmDialog(page: Page, buttonName: string): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name: buttonName, exact: true }).click();
}

/** Opens a mail's link in another tab and presses its confirmation button. */
export async function confirmVerificationLink(page: Page, link: string): Promise<void> {
  const mailPage = await page.context().newPage();
  await mailPage.goto(link);
  await mailPage.getByRole('button', { name: 'Verify my email' }).click();
  await mailPage.getByRole('heading', { name: 'Email verified' }).waitFor();
  await mailPage.close();
}
