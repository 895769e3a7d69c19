import type { Locator, Page } from '@playwright/test';

import type { MessageResponse, MessageWindowResponse } from '../../src/services/api/generatedApi';
import { getButton } from './account';
import {
  callApi,
  createGroup,
  createUser,
  sendMessage,
  type TestGroup,
  type TestUser,
} from './api';
import { pressDialogButton } from './groups';
import type { Phone } from './Phone';
import { expect } from './test';

const LONG_PRESS_MS = 700;

interface TwoMemberGroup {
  mei: TestUser;
  kenji: TestUser;
  group: TestGroup;
}

export async function createTwoMemberGroup(): Promise<TwoMemberGroup> {
  const [mei, kenji] = await Promise.all([createUser('Mei'), createUser('Kenji')]);
  return { mei, kenji, group: await createGroup(mei, { members: [kenji] }) };
}

/** Sends `${prefix} 1` to `${prefix} ${count}`, in order. */
export async function sendNumberedMessages(
  user: TestUser,
  group: TestGroup,
  prefix: string,
  count: number,
): Promise<void> {
  for (let number = 1; number <= count; number++) {
    await sendMessage(user, group, `${prefix} ${number}`);
  }
}

export async function listStoredMessages(
  user: TestUser,
  group: TestGroup,
): Promise<MessageResponse[]> {
  const path = `/groups/${group.id}/messages`;
  const { messages } = await callApi<MessageWindowResponse>(user, 'GET', path);
  return messages.filter(({ kind }) => kind !== 'system');
}

/** The socket opens and stays silent, so no event or heartbeat causes a request. */
export function blockSocket({ page }: Phone): Promise<void> {
  return page.routeWebSocket(/\/socket$/, () => {});
}

export function getMessageList(page: Page): Locator {
  return page.getByTestId('message-list');
}

export function getBubble(page: Page, text: string): Locator {
  return page.getByRole('article', { name: text, exact: true });
}

export function getComposer(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Message' });
}

export async function submitText(page: Page, text: string): Promise<void> {
  await getComposer(page).fill(text);
  await getButton(page, 'Send').click();
}

export async function submitGalleryPhoto(page: Page): Promise<void> {
  await getButton(page, 'Add to chat').click();
  await pressDialogButton(page, 'Add to chat', 'Choose photos');
  await pressDialogButton(page, 'Send photos', 'Send');
}

export function pressAndHold(locator: Locator): Promise<void> {
  return locator.click({ delay: LONG_PRESS_MS });
}

export async function scrollMessages(page: Page, deltaY: number): Promise<void> {
  await getMessageList(page).hover();
  await page.mouse.wheel(0, deltaY);
}

/** Returns the top of `locator` once two readings in a row agree. */
export async function getSettledTop(locator: Locator): Promise<number> {
  let top = NaN;
  await expect(async () => {
    const previousTop = top;
    top = (await locator.boundingBox())?.y ?? NaN;
    expect(top - previousTop).toBe(0);
  }).toPass({ intervals: [250] });
  return top;
}
