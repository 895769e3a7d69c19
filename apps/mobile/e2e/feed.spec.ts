import { callApi, createGroup, createUser, saveRestaurant } from './support/api';
import { openGroup } from './support/groups';
import type { Phone } from './support/Phone';
import { readQueryCache } from './support/queryCache';
import { createJoinedGroup, launchWithProxy } from './support/realtime';
import { recordRequestPaths } from './support/requests';
import { expect, test } from './support/test';

async function waitForStoredQueries(phone: Phone, count: number): Promise<void> {
  await expect.poll(async () => Object.keys(await readQueryCache(phone)).length).toBe(count);
}

test('a reconnection with 10 unchanged groups takes 3 requests', async ({ openApp }) => {
  const mei = await createUser('Mei');
  for (let index = 0; index < 10; index += 1) await createGroup(mei);
  const { phone, proxy } = await launchWithProxy(openApp, mei);
  await waitForStoredQueries(phone, 2 + 10 * 3);
  const paths = recordRequestPaths(phone);

  await phone.goOffline();
  await phone.goOnline();
  await expect.poll(() => paths).toContain('/notifications');
  proxy.events.length = 0;
  await phone.page.clock.fastForward('00:25');
  await expect.poll(() => proxy.events.length).toBeGreaterThan(0);

  expect(paths.sort()).toEqual(['/account', '/groups', '/notifications']);
});

test('opening a group, and an edit in it, do not download its list again', async ({ openApp }) => {
  const { mei, kenji, group } = await createJoinedGroup();
  const restaurant = await saveRestaurant(kenji, group, 'Forno Piccolo');
  const { phone } = await launchWithProxy(openApp, mei);
  await waitForStoredQueries(phone, 2 + 3);
  const paths = recordRequestPaths(phone);
  const groupPath = `/groups/${group.id}`;

  await openGroup(phone.page, group);
  await callApi(kenji, 'PATCH', `${groupPath}/restaurants/${restaurant.id}`, { name: 'Koharu' });
  await expect(phone.page.getByText('Koharu')).toBeVisible();

  expect(new Set(paths)).toEqual(
    new Set([`${groupPath}/changes`, `${groupPath}/restaurants/ratings`]),
  );
});
