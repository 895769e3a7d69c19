import { confirmDialog, getButton, getField } from './support/account';
import { callApi } from './support/api';
import { createTranslator } from './support/createTranslator';
import { getSheetChip } from './support/filters';
import { openGroup } from './support/groups';
import type { Phone } from './support/Phone';
import { openPinnedItem } from './support/plans';
import { createGroupWithRestaurants, SHIOSAI } from './support/restaurantList';
import { createRoutine, openRoutines, runRoutines, setAlwaysOpen } from './support/routines';
import { expect, type OpenApp, test } from './support/test';

const ENGLISH = createTranslator('en');
const TOKYO_FORMAT = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Asia/Tokyo',
  weekday: 'short',
  hour: '2-digit',
  minute: '2-digit',
});

async function listReminderTimes(phone: Phone) {
  return (await phone.getDeviceState()).reminders.map(({ timestamp }) => timestamp);
}

test('a weekday routine reminds, rolls from its filter and gathers the members', async ({
  openApp,
}) => {
  test.slow();
  const { mei, kenji, group, shiosai } = await createGroupWithRestaurants();
  await setAlwaysOpen(mei, shiosai);
  const [{ page }, phone] = [await openApp(mei), await openApp(kenji)];
  await openGroup(page, group);
  await openRoutines(page, ENGLISH);

  await getButton(page, 'New routine').click();
  await getField(page, 'Name').fill('Team lunch');
  await getButton(page, 'New filter').click();
  await getSheetChip(page, 'Leave out', 'Cheap').click();
  await getButton(page, 'Use 1 place').click();
  await getField(page, 'Filter name').fill('Treat');
  await confirmDialog(page, 'Save');
  await expect(page.getByText('1 place fits next time.')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await getButton(page, 'Save').click();
  await expect(page.getByText('Rolls the dice · Treat')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect
    .poll(async () => (await listReminderTimes(phone)).map(TOKYO_FORMAT.format).sort())
    .toEqual(['Fri', 'Mon', 'Thu', 'Tue', 'Wed'].map((day) => `${day} 11:45`));

  await runRoutines(group);
  await phone.waitForNotification(`Team lunch: ${SHIOSAI}. Are you in?`);
  await openGroup(phone.page, group, 'Chat');
  await expect(phone.page.getByText('Team lunch rolled the dice').last()).toBeVisible();
  await getButton(phone.page, "I'm in").click();

  await openPinnedItem(page);
  await expect(page.getByText('1 going').filter({ visible: true }).first()).toBeVisible();
});

test("skipping a day removes another member's reminder for it", async ({ openApp }) => {
  const { mei, kenji, group } = await createGroupWithRestaurants();
  await createRoutine(mei, group);
  const [phone, { page }] = [await openApp(mei), await openApp(kenji)];
  await expect.poll(() => listReminderTimes(phone)).toHaveLength(5);
  const times = await listReminderTimes(phone);
  await openGroup(page, group);
  await openRoutines(page, ENGLISH);

  await page
    .getByRole('button', { name: /^Skip / })
    .last()
    .click();

  await expect.poll(() => listReminderTimes(phone)).toEqual(times.slice(0, -1));
});

test('a retry after a lost response saves one routine', async ({ openApp }) => {
  const { mei, group } = await createGroupWithRestaurants();
  const phone = await openApp(mei);
  const { page } = phone;
  await openGroup(page, group);
  await openRoutines(page, ENGLISH);
  await getButton(page, 'New routine').click();
  const restore = await phone.dropResponses('PUT /groups/*/routines/*');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await restore();

  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Pause')).toBeVisible();
  expect((await callApi(mei, 'GET', '/groups')).groups[0].routines).toHaveLength(1);
});

async function openRenamedRoutine(openApp: OpenApp) {
  const { mei, group } = await createGroupWithRestaurants();
  const routine = await createRoutine(mei, group);
  const { page } = await openApp(mei);
  await openGroup(page, group);
  await openRoutines(page, ENGLISH);
  await page.getByRole('button', { name: /^Edit/ }).click();
  await getField(page, 'Name').fill('Renamed');
  return { mei, page, routine, path: `/groups/${group.id}/routines/${routine.id}` };
}

test('a rename keeps the days that another device changed meanwhile', async ({ openApp }) => {
  const { mei, page, routine, path } = await openRenamedRoutine(openApp);
  await callApi(mei, 'PUT', path, { ...routine, weekdays: [5, 6] });
  // The covered Routines screen shows that the change has arrived.
  await expect(page.getByText('Weekends')).toBeAttached();

  await getButton(page, 'Save').click();

  await expect
    .poll(async () => (await callApi(mei, 'GET', '/groups')).groups[0].routines)
    .toMatchObject([{ name: 'Renamed', weekdays: [5, 6] }]);
});

test('saving does not recreate a routine that another device deleted', async ({ openApp }) => {
  const { mei, page, path } = await openRenamedRoutine(openApp);
  await callApi(mei, 'DELETE', path);
  await expect(getButton(page, 'Delete routine')).toBeHidden();

  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toContainText('deleted');
  expect((await callApi(mei, 'GET', '/groups')).groups[0].routines).toEqual([]);
});

test('a time fits its slot with large text', async ({ openApp }) => {
  const { mei, group } = await createGroupWithRestaurants();
  const { page } = await openApp(mei, { fontScale: 1.5 });
  await openGroup(page, group);
  await openRoutines(page, ENGLISH);
  await getButton(page, 'New routine').click();

  const slot = page.getByRole('radio', { name: /^11:45\sAM$/ });

  expect(await slot.evaluate(({ scrollWidth, clientWidth }) => scrollWidth - clientWidth)).toBe(0);
});
