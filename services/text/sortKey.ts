import { foldText } from './characters';

const NUMBER_WIDTH = 8;

/**
 * A key that sorts naturally with `<`: without case or accents, and "No. 2" before "No. 10".
 * `localeCompare` would do the same, but is too slow on Hermes for long lists.
 */
export function createSortKey(text: string): string {
  return foldText(text).replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0'));
}

export function compareKeys(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

export function sortByText<Item>(items: readonly Item[], getText: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, key: createSortKey(getText(item)) }))
    .sort((left, right) => compareKeys(left.key, right.key))
    .map(({ item }) => item);
}
