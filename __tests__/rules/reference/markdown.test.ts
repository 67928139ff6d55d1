import catalogue from '@/assets/catalogue.json';
import { parseMarkdown } from '@/services/catalogue/markdown';

function buildSpan(text, emphasis = 'none') {
  return { text, emphasis };
}

test.each([
  ['## The cut', 'heading'],
  ['### The cut', 'subheading'],
  ['The cut', 'paragraph'],
  ['> The cut', 'quote'],
])('parses %j as a %s', (markdown, kind) => {
  expect(parseMarkdown(markdown)).toEqual([{ kind, spans: [buildSpan('The cut')] }]);
});

test.each([
  ['the **head**', [buildSpan('the '), buildSpan('head', 'bold')]],
  ['the *lector*', [buildSpan('the '), buildSpan('lector', 'italic')]],
  ['***ligero***', [buildSpan('ligero', 'bold')]],
  ['a wrapped\nline', [buildSpan('a wrapped line')]],
  ['3 mm at 18 °C for 2 days', [buildSpan('3\u00a0mm at 18\u00a0°C for 2 days')]],
  ['one\\\ntwo', [buildSpan('one'), buildSpan('\n'), buildSpan('two')]],
  ['Hammer &amp; Sickle & 5 < 6', [buildSpan('Hammer & Sickle & 5 < 6')]],
  ['\\*', [buildSpan('*')]],
  ['<img>', [buildSpan('<img>')]],
])('parses the inline text of %j', (markdown, spans) => {
  expect(parseMarkdown(markdown)).toEqual([{ kind: 'paragraph', spans }]);
});

test.each([
  ['- Cut\n- Light', '•', '•'],
  ['- Cut\n\n- Light', '•', '•'],
  ['1. Cut\n1. Light', '1.', '2.'],
  ['3. Cut\n4. Light', '3.', '4.'],
])('marks the items of %j with %s and %s', (markdown, firstMarker, secondMarker) => {
  const expectedItems = [
    { marker: firstMarker, spans: [buildSpan('Cut')] },
    { marker: secondMarker, spans: [buildSpan('Light')] },
  ];

  expect(parseMarkdown(markdown)).toEqual([{ kind: 'list', items: expectedItems }]);
});

test('parses an image as a figure with its caption', () => {
  const expected = [{ kind: 'figure', fileName: 'cut.svg', caption: 'Where to cut.' }];

  expect(parseMarkdown('![Where to cut.](cut.svg)\n\n')).toEqual(expected);
});

test('leaves no Markdown syntax in any bundled page', () => {
  const pages = [
    ...catalogue.articles.map((article) => article.body),
    ...catalogue.countries.flatMap((country) => [country.history, country.production]),
  ].flatMap(Object.values);

  const actual = JSON.stringify(pages.map(parseMarkdown));

  expect(actual).not.toMatch(/[*#]|!\[/);
});
