import { confirmDialog, getButton, getField } from './support/account';
import { callApi, createGroup, createUser, saveRestaurant } from './support/api';
import { getOption, getPickedName } from './support/deciding';
import { getPlaceRow } from './support/detail';
import { getGroupCard, openGroup, pressDialogButton } from './support/groups';
import type { Phone } from './support/Phone';
import {
  createPlan,
  getDinnerTime,
  getPinnedBar,
  getRadio,
  openPinnedItem,
  setPlanStart,
} from './support/plans';
import { waitForStoredText } from './support/storage';
import { expect, test } from './support/test';

const RAMEN = '麺屋 こはる';
const HOUR_MS = 60 * 60 * 1000;

async function createDinnerClub() {
  const [mei, kenji] = [await createUser('Mei'), await createUser('Kenji')];
  const group = await createGroup(mei, { members: [kenji] });
  const ramen = await saveRestaurant(mei, group, RAMEN);
  return { mei, kenji, group, ramen };
}

async function listReminderTimes(phone: Phone) {
  return (await phone.getDeviceState()).reminders.map(({ timestamp }) => timestamp);
}

test('a dinner goes from a time and a vote to a rated visit', async ({ openApp }) => {
  test.slow();
  const { mei, kenji, group } = await createDinnerClub();
  await saveRestaurant(mei, group, 'Forno Piccolo');
  const [{ page: organizer }, phone] = [await openApp(mei), await openApp(kenji)];
  const member = phone.page;

  await openGroup(organizer, group);
  await getButton(organizer, 'More ways to decide').click();
  await confirmDialog(organizer, 'Plan a meal');
  await organizer.getByRole('radiogroup', { name: 'Day' }).getByRole('radio').nth(2).click();
  await getField(organizer, 'Note').fill('Booked under Sato');
  await getButton(organizer, 'Invite and set up the vote').click();
  await getButton(organizer, 'Start the vote').click();
  await expect(getOption(organizer, RAMEN)).toBeVisible();

  await getRadio(member, 'Going').click();
  await getButton(member, RAMEN).click();
  await expect(organizer.getByText('1 of 2 voted')).toBeVisible();
  await getButton(organizer, 'Close vote').click();
  await confirmDialog(organizer, 'Close vote');
  await expect(organizer.getByRole('heading', { name: RAMEN })).toBeVisible();
  await phone.waitForNotification(`The vote is in: ${RAMEN}`);

  const { planId } = (await phone.getDeviceState()).reminders[0]!.data;
  await setPlanStart(planId!, -3 * 60 * 60);
  await getButton(organizer, 'We went').click();
  await confirmDialog(organizer, 'Record the visit');
  await phone.pressNotification(`How was ${RAMEN}?`);
  await expect(member.getByText('Booked under Sato')).toBeVisible();
  await getRadio(member, '4 stars').click();
  await confirmDialog(member, 'Save');

  await expect(member.getByRole('heading', { name: 'Your rating' })).toBeVisible();
  await expect(organizer.getByRole('heading', { name: 'How was it?' })).toBeVisible();
});

test('a roll becomes a plan, which is pinned above every tab', async ({ openApp }) => {
  const { mei, group } = await createDinnerClub();
  const { page } = await openApp(mei);
  await openGroup(page, group);
  await getButton(page, 'Pick').click();
  await expect(getPickedName(page)).toHaveText(RAMEN);

  await getButton(page, "Let's go").click();
  await getButton(page, 'Now').click();
  await getButton(page, 'Invite the group').click();
  await expect(getRadio(page, 'Going')).toBeChecked();
  await getButton(page, 'Back').click();

  for (const name of ['Restaurants', 'Members', 'Chat']) {
    await page.getByRole('tab', { name }).click();
    await expect(getPinnedBar(page)).toContainText(RAMEN);
  }
  await expect(getButton(page, 'See the plan')).toBeVisible();
});

test('a retry after a lost response makes one plan', async ({ openApp }) => {
  const { mei, group } = await createDinnerClub();
  const phone = await openApp(mei);
  const { page } = phone;
  await openGroup(page, group);
  await getPlaceRow(page, RAMEN).click();
  await getButton(page, "Let's go").click();
  const restore = await phone.dropResponses('POST /groups/*/plans');
  await getButton(page, 'Invite the group').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await restore();

  await getButton(page, 'Invite the group').click();

  await expect(getRadio(page, 'Going')).toBeChecked();
  expect((await callApi(mei, 'GET', '/groups')).groups[0].plans).toHaveLength(1);
});

test('a move asks a member again and moves their reminder', async ({ openApp }) => {
  const { mei, kenji, group, ramen } = await createDinnerClub();
  const plan = await createPlan(mei, group, { restaurantId: ramen.id });
  const phone = await openApp(kenji);
  await getRadio(phone.page, 'Going').click();
  await expect.poll(() => listReminderTimes(phone)).toHaveLength(2);
  const startsAt = getDinnerTime(3);

  await callApi(mei, 'PATCH', plan.path, { startsAt });

  await phone.waitForNotification('Mei moved the plan');
  await expect(getRadio(phone.page, 'Going')).not.toBeChecked();
  await expect.poll(() => listReminderTimes(phone)).toEqual([Date.parse(startsAt) - HOUR_MS]);
});

test('a traveller chooses and reads the time of the city', async ({ openApp }) => {
  const { mei, group, ramen } = await createDinnerClub();
  const plan = await createPlan(mei, group, { restaurantId: ramen.id });
  const { page } = await openApp(mei, { timezoneId: 'America/Los_Angeles' });
  await page
    .getByRole('button', { name: /7:30\sPM Tokyo time/ })
    .first()
    .click();
  await getButton(page, 'More').click();
  await confirmDialog(page, 'Edit plan');

  await getRadio(page, '7:45 PM').click();
  await getButton(page, 'Move the plan').click();

  await expect(getButton(page, 'More')).toBeVisible();
  expect((await callApi(mei, 'GET', plan.path)).startsAt).toMatch(/T10:45:00Z$/);
});

test('Calendar shares an iCalendar file', async ({ openApp }) => {
  const { mei, group, ramen } = await createDinnerClub();
  const plan = await createPlan(mei, group, { restaurantId: ramen.id });
  const phone = await openApp(mei);
  await openGroup(phone.page, group);
  await openPinnedItem(phone.page);

  await getButton(phone.page, 'Calendar').click();

  await expect
    .poll(async () => (await phone.getDeviceState()).sharedFiles)
    .toMatchObject([
      { mimeType: 'text/calendar', text: expect.stringContaining(`UID:${plan.id}`) },
    ]);
});

test('a plan that was never opened is readable offline, and an answer is refused', async ({
  openApp,
}) => {
  const { mei, kenji, group, ramen } = await createDinnerClub();
  await createPlan(mei, group, { restaurantId: ramen.id, note: 'West exit' });
  const phone = await openApp(kenji);
  const { page } = phone;
  await waitForStoredText(phone, 'West exit');
  await waitForStoredText(phone, 'openPolls');
  await phone.goOffline();
  await phone.restart();

  await openGroup(page, group);
  await openPinnedItem(page);
  await expect(page.getByText('West exit')).toBeVisible();
  await getRadio(page, 'Going').click();

  const bannerAndToast = page.getByRole('alert').filter({ hasText: "You're offline" });
  await expect(bannerAndToast).toHaveCount(2);
  await expect(getRadio(page, 'Going')).not.toBeChecked();
});

test('on a short screen, the first group stays above the tab bar under a plan', async ({
  openApp,
}) => {
  const { mei, group, ramen } = await createDinnerClub();
  await createPlan(mei, group, { restaurantId: ramen.id });
  const { page } = await openApp(mei, { viewport: { width: 320, height: 568 } });
  await expect(getRadio(page, 'Going')).toBeVisible();

  const card = (await getGroupCard(page, group).boundingBox())!;
  const tab = (await page.getByRole('tab', { name: 'Groups' }).boundingBox())!;

  expect(card.y + card.height).toBeLessThanOrEqual(tab.y);
});

test('a photo added from a recorded plan belongs to its visit', async ({ openApp }) => {
  const { mei, group, ramen } = await createDinnerClub();
  const plan = await createPlan(mei, group, { restaurantId: ramen.id });
  await setPlanStart(plan.id, -3 * 60 * 60);
  const { page } = await openApp(mei, { timezoneId: 'America/Los_Angeles' });
  await getButton(page, 'We went').click();
  await confirmDialog(page, 'Record the visit');

  await getButton(page, 'Add photos').click();
  await pressDialogButton(page, 'Add photos', 'Choose photos');
  await pressDialogButton(page, 'Add photos', 'Add');

  await expect
    .poll(() => callApi(mei, 'GET', `/groups/${group.id}/history`))
    .toMatchObject({ visits: [{ photos: [{ authorId: mei.id }] }] });
});

test('the agenda tells an ended plan from an upcoming one', async ({ openApp }) => {
  const { mei, group, ramen } = await createDinnerClub();
  const endedPlan = await createPlan(mei, group, { restaurantId: ramen.id });
  await setPlanStart(endedPlan.id, -3 * 60 * 60);
  await createPlan(mei, group, { restaurantId: ramen.id });
  const { page } = await openApp(mei);
  await openGroup(page, group);

  await getButton(page, 'Plans and votes').click();

  await expect(page.getByRole('dialog').getByRole('button', { name: RAMEN })).toHaveText([
    /^Did you go\?/,
    /^(?!Did you go)/,
  ]);
});
