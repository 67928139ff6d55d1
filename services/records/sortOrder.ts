export type SortField = 'date' | 'name' | 'brand' | 'score';

export interface SortOrder<Field extends SortField> {
  field: Field;
  direction: 'ascending' | 'descending';
}

/** Selecting the current field reverses it; another field starts in its usual direction. */
export function selectSortField<Field extends SortField>(
  current: SortOrder<Field>,
  field: Field,
): SortOrder<Field> {
  const isAscending =
    field === current.field
      ? current.direction === 'descending'
      : field === 'name' || field === 'brand';
  return { field, direction: isAscending ? 'ascending' : 'descending' };
}
