import { buildPhases, buildTasting } from '@/__tests__/support/builders';
import { createSampleTastings } from '@/dev/sampleTastings';
import { toCalendarDate } from '@/services/units/calendarDate';

import { test } from '../support/appPreview';

const samples = createSampleTastings(12, new Date());

test('first launch', async ({ app }) => {
  await app.openApp('/', { settings: { hasConfirmedAge: false } });
  await app.captureScreen('app/welcome');
  await app.pressButton('I am of legal age');
  await app.captureScreen('journal/empty');
});

test('list and search', async ({ app }) => {
  await app.openApp('/', { isPremium: true, tastings: samples });
  await app.captureScreen('journal/list');
  await app.typeText('Search cigars and notes', 'lancero');
  await app.captureScreen('journal/no-results');
});

test('free tier with an unfinished tasting', async ({ app }) => {
  const unfinished = buildTasting({
    name: 'Lusitanias',
    tastedOn: toCalendarDate(new Date()),
    phases: buildPhases(9, 8),
  });
  await app.openApp('/', { tastings: [unfinished, samples[1]] });
  await app.captureScreen('journal/free-tier');
  await app.pressButton('Favourites only');
  await app.captureScreen('journal/no-favourites');
});
