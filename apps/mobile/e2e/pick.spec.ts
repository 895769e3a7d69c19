import type { Page } from '@playwright/test';

import { getButton } from './support/account';
import { saveRestaurant, type TestGroup } from './support/api';
import { createTwoMemberGroup, getMessageList, listStoredMessages } from './support/chat';
import { createPick, getPickedName } from './support/deciding';
import { openGroup, pressDialogButton } from './support/groups';
import { expect, test } from './support/test';

const NAMES = ['Forno Piccolo', 'Green Table', '麺屋 こはる'];
const PICK_REQUEST = 'POST /groups/*/picks';

async function createScenario(names = NAMES) {
  const { mei, kenji, group } = await createTwoMemberGroup();
  for (const name of names) await saveRestaurant(mei, group, name);
  return { mei, kenji, group };
}

async function openPick(page: Page, group: TestGroup) {
  await openGroup(page, group);
  await getButton(page, 'Pick').click();
}

/** Runs `startRoll`, and returns the candidates of its request and the name on the result card. */
async function recordRoll(page: Page, startRoll: () => Promise<unknown>) {
  const [response] = await Promise.all([page.waitForResponse(/\/picks$/), startRoll()]);
  const name: string = (await response.json()).restaurant.name;
  await expect(getPickedName(page)).toHaveText(name);
  return { name, candidateIds: response.request().postDataJSON().candidateIds };
}

test('acceptance check 7: Pick animates the dice and posts one result for all members', async ({
  openApp,
}) => {
  const { mei, kenji, group } = await createScenario();
  const { page: otherPage } = await openApp(kenji);
  await openGroup(otherPage, group, 'Chat');
  const phone = await openApp(mei);
  const { page } = phone;
  const releaseRequests = await phone.holdRequests(PICK_REQUEST);

  await openPick(page, group);
  const silhouette = page.getByTestId('die').locator('path').first();
  const firstOutline = await silhouette.getAttribute('d');
  await expect(silhouette).not.toHaveAttribute('d', firstOutline!);
  const { name } = await recordRoll(page, releaseRequests);

  expect(NAMES).toContain(name);
  await getButton(page, 'Close').click();
  await page.getByRole('tab', { name: 'Chat' }).click();
  for (const memberPage of [page, otherPage]) {
    await expect(getMessageList(memberPage).getByText('Mei rolled the dice')).toHaveCount(1);
  }
});

test('Re-roll never repeats the previous pick', async ({ openApp }) => {
  const { mei, group } = await createScenario(NAMES.slice(0, 2));
  const { page } = await openApp(mei, { reducedMotion: 'reduce' });
  let previousRoll = await recordRoll(page, () => openPick(page, group));

  for (let index = 0; index < 4; index++) {
    const roll = await recordRoll(page, () => getButton(page, 'Re-roll').click());
    expect(roll.name).not.toBe(previousRoll.name);
    previousRoll = roll;
  }
});

test("Pick rolls with the list's tag filter", async ({ openApp }) => {
  const { mei, group } = await createScenario();
  const { page } = await openApp(mei);
  await openGroup(page, group);
  await getButton(page, 'Pizza').click();

  const roll = await recordRoll(page, () => page.getByRole('button', { name: /^Pick/ }).click());

  expect(roll).toEqual({ name: 'Forno Piccolo', candidateIds: [expect.any(String)] });
});

test('a tag chip applies to the next roll, which a tap on the dice starts', async ({ openApp }) => {
  const { mei, group } = await createScenario();
  const { page } = await openApp(mei);
  await recordRoll(page, () => openPick(page, group));
  await getButton(page, 'Vegan').click();

  const roll = await recordRoll(page, () => getButton(page, 'Roll the dice').click());

  expect(roll).toEqual({ name: 'Green Table', candidateIds: [expect.any(String)] });
});

test('a flick starts a roll', async ({ openApp }) => {
  const { mei, group } = await createScenario();
  const { page } = await openApp(mei);
  await recordRoll(page, () => openPick(page, group));
  await getButton(page, 'Roll the dice').hover();

  await recordRoll(page, async () => {
    await page.mouse.down();
    // The release is outside the die, so it is not also a tap.
    await page.mouse.move(200, 600, { steps: 5 });
    await page.mouse.up();
  });

  expect(await listStoredMessages(mei, group)).toHaveLength(2);
});

test('a visit removes a restaurant from the "Not tried" candidates', async ({ openApp }) => {
  const { mei, group } = await createScenario(NAMES.slice(0, 2));
  const { page } = await openApp(mei);
  const firstRoll = await recordRoll(page, () => openPick(page, group));
  await getButton(page, 'Not tried').click();
  await expect(getButton(page, 'Filters, 2 places')).toBeVisible();

  await getButton(page, 'Open details').click();
  await getButton(page, 'We went here').click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Filters, 1 place')).toBeVisible();
  const roll = await recordRoll(page, () => getButton(page, 'Roll').click());
  expect(roll.candidateIds).toHaveLength(1);
  expect(roll.name).not.toBe(firstRoll.name);
});

test('"Save a restaurant first." leads to Add restaurant', async ({ openApp }) => {
  const { mei, group } = await createScenario([]);
  const { page } = await openApp(mei);
  await openPick(page, group);
  await expect(page.getByRole('heading', { name: 'Save a restaurant first.' })).toBeVisible();

  await getButton(page, 'Add restaurant').click();

  await expect(page.getByRole('tab', { name: 'Paste link' })).toBeVisible();
});

test('Retry after a lost response shows the pick that was posted', async ({ openApp }) => {
  const { mei, group } = await createScenario();
  const phone = await openApp(mei);
  const { page } = phone;
  const restoreRequests = await phone.dropResponses(PICK_REQUEST);
  await openPick(page, group);
  await expect(page.getByRole('heading', { name: "Couldn't finish the roll" })).toBeVisible();
  await restoreRequests();

  const { name } = await recordRoll(page, () => getButton(page, 'Retry').click());

  const messages = await listStoredMessages(mei, group);
  expect(messages.map(({ restaurant }) => restaurant?.name)).toEqual([name]);
});

test("a filter and the list's search can be set before the first roll", async ({ openApp }) => {
  const { mei, group } = await createScenario();
  const { page } = await openApp(mei);
  await openGroup(page, group);
  await page.getByLabel('Search restaurants').fill('koharu');
  await getButton(page, 'More ways to decide').click();
  await pressDialogButton(page, 'More ways to decide', 'Filter, then roll');
  await expect(getButton(page, 'Clear the search for koharu')).toBeVisible();

  await recordRoll(page, () => getButton(page, 'Roll').click());

  const messages = await listStoredMessages(mei, group);
  expect(messages).toMatchObject([{ restaurant: { name: '麺屋 こはる' } }]);
});

test('consecutive rolls fold into one card, which lists the earlier ones', async ({ openApp }) => {
  const { mei, kenji, group } = await createScenario();
  const { page } = await openApp(kenji);
  await openGroup(page, group, 'Chat');

  for (let index = 0; index < 3; index++) await createPick(mei, group);

  await expect(getButton(page, '2 earlier rolls')).toBeVisible();
  await expect(getMessageList(page).getByText('Mei rolled the dice')).toHaveCount(1);
  await getButton(page, '2 earlier rolls').click();
  await page.getByRole('dialog').getByRole('button', { name: /Mei/ }).first().click();
  await expect(page.getByRole('heading', { name: 'Ratings' })).toBeVisible();
});
