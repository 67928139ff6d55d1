import { sortBy } from 'es-toolkit';

function getRowIndex(element): number {
  return element.props.index ?? getRowIndex(element.parent);
}

/** FlashList recycles its rows, so their order in the tree is not their order on screen. */
export function sortByRowIndex(elements) {
  return sortBy(elements, [getRowIndex]);
}
