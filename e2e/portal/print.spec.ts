import { expect } from '@playwright/test';
import { range } from 'es-toolkit';
import { execFileSync } from 'node:child_process';

import { addTasting, editTasting, syncPhones } from '@/__tests__/support/syncPhones';

import { signIn, test } from './portalTest';

function readFirstPage(pdf: Buffer) {
  return execFileSync('pdftotext', ['-l', '1', '-', '-'], { input: pdf, encoding: 'utf8' });
}

test('a tasting of about one page starts on the first printed page', async ({ page, phone }) => {
  const id = await addTasting(phone, 'Lusitanias');
  await signIn(page, phone.account);

  for (const lineCount of range(30, 42, 2)) {
    await editTasting(phone, id, { overall: 'Cedar.\n'.repeat(lineCount) });
    await syncPhones(phone);
    await page.goto(`/portal/tastings/${id}`);

    const actual = readFirstPage(await page.pdf({ format: 'A4' }));

    expect(actual, `lineCount=${lineCount}`).toContain('Lusitanias');
  }
});
