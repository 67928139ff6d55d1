import type { CDPSession, Page } from '@playwright/test';
import path from 'node:path';

import { PROJECT_ROOT } from '@/dev/scripts/processes';

const REGULAR_PHONE = { size: { width: 390, height: 844 }, insets: { top: 47, bottom: 28 } };
const SMALL_PHONE = { size: { width: 320, height: 640 }, insets: { top: 20, bottom: 0 } };

export const VARIANTS = [
  { name: 'light', colorScheme: 'light', language: 'en-IE', ...REGULAR_PHONE },
  { name: 'dark', colorScheme: 'dark', language: 'en-IE', ...REGULAR_PHONE },
  { name: 'small-italian', colorScheme: 'light', language: 'it-IT', ...SMALL_PHONE },
  { name: 'small-italian-dark', colorScheme: 'dark', language: 'it-IT', ...SMALL_PHONE },
] as const;

export const DEFAULT_VARIANT = VARIANTS[0];

/** Changes the running app's theme, size and language, so one scenario yields every variant. */
export async function applyVariant(
  page: Page,
  devTools: CDPSession,
  variant: (typeof VARIANTS)[number],
) {
  await page.emulateMedia({ colorScheme: variant.colorScheme, reducedMotion: 'reduce' });
  await page.setViewportSize(variant.size);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.insets });
  await page.evaluate((language) => {
    Object.defineProperty(navigator, 'languages', { value: [language], configurable: true });
    dispatchEvent(new Event('languagechange'));
  }, variant.language);
}

/** Resolves once the document has not changed for 200 ms. */
function waitForStableLayout(page: Page) {
  return page.evaluate(async () => {
    await document.fonts.ready;
    let previousHtml;
    while (previousHtml !== document.body.innerHTML) {
      previousHtml = document.body.innerHTML;
      await new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), 200));
    }
  });
}

export async function saveScreenshot(page: Page, name: string) {
  await waitForStableLayout(page);
  await page.screenshot({
    path: path.join(PROJECT_ROOT, 'screenshots', `${name}.png`),
    animations: 'disabled',
  });
}
