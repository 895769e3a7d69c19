import type { Page } from '@playwright/test';

import { getButton, getField } from './support/account';
import {
  callApi,
  createGroup,
  createUser,
  saveRestaurant,
  setPollDeadline,
  type TestGroup,
} from './support/api';
import {
  getMessageList,
  getSettledTop,
  listStoredMessages,
  scrollMessages,
  sendNumberedMessages,
} from './support/chat';
import { createPoll, getOption, setVotes } from './support/deciding';
import { openGroup, pressDialogButton } from './support/groups';
import { readQueryCache } from './support/queryCache';
import { expect, test } from './support/test';

const [PIZZA, VEGAN, RAMEN] = ['Forno Piccolo', 'Green Table', '麺屋 こはる'];

async function createScenario() {
  const [mei, kenji, wei] = await Promise.all([
    createUser('Mei'),
    createUser('Kenji'),
    createUser('Wei'),
  ]);
  const group = await createGroup(mei, { members: [kenji, wei] });
  const restaurants = await Promise.all(
    [PIZZA, VEGAN, RAMEN].map((name) => saveRestaurant(mei, group, name)),
  );
  return { mei, kenji, wei, group, restaurants };
}

/** A press is cancelled if the list scrolls under it, as it does while the card loads. */
async function openPollCard(page: Page, group: TestGroup) {
  await openGroup(page, group, 'Chat');
  await getSettledTop(getOption(page, PIZZA));
}

async function openCreatePoll(page: Page) {
  await getButton(page, 'Add to chat').click();
  await pressDialogButton(page, 'Add to chat', 'Start a vote');
}

test('the dice breaks a tie among three members after a veto', async ({ openApp }) => {
  test.slow();
  const { mei, kenji, wei, group, restaurants } = await createScenario();
  await createPoll(mei, group, restaurants);
  const pages: Page[] = [];
  for (const user of [mei, kenji, wei]) {
    const { page } = await openApp(user);
    await openPollCard(page, group);
    pages.push(page);
  }
  const [meiPage, kenjiPage, weiPage] = pages as [Page, Page, Page];

  for (const name of [PIZZA, RAMEN]) await getOption(meiPage, name).click();
  for (const name of [VEGAN, RAMEN]) await getOption(kenjiPage, name).click();
  await expect(getOption(weiPage, `${RAMEN} · 2 votes`)).toBeVisible();
  await getButton(weiPage, `Veto ${RAMEN}`).click();
  await expect(getOption(meiPage, `${RAMEN} · Vetoed`)).toBeDisabled();
  await expect(meiPage.getByText('2 of 3 voted')).toBeVisible();
  await getButton(meiPage, 'Close vote').click();
  await pressDialogButton(meiPage, 'Close this vote now?', 'Close vote');

  for (const page of pages) {
    await expect(page.getByText('It was a tie, so the dice decided')).toHaveCount(1);
    await expect(getOption(page, 'Winner')).toContainText(new RegExp(`${PIZZA}|${VEGAN}`));
  }
});

test('a poll closes at its deadline', async ({ openApp }) => {
  const { mei, kenji, group, restaurants } = await createScenario();
  const poll = await createPoll(kenji, group, restaurants);
  await setVotes(kenji, poll, restaurants.slice(0, 1));
  const { page } = await openApp(mei);
  await openGroup(page, group, 'Chat');
  await expect(getOption(page, PIZZA)).toBeEnabled();

  await setPollDeadline(poll.id, 0);

  await expect(getOption(page, `${PIZZA} · 1 vote · Winner`)).toBeDisabled();
  await expect(page.getByText('Won the most votes')).toHaveCount(1);
});

test('a veto can be undone', async ({ openApp }) => {
  const { mei, kenji, group, restaurants } = await createScenario();
  await createPoll(kenji, group, restaurants);
  const { page } = await openApp(mei);
  await openPollCard(page, group);
  await getButton(page, `Veto ${PIZZA}`).click();
  await expect(getOption(page, `${PIZZA} · Your veto`)).toBeDisabled();

  await getButton(page, `Undo your veto of ${PIZZA}`).click();

  await expect(getOption(page, `${PIZZA} · 0 votes`)).toBeEnabled();
});

test('a poll stays readable after an offline launch', async ({ openApp }) => {
  const { mei, kenji, group, restaurants } = await createScenario();
  const poll = await createPoll(kenji, group, restaurants);
  await setVotes(kenji, poll, restaurants.slice(0, 1));
  const phone = await openApp(mei);
  await openGroup(phone.page, group, 'Chat');
  await expect(getOption(phone.page, PIZZA)).toBeVisible();
  await expect.poll(() => readQueryCache(phone)).toHaveProperty([poll.path]);

  await phone.goOffline();
  await phone.restart();
  await openGroup(phone.page, group, 'Chat');

  await expect(getOption(phone.page, `${PIZZA} · 1 vote`)).toBeVisible();
});

test('a poll with chosen options, a title and a deadline opens in the chat', async ({
  openApp,
}) => {
  const { mei, group } = await createScenario();
  const { page } = await openApp(mei);
  await openGroup(page, group);
  await getButton(page, 'More ways to decide').click();
  await pressDialogButton(page, 'More ways to decide', 'Vote on places you choose');
  await getButton(page, 'Choose').click();
  await getOption(page, PIZZA).click();
  await page.getByRole('dialog').getByLabel('Search restaurants').fill('koharu');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await getOption(page, RAMEN).click();
  await pressDialogButton(page, 'Choose restaurants', 'Done');
  await getField(page, 'Title').fill('Friday dinner');
  await getButton(page, '15 min').click();

  await getButton(page, 'Start the vote').click();

  await expect(page.getByRole('heading', { name: 'Friday dinner' })).toBeVisible();
  await expect(getMessageList(page).getByText(/^1[45] min left$/)).toBeVisible();
  await expect(page.getByRole('checkbox')).toContainText([PIZZA, RAMEN]);
});

test('a poll with drawn options is created once after a lost response', async ({ openApp }) => {
  const { mei, group } = await createScenario();
  const phone = await openApp(mei);
  const { page } = phone;
  await openGroup(page, group, 'Chat');
  await openCreatePoll(page);
  await getButton(page, 'Draw at random').click();
  const restoreRequests = await phone.dropResponses('POST /groups/*/polls');
  await getButton(page, 'Start the vote').click();
  await expect(page.getByRole('alert').filter({ hasNotText: 'anonymous veto' })).toBeVisible();
  await restoreRequests();

  await getButton(page, 'Start the vote').click();

  await expect(page.getByRole('checkbox')).toHaveCount(3);
  expect(await listStoredMessages(mei, group)).toHaveLength(1);
});

test('an option shows its translated name and its area', async ({ openApp }) => {
  const { mei, group, restaurants } = await createScenario();
  await createPoll(mei, group, restaurants);
  const { page } = await openApp(mei);
  await openPollCard(page, group);

  await expect(getOption(page, RAMEN)).toContainText('Menya Koharu · Ebisu');
});

test('a poll of random options takes three taps from the group', async ({ openApp }) => {
  const { mei, group } = await createScenario();
  const { page } = await openApp(mei);
  await openGroup(page, group);

  await getButton(page, 'More ways to decide').click();
  await pressDialogButton(page, 'More ways to decide', 'Vote on random places');
  await getButton(page, 'Start the vote').click();

  await expect(page.getByRole('checkbox')).toHaveCount(3);
  expect(await listStoredMessages(mei, group)).toMatchObject([{ kind: 'poll' }]);
});

test("the last member's vote starts the countdown", async ({ openApp }) => {
  const { mei, kenji, wei, group, restaurants } = await createScenario();
  const poll = await createPoll(mei, group, restaurants);
  const { page } = await openApp(mei);
  await openPollCard(page, group);

  for (const user of [mei, kenji, wei]) await setVotes(user, poll, restaurants.slice(0, 1));

  await expect(page.getByText(/^Everyone has voted\sEnds in \d+ s$/)).toBeVisible();
});

test('a poll stays open on a phone whose clock is hours fast', async ({ openApp }) => {
  const { mei, group, restaurants } = await createScenario();
  await createPoll(mei, group, restaurants);
  const { page } = await openApp(mei, {
    beforeLaunch: (phone) => phone.page.clock.setSystemTime(Date.now() + 2 * 60 * 60 * 1000),
  });

  await openPollCard(page, group);

  await expect(getOption(page, PIZZA)).toBeEnabled();
});

test('an option opens its restaurant', async ({ openApp }) => {
  const { mei, group, restaurants } = await createScenario();
  await createPoll(mei, group, restaurants);
  const { page } = await openApp(mei);
  await openPollCard(page, group);

  await getButton(page, `Details of ${PIZZA}`).click();

  await expect(page.getByRole('heading', { name: PIZZA })).toBeVisible();
});

test('the scroll button leaves the veto buttons free on a narrow screen', async ({ openApp }) => {
  const { mei, group, restaurants } = await createScenario();
  await createPoll(mei, group, restaurants);
  await sendNumberedMessages(mei, group, 'Line', 8);
  const { page } = await openApp(mei);
  await page.setViewportSize({ width: 320, height: 568 });
  await openGroup(page, group, 'Chat');
  await getSettledTop(getMessageList(page).getByText('Line 8'));

  await scrollMessages(page, -400);

  const scrollBox = (await getButton(page, 'Go to the latest message').boundingBox())!;
  const vetoBox = (await getButton(page, `Veto ${RAMEN}`).boundingBox())!;
  expect(scrollBox.x + scrollBox.width).toBeLessThan(vetoBox.x);
});

test("an option shows its rating, price, distance, hours and the viewer's note", async ({
  openApp,
}) => {
  const { mei, group, restaurants } = await createScenario();
  const path = `/groups/${group.id}/restaurants/${restaurants[0]!.id}`;
  await callApi(mei, 'PUT', `${path}/review`, { rating: 4 });
  await callApi(mei, 'PUT', `${path}/note`, { text: 'Ask for the terrace' });
  await callApi(mei, 'PATCH', `${path}/facts`, { priceBand: 2, hours: '0000-2400;=;=;=;=;=;=' });
  await createPoll(mei, group, restaurants);
  const { page } = await openApp(mei);

  await openPollCard(page, group);

  await expect(getOption(page, PIZZA)).toContainText(/4\.0.*¥¥ · [\d.]+ k?m.*Open.*terrace/);
});
