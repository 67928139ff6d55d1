import { useState, type ReactElement } from 'react';

import { Chip } from './Chip';
import { OptionSheet, type SelectionProps } from './overlay/OptionSheet';

interface FilterChipProps<Value> extends SelectionProps<Value | null> {
  label: string;
  /** The first option, which turns the filter off. */
  anyLabel: string;
}

/** A chip that opens a list of options and shows the selected one. A null value is no filter. */
export function FilterChip<Value>({
  label,
  anyLabel,
  options,
  value,
  onSelect,
}: FilterChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;

  return (
    <>
      <Chip
        label={selectedLabel ?? label}
        accessibilityLabel={`${label}, ${selectedLabel ?? anyLabel}`}
        trailingIcon="chevronDown"
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={label}
        options={[{ value: null, label: anyLabel }, ...options]}
        value={value}
        onSelect={onSelect}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
