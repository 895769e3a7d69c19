import type {
  GroupListResponse,
  LoginResponse,
  RestaurantResponse,
} from '../../src/services/api/generatedApi';
import { getButton } from '../support/account';
import { callApi, sendMessage, type TestUser } from '../support/api';
import { captureScreen } from '../support/capture';
import { createPoll, getOption, getPickedName, setVotes } from '../support/deciding';
import { getGroupCard, openGroup } from '../support/groups';
import { getVisitCard } from '../support/history';
import { expect, test } from '../support/test';

const OPTION_NAMES = ['Forno Piccolo', '蜀香楼', 'Green Table'] as const;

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
  await expect(getGroupCard(page, group).last()).toBeVisible();
  await captureScreen(page, 'groups');
  await openGroup(page, group);
  await getButton(page, t('filters:openNow')).click();
  await captureScreen(page, 'restaurants');
  await getButton(page, t('history:title')).click();
  await expect(getVisitCard(page, '蜀香楼').first()).toBeVisible();
  await captureScreen(page, 'history');
  await getButton(page, t('common:back')).click();

  await page.getByRole('tab', { name: t('groups:tabs.chat') }).click();
  await sendMessage(kenji, group, 'And on Saturday? Anything but ramen');
  const poll = await createPoll(kenji, group, options, 'Saturday dinner');
  await setVotes(kenji, poll, options.slice(0, 2));
  await setVotes(yuna, poll, options);
  await getOption(page, OPTION_NAMES[0]).last().click();
  await captureScreen(page, 'vote');

  await getButton(page, t('groups:pickFiltered')).click();
  await expect(getPickedName(page)).toBeVisible();
  await captureScreen(page, 'pick');
});
