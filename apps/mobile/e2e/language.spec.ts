import type { Page } from '@playwright/test';

import { ja } from '../src/i18n/locales/ja';
import { confirmDialog, getButton, getField, getSettingsTab } from './support/account';
import { callApi, createGroup, createUser, sendMessage } from './support/api';
import { createTranslator } from './support/createTranslator';
import { getPlaceRow } from './support/detail';
import { openGroup } from './support/groups';
import { expect, test } from './support/test';

const t = createTranslator('ja');

const EMAIL_ADDRESS = /[\w.]+@[\w.]+/g;
const GROUP_NAME = '金曜ラーメン部';
const PLACE_NAMES = ['麺屋 こはる', '鮨 しおさい'];

const findLatinWords = (text: string) => text.match(/[A-Za-z]{2,}/g) ?? [];

function listStrings(value: object | string): string[] {
  return typeof value === 'string' ? [value] : Object.values(value).flatMap(listStrings);
}

/** Names that Japanese text keeps in Latin letters, such as "Forkroll" and "QR". */
const ALLOWED_WORDS = new Set([
  ...listStrings(ja).flatMap((text) => findLatinWords(text.replace(/{{.*?}}/g, ''))),
  ...['OpenStreetMap', 'Overture', 'Foursquare', 'GeoNames', 'km'],
]);

/** Reads all visible text, labels and placeholders. */
async function findUntranslatedWords(page: Page) {
  const text = await page.evaluate(() => {
    const labels = [...document.querySelectorAll('[aria-label], [placeholder]')]
      .filter((element) => element.checkVisibility())
      .flatMap((element) =>
        ['aria-label', 'placeholder'].map((name) => element.getAttribute(name)),
      );
    return [document.body.innerText, ...labels].join('\n');
  });
  const words = findLatinWords(text.replace(EMAIL_ADDRESS, ''));
  return words.filter((word) => !ALLOWED_WORDS.has(word));
}

async function expectJapanese(page: Page, expectedText: string) {
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  await expect
    .poll(() => findUntranslatedWords(page), `the screen with "${expectedText}"`)
    .toEqual([]);
}

/** Presses a button, checks the screen that it opens, and leaves that screen. */
async function checkScreen(
  page: Page,
  buttonName: string,
  expectedText: string,
  exitName = t('back'),
) {
  await getButton(page, buttonName).last().click();
  await expectJapanese(page, expectedText);
  await getButton(page, exitName).click();
}

async function checkSettingsScreens(page: Page) {
  await expectJapanese(page, t('settings:autoCity.label'));
  await checkScreen(page, t('settings:attributions.title'), t('settings:attributions.message'));
  await checkScreen(page, t('settings:deleteAccount.title'), t('errors:codes.owns_groups'));
}

async function checkTabScreens(page: Page) {
  await page.getByRole('tab', { name: t('tabs.Saved') }).click();
  await expectJapanese(page, PLACE_NAMES[0]);
  await page.getByRole('tab', { name: t('tabs.Groups') }).click();
  await expectJapanese(page, t('memberCount', { count: 2 }));

  await getButton(page, t('groups:add')).click();
  await checkScreen(page, t('groups:create.title'), t('groups:create.name'));
  await getButton(page, t('groups:add')).click();
  await getButton(page, t('groups:join.title')).click();
  await page.getByLabel(t('groups:join.searchLabel')).fill(GROUP_NAME);
  await expectJapanese(page, t('groups:join.enterCode'));
  await checkScreen(page, t('groups:join.scan'), t('groups:scan.hint'), t('close'));
  await getButton(page, t('back')).click();
}

async function checkRestaurantScreens(page: Page) {
  await expectJapanese(page, PLACE_NAMES[0]);
  await checkScreen(
    page,
    t('restaurants:addRestaurant'),
    t('addRestaurant:modes.search'),
    t('close'),
  );

  await getPlaceRow(page, PLACE_NAMES[0]).click();
  await expectJapanese(page, t('facts:directions'));
  await getButton(page, t('more')).click();
  await checkScreen(page, t('edit'), t('restaurantDetail:pin.move'));
  await getButton(page, t('back')).click();
}

async function checkDecisionScreens(page: Page) {
  await getButton(page, t('groups:pick')).click();
  await expectJapanese(page, t('pick:title'));
  await checkScreen(page, t('poll:start'), t('poll:create.deadline'), t('close'));
  await getButton(page, t('close')).click();
}

async function checkGroupScreens(page: Page) {
  await page.getByRole('tab', { name: t('groups:tabs.chat') }).click();
  await expectJapanese(page, t('today'));
  await page.getByRole('tab', { name: t('groups:tabs.members') }).click();
  await expectJapanese(page, t('members:invite.share'));
  await checkScreen(page, t('groups:settings.title'), t('groups:settings.rename'));
  await getButton(page, t('back')).click();
}

async function checkSignedOutScreens(page: Page, email: string) {
  await getButton(page, 'Language, English').click();
  await page.getByRole('radio', { name: '日本語' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectJapanese(page, t('account:tagline'));
  await checkScreen(page, t('account:signIn.forgotPassword'), t('account:forgotPassword.message'));
  await getButton(page, t('account:signIn.createAccount')).click();
  await expectJapanese(page, t('account:signUp.message'));
  await getField(page, t('account:displayName')).fill('芽衣');
  await getField(page, t('account:email')).fill(email);
  await getField(page, t('account:password')).fill('correct horse');
  await getButton(page, t('account:signUp.submit')).click();
  await expectJapanese(page, t('account:verify.title'));
}

test('acceptance check 11: after selecting Japanese, every screen shows Japanese text', async ({
  openApp,
}) => {
  test.slow();
  const [mei, kenji] = [await createUser('芽衣'), await createUser('健二')];
  const group = await createGroup(mei, { name: GROUP_NAME, members: [kenji] });
  for (const [index, name] of PLACE_NAMES.entries()) {
    const place = { name, cuisine: 'ramen', lat: 35.6 + index / 100, lng: 139.7 };
    await callApi(mei, 'POST', `/groups/${group.id}/restaurants`, { place });
  }
  await sendMessage(kenji, group, 'おなかすいた');

  const phone = await openApp(mei, { language: 'en' });
  const { page } = phone;
  await getSettingsTab(page).click();
  await getButton(page, 'Language, System').click();
  await page.getByRole('radio', { name: '日本語' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await checkSettingsScreens(page);
  await checkTabScreens(page);
  await openGroup(page, group);
  await checkRestaurantScreens(page);
  await checkDecisionScreens(page);
  await checkGroupScreens(page);
  await getSettingsTab(page, t).click();
  await getButton(page, t('settings:signOut.label')).click();
  phone.allowAccessErrors();
  await confirmDialog(page, t('settings:signOut.label'));
  await checkSignedOutScreens(page, mei.email);
});

test("an account's language overrides the language of a new device", async ({ openApp }) => {
  const user = await createUser();
  await callApi(user, 'PATCH', '/account', { language: 'ja' });
  const { page } = await openApp(user, { language: 'zh' });

  await expect(getSettingsTab(page, t)).toBeVisible();
});

test('selecting Chinese changes the language at once', async ({ openApp }) => {
  const { page } = await openApp(await createUser());
  await getSettingsTab(page).click();
  await getButton(page, 'Language, System').click();
  await page.getByRole('radio', { name: '简体中文' }).click();

  await expect(getSettingsTab(page, createTranslator('zh'))).toBeVisible();
});

test("the System setting follows the device's language", async ({ openApp }) => {
  const { page } = await openApp(await createUser(), { language: 'zh' });

  await expect(getSettingsTab(page, createTranslator('zh'))).toBeVisible();
});

test('the chosen language reaches the device, which selects the glyphs', async ({ openApp }) => {
  const phone = await openApp(await createUser());
  await getSettingsTab(phone.page).click();
  await getButton(phone.page, 'Language, System').click();
  await phone.page.getByRole('radio', { name: '日本語' }).click();

  await expect.poll(async () => (await phone.getDeviceState()).languageSetting).toBe('ja');
});
