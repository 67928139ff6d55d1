import { expect, type Page } from '@playwright/test';
import path from 'node:path';

import { editTasting, syncPhones } from '@/__tests__/support/syncPhones';
import { runQuery } from '@/dev/scripts/database';
import { findFreePort, PROJECT_ROOT } from '@/dev/scripts/processes';
import { startServer } from '@/dev/scripts/server';

import { signIn, submitForm, test, waitForResetLink } from '../portal/portalTest';
import {
  drawnTasting,
  longTasting,
  photographedTasting,
  unscoredTasting,
  uploadSampleArchive,
} from '../portal/sampleArchive';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'screenshots/portal');
const TASTING_PATH = `/portal/tastings/${drawnTasting.id}`;

const VARIANTS = [
  { language: 'en', colorScheme: 'dark', width: 360, height: 740 },
  { language: 'en', colorScheme: 'dark', width: 1440, height: 900 },
  { language: 'en', colorScheme: 'light', width: 360, height: 740 },
  { language: 'en', colorScheme: 'light', width: 1440, height: 900 },
  { language: 'it', colorScheme: 'light', width: 360, height: 740 },
] as const;

/** Writes the whole page in each variant of its language, and fails if it scrolls sideways. */
async function capturePage(page: Page, name: string) {
  const root = page.locator('html');
  const pageLanguage = await root.getAttribute('lang');
  for (const { language, colorScheme, width, height } of VARIANTS) {
    if (language !== pageLanguage) continue;
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    expect.soft(await root.evaluate((element) => element.scrollWidth), name).toBe(width);
    // The `fullPage` option would draw the fixed bars across the middle of the page.
    await page.setViewportSize({
      width,
      height: await root.evaluate((element) => element.scrollHeight),
    });
    const fileName = `${name}.${width}-${colorScheme}-${language}.png`;
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), caret: 'initial' });
  }
}

async function captureUrl(page: Page, url: string, name: string) {
  await page.goto(url);
  await capturePage(page, name);
}

for (const locale of ['en-GB', 'it-IT']) {
  test.describe(locale, () => {
    test.use({ locale });

    test('public pages', async ({ page, phone }) => {
      await captureUrl(page, '/portal/privacy', 'privacy');
      await captureUrl(page, '/portal/login', 'sign-in');
      await submitForm(page, { email: phone.account.email, password: 'wrong password' });
      await capturePage(page, 'sign-in-refused');
    });

    test('password reset', async ({ page, phone, backend }) => {
      await captureUrl(page, '/portal/forgot-password', 'reset-request');
      await submitForm(page, { email: 'anna' });
      await capturePage(page, 'reset-request-invalid');
      await submitForm(page, { email: phone.account.email });
      await capturePage(page, 'reset-requested');
      const link = await waitForResetLink(backend, phone.account.email);
      await captureUrl(page, link, 'reset-form');
      await submitForm(page, { password: 'short' });
      await capturePage(page, 'reset-form-invalid');
      await submitForm(page, { password: 'a new password' });
      await capturePage(page, 'reset-done');
      await captureUrl(page, link, 'reset-link-used');
    });

    test('server without e-mail', async ({ page, backend: { databaseUrl, mediaDirectory } }) => {
      const address = { host: '127.0.0.1', port: await findFreePort() };
      const options = { ...address, databaseUrl, mediaDirectory, smtpPort: null };
      const server = await startServer(options, 'ignore');
      try {
        await captureUrl(page, `${server.url}/portal/forgot-password`, 'reset-unavailable');
      } finally {
        await server.stop('SIGKILL');
      }
    });

    test('empty account', async ({ page, phone }) => {
      await signIn(page, phone.account);
      await capturePage(page, 'journal-empty');
      await captureUrl(page, '/portal/tastings?favourites=true', 'journal-no-favourites');
      await captureUrl(page, '/portal/humidor', 'humidor-empty');
      await captureUrl(page, '/portal/to-try', 'to-try-empty');
      await captureUrl(page, TASTING_PATH, 'not-found');
      await captureUrl(page, '/portal/account', 'account');
      await captureUrl(page, '/portal/account/delete', 'account-delete');
      await submitForm(page, { password: 'wrong password' });
      await capturePage(page, 'account-delete-refused');
    });

    test.describe('with an archive', () => {
      test.beforeEach(async ({ page, phone }) => {
        await uploadSampleArchive(phone, page);
        await signIn(page, phone.account);
      });

      test('reading', async ({ page }) => {
        await capturePage(page, 'journal');
        await captureUrl(page, '/portal/tastings?q=partagas&sort=score', 'journal-search');
        await captureUrl(page, '/portal/tastings?q=pipe', 'journal-no-results');
        await captureUrl(page, '/portal/humidor', 'humidor');
        await captureUrl(page, '/portal/to-try', 'to-try');
        const tastings = {
          tasting: drawnTasting,
          'tasting-photo': photographedTasting,
          'tasting-unscored': unscoredTasting,
          'tasting-long': longTasting,
        };
        for (const [name, { id }] of Object.entries(tastings)) {
          await captureUrl(page, `/portal/tastings/${id}`, name);
          await page.pdf({
            path: path.join(OUTPUT_DIRECTORY, `${name}.${locale}.pdf`),
            format: 'A4',
          });
        }
      });

      test('editing', async ({ page, phone, context }) => {
        await captureUrl(page, `${TASTING_PATH}/edit`, 'edit');
        await submitForm(page, { name: '', priceCents: '1,2,3', overall: 'Cocoa, then leather.' });
        await page.locator('summary').first().click();
        await capturePage(page, 'edit-invalid');
        await editTasting(phone, drawnTasting.id, { overall: 'Better than the last one.' });
        await syncPhones(phone);
        await submitForm(page, { name: drawnTasting.name, priceCents: '22' });
        await capturePage(page, 'edit-conflict');
        await context.clearCookies();
        await submitForm(page);
        await capturePage(page, 'edit-session-ended');
        await phone.tastings.deleteTasting(drawnTasting.id);
        await syncPhones(phone);
        await submitForm(page, { email: phone.account.email, password: phone.account.password });
        await capturePage(page, 'edit-deleted');
        await submitForm(page);
        await capturePage(page, 'tasting-saved');
      });

      test('deleting', async ({ page, phone }) => {
        await captureUrl(page, `${TASTING_PATH}/delete`, 'delete');
        await editTasting(phone, drawnTasting.id, { pairing: 'espresso' });
        await syncPhones(phone);
        await submitForm(page);
        await capturePage(page, 'delete-conflict');
      });

      test('server error', async ({ page, phone, backend }) => {
        await runQuery(
          backend.databaseUrl,
          `UPDATE archive_records SET body = '[]' WHERE user_id = (SELECT id FROM users WHERE email = $1)`,
          [phone.account.email],
        );
        await captureUrl(page, TASTING_PATH, 'server-error');
      });
    });
  });
}
