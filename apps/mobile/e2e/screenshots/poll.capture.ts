import { confirmDialog, getButton } from '../support/account';
import { callApi, createGroup, createUser, saveRestaurant } from '../support/api';
import { captureScreen } from '../support/capture';
import { getMessageList, getSettledTop } from '../support/chat';
import { createPoll, getOption, setVotes } from '../support/deciding';
import { openGroup } from '../support/groups';
import { expect, test } from '../support/test';

const NAMES = ['麺屋 こはる', 'Forno Piccolo', 'スパイスカレー 象の昼寝', 'Green Table'] as const;
const HOUR_MS = 60 * 60 * 1000;

test('poll states', async ({ openApp, t }) => {
  test.slow();
  const [mei, kenji] = [await createUser('Mei'), await createUser('Kenji')];
  const group = await createGroup(mei, { members: [kenji, await createUser('Wei')] });
  const phone = await openApp(mei);
  const { page } = phone;
  await openGroup(page, group, t('groups:tabs.chat'));
  await getButton(page, t('chat:composer.attach')).click();
  await getButton(page, t('chat:composer.startPoll')).click();
  await expect(page.getByText(t('poll:create.tooFew'))).toBeVisible();
  await captureScreen(page, 'create-too-few');

  const restaurants = await Promise.all(NAMES.map((name) => saveRestaurant(kenji, group, name)));
  await getButton(page, t('poll:create.submit')).click();
  await captureScreen(page, 'create-invalid');
  await getButton(page, t('poll:create.draw')).click();
  await captureScreen(page, 'create-filled');
  await getButton(page, t('poll:create.choose')).click();
  await captureScreen(page, 'create-sheet');
  await confirmDialog(page, t('common:done'));
  await getButton(page, t('common:close')).click();
  await confirmDialog(page, t('common:discard'));

  const restore = await phone.failRequests('GET /groups/*/polls/*');
  const poll = await createPoll(mei, group, restaurants, 'Saturday dinner');
  await expect(getButton(page, t('common:retry'))).toBeVisible();
  await captureScreen(page, 'error');
  await restore();
  const release = await phone.holdRequests('GET /groups/*/polls/*');
  await phone.goOffline();
  await getButton(page, t('common:retry')).click();
  await expect(page.getByText(t('poll:notCached'))).toBeVisible();
  await captureScreen(page, 'offline');
  await phone.goOnline();
  await captureScreen(page, 'loading');
  await release();

  await setVotes(kenji, poll, restaurants.slice(0, 2));
  await getOption(page, NAMES[0]).click();
  await getButton(page, t('poll:veto.label', { name: NAMES[2] })).click();
  await callApi(kenji, 'DELETE', `/groups/${group.id}/restaurants/${restaurants[3]!.id}`);
  await expect(getOption(page, NAMES[3])).toBeDisabled();
  await expect(page.getByRole('status')).toHaveCount(0);
  await captureScreen(page, 'open');

  await page.clock.setSystemTime(Date.now() + HOUR_MS);
  await expect(getMessageList(page).getByText(t('poll:counting'))).toBeVisible();
  await captureScreen(page, 'counting');

  await getButton(page, t('poll:close.action')).click();
  await captureScreen(page, 'close-question');
  await confirmDialog(page, t('poll:close.action'));
  await expect(getOption(page, NAMES[0])).toContainText(t('poll:status.winner'));
  await captureScreen(page, 'closed');
});

test('a random poll with option details and a countdown', async ({ openApp, t }) => {
  const mei = await createUser('Mei');
  const group = await createGroup(mei);
  const ramen = await saveRestaurant(mei, group, NAMES[0], { note: 'The yuzu ramen one' });
  await Promise.all(NAMES.slice(1, 3).map((name) => saveRestaurant(mei, group, name)));
  await callApi(mei, 'PUT', `/groups/${group.id}/restaurants/${ramen.id}/review`, { rating: 4 });
  const facts = { priceBand: 2, hours: '0500-2800;=;=;=;=;=;=' };
  await callApi(mei, 'PATCH', `/groups/${group.id}/restaurants/${ramen.id}/facts`, facts);
  const phone = await openApp(mei);
  const { page } = phone;
  await openGroup(page, group);
  await getButton(page, t('pick:menu.title')).click();
  await confirmDialog(page, t('pick:menu.randomPoll'));
  await captureScreen(page, 'create-random');

  const restore = await phone.dropResponses('POST /groups/*/polls');
  await getButton(page, t('poll:create.submit')).click();
  await expect(page.getByText(t('errors:codes.network'))).toBeVisible();
  await restore();
  await getButton(page, t('poll:create.minutes', { minutes: 2 })).click();
  await getButton(page, t('poll:create.submit')).click();
  await expect(page.getByText(t('poll:create.alreadyStarted.title'))).toBeVisible();
  await captureScreen(page, 'already-started');

  await confirmDialog(page, t('poll:create.alreadyStarted.open'));
  await getSettledTop(getOption(page, NAMES[0]));
  await getOption(page, NAMES[0]).click();
  await expect(page.getByText(t('poll:fullTurnout')).first()).toBeVisible();
  await captureScreen(page, 'countdown');
});
