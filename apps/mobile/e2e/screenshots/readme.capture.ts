import type {
  GroupListResponse,
  LoginResponse,
  RestaurantResponse,
} from '../../src/services/api/generatedApi';
import { getButton } from '../support/account';
import { callApi, sendMessage, type TestUser } from '../support/api';
import { captureScreen } from '../support/capture';
import { createPoll, getOption, getPickedName, setVotes } from '../support/deciding';
import { getPlaceRow, getVisibleText } from '../support/detail';
import { openGroup } from '../support/groups';
import { getVisitCard } from '../support/history';
import { createPlan, setRsvp } from '../support/plans';
import { expect, test } from '../support/test';

const OPTION_NAMES = ['Forno Piccolo', '蜀香楼', 'Green Table'] as const;
const PLANNED_NAME = '麺屋 こはる';

/** The seed's own groups have fixed ids and therefore fixed icons, unlike `createSampleData`. */
async function signInSeedUser(key: string): Promise<TestUser> {
  const credentials = { email: `${key}@example.com`, password: 'roll-the-dice' };
  const login = await callApi<LoginResponse>(null, 'POST', '/auth/login', credentials);
  return { ...login.user, ...credentials, accessToken: login.accessToken };
}

test('the screens of docs/screenshots.png', async ({ openApp, t }, { project }) => {
  test.skip(project.name !== 'en-light', 'The test modifies the seed, so it runs only once.');
  const mei = await signInSeedUser('mei');
  const [kenji, yuna] = [await signInSeedUser('kenji'), await signInSeedUser('yuna')];
  const { groups } = await callApi<GroupListResponse>(mei, 'GET', '/groups');
  const group = groups.find(({ name }) => name === 'Friday Ramen Club')!;
  const path = `/groups/${group.id}/restaurants`;
  const restaurants = await callApi<RestaurantResponse[]>(mei, 'GET', path);
  const options = OPTION_NAMES.map((name) => restaurants.find((item) => item.name === name)!);
  const { page } = await openApp(mei);
  await openGroup(page, group);
  await expect(getPlaceRow(page, PLANNED_NAME)).toBeVisible();
  await captureScreen(page, 'restaurants');
  await getButton(page, t('history:title')).click();
  await expect(getVisitCard(page, '蜀香楼').first()).toBeVisible();
  await captureScreen(page, 'history');
  await getButton(page, t('common:back')).click();

  await getButton(page, t('filters:openNow')).click();
  await getButton(page, t('groups:pick')).click();
  await expect(getPickedName(page)).toBeVisible();
  await captureScreen(page, 'pick');
  await getButton(page, t('common:close')).click();

  const restaurantId = restaurants.find(({ name }) => name === PLANNED_NAME)!.id;
  const plan = await createPlan(mei, group, { restaurantId });
  for (const user of [kenji, yuna]) await setRsvp(user, plan, 'going');
  await sendMessage(yuna, group, 'See you there!');
  await getButton(page, t('common:back')).click();
  await expect(getVisibleText(page, 'See you there!')).toBeVisible();
  await captureScreen(page, 'groups');

  await getVisibleText(page, 'See you there!').click();
  await page.getByRole('tab', { name: t('groups:tabs.chat') }).click();
  await sendMessage(kenji, group, 'And on Saturday? Anything but ramen');
  const poll = await createPoll(kenji, group, options, 'Saturday dinner');
  await setVotes(kenji, poll, options.slice(0, 2));
  await setVotes(yuna, poll, options);
  await getOption(page, OPTION_NAMES[0]).click();
  await captureScreen(page, 'vote');
});
