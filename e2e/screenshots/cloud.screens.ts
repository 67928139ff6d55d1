import { noop } from 'es-toolkit';

import { buildAccount, buildListItem } from '@/__tests__/support/builders';
import { attachPhoto, createPhones, syncPhones } from '@/__tests__/support/syncPhones';
import { createSampleTastings } from '@/dev/sampleTastings';
import { createApiClient } from '@/services/api/apiClient';

import { stubApiError } from '../support/apiStubs';
import { test } from '../support/appPreview';

const samples = createSampleTastings(12, new Date());
const ARCHIVE_URL = /\/archive(\?|$)/;

async function signIn(app, { email, password }: { email: string; password: string }) {
  await app.pressButton('Sign in');
  await app.typeText('E-mail', email);
  await app.typeText('Password', password);
  await app.pressButton('Sign in');
}

test('restore on a new phone', async ({ app, page }) => {
  const [oldPhone] = await createPhones(1, process.env.API_URL);
  await oldPhone.tastings.writeRecords(() => samples);
  for (const { id } of samples) await attachPhoto(oldPhone, id);
  await syncPhones(oldPhone);
  let releasePhotos = noop;
  const release = new Promise<void>((resolve) => (releasePhotos = resolve));
  let requestCount = 0;
  await page.route(/\/media\//, async (route) => {
    if (++requestCount > 5) await release;
    await route.continue();
  });

  await app.openApp('/cloud', { isPremium: true });
  await app.captureScreen('cloud/signed-out');
  await signIn(app, oldPhone.account);
  await page.getByText('Photos 5 of 12').waitFor();
  await app.captureScreen('cloud/progress');
  releasePhotos();
  await page.getByText('Up to date').waitFor();
  await app.captureScreen('cloud/up-to-date');
  await app.scrollToText('Web portal');
  await app.captureScreen('cloud/account');
});

test('refusals and failures', async ({ app, page }) => {
  const rejected = [
    { id: samples[0].id, code: 'invalid_record', message: '' },
    { id: samples[1].id, code: 'record_quota_exceeded', message: '' },
  ];
  await page.route(ARCHIVE_URL, async (route) => {
    if (route.request().method() !== 'PUT') return route.continue();
    const response = await route.fetch();
    return route.fulfill({ response, json: { ...(await response.json()), rejected } });
  });
  await app.openApp('/cloud', { isPremium: true, tastings: samples, account: buildAccount() });
  await page.getByText('Not uploaded').waitFor();
  await app.captureScreen('cloud/refusals');

  await stubApiError(page, 'GET /archive', 413, 'photo_quota_exceeded');
  await app.pressButton('Sync now');
  await page.getByText('No room for more photos').waitFor();
  await app.captureScreen('cloud/photo-quota');

  await stubApiError(page, 'GET /archive', 503, 'unavailable');
  await app.pressButton('Sync now');
  await page.getByText('Sync didn’t finish').waitFor();
  await app.captureScreen('cloud/server-error');

  await page.route(ARCHIVE_URL, (route) => route.abort());
  await app.pressButton('Sync now');
  await page.getByText('Offline — will sync later').waitFor();
  await app.captureScreen('cloud/offline');
});

test('another account', async ({ app, page }) => {
  const otherAccount = buildAccount();
  await createApiClient(process.env.API_URL).signUp(otherAccount);
  const withoutPhotoFile = { ...samples[0], photoRemoteKey: `${samples[0].id}.jpg` };
  await app.openApp('/cloud', {
    isPremium: true,
    tastings: [withoutPhotoFile, ...samples.slice(1)],
    listItems: [buildListItem(), buildListItem()],
    account: buildAccount(),
  });
  await page.getByText('1 photo isn’t in the cloud yet').waitFor();
  await app.captureScreen('cloud/unavailable-photo');

  await stubApiError(page, 'GET /archive', 401, 'unauthorized');
  await app.pressButton('Sync now');
  await signIn(app, otherAccount);
  await page.getByText('Add this journal to your account?').waitFor();
  await app.captureScreen('cloud/consent');
  await app.openApp('/');
  await app.captureScreen('cloud/paused');
});
