import { useState, type ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { OptionSheet, type Option } from '@/components/ui/overlay/OptionSheet';
import { Touchable } from '@/components/ui/Touchable';

import { FormRow } from './FormRow';

interface SelectFieldProps<Values extends FieldValues, Name extends FieldPath<Values>, Output> {
  control: Control<Values, unknown, Output>;
  name: Name;
  label: string;
  options: readonly Option<FieldPathValue<Values, Name>>[];
}

export function SelectField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  label,
  options,
}: SelectFieldProps<Values, Name, Output>): ReactElement {
  const { value, onChange } = useController({ control, name }).field;
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? String(value);

  function openOptions(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Touchable aria-label={`${label}, ${selectedLabel}`} onPress={openOptions}>
        <FormRow label={label}>
          <AppText color={value ? 'text' : 'textSecondary'} align="right" style={styles.value}>
            {selectedLabel}
          </AppText>
          <Icon name="chevronDown" size={16} color="textSecondary" />
        </FormRow>
      </Touchable>
      <OptionSheet
        title={label}
        options={options}
        value={value}
        onSelect={onChange}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 1 },
});
