import { confirmDialog, getButton, getField } from '../support/account';
import { callApi, createGroup, createUser, saveRestaurant, sendMessage } from '../support/api';
import { captureScreen } from '../support/capture';
import { createPick, createPoll, getOption } from '../support/deciding';
import { openGroup } from '../support/groups';
import {
  createPlan,
  getDinnerTime,
  getPinnedBar,
  getRadio,
  openPinnedItem,
  setPlanStart,
  setRsvp,
} from '../support/plans';
import { expect, test } from '../support/test';

const NAMES = ['麺屋 こはる', 'Forno Piccolo', 'Green Table'] as const;
const IN_TOKYO = { timezoneId: 'Asia/Tokyo' };

async function createDinnerClub(hours = '1100-2300;=;=;=;=;=;=') {
  const [mei, kenji, yuna, wei, alex] = await Promise.all([
    createUser('Mei'),
    createUser('Kenji'),
    createUser('Yuna'),
    createUser('Wei'),
    createUser('Alexandra Featherstonehaugh'),
  ]);
  const members = [kenji, yuna, wei, alex];
  const group = await createGroup(mei, { name: 'Friday Ramen Club', members });
  const ramen = await saveRestaurant(kenji, group, NAMES[0]);
  const facts = { priceBand: 2, hours, phone: '03-5555-0142' };
  await callApi(mei, 'PATCH', `/groups/${group.id}/restaurants/${ramen.id}/facts`, facts);
  const saveOthers = () =>
    Promise.all(NAMES.slice(1).map((name) => saveRestaurant(mei, group, name)));
  return { mei, kenji, yuna, wei, group, ramen, saveOthers };
}

test('a plan from a roll to the visit', async ({ openApp, t }) => {
  const { mei, kenji, yuna, wei, group, ramen } = await createDinnerClub();
  const pick = await createPick(kenji, group);
  const note = 'Booked for 7 under Sato';
  const plan = await createPlan(kenji, group, {
    restaurantId: ramen.id,
    pickMessageId: pick.id,
    note,
  });
  await setRsvp(yuna, plan, 'going', 2);
  await setRsvp(wei, plan, 'maybe');
  await sendMessage(yuna, group, 'Which exit do we meet at?');
  const phone = await openApp(mei, IN_TOKYO);
  const { page } = phone;
  await getRadio(page, t('plan:rsvp.going')).click();
  await captureScreen(page, 'groups');
  await openGroup(page, group, t('groups:tabs.chat'));
  await captureScreen(page, 'chat');
  await openPinnedItem(page);
  await captureScreen(page, 'detail');
  await page.getByRole('button', { name: t('plan:companions.add') }).click();
  await getButton(page, t('common:increase')).click();
  await captureScreen(page, 'companions');
  await confirmDialog(page, t('common:save'));
  await phone.goOffline();
  await captureScreen(page, 'offline');
  await phone.goOnline();

  await setPlanStart(plan.id, -3 * 60 * 60);
  await getButton(page, t('plan:outcome.visited')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'ended');
  await getButton(page, t('common:back')).click();
  await getButton(page, t('common:back')).click();
  await captureScreen(page, 'groups-ended');
  await getButton(page, t('plan:outcome.visited')).click();
  await captureScreen(page, 'who-came');
  await confirmDialog(page, t('plan:outcome.record'));
  await expect(page.getByText(t('plan:outcome.rate'))).toBeVisible();
  await captureScreen(page, 'visited');
});

test('making, moving and cancelling a plan as a traveller', async ({ openApp, t }) => {
  const { mei, kenji, group, saveOthers } = await createDinnerClub('0600-0900;=;=;=;=;=;=');
  await createPick(kenji, group);
  await saveOthers();
  const { page } = await openApp(mei, { timezoneId: 'America/New_York' });
  await openGroup(page, group, t('groups:tabs.chat'));
  await captureScreen(page, 'result');
  await getButton(page, t('plan:letsGo')).click();
  await page
    .getByRole('group', { name: t('plan:form.when') })
    .getByRole('button')
    .last()
    .click();
  await captureScreen(page, 'form');
  await getField(page, t('plan:form.note')).fill('West exit, by the statue');
  await getButton(page, t('plan:form.create')).click();
  await expect(getRadio(page, t('plan:rsvp.going'))).toBeChecked();
  await captureScreen(page, 'closed-then');

  await getButton(page, t('common:more')).click();
  await confirmDialog(page, t('plan:form.editTitle'));
  await page.getByRole('button', { name: t('plan:form.choosePlace') }).click();
  await captureScreen(page, 'places');
  await page.getByRole('dialog').getByRole('button', { name: NAMES[1] }).click();
  await captureScreen(page, 'move');
  await getButton(page, t('plan:form.move')).click();
  await getButton(page, t('common:more')).click();
  await confirmDialog(page, t('plan:cancel.action'));
  await expect(page.getByText(t('plan:cancel.title'))).toBeVisible();
  await captureScreen(page, 'cancel-question');
  await confirmDialog(page, t('plan:cancel.action'));
  await expect(page.getByText(t('plan:cancelled'))).toBeVisible();
  await captureScreen(page, 'cancelled');
  await getButton(page, t('common:back')).click();
  await captureScreen(page, 'chat-changes');
});

test('a plan whose place a vote chooses', async ({ openApp, t }) => {
  const { mei, kenji, group, ramen, saveOthers } = await createDinnerClub();
  const restaurants = [ramen, ...(await saveOthers())];
  const plan = await createPlan(kenji, group);
  await callApi(kenji, 'PATCH', plan.path, { startsAt: getDinnerTime(3) });
  await createPoll(kenji, group, restaurants, 'Lunch today?');
  let restore = async () => {};
  const phone = await openApp(mei, {
    ...IN_TOKYO,
    beforeLaunch: async (launched) =>
      (restore = await launched.failRequests('GET /groups/*/plans/*')),
  });
  const { page } = phone;
  await getButton(page, NAMES[1]).scrollIntoViewIfNeeded();
  await captureScreen(page, 'groups-vote');
  await openGroup(page, group);
  await captureScreen(page, 'pinned-vote');
  await openPinnedItem(page);
  await expect(getOption(page, NAMES[0])).toBeVisible();
  await captureScreen(page, 'vote');
  await getButton(page, t('common:back')).click();
  await getPinnedBar(page)
    .getByRole('button', { name: t('plan:agenda') })
    .click();
  await captureScreen(page, 'agenda');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('plan:undecided') })
    .click();
  await expect(getButton(page, t('common:retry'))).toBeVisible();
  await captureScreen(page, 'error');
  await restore();
  const release = await phone.holdRequests('GET /groups/*/plans/*');
  await getButton(page, t('common:retry')).click();
  await captureScreen(page, 'retrying');
  await release();
  await expect(getButton(page, t('poll:start'))).toBeVisible();
  await captureScreen(page, 'undecided');
  await getButton(page, t('poll:start')).click();
  await getButton(page, t('poll:create.submit')).click();
  await expect(page.getByRole('heading', { name: t('plan:voting') })).toBeVisible();
  await expect(page.getByRole('status')).toHaveCount(0);
  await captureScreen(page, 'voting');
});

test('a plan that is loading', async ({ openApp, t }) => {
  const mei = await createUser('Mei');
  await createPlan(mei, await createGroup(mei));
  const { page } = await openApp(mei, {
    beforeLaunch: (phone) => phone.holdRequests('GET /groups/*/plans/*'),
  });
  await page.getByRole('button', { name: t('plan:undecided') }).click();
  await captureScreen(page, 'loading');
});
