import { createSearchIndex } from '@/services/text/search';

const items = [
  'Partagás Serie D No. 4',
  'Partagás Serie D No. 14',
  'Padrón 1964',
  'A.J. Fernández New World',
  "The Griffin's Robusto",
].map((name) => ({ name }));
const searchIndex = createSearchIndex((item: { name: string }) => item);

test.each([
  ['partagas', ['Partagás Serie D No. 4', 'Partagás Serie D No. 14']],
  ['PADRON', ['Padrón 1964']],
  ['d no 4 partagas', ['Partagás Serie D No. 4']],
  ['N.4', ['Partagás Serie D No. 4']],
  ['#4', ['Partagás Serie D No. 4']],
  ['n° 4', ['Partagás Serie D No. 4']],
  ['partagas d4', ['Partagás Serie D No. 4']],
  ['aj fern', ['A.J. Fernández New World']],
  ['a.j.', ['A.J. Fernández New World']],
  ['griffin’s', ["The Griffin's Robusto"]],
  ['griffins', ["The Griffin's Robusto"]],
  ['padron robusto', []],
])('%j finds %j', (query, expected) => {
  expect(searchIndex.filterItems(items, query).map((item) => item.name)).toEqual(expected);
});

test('a blank query keeps every item', () => {
  expect(searchIndex.filterItems(items, '  ')).toEqual(items);
});

test('a word that follows a line break is found', () => {
  const notes = [{ name: 'Cedar\nCocoa' }];

  expect(searchIndex.filterItems(notes, 'cocoa')).toEqual(notes);
});
