import { test as baseTest, expect, type Page } from '@playwright/test';

import { seedStores, type DeviceState } from '@/__tests__/support/seedStores';
import { createFakeServices } from '@/dev/fakes/fakeServices';
import { createApiClient } from '@/services/api/apiClient';

import { applyVariant, DEFAULT_VARIANT, saveScreenshot, VARIANTS } from './phoneVariants';

async function createAppPreview(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  await applyVariant(page, devTools, DEFAULT_VARIANT);

  return {
    /** Launches the app at `path` on a phone that has `state` stored. */
    async openApp(path: string, state: DeviceState = {}) {
      const services = { ...createFakeServices(), api: createApiClient(process.env.API_URL) };
      await seedStores(services, state);
      await page.addInitScript(
        (entries) => {
          if (localStorage.getItem('settings') !== null) return;
          for (const [key, value] of entries) localStorage.setItem(key, value);
        },
        [...services.storage.values],
      );
      await page.goto(process.env.PREVIEW_URL + path);
      await page.getByRole('heading').first().waitFor({ timeout: 60_000 });
    },

    pressButton: (name: string | RegExp) =>
      page.getByRole('button', { name, exact: true }).last().click(),

    typeText: (label: string, text: string) =>
      page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text),

    scrollToText: (text: string | RegExp) =>
      page
        .getByText(text)
        .filter({ visible: true })
        .first()
        .evaluate((element) => element.scrollIntoView({ block: 'center' })),

    /** Writes `screenshots/<name>.<variant>.png` for each variant. */
    async captureScreen(name: string) {
      for (const variant of VARIANTS) {
        await applyVariant(page, devTools, variant);
        await saveScreenshot(page, `${name}.${variant.name}`);
      }
      await applyVariant(page, devTools, DEFAULT_VARIANT);
    },
  };
}

export const test = baseTest.extend<{ app: Awaited<ReturnType<typeof createAppPreview>> }>({
  deviceScaleFactor: 2,
  app: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await runTest(await createAppPreview(page));
    expect(errors).toEqual([]);
  },
});
