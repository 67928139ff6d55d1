import { expect } from '@playwright/test';

import { signIn, test, waitForResetLink } from './portalTest';

test('the link in the e-mail sets a new password', async ({ page, phone, backend }) => {
  await page.goto('/portal/login');
  await page.getByRole('link', { name: 'Forgot password?' }).click();
  await page.getByLabel('E-mail').fill(phone.account.email);
  await page.getByRole('button', { name: 'Send link' }).click();

  await page.goto(await waitForResetLink(backend, phone.account.email));
  await page.getByLabel('New password').fill('a new password');
  await page.getByRole('button', { name: 'Change password' }).click();

  await expect(page.getByRole('status')).toContainText('Your password has been changed');
  await signIn(page, { ...phone.account, password: 'a new password' });
  await expect(page.getByRole('heading', { name: 'My Cigars' })).toBeVisible();
});
