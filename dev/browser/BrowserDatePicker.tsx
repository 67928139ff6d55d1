import type { DatePickerProps } from '@/services/device/SystemDatePicker';
import { parseCalendarDate, toCalendarDate } from '@/services/units/calendarDate';
import type { ReactElement } from 'react';

export function BrowserDatePicker({
  value,
  themeVariant,
  accessibilityLabel,
  onSelect,
}: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label={accessibilityLabel}
      defaultValue={toCalendarDate(value)}
      onChange={({ target }) => target.value && onSelect(parseCalendarDate(target.value))}
      style={{ margin: 16, padding: 12, fontSize: 18, colorScheme: themeVariant }}
    />
  );
}
