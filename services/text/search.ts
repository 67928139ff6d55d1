import { foldText } from './characters';

// "No. 4", "N.4", "N°4", "Nr 4" and "#4".
const NUMBER_PREFIX = /(?:\bn[or]?[.°]*|#)\s*(?=\d)/g;
const PUNCTUATION = /[!-/:-@[-`{-~¡-¿\u2010-\u2027]+/g;
// Tasters write "D4" for "Serie D No. 4".
const LETTER_BEFORE_DIGIT = /[a-z](?=\d)/g;
const WHITESPACE = /\s+/;

function splitWords(text: string, punctuationReplacement: string): string[] {
  return foldText(text)
    .replace(NUMBER_PREFIX, ' no ')
    .replace(LETTER_BEFORE_DIGIT, '$& ')
    .replace(PUNCTUATION, punctuationReplacement)
    .split(WHITESPACE);
}

/**
 * The distinct words, each after a space. A name is also indexed with its punctuation removed, so
 * that "aj" finds "A.J. Fernández".
 */
function createSearchKey({ name, details = '' }: SearchableText): string {
  const words = new Set([...splitWords(name, ''), ...splitWords(`${name} ${details}`, ' ')]);
  return ` ${[...words].join(' ')}`;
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

/** Ignores case, accents, punctuation and word order. Items must be immutable. */
export function createSearchIndex<Item extends object>(
  getText: (item: Item) => SearchableText,
): SearchIndex<Item> {
  const keysByItem = new WeakMap<Item, string>();

  function addItem(item: Item): string {
    const key = createSearchKey(getText(item));
    keysByItem.set(item, key);
    return key;
  }

  return {
    addItems(items) {
      items.filter((item) => !keysByItem.has(item)).forEach(addItem);
    },

    filterItems(items, query) {
      let matches = items;
      for (const word of splitWords(query, ' ').filter(Boolean)) {
        const prefix = ` ${word}`;
        matches = matches.filter((item) =>
          (keysByItem.get(item) ?? addItem(item)).includes(prefix),
        );
      }
      return matches;
    },
  };
}
