import { callApi, createGroup, createUser, requestToJoin } from '../support/api';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/test';

test('a notice about a deleted group', async ({ openApp, t }) => {
  const [mei, sora] = [await createUser('Mei'), await createUser('Sora')];
  const group = await createGroup(mei);
  await createGroup(sora);
  await requestToJoin(sora, group);
  const { page } = await openApp(sora);
  await expect(page.getByText(t('common:pending'))).toBeVisible();

  await callApi(mei, 'DELETE', `/groups/${group.id}`);

  const notice = t('members:joinNotice.group_deleted', { name: group.name });
  await expect(page.getByText(notice)).toBeVisible();
  await captureScreen(page, 'group-deleted');
});
