import { submitSignUp } from '../support/account';
import { callApi, createEmailAddress, createGroup, createUser, getInvite } from '../support/api';
import { captureScreen } from '../support/capture';
import { waitForMail } from '../support/mail';
import { expect, test } from '../support/test';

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
