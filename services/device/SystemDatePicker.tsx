import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, type ReactElement } from 'react';
import { Platform } from 'react-native';

export interface DatePickerProps {
  value: Date;
  locale: string;
  accentColor: string;
  themeVariant: 'light' | 'dark';
  accessibilityLabel: string;
  onSelect: (date: Date) => void;
  onDismiss: () => void;
}

/** An inline calendar on iOS. On Android, mounting it opens the system's dialog. */
export function SystemDatePicker({ onSelect, ...props }: DatePickerProps): ReactElement {
  // Android resets the open dialog whenever this handler's identity changes.
  const handleValueChange = useCallback((_: unknown, date: Date) => onSelect(date), [onSelect]);

  return (
    <DateTimePicker
      {...props}
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      onValueChange={handleValueChange}
    />
  );
}
