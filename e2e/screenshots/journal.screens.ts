import { buildPhases, buildTasting } from '@/__tests__/support/builders';
import { createSampleTastings } from '@/dev/sampleTastings';
import { toCalendarDate } from '@/services/units/calendarDate';

import { test } from '../support/appPreview';

const LONG_NAME =
  'Gran Reserva Edición Limitada del Aniversario de la Fábrica Doble Corona Clásica';
const samples = createSampleTastings(12, new Date());

test('first launch', async ({ app }) => {
  await app.openApp('/', { settings: { hasConfirmedAge: false } });
  await app.captureScreen('app/welcome');
  await app.pressButton('I am of legal age');
  await app.captureScreen('journal/empty');
});

test('unknown link', async ({ app }) => {
  await app.openApp('/no-such-page');
  await app.captureScreen('app/not-found');
});

test('storage unavailable at launch', async ({ app, page }) => {
  await page.addInitScript(() => {
    Storage.prototype.key = () => {
      throw new Error('storage is unavailable');
    };
  });
  await app.openApp('/');
  await app.captureScreen('app/load-failed');
});

test('list and entry', async ({ app }) => {
  await app.openApp('/', { isPremium: true, tastings: samples });
  await app.captureScreen('journal/list');
  await app.typeText('Search cigars and notes', 'lancero');
  await app.captureScreen('journal/no-results');
  await app.pressButton('Show all tastings');
  await app.pressButton(/Le Bijou/);
  await app.captureScreen('journal/detail');
  await app.scrollToText('Second third');
  await app.captureScreen('journal/detail-notes');
  await app.pressButton('Delete tasting');
  await app.captureScreen('journal/delete');
  await app.pressButton('Delete');
  await app.captureScreen('journal/undo');
});

test('free tier with an unfinished and an unreadable tasting', async ({ app, page }) => {
  const unfinished = buildTasting({
    tastedOn: toCalendarDate(new Date()),
    phases: buildPhases(9, 8),
  });
  await page.addInitScript(() => localStorage.setItem('tasting:damaged', '{'));
  await app.openApp('/', { tastings: [unfinished, buildTasting({ name: LONG_NAME })] });
  await app.captureScreen('journal/notices');
  await app.pressButton(/Gran Reserva/);
  await app.captureScreen('journal/detail-unscored');
  await app.pressButton('Back');
  await app.pressButton('Favourites only');
  await app.captureScreen('journal/no-favourites');
});
