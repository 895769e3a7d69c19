import { getButton } from '../support/account';
import { callApi, createGroup, createUser, saveRestaurant } from '../support/api';
import { captureScreen } from '../support/capture';
import { getPlaceRow, setReview } from '../support/detail';
import { openGroup } from '../support/groups';
import { expect, test } from '../support/test';

test('hours, price, contact details and the tip', async ({ openApp, t }) => {
  const [mei, kenji] = [await createUser('Mei'), await createUser('Kenji')];
  const group = await createGroup(mei, { members: [kenji] });
  async function saveWithFacts(saver, name: string, facts: object, note = '') {
    const restaurant = await saveRestaurant(saver, group, name, { note });
    await callApi(saver, 'PATCH', `/groups/${group.id}/restaurants/${restaurant.id}/facts`, facts);
    return restaurant;
  }
  await saveWithFacts(kenji, 'Forno Piccolo', { priceBand: 2, tip: 'Best crust in town' });
  await saveWithFacts(kenji, '麺屋 こはる', { priceBand: 1, hours: '0300-0400;=;=;=;=;=;=' });
  const sushi = await saveWithFacts(
    mei,
    '鮨 しおさい',
    {
      priceBand: 4,
      hours: '0900-1500,1700-2600;=;off;0900-1500,1700-2600;=;=;1100-2200',
      phone: '03-5555-0142',
      website: 'shiosai.example',
      diets: ['gluten_free'],
      tip: 'Sit at the counter. Lunch is half the price.',
    },
    'Book two weeks ahead',
  );
  await setReview(kenji, sushi, 5);
  const phone = await openApp(mei);
  const { page } = phone;
  phone.allowNetworkErrors();
  async function captureSheet(name: string) {
    await captureScreen(page, name);
    await getButton(page, t('common:dismiss')).click({ position: { x: 10, y: 10 } });
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await openGroup(page, group);
  await expect(getPlaceRow(page, sushi.name)).toBeVisible();
  await captureScreen(page, 'list');
  await getPlaceRow(page, sushi.name).click();
  await captureScreen(page, 'detail');
  await getButton(page, t('facts:tip.edit')).click();
  await captureSheet('tip');

  await page.getByRole('button', { name: `${t('restaurantDetail:fields.address')}: ` }).click();
  await captureScreen(page, 'address');
  await getButton(page, t('facts:taxi.open')).click();
  await expect(page.getByRole('dialog')).toHaveCount(1);
  await captureSheet('taxi');

  await getButton(page, t('facts:details.edit')).click();
  await page.getByRole('textbox', { name: t('facts:phone') }).fill('ask');
  await getButton(page, t('common:save')).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'details');
  await page.getByRole('textbox', { name: t('facts:phone') }).fill('03-5555-0142');
  await getButton(page, t('common:save')).click();

  await page.getByRole('button', { name: `${t('facts:hours.title')}: ` }).click();
  await captureScreen(page, 'week');
  await getButton(page, t('facts:hours.edit')).click();
  await expect(page.getByRole('dialog')).toHaveCount(1);
  await captureScreen(page, 'hours-editor');
  await page
    .getByRole('textbox', { name: t('facts:editor.end') })
    .first()
    .fill('3');
  await getButton(page, t('common:save')).click();
  await captureScreen(page, 'hours-error');
});

test("a group's city", async ({ openApp, t }) => {
  const mei = await createUser();
  const group = await createGroup(mei);
  const { page } = await openApp(mei);
  await openGroup(page, group, t('groups:tabs.members'));
  await page
    .getByRole('button', { name: t('groups:settings.title') })
    .last()
    .click();
  await page.getByRole('button', { name: `${t('cities:group.label')}, ` }).click();
  await page.getByLabel(t('cities:picker.search')).fill('kuns');
  await expect(page.getByRole('button', { name: /Kunshan/ })).toBeVisible();
  await captureScreen(page, 'city-picker');
  await page.getByRole('button', { name: /Kunshan/ }).click();
  await captureScreen(page, 'city-confirmation');
});
