import { submitSignUp } from '../support/account';
import { callApi, createEmailAddress, createGroup, createUser, getInvite } from '../support/api';
import { captureScreen } from '../support/capture';
import { API_URL } from '../support/environment';
import { listMails, waitForMail } from '../support/mail';
import { expect, test } from '../support/test';
import { getContextOptions } from '../support/variant';

test('mail and the pages that links open', async ({ openApp, t, variant }) => {
  const phone = await openApp(null);
  const email = createEmailAddress();
  await submitSignUp(phone.page, { email, password: 'correct horse' }, t);
  await expect(phone.page.getByText(t('account:verify.submit'))).toBeVisible();
  const page = await phone.page.context().newPage();

  const verificationMail = await waitForMail(email);
  await page.setContent(verificationMail.html);
  await captureScreen(page, 'mail');
  await page.goto(verificationMail.link);
  await captureScreen(page, 'verify');
  await page.getByRole('button').click();
  await captureScreen(page, 'verified');

  await callApi(null, 'POST', '/auth/forgot-password', { email, language: variant.language });
  const resetMail = await waitForMail(email, 2);
  await page.goto(resetMail.link);
  await captureScreen(page, 'reset-password');
  await page.goto(resetMail.link.replace('token=', 'token=x'));
  await captureScreen(page, 'reset-password-invalid');

  const owner = await createUser();
  const invite = await getInvite(owner, await createGroup(owner));
  await page.goto(invite.url);
  await captureScreen(page, 'invite');
});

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
