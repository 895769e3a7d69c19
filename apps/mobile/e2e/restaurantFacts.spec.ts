import { getButton } from './support/account';
import { getPlaceRow, getVisibleText } from './support/detail';
import { RESTAURANT_NAME, test } from './support/detailScenario';
import { openGroup, pressDialogButton } from './support/groups';
import { expect } from './support/test';

test("a member's price and hours reach another member's list", async ({ openApp, scenario }) => {
  const { page: listPage } = await openApp(scenario.mei);
  await openGroup(listPage, scenario.group);
  const { page } = await scenario.openDetail(scenario.kenji);

  await getButton(page, 'Add price, phone or website').click();
  await pressDialogButton(page, 'Details', 'Moderate');
  await pressDialogButton(page, 'Details', 'Save');
  await getButton(page, 'Add hours or closed days').click();
  await pressDialogButton(page, 'Opening hours', 'Open 24 hours');
  await pressDialogButton(page, 'Opening hours', 'Save');

  await expect(getPlaceRow(listPage, RESTAURANT_NAME)).toContainText(/¥¥.*Open 24 hours/);
});

test('a typed phone number can be called', async ({ scenario: { mei, openDetail } }) => {
  const phone = await openDetail(mei);
  await getButton(phone.page, 'Add price, phone or website').click();
  await phone.page.getByRole('textbox', { name: 'Phone' }).fill('０３ー１２３４ー５６７８');
  await pressDialogButton(phone.page, 'Details', 'Save');
  await getButton(phone.page, 'Call').click();

  expect((await phone.getDeviceState()).openedUrls).toEqual(['tel:0312345678']);
});

test("another member sees the saver's tip", async ({ scenario: { mei, kenji, openDetail } }) => {
  const { page } = await openDetail(mei);
  await getButton(page, 'Add a tip').click();
  await page.getByRole('textbox', { name: 'Tip for the group' }).fill('Best crust in town');
  await pressDialogButton(page, 'Tip for the group', 'Save');
  await expect(getButton(page, 'Edit your tip')).toBeVisible();

  const { page: otherPage } = await openDetail(kenji);
  await expect(getVisibleText(otherPage, 'Best crust in town')).toBeVisible();
});

test('Directions asks for the maps app once', async ({ scenario: { mei, openDetail } }) => {
  const phone = await openDetail(mei);
  await getButton(phone.page, 'Directions').click();
  await pressDialogButton(phone.page, 'Open in Maps', 'Google Maps');
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await getButton(phone.page, 'Directions').click();

  const url = expect.stringContaining('?q=35.646240%2C139.701410(Forno%20Piccolo)');
  await expect.poll(async () => (await phone.getDeviceState()).openedUrls).toEqual([url, url]);
});
