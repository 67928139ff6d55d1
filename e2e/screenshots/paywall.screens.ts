import { createSampleTastings } from '@/dev/sampleTastings';

import { test } from '../support/appPreview';

test('Paywall at the free limit', async ({ app, page }) => {
  await app.openApp('/editor', { tastings: createSampleTastings(3, new Date()) });
  await app.captureScreen('paywall/packages');
  await page.evaluate('devMenu.refuseNextPurchase()');
  await app.pressButton('Continue');
  await app.captureScreen('paywall/refused');
  await app.pressButton('Restore purchases');
  await app.captureScreen('paywall/nothing-to-restore');
  await app.pressButton('Close');
  await app.captureScreen('paywall/locked');

  const packageResults = {
    loading: 'new Promise(() => {})',
    unavailable: 'Promise.resolve([])',
    unreachable: 'Promise.reject()',
  };
  for (const [state, result] of Object.entries(packageResults)) {
    await page.evaluate(`devServices.billing.getPackages = () => ${result}; undefined`);
    await app.pressButton('See Premium');
    await app.captureScreen(`paywall/${state}`);
    await app.pressButton('Close');
  }
});
