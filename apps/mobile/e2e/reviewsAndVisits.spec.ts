import { getButton } from './support/account';
import { recordVisit, sendMessage } from './support/api';
import { createPick } from './support/deciding';
import { getVisibleText, listRestaurants, setReview } from './support/detail';
import { RESTAURANT_NAME, test } from './support/detailScenario';
import { getToast, openGroup, pressDialogButton } from './support/groups';
import { expect } from './support/test';

test('acceptance check 10: a review shows no name', async ({ scenario }) => {
  const { mei, kenji, openDetail } = scenario;
  const { page } = await openDetail(kenji);
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('textbox', { name: 'Comment' }).fill('Great crust');
  await pressDialogButton(page, RESTAURANT_NAME, 'Save');
  await expect(getToast(page, 'Rating saved')).toBeVisible();

  const { page: otherPage } = await openDetail(mei);
  const review = otherPage.getByRole('listitem');
  await expect(review).toHaveText(/^\w{3} \d+(, \d{4})?Great crust$/);
  await expect(review.getByRole('img', { name: 'Rated 4 out of 5' })).toBeVisible();
  await expect(getVisibleText(otherPage, 'Kenji')).toHaveCount(0);
});

test('a comment over 500 characters is refused and kept whole', async ({ scenario }) => {
  const comment = '旨'.repeat(501);
  const { page } = await scenario.openDetail(scenario.mei);
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('textbox', { name: 'Comment' }).fill(comment);
  await pressDialogButton(page, RESTAURANT_NAME, 'Save');
  await expect(page.getByRole('alert').last()).toHaveText('Use 500 characters or fewer.');
  await expect(page.getByRole('textbox', { name: 'Comment' })).toHaveValue(comment);
});

test('the comment field stays in view when its sheet loses height', async ({ scenario }) => {
  const { page } = await scenario.openDetail(scenario.mei);
  await page.getByRole('radio', { name: '4 stars' }).click();
  const commentField = page.getByRole('textbox', { name: 'Comment' });
  await commentField.click();

  // The height that a keyboard leaves on the smallest phone.
  await page.setViewportSize({ width: 320, height: 315 });

  await expect(commentField).toBeInViewport({ ratio: 0.6 });
});

async function pressNotificationDuringComment({ mei, kenji, group, openDetail }) {
  const phone = await openDetail(mei);
  await phone.page.getByRole('radio', { name: '4 stars' }).click();
  await phone.page.getByRole('textbox', { name: 'Comment' }).fill('Crisp crust');
  await sendMessage(kenji, group, 'Where are you?');
  await phone.pressNotification('Where are you?');
  return phone.page;
}

test('Keep editing after a notification press keeps the comment', async ({ scenario }) => {
  const page = await pressNotificationDuringComment(scenario);

  await getButton(page, 'Keep editing').click();

  await expect(page.getByRole('textbox', { name: 'Comment' })).toHaveValue('Crisp crust');
});

test('Discard after a notification press opens the chat', async ({ scenario }) => {
  const page = await pressNotificationDuringComment(scenario);

  await getButton(page, 'Discard').click();

  await expect(page.getByRole('tab', { name: 'Chat', selected: true })).toBeVisible();
});

test('editing a review changes the average', async ({ scenario }) => {
  const { mei, kenji, restaurant, openDetail } = scenario;
  await setReview(kenji, restaurant, 5);
  await setReview(mei, restaurant, 4, 'Great crust');
  const { page } = await openDetail(mei);
  await getButton(page, 'Edit your rating').click();
  await expect(page.getByRole('textbox', { name: 'Comment' })).toHaveValue('Great crust');
  await page.getByRole('dialog').getByRole('radio', { name: '2 stars' }).click();
  await pressDialogButton(page, RESTAURANT_NAME, 'Save');
  await expect(page.getByRole('img', { name: 'Rated 3.5 out of 5, 2 ratings' })).toBeVisible();
});

test('deleting the only review leaves no ratings', async ({ scenario }) => {
  await setReview(scenario.mei, scenario.restaurant, 4, 'Great crust');
  const { page } = await scenario.openDetail(scenario.mei);
  await getButton(page, 'Edit your rating').click();
  await getButton(page, 'Delete your rating').click();
  await pressDialogButton(page, 'Delete your rating?', 'Delete');
  await expect(getVisibleText(page, 'Be the first to rate it')).toBeVisible();
  await expect(getVisibleText(page, 'Great crust')).toBeHidden();
});

test('a comment survives a failed save', async ({ scenario: { mei, openDetail } }) => {
  const phone = await openDetail(mei);
  const { page } = phone;
  await phone.failRequests('PUT /groups/*/restaurants/*/review');
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('textbox', { name: 'Comment' }).fill('Great crust');
  await pressDialogButton(page, RESTAURANT_NAME, 'Save');
  await expect(page.getByRole('alert').last()).toContainText("Couldn't reach Forkroll");
  await expect(page.getByRole('textbox', { name: 'Comment' })).toHaveValue('Great crust');
});

test('a visit can be undone', async ({ scenario: { mei, group, openDetail } }) => {
  const { page } = await openDetail(mei);
  await getButton(page, 'We went here').click();
  await expect(getButton(page, 'Remove visit: Today')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(getVisibleText(page, "Your group hasn't been here yet.")).toBeVisible();
  expect(await listRestaurants(mei, group)).toMatchObject([{ lastVisitedOn: null }]);
});

test('a visit can be recorded for an earlier day', async ({ scenario: { mei, openDetail } }) => {
  const { page } = await openDetail(mei);
  await getButton(page, 'Another day').click();
  await pressDialogButton(page, 'When did you go?', 'Yesterday');
  await expect(getButton(page, 'Remove visit: Yesterday')).toBeVisible();
});

test('a visit invites a member who has not rated', async ({ scenario }) => {
  await recordVisit(scenario.mei, scenario.restaurant, 1);
  const { page } = await scenario.openDetail(scenario.kenji);
  await getButton(page, 'Rate it').click();
  await expect(page.getByRole('dialog', { name: RESTAURANT_NAME })).toContainText(
    "Your name isn't shown",
  );
});

test('a pick card opens the detail screen at the rating', async ({ scenario, openApp }) => {
  const { mei, group } = scenario;
  await createPick(mei, group);
  const { page } = await openApp(mei);
  await openGroup(page, group, 'Chat');
  await getButton(page, 'We went here').click();
  await getButton(page, 'Rate it').click();
  await expect(
    page.getByRole('dialog', { name: RESTAURANT_NAME }).getByRole('radiogroup'),
  ).toBeVisible();
});
