import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectSortField, type SortField, type SortOrder } from '@/services/records/sortOrder';

import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

const DIRECTION_ICONS = { ascending: 'arrowUp', descending: 'arrowDown' } as const;

interface SortChipsProps<Field extends SortField> {
  fields: readonly Field[];
  sortOrder: SortOrder<Field>;
  onChange: (sortOrder: SortOrder<Field>) => void;
}

export function SortChips<Field extends SortField>({
  fields,
  sortOrder,
  onChange,
}: SortChipsProps<Field>): ReactElement {
  const { t } = useTranslation();

  return (
    <ChipRow>
      {fields.map((field) => {
        const isSelected = field === sortOrder.field;
        const state = isSelected ? sortOrder.direction : 'inactive';
        const label = t(`common.sortFields.${field}`);
        return (
          <Chip
            key={field}
            label={label}
            accessibilityLabel={t(`common.sortLabels.${state}`, { field: label })}
            trailingIcon={isSelected ? DIRECTION_ICONS[sortOrder.direction] : undefined}
            isSelected={isSelected}
            onPress={() => onChange(selectSortField(sortOrder, field))}
          />
        );
      })}
    </ChipRow>
  );
}
