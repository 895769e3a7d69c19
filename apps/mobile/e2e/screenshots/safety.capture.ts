import { getButton } from '../support/account';
import {
  callApi,
  createGroup,
  createUser,
  requestToJoin,
  saveRestaurant,
  sendMessage,
} from '../support/api';
import { captureScreen } from '../support/capture';
import { getBubble, pressAndHold } from '../support/chat';
import { getPlaceRow, setReview } from '../support/detail';
import { getToast, openGroup, pressDialogButton } from '../support/groups';
import { expect, test } from '../support/test';

const PLACE_NAME = '麺屋 こはる';
const SPAM = 'Cheap followers, message me now';

test('reporting a message and blocking its sender', async ({ openApp, t }) => {
  const [mei, kenji] = [await createUser('Mei'), await createUser('Kenji')];
  const group = await createGroup(mei, { members: [kenji] });
  await sendMessage(mei, group, 'Ramen tonight?');
  await sendMessage(kenji, group, SPAM);
  const phone = await openApp(mei);
  const { page } = phone;
  const name = 'Kenji';

  await openGroup(page, group, t('groups:tabs.chat'));
  await pressAndHold(getBubble(page, SPAM));
  await captureScreen(page, 'message-menu');
  await getButton(page, t('safety:report.titles.message')).click();
  await captureScreen(page, 'report');
  await page.getByRole('radio', { name: t('safety:report.reasons.spam') }).click();
  const restoreReports = await phone.failRequests('POST /groups/*/reports');
  await getButton(page, t('safety:report.submit')).click();
  await captureScreen(page, 'report-error');
  await restoreReports();
  await getButton(page, t('safety:report.submit')).click();
  await expect(getToast(page, t('safety:report.sent'))).toBeVisible();

  await pressAndHold(getBubble(page, SPAM));
  await getButton(page, t('safety:block.action', { name })).click();
  await captureScreen(page, 'block');
  await pressDialogButton(page, t('safety:block.title', { name }), t('safety:block.confirm'));
  await expect(getBubble(page, SPAM)).toBeHidden();
  await captureScreen(page, 'collapsed');
});

test("the owner's menus and the barred people", async ({ openApp, t }) => {
  const [mei, kenji] = [await createUser('Mei'), await createUser('Kenji')];
  const name = 'Maximiliane Featherstonehaugh';
  const group = await createGroup(mei, { members: [kenji] });
  await requestToJoin(await createUser(name), group);
  await setReview(kenji, await saveRestaurant(mei, group, PLACE_NAME), 1, SPAM);
  const { page } = await openApp(mei);

  await openGroup(page, group);
  await getPlaceRow(page, PLACE_NAME).click();
  await page.getByText(SPAM).scrollIntoViewIfNeeded();
  await captureScreen(page, 'review');
  await getButton(page, t('safety:review.options')).click();
  await getButton(page, t('safety:review.remove')).click();
  await captureScreen(page, 'review-removal');
  await pressDialogButton(page, t('safety:review.removeTitle'), t('safety:review.remove'));
  await expect(page.getByText(SPAM)).toBeHidden();
  await getButton(page, t('common:back')).click();

  await page.getByRole('tab', { name: t('groups:tabs.members') }).click();
  await captureScreen(page, 'members');
  await getButton(page, t('members:options', { name: 'Kenji' })).click();
  await captureScreen(page, 'member-menu');
  await getButton(page, t('common:cancel')).click();
  await getButton(page, t('members:options', { name })).click();
  await getButton(page, t('safety:bar.requesterAction')).click();
  await pressDialogButton(page, t('safety:bar.title', { name }), t('safety:bar.requesterAction'));
  await expect(getButton(page, t('members:options', { name }))).toBeHidden();
  await getButton(page, t('groups:settings.title')).click();
  await getButton(page, t('safety:barredList.title')).click();
  await captureScreen(page, 'barred');
  await getButton(page, t('safety:unbar.action', { name })).click();
  await expect(page.getByText(t('safety:barredList.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'barred-empty');
});

test('blocked people and reviews in former groups', async ({ openApp, t }) => {
  const [mei, kenji] = [await createUser('Mei'), await createUser('Kenji')];
  const group = await createGroup(kenji, { members: [mei] });
  await setReview(mei, await saveRestaurant(mei, group, PLACE_NAME), 2, 'The broth was cold.');
  await callApi(mei, 'DELETE', `/groups/${group.id}/membership`);
  await callApi(mei, 'PUT', `/account/blocks/${kenji.id}`);
  const phone = await openApp(mei);
  const { page } = phone;

  await page.getByRole('tab', { name: t('settings:title') }).click();
  await getButton(page, t('safety:formerReviews.title')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings');
  const restoreBlocks = await phone.failRequests('GET /account/blocks');
  const releaseBlocks = await phone.holdRequests('GET /account/blocks');
  await getButton(page, t('safety:blockedList.title')).click();
  await captureScreen(page, 'blocked-loading');
  await releaseBlocks();
  await expect(getButton(page, t('common:retry'))).toBeVisible();
  await captureScreen(page, 'blocked-error');
  await restoreBlocks();
  await getButton(page, t('common:retry')).click();
  await expect(getButton(page, t('safety:unblock.action', { name: 'Kenji' }))).toBeVisible();
  await phone.goOffline();
  await captureScreen(page, 'blocked-offline');
  await phone.goOnline();
  await getButton(page, t('safety:unblock.action', { name: 'Kenji' })).click();
  await expect(page.getByText(t('safety:blockedList.emptyTitle'))).toBeVisible();
  await getButton(page, t('common:back')).click();

  await getButton(page, t('safety:formerReviews.title')).click();
  await captureScreen(page, 'former-reviews');
  await getButton(page, t('safety:review.deleteOwn', { name: PLACE_NAME })).click();
  await pressDialogButton(page, t('restaurantDetail:reviews.deleteTitle'), t('common:delete'));
  await expect(page.getByText(t('safety:formerReviews.emptyTitle'))).toBeVisible();
});

test("a member's controls, and the mail switch", async ({ openApp, t }) => {
  const [mei, kenji] = [await createUser('Mei'), await createUser('Kenji')];
  const group = await createGroup(kenji, { members: [mei] });
  const otherGroup = await createGroup(kenji);
  const { id } = await saveRestaurant(kenji, group, PLACE_NAME);
  await callApi(kenji, 'PATCH', `/groups/${group.id}/restaurants/${id}/facts`, { tip: SPAM });
  const { page } = await openApp(mei);
  const backButton = getButton(page, t('common:back'));

  await openGroup(page, group);
  await getPlaceRow(page, PLACE_NAME).click();
  await getButton(page, t('safety:tip.options')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'tip');
  await backButton.click();
  await page.getByRole('tab', { name: t('groups:tabs.members') }).click();
  await getButton(page, t('groups:settings.title')).click();
  await captureScreen(page, 'group-settings');
  await backButton.click();
  await backButton.click();

  await getButton(page, t('groups:add')).click();
  await getButton(page, t('groups:join.title')).click();
  await page.getByLabel(t('groups:join.searchLabel')).fill(otherGroup.name);
  const menuButton = getButton(page, t('members:options', { name: otherGroup.name }));
  await expect(menuButton).toBeVisible();
  await captureScreen(page, 'search');
  await backButton.click();

  await page.getByRole('tab', { name: t('settings:title') }).click();
  await page.getByRole('switch', { name: t('safety:mail.label') }).click();
  await captureScreen(page, 'mail-switch');
});
