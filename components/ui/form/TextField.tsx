import { useImperativeHandle, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import {
  Platform,
  Pressable,
  StyleSheet,
  View,
  type TextInput,
  type TextInputProps,
} from 'react-native';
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
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  function focusInput(): void {
    inputRef.current?.focus();
  }

  function handleBlur(): void {
    setIsFocused(false);
    onBlur();
  }

  // The form calls `focus` on its first invalid field.
  useImperativeHandle(ref, () => ({ focus: focusInput }));

  return (
    <FormRow label={label} error={fieldState.error?.message}>
      <View style={styles.inputFrame}>
        <AppTextInput
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => KeyboardController.setFocusTo('next')}
          {...inputProps}
          aria-label={label}
          ref={inputRef}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={styles.input}
        />
        {/* On Android, a right-aligned input consumes a drag that should scroll the form. */}
        {Platform.OS === 'android' && !isFocused && (
          <Pressable
            accessible={false}
            focusable={false}
            onPress={focusInput}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      {trailing}
    </FormRow>
  );
}

const styles = StyleSheet.create({
  inputFrame: { flex: 1 },
  input: { minHeight: sizes.row, textAlign: 'right' },
});
