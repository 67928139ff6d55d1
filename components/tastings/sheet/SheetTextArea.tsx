import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { TextArea } from '@/components/ui/form/TextArea';
import { useFormatter } from '@/hooks/useFormatter';
import { getSheetText, getTextLimit, type SheetTextField } from '@/services/tastings/sheetEdits';
import type { SheetStore } from '@/stores/sheetStore';

interface SheetTextAreaProps {
  sheet: SheetStore;
  field: SheetTextField;
  label: string;
  placeholder: string;
}

export function SheetTextArea({
  sheet,
  field,
  label,
  placeholder,
}: SheetTextAreaProps): ReactElement {
  const { t, formatNumber } = useFormatter();
  const savedText = useStore(sheet, (state) => getSheetText(state.tasting, field));
  const oversizedText = useStore(sheet, (state) => state.oversizedTexts[field]);

  return (
    <TextArea
      aria-label={label}
      placeholder={placeholder}
      value={oversizedText ?? savedText}
      onChangeText={(text) => sheet.setText(field, text)}
      error={
        oversizedText && t('sheet.textTooLong', { maxLength: formatNumber(getTextLimit(field)) })
      }
    />
  );
}
