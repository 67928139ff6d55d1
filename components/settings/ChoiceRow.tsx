import { useState, type ReactElement } from 'react';

import { MenuRow } from '@/components/ui/MenuRow';
import { OptionSheet, type SelectionProps } from '@/components/ui/overlay/OptionSheet';
import type { IconName } from '@/constants/icons';

interface ChoiceRowProps<Value> extends SelectionProps<Value> {
  icon: IconName;
  label: string;
}

export function ChoiceRow<Value>({
  icon,
  label,
  ...selection
}: ChoiceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = selection.options.find(({ value }) => value === selection.value);

  return (
    <>
      <MenuRow
        icon={icon}
        label={label}
        value={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        {...selection}
        title={label}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
