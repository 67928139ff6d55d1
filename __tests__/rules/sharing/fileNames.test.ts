import { createArchiveFileName, createTastingFileName } from '@/services/sharing/fileNames';

import { buildFormatter, buildTasting } from '../../support/builders';

test.each([
  ['Partagás', 'Serie D No. 4', 'Tercio-Partagas-Serie-D-No-4-2027-01-06.pdf'],
  ['../Oliva', 'V [50%] #2?', 'Tercio-Oliva-V-50-2-2027-01-06.pdf'],
  ['长城', '🔥', 'Tercio-2027-01-06.pdf'],
  ['A'.repeat(80), 'B'.repeat(80), `Tercio-${'A'.repeat(80)}-2027-01-06.pdf`],
])('gives %s %s a readable ASCII file name', (brand, name, expected) => {
  expect(createTastingFileName(buildTasting({ brand, name }), 'pdf')).toBe(expected);
});

test.each([
  ['en-GB', 'Tercio-My-Cigars-2027-01-08.csv'],
  ['it-IT', 'Tercio-I-miei-sigari-2027-01-08.csv'],
])('names the archive in the language of %s', (localeTag, expected) => {
  expect(createArchiveFileName('2027-01-08', 'csv', buildFormatter(localeTag).t)).toBe(expected);
});
