import { pickBy } from 'es-toolkit';
import Papa from 'papaparse';

import { createTastingsCsv } from '@/services/sharing/tastingsCsv';
import type { Tasting } from '@/services/tastings/tasting';

import { buildFormatter, buildPhases, buildTasting } from '../../support/builders';

const BRITISH_SETTINGS = { decimalSeparator: '.', regionCode: 'GB' };

function exportRow(overrides: Partial<Tasting>, formatter = buildFormatter()) {
  const csv = createTastingsCsv([buildTasting(overrides)], formatter, BRITISH_SETTINGS);
  return Papa.parse<Record<string, string>>(csv, { header: true }).data[0];
}

test('starts with a byte-order mark and the header row', () => {
  const actual = createTastingsCsv([buildTasting()], buildFormatter(), BRITISH_SETTINGS);

  expect(actual).toMatch(/^\ufeff"Tasted on","Brand","Name",/);
});

test('writes every field of a tasting as readable text', () => {
  const actual = exportRow({
    country: 'CU',
    vitola: 'Robusto',
    format: 'parejo',
    colour: 'colorado-maduro',
    manufacture: 'hand-made',
    ringGauge: 50,
    lengthMm: 124,
    priceCents: 2250,
    strength: 4,
    draw: 'good',
    burn: 'wavy',
    pairing: 'aged rum',
    isFavourite: true,
    overall: 'Dense and earthy.',
    phases: [{ phase: 'first', score: 9, notes: 'Peppery.', flavours: ['cedar', 'blackPepper'] }],
  });

  expect(pickBy(actual, Boolean)).toEqual({
    'Tasted on': '2027-01-06',
    Brand: 'Partagás',
    Name: 'Serie D No. 4',
    Country: 'Cuba',
    Vitola: 'Robusto',
    Format: 'Parejo',
    Colour: 'Colorado maduro',
    Manufacture: 'Hand-made',
    'Ring gauge': '50',
    'Length (mm)': '124',
    Price: '22.50',
    Currency: 'EUR',
    'Final score': '90',
    Strength: 'Medium to full',
    Draw: 'Good',
    Burn: 'Wavy',
    Pairing: 'aged rum',
    Favourite: 'Yes',
    'Overall description': 'Dense and earthy.',
    'First third: score': '9',
    'First third: flavours': 'Cedar, Black pepper',
    'First third: notes': 'Peppery.',
  });
});

test('leaves unknown values empty', () => {
  const actual = Object.keys(pickBy(exportRow({}), Boolean));

  expect(actual).toEqual(['Tasted on', 'Brand', 'Name', 'Favourite']);
});

test('writes a score or a price of zero', () => {
  const actual = exportRow({ phases: buildPhases(0), priceCents: 0 });

  expect(actual).toMatchObject({ 'Appearance: score': '0', 'Final score': '0', Price: '0.00' });
});

test('writes headers and values in the language of the app', () => {
  const actual = exportRow({ country: 'IT', isFavourite: true }, buildFormatter('it-IT'));

  expect(actual).toMatchObject({ Paese: 'Italia', Preferito: 'Sì' });
});

test('translates a value once, however many rows repeat it', () => {
  const formatter = buildFormatter();
  const translate = jest.spyOn(formatter, 't');
  const tasting = buildTasting({ colour: 'maduro' });

  createTastingsCsv([tasting, tasting], formatter, BRITISH_SETTINGS);

  expect(translate.mock.calls.filter(([key]) => key === 'cigar.colours.maduro')).toHaveLength(1);
});

test.each([
  ['US', '.', '"4.88","1234.50","EUR"'],
  ['IT', ',', '"4,88";"1234,50";"EUR"'],
  ['CH', '.', '"4.88";"1234.50";"EUR"'],
  [null, null, '"4.88","1234.50","EUR"'],
])('uses the separator and decimal mark of region %s', (regionCode, decimalSeparator, expected) => {
  const tastings = [buildTasting({ lengthMm: 124, priceCents: 123450 })];
  const formatter = buildFormatter('en-GB', 'in');

  const actual = createTastingsCsv(tastings, formatter, { regionCode, decimalSeparator });

  expect(actual).toContain(expected);
});

test('keeps quotes, separators, markup, emoji and line breaks in one cell', () => {
  const expected = '"Cedar", cocoa; <b>salt</b> & 🔥\nSecond line = long finish';

  expect(exportRow({ overall: expected })['Overall description']).toBe(expected);
});

test.each(['=1+1', '+1', '- cedar', '@SUM(A1)', '\t=1', ' =1+1', '=1+1\nsecond line'])(
  'marks %j as text, not a formula',
  (overall) => {
    expect(exportRow({ overall })['Overall description']).toBe(`'${overall}`);
  },
);
