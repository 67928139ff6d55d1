import {
  calculateReadingMinutes,
  getArticlePaywallReason,
  getFigureAspectRatio,
} from '@/services/catalogue/articles';

test.each([
  [1, 1],
  [200, 1],
  [201, 2],
])('%i words take %i minutes to read', (wordCount, expected) => {
  expect(calculateReadingMinutes('leaf '.repeat(wordCount))).toBe(expected);
});

test.each([
  ['guide', true, undefined],
  ['classification', false, 'classification'],
  ['pairings', false, 'general'],
] as const)('section=%s with free=%s has the Paywall reason %s', (section, free, expected) => {
  expect(getArticlePaywallReason({ section, free })).toBe(expected);
});

test.each([
  ['<svg viewBox="0 0 360 180"/>', 2],
  ["<svg viewBox = ' -10, -10, 300, 200 '/>", 1.5],
])('%s has the aspect ratio %d', (svg, expected) => {
  expect(getFigureAspectRatio(svg)).toBe(expected);
});
