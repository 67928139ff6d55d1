import {
  useCallback,
  useContext,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { BottomSheet } from '@/components/ui/overlay/BottomSheet';
import { ScrollToFieldContext } from '@/components/ui/screen/FormBody';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { parseCalendarDate, toCalendarDate } from '@/services/units/calendarDate';

import type { FieldProps } from './fieldProps';
import { FormRow } from './FormRow';

/** Edits a `YYYY-MM-DD` value with the system's date picker. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: FieldProps<Values, Output>): ReactElement {
  const { t, locale, formatDate } = useFormatter();
  const { colors, scheme } = useTheme();
  const { DatePicker } = useServices();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const rowRef = useRef<View>(null);
  const scrollToField = useContext(ScrollToFieldContext);

  // The form calls `focus` on its first invalid field.
  useImperativeHandle(ref, () => ({
    focus: () => rowRef.current && scrollToField(rowRef.current),
  }));

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  const closePicker = useCallback(() => setIsOpen(false), []);
  const selectDate = useCallback(
    (date: Date) => {
      if (Platform.OS === 'android') closePicker();
      onChange(toCalendarDate(date));
    },
    [closePicker, onChange],
  );

  const picker = (
    <DatePicker
      value={parseCalendarDate(value)}
      locale={locale.tag}
      accentColor={colors.primary}
      themeVariant={scheme}
      accessibilityLabel={t('common.calendar')}
      onSelect={selectDate}
      onDismiss={closePicker}
    />
  );

  return (
    <View ref={rowRef} collapsable={false}>
      <FormRow label={label} error={fieldState.error?.message}>
        <Chip
          label={formatDate(value)}
          accessibilityLabel={`${label}, ${formatDate(value)}`}
          onPress={openPicker}
        />
      </FormRow>
      {Platform.OS === 'android' ? (
        isOpen && picker
      ) : (
        <BottomSheet title={label} isVisible={isOpen} onClose={closePicker}>
          <View style={styles.calendar}>{picker}</View>
          <Button label={t('common.done')} onPress={closePicker} />
        </BottomSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { alignItems: 'center' },
});
