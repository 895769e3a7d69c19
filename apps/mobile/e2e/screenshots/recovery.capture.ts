import { randomUUID } from 'node:crypto';

import { createUser } from '../support/api';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/test';

test('render error', async ({ openApp, t }) => {
  const { page } = await openApp(await createUser(), {
    async beforeLaunch(phone) {
      phone.allowErrors(/TypeError|Cannot read properties of null/);
      const malformedList = { groups: [null], pendingGroups: [] };
      await phone.failRequests('GET /groups', { status: 200, json: malformedList });
    },
  });
  await expect(page.getByText(t('errors:crash.title'))).toBeVisible();
  await captureScreen(page, 'crash');
});

test('notification of a deleted group', async ({ openApp, t }) => {
  const { page } = await openApp(await createUser(), {
    device: { launchNotificationData: { groupId: randomUUID(), target: 'chat' } },
  });
  await expect(page.getByText(t('groups:unavailable.title'))).toBeVisible();
  await captureScreen(page, 'group-unavailable');
});
