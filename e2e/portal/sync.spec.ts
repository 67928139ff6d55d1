import { expect } from '@playwright/test';

import {
  addTasting,
  addTastingWithPhoto,
  editTasting,
  listTastingNames,
  syncPhones,
} from '@/__tests__/support/syncPhones';

import { signIn, test } from './portalTest';

test('a synced tasting shows with its photo, and its edit reaches the phone', async ({
  page,
  phone,
}) => {
  const { id, key } = await addTastingWithPhoto(phone, 'Lusitanias');
  await syncPhones(phone);

  await signIn(page, phone.account);
  await page.getByRole('link', { name: 'Lusitanias' }).click();
  await expect(page.getByRole('heading', { name: 'Lusitanias', level: 1 })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Your photo' })).toHaveJSProperty('naturalWidth', 1);
  await page.getByRole('link', { name: 'Edit' }).click();
  const firstThird = page.getByRole('region', { name: 'First third' });
  await firstThird.getByText('9', { exact: true }).click();
  await firstThird.getByLabel('Add a flavour').click();
  await firstThird.getByText('Cedar').click();
  await firstThird.getByRole('textbox').fill('Pepper at first.\nThen cedar.');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('status')).toContainText('Saved');
  await syncPhones(phone);

  expect(phone.tastings.getRecord(id)).toMatchObject({
    finalScore: 90,
    photoUri: key,
    phases: expect.arrayContaining([
      { phase: 'first', score: 9, notes: 'Pepper at first.\nThen cedar.', flavours: ['cedar'] },
    ]),
  });
});

test('edits made on the phone and in an open form both survive', async ({ page, phone }) => {
  const id = await addTasting(phone);
  await editTasting(phone, id, { overall: '\nStarts with a line break.' });
  await syncPhones(phone);
  await signIn(page, phone.account);
  await page.goto(`/portal/tastings/${id}/edit`);

  await page.getByLabel('Pairing').fill('espresso');
  await editTasting(phone, id, { overall: 'From the phone.' });
  await syncPhones(phone);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toContainText('changed on another device');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('status')).toContainText('Saved');
  await syncPhones(phone);

  const expected = { pairing: 'espresso', overall: 'From the phone.' };
  expect(phone.tastings.getRecord(id)).toMatchObject(expected);
});

test('a tasting deleted in the portal leaves the phone at its next sync', async ({
  page,
  phone,
}) => {
  await addTasting(phone, 'Lusitanias');
  await addTasting(phone, 'Shorts');
  await syncPhones(phone);
  await signIn(page, phone.account);

  await page.getByRole('link', { name: 'Lusitanias' }).click();
  await page.getByRole('link', { name: 'Delete' }).click();
  await page.getByRole('button', { name: 'Delete tasting' }).click();
  await expect(page.getByRole('status')).toContainText('deleted');
  await syncPhones(phone);

  expect(listTastingNames(phone)).toEqual(['Shorts']);
});
