import type { Page } from '@playwright/test';

import { callApi, createUser } from './support/api';
import { disableLiveReload } from './support/createPhone';
import { API_URL, INBOX_URL } from './support/environment';
import { waitForMail } from './support/mail';
import { expect, test } from './support/test';

const LAUNCH_TIMEOUT = { timeout: 90_000 };

async function openPreview(page: Page): Promise<void> {
  await page.goto(`/?apiUrl=${API_URL}`);
  await expect(page.getByRole('region', { name: 'Test logins' })).toBeVisible(LAUNCH_TIMEOUT);
}

async function signInAsKenji(page: Page): Promise<void> {
  await page.getByRole('group', { name: 'kenji@example.com' }).getByRole('button').click();
  await page.frameLocator('iframe').getByRole('tab', { name: 'Settings' }).click(LAUNCH_TIMEOUT);
}

test.describe('development panel', () => {
  test.use({ viewport: { width: 1200, height: 900 } });
  test.beforeEach(({ context }) => disableLiveReload(context));

  test('signs in as a test login', async ({ page }) => {
    await openPreview(page);

    await signInAsKenji(page);

    await expect(page.frameLocator('iframe').getByText('kenji@example.com')).toBeVisible();
  });

  test('treats another tab as another device', async ({ page, context }) => {
    await openPreview(page);
    await signInAsKenji(page);

    const otherPage = await context.newPage();
    await openPreview(otherPage);

    await expect(otherPage.frameLocator('iframe').getByText('Forgot password?')).toBeVisible();
  });

  test('keeps the device state across a reload', async ({ page }) => {
    await openPreview(page);
    await page.getByRole('combobox', { name: 'Camera' }).selectOption('blocked');

    await openPreview(page);

    await expect(page.getByRole('combobox', { name: 'Camera' })).toHaveValue('blocked');
  });

  test('reports an image that holds no QR code', async ({ page }) => {
    await openPreview(page);
    const buffer = await page.getByRole('region', { name: 'Test logins' }).screenshot();

    await page
      .getByLabel('QR image')
      .setInputFiles({ name: 'a.png', mimeType: 'image/png', buffer });

    await expect(page.getByRole('alert')).toContainText('No QR code was found');
  });

  test('gives the whole of a narrow window to the app', async ({ page }) => {
    await openPreview(page);

    await page.setViewportSize({ width: 390, height: 844 });

    const frameBox = await page.locator('iframe').boundingBox();
    expect(frameBox).toEqual({ x: 0, y: 0, width: 390, height: 844 });
  });
});

test('the mail inbox page shows delivered mail', async ({ page }) => {
  const { email } = await createUser();
  await callApi(null, 'POST', '/auth/forgot-password', { email, language: 'en' });
  const { subject } = await waitForMail(email);

  await page.goto(INBOX_URL);

  await expect(page.getByText(`${subject} to ${email}`)).toBeVisible();
});
