import { createExcerpt, createShareMessage } from '@/services/sharing/shareText';
import { createEmptyPhaseNote } from '@/services/tastings/phases';

import { buildTasting } from '../../support/builders';

describe('createExcerpt', () => {
  test.each([
    ['joins the lines of a short description', ' Cedar.\n\nThen cocoa. ', 'Cedar. Then cocoa.'],
    [
      'cuts a long description after a word',
      'leather, '.repeat(20),
      `${'leather, '.repeat(13)}leather…`,
    ],
    ['cuts text without spaces between code points', '🔥'.repeat(200), `${'🔥'.repeat(130)}…`],
    ['is empty without any text', ' \n', ''],
  ])('%s', (_, overall, expected) => {
    expect(createExcerpt(buildTasting({ overall }))).toBe(expected);
  });

  test('prefers a note on the smoke to one on the appearance', () => {
    const phases = [
      { ...createEmptyPhaseNote('appearance'), notes: 'Oily wrapper.' },
      { ...createEmptyPhaseNote('second'), notes: 'Sweeter now.' },
    ];

    expect(createExcerpt(buildTasting({ phases }))).toBe('Sweeter now.');
  });
});

describe('createShareMessage', () => {
  test('has the cigar, the score and the excerpt', () => {
    const tasting = buildTasting({ finalScore: 92, overall: 'Dense and earthy.' });

    expect(createShareMessage(tasting)).toBe('Partagás Serie D No. 4 · 92/100\nDense and earthy.');
  });

  test('has only the cigar for an empty sheet', () => {
    expect(createShareMessage(buildTasting())).toBe('Partagás Serie D No. 4');
  });
});
