import type { ReactElement, ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, type TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { sizes } from '@/constants/theme';

import { AppTextInput } from './AppTextInput';
import type { FieldProps } from './fieldProps';
import { FormRow } from './FormRow';

interface TextFieldProps<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, TextInputProps {
  trailing?: ReactNode;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  trailing,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  return (
    <FormRow label={label} error={fieldState.error?.message}>
      <AppTextInput
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => KeyboardController.setFocusTo('next')}
        {...inputProps}
        aria-label={label}
        ref={ref}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        style={styles.input}
      />
      {trailing}
    </FormRow>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: sizes.row, textAlign: 'right' },
});
