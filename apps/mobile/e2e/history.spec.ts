import { getButton, getField } from './support/account';
import { getVisibleText } from './support/detail';
import { RESTAURANT_NAME, test } from './support/detailScenario';
import { openGroup, pressDialogButton } from './support/groups';
import { addVisit, getVisitCard, openHistory } from './support/history';
import { readStoredValues } from './support/storage';
import { expect } from './support/test';

test('a member adds a visit of last year, with who came', async ({ scenario, openApp }) => {
  const { page } = await openApp(scenario.mei);
  await openHistory(page, scenario.group);

  await getButton(page, 'Add a visit').click();
  await page.getByRole('dialog').getByRole('button', { name: RESTAURANT_NAME }).click();
  await getButton(page, 'Day: Today').click();
  await getButton(page, 'Previous year').click();
  await page.getByRole('button', { name: / 15, \d{4}$/ }).click();
  await page.getByRole('checkbox', { name: 'Kenji' }).click();
  await pressDialogButton(page, RESTAURANT_NAME, 'Save');

  await expect(getVisitCard(page, RESTAURANT_NAME)).toContainText(/ 15, \d{4} · 2\swent/);
});

test('rating shows the small-group notice and ends the invitation', async ({
  scenario,
  openApp,
}) => {
  const { mei, group, restaurant } = scenario;
  await addVisit(mei, restaurant, '2024-05-01', [mei]);
  const { page } = await openApp(mei);
  await openHistory(page, group);

  await page.getByRole('radio', { name: '4 stars' }).click();
  await expect(getVisibleText(page, 'In a group this small')).toBeVisible();
  await pressDialogButton(page, RESTAURANT_NAME, 'Save');

  await expect(page.getByRole('radiogroup')).toHaveCount(0);
});

test("another member's visit appears in the open history", async ({ scenario, openApp }) => {
  const { mei, kenji, group, restaurant } = scenario;
  const { page } = await openApp(mei);
  await openHistory(page, group);
  await expect(getVisibleText(page, 'No meals yet')).toBeVisible();

  await addVisit(kenji, restaurant, '2024-05-01', [kenji]);

  await expect(getVisitCard(page, RESTAURANT_NAME)).toContainText(/1\swent/);
});

test('a visit is removed after a question', async ({ scenario, openApp }) => {
  await addVisit(scenario.kenji, scenario.restaurant, '2024-05-01');
  const { page } = await openApp(scenario.mei);
  await openHistory(page, scenario.group);

  await getVisitCard(page, RESTAURANT_NAME).click();
  await getButton(page, 'Remove the visit').click();
  await pressDialogButton(page, 'Remove this visit?', 'Remove');

  await expect(getVisibleText(page, 'No meals yet')).toBeVisible();
});

test('scrolling loads earlier months', async ({ scenario, openApp }) => {
  const { mei, group, restaurant } = scenario;
  await addVisit(mei, restaurant, '2023-01-01');
  for (let day = 10; day < 31; day++) await addVisit(mei, restaurant, `2024-05-${day}`);
  const { page } = await openApp(mei);
  await openHistory(page, group);
  await getVisitCard(page, RESTAURANT_NAME).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByRole('heading', { name: 'January 2023' })).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('a viewed history opens offline after a restart', async ({ scenario, openApp }) => {
  await addVisit(scenario.mei, scenario.restaurant, '2024-05-01');
  const phone = await openApp(scenario.mei);
  await openHistory(phone.page, scenario.group);
  await expect
    .poll(() => readStoredValues(phone, 'query:'))
    .toContainEqual(expect.stringContaining('listHistoryPages'));

  await phone.goOffline();
  await phone.restart();
  await openHistory(phone.page, scenario.group);

  await expect(getVisitCard(phone.page, RESTAURANT_NAME)).toBeVisible();
});

test('a visit can be added at a place that is not saved yet', async ({ scenario, openApp }) => {
  const { page } = await openApp(scenario.mei);
  await openHistory(page, scenario.group);
  await getButton(page, 'Add a visit').click();
  await page.getByRole('dialog').getByRole('textbox').fill('Night market stall');

  await pressDialogButton(page, 'Where did you eat?', 'Add restaurant');
  await getButton(page, 'Add it yourself').click();
  await getField(page, 'Name').fill('Night market stall');
  await getButton(page, `Save to ${scenario.group.name}`).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Night market stall' }).click();
  await pressDialogButton(page, 'Night market stall', 'Save');

  await expect(getVisitCard(page, 'Night market stall')).toBeVisible();
});

test('the history opens after every place has been tried', async ({ scenario, openApp }) => {
  await addVisit(scenario.mei, scenario.restaurant, '2024-05-01');
  const { page } = await openApp(scenario.mei);
  await openGroup(page, scenario.group);
  await getButton(page, 'Not tried').click();
  await expect(getVisibleText(page, 'No matches')).toBeVisible();

  await getButton(page, 'Where we ate').click();

  await expect(getVisitCard(page, RESTAURANT_NAME)).toBeVisible();
});
