import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { confirmVerificationLink, getButton, getField, submitSignUp } from './support/account';
import { createEmailAddress } from './support/api';
import { getBubble, getMessageList, submitText } from './support/chat';
import { getPickedName } from './support/deciding';
import { getPlaceRow, getVisibleText } from './support/detail';
import { getGroupCard, pressDialogButton } from './support/groups';
import { waitForMail } from './support/mail';
import { getRow } from './support/restaurantList';
import { expect, test } from './support/test';

const RESTAURANT_NAME = 'らーめん 大黒';
const NOTE = 'Daikoku, ask for extra noodles';

async function createVerifiedAccount(page: Page, name: string) {
  const email = createEmailAddress();
  await submitSignUp(page, { name, email, password: 'correct horse' });
  await confirmVerificationLink(page, (await waitForMail(email)).link);
  await getButton(page, "I've verified").click();
}

async function searchRestaurant(page: Page) {
  await getButton(page, 'Add restaurant').click();
  await page.getByRole('tab', { name: 'Search' }).click();
  await getField(page, 'Name or cuisine').fill('daikoku');
}

test('two new users go from sign-up to a pick in their chat', async ({ openApp }) => {
  test.slow();
  const group = { name: `Ramen Club ${randomUUID().slice(0, 8)}` };
  const { page: ownerPage } = await openApp(null);
  const memberPhone = await openApp(null);
  const { page: memberPage } = memberPhone;

  await test.step('both sign up, verify by mail and have no groups', async () => {
    await createVerifiedAccount(ownerPage, 'Mei');
    await createVerifiedAccount(memberPage, 'Kenji');
    for (const page of [ownerPage, memberPage]) {
      await expect(page.getByRole('heading', { name: 'No groups yet' })).toBeVisible();
    }
  });

  await test.step('the owner creates a group', async () => {
    await getButton(ownerPage, 'Create a group').click();
    await getField(ownerPage, 'Group name').fill(group.name);
    await expect(getButton(ownerPage, 'City: Tokyo. Change city')).toBeVisible();
    await getButton(ownerPage, 'Create group').click();
    await expect(getButton(ownerPage, `${group.name}, group settings`)).toContainText('1 member');
  });

  await test.step('the second user finds the group and requests to join', async () => {
    await getButton(memberPage, 'Join a group').click();
    await memberPage.getByLabel('Search groups').fill(group.name);
    await getButton(memberPage, `Request to join ${group.name}`).click();
    await expect(getButton(memberPage, `${group.name}, pending. Cancel request`)).toBeVisible();
    await getButton(memberPage, 'Back').click();
  });

  await test.step('the owner approves the request', async () => {
    await ownerPage.getByRole('tab', { name: 'Members' }).click();
    await getButton(ownerPage, 'Approve Kenji').click();
    await expect(getGroupCard(memberPage, group)).toContainText('2 members');
    await getGroupCard(memberPage, group).click();
  });

  await test.step('the owner saves a search result with a note and tags', async () => {
    await ownerPage.getByRole('tab', { name: 'Restaurants' }).click();
    await searchRestaurant(ownerPage);
    await getPlaceRow(ownerPage, RESTAURANT_NAME).click();
    await getField(ownerPage, 'Your note').fill(NOTE);
    await getButton(ownerPage, 'Cheap').click();
    await getButton(ownerPage, `Save to ${group.name}`).click();
    await expect(getRow(ownerPage, RESTAURANT_NAME)).toContainText(NOTE);
    await expect(getRow(memberPage, RESTAURANT_NAME)).toContainText('Ramen · ');
  });

  await test.step('a second save shows the duplicate alert', async () => {
    memberPhone.allowNetworkErrors();
    await searchRestaurant(memberPage);
    await getPlaceRow(memberPage, `${RESTAURANT_NAME} · `).click();
    await pressDialogButton(memberPage, 'Already saved in this group', 'Open it');
    await expect(getVisibleText(memberPage, 'Saved by Mei')).toBeVisible();
    await getButton(memberPage, 'Back').click();
    await getButton(memberPage, 'Close').click();
    await memberPage.getByRole('tab', { name: 'Chat' }).click();
  });

  await test.step("Pick shows the restaurant with the user's own note", async () => {
    await getButton(ownerPage, 'Pick').click();
    await expect(getPickedName(ownerPage)).toHaveText(RESTAURANT_NAME);
    await expect(getVisibleText(ownerPage, NOTE)).toBeVisible();
    await getButton(ownerPage, 'Close').click();
    await ownerPage.getByRole('tab', { name: 'Chat' }).click();
  });

  await test.step('the pick card and a text message reach both chats', async () => {
    await submitText(memberPage, 'See you at seven');
    for (const page of [ownerPage, memberPage]) {
      await expect(getMessageList(page).getByText('Mei rolled the dice')).toBeVisible();
      await expect(getBubble(page, 'See you at seven')).toBeVisible();
    }
    await expect(getMessageList(ownerPage)).toContainText(NOTE);
    await expect(getMessageList(memberPage)).not.toContainText(NOTE);
  });
});
