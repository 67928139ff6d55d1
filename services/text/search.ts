import { foldText } from './characters';

// "No. 4", "N.4", "N°4", "Nr 4" and "#4".
const NUMBER_PREFIX = /(?:\bn[or]?[.°]*|#)\s*(?=\d)/g;
const PUNCTUATION = /[!-/:-@[-`{-~¡-¿\u2010-\u2027]+/g;
// Tasters write "D4" for "Serie D No. 4".
const LETTER_BEFORE_DIGIT = /[a-z](?=\d)/g;
const WHITESPACE_OTHER_THAN_SPACE = /[^\S ]/g;

/** The words of `text`, separated by one or more spaces. */
function normalizeWords(text: string, punctuationReplacement: string): string {
  return foldText(text)
    .replace(NUMBER_PREFIX, ' no ')
    .replace(LETTER_BEFORE_DIGIT, '$& ')
    .replace(PUNCTUATION, punctuationReplacement)
    .replace(WHITESPACE_OTHER_THAN_SPACE, ' ');
}

/**
 * Every word follows a space. A name is also indexed with its punctuation removed, so that "aj"
 * finds "A.J. Fernández".
 */
function createSearchKey({ name, details = '' }: SearchableText): string {
  return normalizeWords(` ${normalizeWords(name, '')} ${name} ${details}`, ' ');
}

interface SearchableText {
  name: string;
  details?: string;
}

interface SearchIndex<Item> {
  /** Indexes `items` ahead of the first query. Otherwise `filterItems` indexes on demand. */
  addItems: (items: readonly Item[]) => void;
  /** The items in which each word of `query` begins a word, in their original order. */
  filterItems: <Match extends Item>(items: readonly Match[], query: string) => readonly Match[];
}

/** Ignores case, accents, punctuation and word order. Items and their lists must be immutable. */
export function createSearchIndex<Item extends object>(
  getText: (item: Item) => SearchableText,
): SearchIndex<Item> {
  const keysByItem = new WeakMap<Item, string>();
  // Scanning an array of keys stays linear, whereas a WeakMap lookup per item misses the CPU cache.
  const keysByList = new WeakMap<readonly Item[], string[]>();

  function getItemKey(item: Item): string {
    const key = keysByItem.get(item) ?? createSearchKey(getText(item));
    keysByItem.set(item, key);
    return key;
  }

  function getListKeys(items: readonly Item[]): string[] {
    const keys = keysByList.get(items) ?? items.map(getItemKey);
    keysByList.set(items, keys);
    return keys;
  }

  return {
    addItems: getListKeys,

    filterItems(items, query) {
      const prefixes = normalizeWords(query, ' ')
        .split(' ')
        .filter(Boolean)
        .map((word) => ` ${word}`);
      if (prefixes.length === 0) return items;

      const keys = getListKeys(items);
      return items.filter((_, index) => prefixes.every((prefix) => keys[index]?.includes(prefix)));
    },
  };
}
