import { getButton, getField } from './support/account';
import { callApi, createGroup, createUser, getInvite } from './support/api';
import { getToast, openGroup, openJoin, pressDialogButton } from './support/groups';
import { expect, test, type OpenApp } from './support/test';

test('a new code is shown also if the invite cannot be fetched again', async ({ openApp }) => {
  const owner = await createUser('Mei');
  const group = await createGroup(owner);
  const phone = await openApp(owner);
  const { page } = phone;
  await openGroup(page, group, 'Members');
  await getButton(page, 'Share invite').click();
  await getButton(page, 'Make a new code').click();
  await phone.failRequests('GET /groups/*/invite');

  await pressDialogButton(page, 'Make a new code?', 'Replace code');

  await expect(getToast(page, 'New code ready')).toBeVisible();
  const { code } = await getInvite(owner, group);
  await expect(page.getByText(new RegExp(`^${[...code].join('\\W?')}$`))).toBeVisible();
});

async function openInviteCard(openApp: OpenApp) {
  const [owner, invitee] = [await createUser('Mei'), await createUser('Sora')];
  const group = await createGroup(owner);
  const phone = await openApp(invitee, { beforeLaunch: ({ page }) => page.clock.install() });
  const { page } = phone;
  phone.allowAccessErrors();
  await openJoin(page);
  await getButton(page, 'Enter a code').click();
  await getField(page, 'Invite code').fill((await getInvite(owner, group)).code);
  await getButton(page, 'Find group').click();
  const requestButton = page.getByRole('button', { name: /^Request to join/ });
  await expect(requestButton).toBeVisible();
  return { owner, groupPath: `/groups/${group.id}`, page, requestButton };
}

test('an open invite card shows the new name of its group', async ({ openApp }) => {
  const { owner, groupPath, page } = await openInviteCard(openApp);

  await callApi(owner, 'PATCH', groupPath, { name: 'Saturday Soba' });
  await page.clock.fastForward('00:31');

  await expect(page.getByText('Saturday Soba')).toBeVisible();
});

test('an open invite card disappears after its code is replaced', async ({ openApp }) => {
  const { owner, groupPath, page, requestButton } = await openInviteCard(openApp);

  await callApi(owner, 'POST', `${groupPath}/invite`);
  await page.clock.fastForward('00:31');

  await expect(requestButton).toBeHidden();
});

test('a request to a deleted group removes its invite card', async ({ openApp }) => {
  const { owner, groupPath, requestButton } = await openInviteCard(openApp);
  await callApi(owner, 'DELETE', groupPath);

  await requestButton.click();

  await expect(requestButton).toBeHidden();
});
