import { getButton, getField, submitSignIn } from './support/account';
import { createGroup, createUser } from './support/api';
import { getPlaceRow, LINKS, listRestaurants } from './support/detail';
import { getToast } from './support/groups';
import { expect, test } from './support/test';

const POST_URL = 'https://www.instagram.com/p/C1a2B3c4D5e/';

async function createMember() {
  const mei = await createUser();
  return { mei, group: await createGroup(mei) };
}

test('a link shared into a closed app is saved in one tap', async ({ openApp }) => {
  const { mei, group } = await createMember();
  const { page } = await openApp(mei, { device: { incomingText: LINKS.inCatalog } });

  await getButton(page, `Save to ${group.name}`).click();

  await expect(getToast(page, 'Saved 麺屋 こはる')).toBeVisible();
});

test('a link shared while signed out opens after signing in', async ({ openApp }) => {
  const { mei, group } = await createMember();
  const phone = await openApp(null, { device: { incomingText: LINKS.inCatalog } });
  await expect(phone.page.getByText('Sign in to save the place you shared.')).toBeVisible();

  await phone.restart();
  await submitSignIn(phone.page, mei);

  await expect(getButton(phone.page, `Save to ${group.name}`)).toBeVisible();
});

test('the next share starts with the group that was chosen last', async ({ openApp }) => {
  const { mei } = await createMember();
  const group = await createGroup(mei);
  const phone = await openApp(mei, { device: { incomingText: LINKS.inCatalog } });
  const { page } = phone;
  await page.getByRole('button', { name: /Change group$/ }).click();
  await page.getByRole('radio', { name: group.name }).click();
  await getButton(page, `Save to ${group.name}`).click();
  await expect(getToast(page, 'Saved 麺屋 こはる')).toBeVisible();
  await createGroup(mei);

  await phone.shareIntoApp(LINKS.withoutCoordinates);

  await expect(getButton(page, `Save to ${group.name}`)).toBeVisible();
});

test('a caption continues to a draft with its name, address, price and link', async ({
  openApp,
}) => {
  const { mei, group } = await createMember();
  const caption = `📍 そば処 みなも\n住所：渋谷区神南1-22-7\n予算 ¥2,000\n${POST_URL}`;
  const phone = await openApp(mei);
  phone.allowNetworkErrors();
  await phone.shareIntoApp(caption);
  await expect(phone.page.getByText("Couldn't read this link.")).toBeVisible();

  await getButton(phone.page, `Save to ${group.name}`).click();

  await expect
    .poll(() => listRestaurants(mei, group))
    .toMatchObject([
      { name: 'そば処 みなも', address: '渋谷区神南1-22-7', priceBand: 2, sourceUrl: POST_URL },
    ]);
});

test('a Google link that holds only a search starts that search', async ({ openApp }) => {
  const { mei } = await createMember();
  const phone = await openApp(mei);
  phone.allowNetworkErrors();

  await phone.shareIntoApp('https://www.google.com/maps/search/forno/@35.66,139.7,15z');

  await expect(getField(phone.page, 'Name or cuisine')).toHaveValue('forno');
  await expect(getPlaceRow(phone.page, 'Forno Piccolo')).toBeVisible();
});
