import { buildAccount, buildTasting } from '@/__tests__/support/builders';

import { stubApiError } from '../support/apiStubs';
import { test } from '../support/appPreview';

test('sign in and sign up', async ({ app, page }) => {
  await app.openApp('/sign-in');
  await app.captureScreen('account/sign-in');
  await app.typeText('E-mail', 'anna.bianchi@example.com');
  await app.typeText('Password', 'wrong');
  await app.pressButton('Sign in');
  await page.getByText(/doesn’t match/).waitFor();
  await app.captureScreen('account/sign-in-refused');
  await stubApiError(page, 'POST /auth/login', 429, 'rate_limited');
  await app.pressButton('Sign in');
  await app.captureScreen('account/sign-in-rate-limited');
  await app.pressButton('New here? Create an account');
  await app.captureScreen('account/sign-up');
  await app.pressButton('Create account');
  await app.captureScreen('account/sign-up-invalid');
});

test('password reset', async ({ app, page }) => {
  await app.openApp('/forgot-password?email=anna@example.com');
  await app.captureScreen('account/reset');
  await app.pressButton('Send link');
  await page.getByText('Check your inbox').waitFor();
  await app.captureScreen('account/reset-sent');
  await stubApiError(page, 'POST /auth/password-reset', 503, 'password_reset_unavailable');
  await app.pressButton('Use another address');
  await app.pressButton('Send link');
  await app.captureScreen('account/reset-unavailable');
});

test('settings, signed out', async ({ app }) => {
  await app.openApp('/settings');
  await app.pressButton(/Restore purchases/);
  await app.captureScreen('settings/signed-out');
  await app.pressButton(/Appearance/);
  await app.captureScreen('settings/appearance');
  await app.pressButton('Close');
  await app.scrollToText('Version');
  await app.captureScreen('settings/about');
  await app.pressButton(/Privacy/);
  await app.captureScreen('settings/privacy');
});

test('settings, signed in', async ({ app }) => {
  await app.openApp('/settings', {
    account: buildAccount(),
    tastings: [buildTasting(), buildTasting()],
  });
  await app.captureScreen('settings/signed-in');
  await app.pressButton(/Sign out/);
  await app.captureScreen('account/sign-out');
  await app.pressButton('Cancel');
  await app.pressButton(/Delete account/);
  await app.captureScreen('account/delete');
});
