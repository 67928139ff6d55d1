import { buildTasting } from '@/__tests__/support/builders';
import { createSampleTastings } from '@/dev/sampleTastings';
import { copyTastingDetails } from '@/services/tastings/prefill';

import { test } from '../support/appPreview';

const samples = createSampleTastings(200, new Date());

test('My taste with no tastings', async ({ app }) => {
  await app.openApp('/my-taste');
  await app.captureScreen('statistics/0-tastings');
});

test('My taste with an unscored tasting', async ({ app }) => {
  await app.openApp('/my-taste', { tastings: [buildTasting()] });
  await app.captureScreen('statistics/unscored');
});

test('My taste with 1 tasting', async ({ app }) => {
  await app.openApp('/my-taste', { tastings: samples.slice(0, 1) });
  await app.captureScreen('statistics/1-tasting');
  await app.scrollToText('Cuban details are part of Premium');
  await app.captureScreen('statistics/1-tasting-locked');
  await app.scrollToText('What more tastings will add');
  await app.captureScreen('statistics/1-tasting-end');
});

test('My taste with 3 tastings', async ({ app }) => {
  await app.openApp('/my-taste', { tastings: samples.slice(0, 3) });
  await app.captureScreen('statistics/3-tastings');
  await app.scrollToText('Average score by brand');
  await app.captureScreen('statistics/3-tastings-averages');
});

test('My taste with 200 tastings', async ({ app }) => {
  await app.openApp('/my-taste', { isPremium: true, tastings: samples });
  await app.captureScreen('statistics/200-tastings');
  await app.scrollToText(/^You gave/);
  await app.captureScreen('statistics/200-tastings-try-next');
  await app.scrollToText('Average score by brand');
  await app.captureScreen('statistics/200-tastings-averages');
  await app.scrollToText('Your best tastings');
  await app.captureScreen('statistics/200-tastings-end');
  await app.pressButton(/^Dominican Republic, /);
  await app.captureScreen('statistics/matching-tastings');
});

test('the same cigar over time', async ({ app }) => {
  const details = copyTastingDetails(samples[0]);
  const tastings = [0, 41, 120].map((index) => ({ ...samples[index], ...details }));
  await app.openApp(`/tasting/${samples[0].id}`, { isPremium: true, tastings });
  await app.scrollToText('Shown here');
  await app.captureScreen('statistics/history');
  await app.pressButton('Taste again');
  await app.pressButton(/Pick from catalogue/);
  await app.typeText('Search by name or brand', 'partagas serie d');
  await app.captureScreen('statistics/picker-latest-score');
});

test('Cigar detail with the user’s tastings', async ({ app }) => {
  await app.openApp(`/cigar/${samples[0].catalogueCigarId}`, {
    isPremium: true,
    tastings: samples.slice(0, 7),
  });
  await app.pressButton('Add to To Try');
  await app.captureScreen('lists/added-from-cigar');
  await app.scrollToText('Your tastings');
  await app.captureScreen('statistics/cigar-history');
});
