import { test as baseTest, expect, type Page } from '@playwright/test';

import { createPhones, type Phone } from '@/__tests__/support/syncPhones';
import { startTestBackend, type TestBackend } from '@/dev/scripts/testBackend';

/** `phone` is the app's stores, signed in to a new account on the real server. */
export const test = baseTest.extend<{ phone: Phone }, { backend: TestBackend }>({
  backend: [
    // Playwright requires the first parameter to be a destructuring pattern.
    async ({ browserName: _browserName }, runTests) => {
      const backend = await startTestBackend();
      await runTests(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ backend }, runTest) => runTest(backend.server.url),
  phone: async ({ backend }, runTest) => {
    const [phone] = await createPhones(1, backend.server.url);
    await runTest(phone);
  },
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.text().includes('Content Security Policy')) errors.push(message.text());
    });
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

/** Selects fields by name, so that it works in both languages. */
export async function submitForm(page: Page, values: Record<string, string> = {}) {
  for (const [name, value] of Object.entries(values)) {
    await page.locator(`form [name="${name}"]`).fill(value);
  }
  await Promise.all([page.waitForEvent('load'), page.locator('form button').click()]);
}

export async function signIn(page: Page, { email, password }: Phone['account']) {
  await page.goto('/');
  await submitForm(page, { email, password });
}

export async function waitForResetLink(backend: TestBackend, email: string) {
  const findLink = () => backend.mails.find((mail) => mail.recipient === email)?.link ?? '';
  await expect.poll(findLink).toContain('/portal/reset-password');
  return findLink();
}
