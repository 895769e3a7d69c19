import type { Browser, Page } from '@playwright/test';

import type { GuestLinkResponse, RsvpStatus } from '../../src/services/api/generatedApi';
import { callApi, type TestUser } from './api';
import { getOption } from './deciding';
import { getContextOptions, type Variant } from './variant';

interface GuestAnswer {
  name: string;
  status?: RsvpStatus;
  votes?: string[];
}

export function buildMealPath(planOrPoll: { path: string }): string {
  return planOrPoll.path.replace(/\/(plans|polls)\//, '/meals/');
}

export async function createGuestLink(user: TestUser, meal: { path: string }): Promise<string> {
  const path = `${buildMealPath(meal)}/guest-link`;
  return (await callApi<GuestLinkResponse>(user, 'PUT', path, {})).url;
}

/** Opens `url` in a new browser profile. The caller closes the page, and with it the profile. */
export async function openGuestPage(
  browser: Browser,
  variant: Variant,
  url: string,
  { javaScriptEnabled = true } = {},
): Promise<Page> {
  const page = await browser.newPage({ ...getContextOptions(variant), javaScriptEnabled });
  await page.goto(url);
  return page;
}

export async function fillAnswer(page: Page, { name, status, votes }: GuestAnswer): Promise<void> {
  await page.getByRole('textbox').fill(name);
  if (status) await page.locator(`[name=status][value=${status}]`).check();
  for (const vote of votes ?? []) await getOption(page, vote).check();
}

export async function submitAnswer(page: Page, answer: GuestAnswer): Promise<void> {
  await fillAnswer(page, answer);
  await Promise.all([page.waitForEvent('load'), page.getByRole('button').click()]);
}
