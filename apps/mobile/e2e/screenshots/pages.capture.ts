import { createGroup, createUser } from '../support/api';
import { captureScreen } from '../support/capture';
import { API_URL } from '../support/environment';
import { listMails, waitForMail } from '../support/mail';
import { test } from '../support/test';
import { getContextOptions } from '../support/variant';

test("the server's public pages", async ({ browser, variant }) => {
  const page = await (await browser.newContext(getContextOptions(variant))).newPage();
  for (const name of ['privacy', 'terms', 'support', 'delete-account']) {
    await page.goto(`${API_URL}/${name}?language=${variant.language}`);
    await captureScreen(page, name);
  }

  const owner = await createUser('Mei');
  await createGroup(owner, { members: [await createUser('Kenji')] });
  const mailCount = (await listMails(owner.email)).length;
  await page.getByRole('textbox').fill(owner.email);
  await page.getByRole('button').click();
  await captureScreen(page, 'delete-account-sent');
  await page.goto((await waitForMail(owner.email, mailCount + 1)).link);
  await page.getByRole('button').scrollIntoViewIfNeeded();
  await captureScreen(page, 'delete-account-confirm');
  await page.context().close();
});
