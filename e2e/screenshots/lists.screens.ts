import type { Page } from '@playwright/test';
import { subDays } from 'date-fns';

import { buildListItem } from '@/__tests__/support/builders';
import catalogue from '@/assets/catalogue.json';
import { toCalendarDate } from '@/services/units/calendarDate';

import { test } from '../support/appPreview';

const LONG_NAME = 'Edición Limitada del Cincuenta Aniversario Gran Reserva Doble Figurado Especial';

function buildLinkedItem(cigarId: string, ageDays: number, overrides = {}) {
  const { name, brand } = catalogue.cigars.find((cigar) => cigar.id === cigarId);
  const addedOn = toCalendarDate(subDays(new Date(), ageDays));
  return buildListItem({ catalogueCigarId: cigarId, label: name, brand, addedOn, ...overrides });
}

const listItems = [
  buildLinkedItem('cu-partagas-serie-d-no-4', 432, {
    quantity: 3,
    priceCents: 2200,
    notes: 'Box TUA MAY 24',
  }),
  buildLinkedItem('cu-montecristo-no-2', 213, { quantity: 10 }),
  buildLinkedItem('ni-oliva-serie-v-melanio-robusto', 21, {
    quantity: 6,
    priceCents: 1450,
    currency: 'USD',
  }),
  buildLinkedItem('it-toscano-originale', 90, { quantity: 0 }),
  buildListItem({ label: LONG_NAME, brand: '', quantity: 2, addedOn: toCalendarDate(new Date()) }),
  buildLinkedItem('ni-my-father-le-bijou-1922-torpedo', 0, { list: 'toTry' }),
  buildLinkedItem('hn-eiroa-classic-prensado', 12, {
    list: 'toTry',
    notes: 'Luca’s favourite of last year.',
  }),
  buildListItem({
    list: 'toTry',
    label: 'The lancero from the club evening',
    brand: '',
    addedOn: '2026-10-03',
  }),
];

/** With touch events: a mouse drag would end in a click on the row. */
async function swipeLeft(page: Page, y: number) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: 340, y }],
  });
  for (const x of [320, 280, 240, 200, 180]) {
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('empty lists and the form', async ({ app }) => {
  await app.openApp('/to-try', { isPremium: true });
  await app.captureScreen('lists/to-try-empty');
  await app.pressButton('Back');
  await app.pressButton('My Humidor');
  await app.captureScreen('lists/humidor-empty');
  await app.pressButton('Add a cigar');
  await app.typeText('Quantity', '0');
  await app.pressButton('Add to humidor');
  await app.captureScreen('lists/form-errors');
});

test('My Humidor', async ({ app }) => {
  await app.openApp('/humidor', { isPremium: true, listItems });
  await app.captureScreen('lists/humidor');
  await app.pressButton(/Box TUA/);
  await app.captureScreen('lists/form-edit');
  await app.pressButton('Back');
  await app.scrollToText('None left');
  await app.captureScreen('lists/humidor-none-left');
  await app.typeText('Search cigars and notes', 'lancero');
  await app.captureScreen('lists/no-results');
});

test('To Try, swiped and deleted', async ({ app, page }) => {
  await app.openApp('/to-try', { isPremium: true, listItems });
  await app.captureScreen('lists/to-try');
  const { y } = await page.getByText('Added today').boundingBox();
  await swipeLeft(page, y);
  await app.captureScreen('lists/swiped');
  await page.getByText('Delete', { exact: true }).first().click();
  await page.getByRole('button', { name: 'Undo' }).waitFor();
  await app.captureScreen('lists/undo');
});
