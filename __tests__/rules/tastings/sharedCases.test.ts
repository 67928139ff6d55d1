import cases from '@/server/testdata/tasting_cases.json';
import { calculateFinalScore } from '@/services/tastings/phases';
import { tastingSchema } from '@/services/tastings/tasting';
import { parsePriceCents } from '@/services/units/money';

import { buildPhases } from '../../support/builders';

// The server's tests read the same file.

test.each(cases.finalScores)('final score: $name', ({ scores, expected }) => {
  expect(calculateFinalScore(buildPhases(...scores))).toBe(expected);
});

test.each(cases.validation)('validation: $name', ({ changes, expectedInvalidField }) => {
  const tasting = { ...cases.validTasting, ...changes, photoUri: null, syncState: 'local' };

  const { error } = tastingSchema.safeParse(tasting);

  expect(error?.issues[0].path[0] ?? null).toBe(expectedInvalidField);
});

test.each(cases.prices)('price: "$text"', ({ text, expectedCents }) => {
  expect(parsePriceCents(text)).toBe(expectedCents);
});
