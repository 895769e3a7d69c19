import { getButton } from './support/account';
import { backdateMessages, callApi, saveRestaurant, sendMessage } from './support/api';
import { createTwoMemberGroup, getMessageList } from './support/chat';
import { createPick } from './support/deciding';
import { setReview } from './support/detail';
import { getToast, openGroup, pressDialogButton } from './support/groups';
import { expect, test } from './support/test';

async function createGroupWithPick() {
  const members = await createTwoMemberGroup();
  const { mei, kenji, group } = members;
  const restaurant = await saveRestaurant(mei, group, 'Forno Piccolo', { note: 'Ask for Luca' });
  await createPick(kenji, group);
  return { ...members, restaurant };
}

test("a pick card shows only the viewer's own note", async ({ openApp }) => {
  const { mei, kenji, group } = await createGroupWithPick();
  const { page: meiPage } = await openApp(mei);
  await openGroup(meiPage, group, 'Chat');
  await expect(getMessageList(meiPage).getByText('Ask for Luca')).toBeVisible();

  const { page: kenjiPage } = await openApp(kenji);
  await openGroup(kenjiPage, group, 'Chat');
  await expect(getButton(kenjiPage, 'We went here')).toBeVisible();
  await expect(kenjiPage.getByText('Ask for Luca')).toHaveCount(0);
});

test('a pick card shows a rating that was given after the pick', async ({ openApp }) => {
  const { mei, kenji, group, restaurant } = await createGroupWithPick();
  await setReview(kenji, restaurant, 4);
  const { page } = await openApp(mei);
  await openGroup(page, group, 'Chat');

  await expect(getMessageList(page).getByText('4.0')).toBeVisible();
});

test('"We went here" on a pick card records a visit and invites a rating', async ({ openApp }) => {
  const { mei, group } = await createGroupWithPick();
  const { page } = await openApp(mei);
  await openGroup(page, group, 'Chat');

  await getButton(page, 'We went here').click();
  await expect(getToast(page, 'Visit recorded')).toBeVisible();
  await expect(getButton(page, 'Rate it')).toBeVisible();
});

test("yesterday's pick card records the day that the user chooses", async ({ openApp }) => {
  const { mei, group } = await createGroupWithPick();
  await backdateMessages(group, 1);
  const { page } = await openApp(mei);
  await openGroup(page, group, 'Chat');

  await getButton(page, 'We went here').click();
  await pressDialogButton(page, 'When did you go?', 'Yesterday');
  await getButton(page, 'Rate it').click();
  await getButton(page, 'Dismiss').click({ position: { x: 10, y: 10 } });

  await expect(getButton(page, 'Remove visit: Yesterday')).toBeVisible();
});

test('cards keep the name of a removed restaurant', async ({ openApp }) => {
  const { mei, group, restaurant } = await createGroupWithPick();
  await callApi(mei, 'DELETE', `/groups/${group.id}/restaurants/${restaurant.id}`);
  const { page } = await openApp(mei);
  await openGroup(page, group, 'Chat');

  await expect(getMessageList(page).getByRole('button', { name: 'Forno Piccolo' })).toHaveCount(2);
});

test('a map link in chat is saved to the group through the preview', async ({ openApp }) => {
  const { mei, kenji, group } = await createTwoMemberGroup();
  await sendMessage(kenji, group, 'No map here: https://example.com');
  const link = 'https://maps.apple.com/?q=Canal+Bakery&ll=35.6412,139.6981';
  await sendMessage(kenji, group, `How about this? ${link}`);
  const { page } = await openApp(mei);
  await openGroup(page, group, 'Chat');

  await getButton(page, 'Save to group').click();
  await page
    .getByRole('button', { name: /^Save to / })
    .filter({ hasText: group.name })
    .click();
  await expect(getMessageList(page).getByRole('button', { name: 'Canal Bakery' })).toBeVisible();
});
