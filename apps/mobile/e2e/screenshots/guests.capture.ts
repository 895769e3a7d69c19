import { randomUUID } from 'node:crypto';

import { getButton } from '../support/account';
import {
  callApi,
  createGroup,
  createUser,
  requestToJoin,
  saveRestaurant,
  setPollDeadline,
} from '../support/api';
import { captureScreen } from '../support/capture';
import { createPoll } from '../support/deciding';
import { API_URL } from '../support/environment';
import {
  buildMealPath,
  createGuestLink,
  fillAnswer,
  openGuestPage,
  submitAnswer,
} from '../support/guests';
import { createPlan, getDinnerTime, setPlanStart } from '../support/plans';
import { expect, test } from '../support/test';

const NAMES = ['麺屋 こはる', 'Forno Piccolo', 'Green Table'];
const MAX_GUEST_COUNT = 20;

/** Returns a plan whose restaurant a vote chooses, and Mei's link to it. */
async function createDinner() {
  const [mei, kenji] = await Promise.all([createUser('Mei'), createUser('Kenji')]);
  const group = await createGroup(mei, { name: 'Friday Ramen Club', members: [kenji] });
  const restaurants = [];
  for (const name of NAMES) {
    const restaurant = await saveRestaurant(mei, group, name);
    const factsPath = `/groups/${group.id}/restaurants/${restaurant.id}/facts`;
    await callApi(mei, 'PATCH', factsPath, { priceBand: 2 });
    restaurants.push(restaurant);
  }
  const plan = await createPlan(mei, group, { startsAt: getDinnerTime(4) });
  const { pollId } = await callApi(mei, 'POST', `/groups/${group.id}/polls`, {
    clientMessageId: randomUUID(),
    restaurantIds: restaurants.map(({ id }) => id),
    planId: plan.id,
  });
  const pollPath = `/groups/${group.id}/polls/${pollId}`;
  const url = await createGuestLink(mei, plan);
  return { mei, kenji, group, restaurants, plan, pollId, pollPath, url };
}

test('the guest page of a plan', async ({ browser, variant }) => {
  test.slow();
  const { mei, kenji, restaurants, plan, pollPath, url } = await createDinner();
  const page = await openGuestPage(browser, variant, url);
  const captureReloaded = async (name) => {
    await page.goto(url);
    await captureScreen(page, name);
  };

  await captureScreen(page, 'page-empty');
  await fillAnswer(page, { name: 'Tom', status: 'going', votes: NAMES.slice(0, 2) });
  await captureScreen(page, 'page-filled');
  await submitAnswer(page, { name: ' ' });
  await captureScreen(page, 'page-name-missing');
  await page.context().clearCookies();
  await submitAnswer(page, { name: 'Tom' });
  await captureScreen(page, 'page-cookie-missing');
  await callApi(kenji, 'PUT', `${pollPath}/veto`, { restaurantId: restaurants[2].id });
  await submitAnswer(page, { name: 'Tom' });
  await captureScreen(page, 'page-answered');

  await callApi(mei, 'POST', `${pollPath}/close`);
  await submitAnswer(page, { name: 'Tom' });
  await captureScreen(page, 'page-late-vote');
  await captureReloaded('page-decided');
  await callApi(mei, 'PATCH', plan.path, { startsAt: getDinnerTime(5) });
  await captureReloaded('page-moved');
  await callApi(mei, 'POST', `${plan.path}/cancel`);
  await captureReloaded('page-cancelled');

  const mealPath = buildMealPath(plan);
  const { guests } = await callApi(mei, 'GET', `${mealPath}/guests`);
  await callApi(mei, 'DELETE', `${mealPath}/guests/${guests[0].id}`);
  await captureReloaded('page-removed');
  await setPlanStart(plan.id, -7 * 60 * 60);
  await captureReloaded('page-expired');
  await callApi(mei, 'DELETE', `${mealPath}/guest-link`);
  await captureReloaded('page-revoked');
  await page.close();
});

test('the guest page of a vote, and of a full or finished plan', async ({ browser, variant }) => {
  test.slow();
  const { mei, kenji, group, restaurants } = await createDinner();
  const poll = await createPoll(kenji, group, restaurants);
  const page = await openGuestPage(browser, variant, await createGuestLink(kenji, poll));
  await submitAnswer(page, { name: 'Alexandra Featherstonehaugh' });
  await captureScreen(page, 'page-vote');
  await submitAnswer(page, { name: 'Alexandra Featherstonehaugh', votes: NAMES.slice(1, 2) });
  await setPollDeadline(poll.id, -1);
  await callApi(kenji, 'POST', `${poll.path}/close`);
  await page.reload();
  await captureScreen(page, 'page-vote-result');

  const plan = await createPlan(mei, group);
  const url = await createGuestLink(mei, plan);
  await page.goto(url);
  await captureScreen(page, 'page-undecided');
  for (let index = 0; index < MAX_GUEST_COUNT; index++) {
    await page.request.get(url);
    await page.request.post(url, { form: { name: `Guest ${index}`, status: 'going' } });
    await page.context().clearCookies();
  }
  await page.reload();
  await captureScreen(page, 'page-full');
  await callApi(mei, 'PATCH', plan.path, { restaurantId: restaurants[0].id });
  await setPlanStart(plan.id, -2 * 60 * 60);
  await callApi(mei, 'PUT', `${plan.path}/outcome`, { isVisited: true });
  await page.reload();
  await captureScreen(page, 'page-over');
  await page.goto(`${API_URL}/join/K7PM`);
  await captureScreen(page, 'page-invite-replaced');
  await page.close();
});

test('the guest page while votes are counted', async ({ browser, variant }) => {
  const { mei, group, restaurants, pollId, url } = await createDinner();
  const poll = await createPoll(mei, group, restaurants);
  const pollUrl = await createGuestLink(mei, poll);
  for (const id of [pollId, poll.id]) {
    await callApi(null, 'POST', `/e2e/polls/${id}/defer-closing`);
    await setPollDeadline(id, -1);
  }
  const page = await openGuestPage(browser, variant, url);
  await captureScreen(page, 'page-counting');
  await page.goto(pollUrl);
  await captureScreen(page, 'page-vote-counting');
  await page.close();
});

test('the guest page past its rate limit', async ({ browser, variant }) => {
  const page = await openGuestPage(browser, variant, `${API_URL}/e2e/rate-limited-page`);
  await captureScreen(page, 'page-rate-limited');
  await page.close();
});

test('the guest sheet', async ({ browser, openApp, t, variant }) => {
  test.slow();
  const { mei, url } = await createDinner();
  for (const name of ['Tom', 'Alexandra Featherstonehaugh']) {
    const guest = await openGuestPage(browser, variant, url);
    await submitAnswer(guest, { name, status: 'going', votes: NAMES.slice(0, 1) });
    await guest.close();
  }
  const phone = await openApp(mei);
  const { page } = phone;
  await expect(page.getByRole('radio').first()).toBeVisible();
  await phone.openDeepLink(url);
  const guestMenu = getButton(page, t('members:options', { name: 'Tom' }));
  await guestMenu.scrollIntoViewIfNeeded();
  await captureScreen(page, 'plan');

  const restore = await phone.failRequests('GET /groups/*/meals/*/guests');
  const release = await phone.holdRequests('GET /groups/*/meals/*/guests');
  await getButton(page, t('guests:action')).click();
  await captureScreen(page, 'sheet-loading');
  await release();
  await expect(getButton(page, t('common:retry'))).toBeVisible();
  await captureScreen(page, 'sheet-error');
  await restore();
  await getButton(page, t('common:retry')).click();
  await expect(getButton(page, t('guests:share'))).toBeVisible();
  await captureScreen(page, 'sheet');

  await guestMenu.last().click();
  await getButton(page, t('guests:remove.action')).click();
  await captureScreen(page, 'remove');
  await getButton(page, t('common:cancel')).last().click();
  await getButton(page, t('guests:revoke.action')).click();
  await captureScreen(page, 'revoke');
  await getButton(page, t('common:cancel')).last().click();
  await phone.goOffline();
  await getButton(page, t('guests:share')).click();
  await captureScreen(page, 'sheet-offline');
});

test('a vote with a guest', async ({ browser, openApp, t, variant }) => {
  const { mei, group, restaurants } = await createDinner();
  const url = await createGuestLink(mei, await createPoll(mei, group, restaurants));
  const phone = await openApp(mei);
  const { page } = phone;
  await expect(page.getByRole('radio').first()).toBeVisible();
  await phone.openDeepLink(url);
  const guest = await openGuestPage(browser, variant, url);
  await submitAnswer(guest, { name: 'Tom', votes: NAMES.slice(0, 2) });
  await captureScreen(guest, 'page-voted');
  await guest.close();
  await expect(page.getByText(t('poll:guestTurnout', { count: 1 }))).toBeVisible();
  await captureScreen(page, 'vote');
});

test('approving all requests', async ({ openApp, t }) => {
  const mei = await createUser('Mei');
  const group = await createGroup(mei, { name: 'Office Lunch' });
  for (const name of ['Kenji', 'Yuna', 'Wei']) await requestToJoin(await createUser(name), group);
  const { page } = await openApp(mei);
  await page.getByRole('button', { name: group.name }).first().click();
  await page.getByRole('tab').last().click();
  await expect(getButton(page, t('members:approveAll.action'))).toBeVisible();
  await captureScreen(page, 'requests');
  await getButton(page, t('members:approveAll.action')).click();
  await captureScreen(page, 'approve-all');
});
