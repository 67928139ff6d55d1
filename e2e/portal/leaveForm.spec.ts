import { expect } from '@playwright/test';

import { addTasting, syncPhones } from '@/__tests__/support/syncPhones';

import { signIn, test } from './portalTest';

test.beforeEach(async ({ page, phone }) => {
  const id = await addTasting(phone, 'Lusitanias');
  await syncPhones(phone);
  await signIn(page, phone.account);
  await page.goto(`/portal/tastings/${id}/edit`);
  page.on('dialog', (dialog) => dialog.dismiss());
});

test('leaving a changed form asks first', async ({ page }) => {
  await page.getByLabel('Overall description').fill('Not saved yet.');
  const dialog = page.waitForEvent('dialog');

  await page.getByRole('link', { name: 'Cancel' }).click({ noWaitAfter: true });

  expect((await dialog).type()).toBe('beforeunload');
});

test('leaving an unchanged form does not ask', async ({ page }) => {
  await page.getByRole('link', { name: 'Cancel' }).click();

  await expect(page.getByRole('heading', { name: 'Lusitanias' })).toBeVisible();
});
