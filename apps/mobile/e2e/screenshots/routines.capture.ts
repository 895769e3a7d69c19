import { randomUUID } from 'node:crypto';

import { confirmDialog, getButton, getField } from '../support/account';
import { callApi, createSampleData } from '../support/api';
import { captureScreen } from '../support/capture';
import { getSheetChip } from '../support/filters';
import { openGroup } from '../support/groups';
import { createGroupWithRestaurants, savePlace } from '../support/restaurantList';
import { createRoutine, openRoutines, runRoutines, setAlwaysOpen } from '../support/routines';
import { expect, test } from '../support/test';

test('filter sheet', async ({ openApp, t }) => {
  const { users, groups } = await createSampleData();
  const group = groups['Office Lunch'];
  await savePlace(users.mei, group, { name: 'Pop-up Tacos' });
  const { page } = await openApp(users.mei);
  await openGroup(page, group, t('groups:tabs.restaurants'));
  await getButton(page, t('filters:title')).click();
  await captureScreen(page, 'sheet');

  await getSheetChip(page, t('filters:hours'), t('filters:openNow')).click();
  await getButton(page, t('filters:point.choose')).click();
  await getButton(page, t('restaurantDetail:pin.useLocation')).click();
  await captureScreen(page, 'point');
  await getButton(page, t('filters:point.confirm')).click();
  await getSheetChip(page, t('filters:radius'), '5 km').click();
  await captureScreen(page, 'sheet-radius');
  await getSheetChip(page, t('filters:tags'), t('tags:ramen')).click();
  await getSheetChip(page, t('filters:tags'), t('tags:sushi')).click();
  await getSheetChip(page, t('filters:visits'), t('filters:unvisited', { dayCount: 7 })).click();
  await captureScreen(page, 'sheet-end');
  await getSheetChip(page, t('filters:tags'), t('tags:ramen')).click();
  await getSheetChip(page, t('filters:tags'), t('tags:sushi')).click();

  await getButton(page, t('filters:save.title')).click();
  await getField(page, t('filters:save.name')).fill('Quick lunch');
  await captureScreen(page, 'save');
  await confirmDialog(page, t('common:save'));
  await expect(page.getByRole('dialog')).toHaveCount(1);
  await page.getByRole('dialog').getByRole('button').last().click();
  await captureScreen(page, 'filtered-list');
});

test('routines', async ({ openApp, t }) => {
  const { users, groups } = await createSampleData();
  const group = groups['Office Lunch'];
  const values = {
    name: 'Friday drinks',
    action: 'poll',
    weekdays: [4],
    minuteOfDay: 990,
  } as const;
  const { id } = await createRoutine(users.mei, group, values);
  await callApi(users.mei, 'PUT', `/groups/${group.id}/routines/${id}/pause`, { isPaused: true });
  const phone = await openApp(users.kenji);
  const { page } = phone;
  await openGroup(page, group);
  await openRoutines(page, t);
  await page.getByRole('button', { name: /\d/ }).nth(2).click();
  await expect(page.getByText(t('routines:skipped'), { exact: true })).toBeVisible();
  await captureScreen(page, 'list');

  await getButton(page, t('common:edit')).first().click();
  await captureScreen(page, 'edit');
  await getButton(page, t('routines:form.newFilter')).click();
  await captureScreen(page, 'new-filter');
  await page.mouse.click(200, 20);
  await phone.goOffline();
  await getButton(page, t('common:save')).click();
  await captureScreen(page, 'offline');
});

test('first routine and its runs', async ({ openApp, t }) => {
  const { mei, group, koharu } = await createGroupWithRestaurants();
  await setAlwaysOpen(mei, koharu);
  const { page } = await openApp(mei);
  await openGroup(page, group, t('groups:tabs.chat'));
  await openRoutines(page, t);
  await captureScreen(page, 'empty');
  await getButton(page, t('common:back')).click();

  const filterId = randomUUID();
  const criteria = {
    tags: [],
    requiresAllTags: true,
    excludedTags: [],
    diets: ['kosher'],
    priceBands: [],
    areas: [],
    radius: null,
    isOpen: false,
    isUntried: false,
    unvisitedDayCount: null,
  };
  await callApi(mei, 'PUT', `/groups/${group.id}/filters/${filterId}`, {
    name: 'Kosher',
    criteria,
  });
  await createRoutine(mei, group, { name: 'Client lunch', filterId });
  await createRoutine(mei, group);
  await runRoutines(group);
  await expect(getButton(page, t('routines:open'))).toBeVisible();
  await expect(getButton(page, t('plan:rsvp.join'))).toBeVisible();
  await captureScreen(page, 'rolled');
});
