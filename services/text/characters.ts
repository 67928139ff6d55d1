// NUL and unpaired surrogates, which PostgreSQL cannot store. With the `u` flag, the range does not
// match the halves of a valid pair.
const INVALID_CHARACTERS = /[\0\ud800-\udfff]/gu;

export function hasInvalidCharacters(text: string): boolean {
  return text.search(INVALID_CHARACTERS) !== -1;
}

export function removeInvalidCharacters(text: string): string {
  return text.replace(INVALID_CHARACTERS, '');
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function truncateCodePoints(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : Array.from(text).slice(0, maxLength).join('');
}

/** Lower case without accents, for searching, sorting and grouping. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
