import { confirmDialog, getButton } from './support/account';
import { callApi, createGroup, createUser, requestToJoin, saveRestaurant } from './support/api';
import { getOption } from './support/deciding';
import { openGroup, openGroupSettings, pressDialogButton } from './support/groups';
import { createGuestLink, openGuestPage, submitAnswer } from './support/guests';
import { createPlan, getRadio, setPlanStart } from './support/plans';
import { expect, test } from './support/test';

const RAMEN = '麺屋 こはる';
const PIZZA = 'Forno Piccolo';

test('a Friday dinner with three members and a guest goes from the vote to the recorded visit', async ({
  browser,
  openApp,
  variant,
}) => {
  test.slow();
  const [mei, kenji, yuna] = await Promise.all([
    createUser('Mei'),
    createUser('Kenji'),
    createUser('Yuna'),
  ]);
  const group = await createGroup(mei, { members: [kenji, yuna] });
  const ramen = await saveRestaurant(mei, group, RAMEN);
  await saveRestaurant(mei, group, PIZZA);
  const [meiPhone, kenjiPhone] = [await openApp(mei), await openApp(kenji)];
  const organizer = meiPhone.page;

  await test.step('Mei sets the time and starts the vote', async () => {
    await openGroup(organizer, group);
    await getButton(organizer, 'More ways to decide').click();
    await confirmDialog(organizer, 'Plan a meal');
    await organizer.getByRole('button', { name: /^(Tonight|Tomorrow night)$/ }).click();
    const days = organizer.getByRole('radiogroup', { name: 'Day' });
    await days.getByRole('radio', { name: /Fri/ }).first().click();
    await getButton(organizer, 'Invite and set up the vote').click();
    await getButton(organizer, 'Start the vote').click();
    await getOption(organizer, RAMEN).click();
  });

  const url = await test.step('Mei shares the guest link', async () => {
    await getButton(organizer, 'Guest link').click();
    await getButton(organizer, 'Share link').click();
    await expect.poll(async () => (await meiPhone.getDeviceState()).sharedTexts).toHaveLength(1);
    await getButton(organizer, 'Dismiss').click({ position: { x: 10, y: 10 } });
    return /http\S+/.exec((await meiPhone.getDeviceState()).sharedTexts[0]!)![0];
  });

  const guest = await openGuestPage(browser, variant, url, { javaScriptEnabled: false });
  await test.step('Tom answers and votes in a browser without JavaScript', async () => {
    await expect(guest.getByRole('heading')).toHaveText('Friday dinner');
    await submitAnswer(guest, { name: 'Tom', status: 'going', votes: [RAMEN] });
    await expect(guest.getByRole('status')).toContainText("You're going, Tom.");
    await expect(organizer.getByText('1 of 3 voted · plus 1 guest')).toBeVisible();
  });

  await test.step('Kenji and Yuna open the link in the app, and the vote ends after its countdown', async () => {
    await expect(getRadio(kenjiPhone.page, 'Going')).toBeVisible();
    await kenjiPhone.openDeepLink(url);
    const yunaPhone = await openApp(yuna);
    await yunaPhone.restart({ launchUrl: url });
    for (const { page } of [kenjiPhone, yunaPhone]) {
      await expect(getOption(page, PIZZA)).toBeVisible();
      await getRadio(page, 'Going').click();
    }
    await getOption(kenjiPhone.page, RAMEN).click();
    await getOption(yunaPhone.page, PIZZA).click();
    await expect(getOption(organizer, RAMEN)).toHaveAccessibleName(/3 votes/);
    await expect(organizer.getByText(/^Everyone has voted\sEnds in/)).toBeVisible();
    await expect(organizer.getByRole('heading', { name: RAMEN })).toBeVisible({ timeout: 60_000 });
    await expect(organizer.getByRole('heading', { name: '4 going' })).toBeVisible();
    await expect(organizer.getByText('Guest · Going')).toBeVisible();
  });

  await test.step('Tom sees the result, with directions and the calendar file', async () => {
    await guest.reload();
    await expect(guest.getByText(RAMEN)).toBeVisible();
    await expect(guest.getByRole('link', { name: 'Google Maps' })).toHaveAttribute(
      'href',
      new RegExp(ramen.lat!.toFixed(6)),
    );
    const [download] = await Promise.all([
      guest.waitForEvent('download'),
      guest.getByRole('link', { name: 'Calendar' }).click(),
    ]);
    expect(download.suggestedFilename()).toBe('plan.ics');
  });

  await test.step('Mei records the visit, and the link expires', async () => {
    const planId = (await meiPhone.getDeviceState()).reminders[0]!.data.planId!;
    await setPlanStart(planId, -7 * 60 * 60);
    await getButton(organizer, 'We went').click();
    await confirmDialog(organizer, 'Record the visit');
    await expect(organizer.getByText('Who came · plus 1 guest')).toBeVisible();
    const { visit } = await callApi(mei, 'GET', `/groups/${group.id}/plans/${planId}`);
    expect(visit.memberIds.toSorted()).toEqual([mei.id, kenji.id, yuna.id].toSorted());
    await guest.reload();
    await expect(guest.getByRole('heading')).toHaveText('This link has expired');
  });
  await guest.close();
});

test('the organizer removes a guest and turns off the link', async ({
  browser,
  openApp,
  variant,
}) => {
  const mei = await createUser('Mei');
  const url = await createGuestLink(mei, await createPlan(mei, await createGroup(mei)));
  const guest = await openGuestPage(browser, variant, url);
  await submitAnswer(guest, { name: 'Tom', status: 'going' });
  const phone = await openApp(mei);
  const { page } = phone;
  await expect(getRadio(page, 'Going')).toBeVisible();
  await phone.openDeepLink(url);

  await getButton(page, 'Options for Tom').click();
  await pressDialogButton(page, 'Tom', 'Remove guest');
  await pressDialogButton(page, 'Remove Tom?', 'Remove');
  await expect(page.getByText('Guest · Going')).toBeHidden();
  await guest.reload();
  await expect(guest.getByRole('heading')).toHaveText('Your answer was removed');

  await getButton(page, 'Guest link').click();
  await getButton(page, 'Turn off the link').click();
  await pressDialogButton(page, 'Turn off the link?', 'Turn off');
  await expect(page.getByText('The link is off')).toBeVisible();
  await guest.reload();
  await expect(guest.getByRole('heading')).toHaveText("This link doesn't work");
  await guest.close();
});

test('a member shares the invite once the owner allows it', async ({ openApp }) => {
  const [mei, kenji] = [await createUser('Mei'), await createUser('Kenji')];
  const group = await createGroup(mei, { members: [kenji] });
  const [{ page: owner }, { page: member }] = [await openApp(mei), await openApp(kenji)];
  await openGroup(member, group, 'Members');
  await openGroupSettings(owner, group);

  await owner.getByRole('switch', { name: 'Members can invite' }).click();

  await getButton(member, 'Share invite').click();
  await expect(member.getByRole('img', { name: 'Invite QR code' })).toBeVisible();
  await expect(getButton(member, 'Make a new code')).toBeHidden();
});

test('the owner approves all requests at once', async ({ openApp }) => {
  const mei = await createUser('Mei');
  const group = await createGroup(mei);
  for (const name of ['Kenji', 'Yuna']) await requestToJoin(await createUser(name), group);
  const { page } = await openApp(mei);
  await openGroup(page, group, 'Members');

  await getButton(page, 'Approve all').click();
  await pressDialogButton(page, 'Approve all 2 requests?', 'Approve all');

  await expect(page.getByRole('heading', { name: '3 members' })).toBeVisible();
  await expect(page.getByText('Wants to join')).toBeHidden();
});
