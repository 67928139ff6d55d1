import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { LeaveGuard } from '@/components/ui/navigation/LeaveGuard';
import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/theme';
import type { SheetStore } from '@/stores/sheetStore';

/** Shows a failed save, and asks before the user leaves anything unsaved behind. */
export function SheetSaveStatus({ sheet }: { sheet: SheetStore }): ReactElement {
  const { t } = useTranslation();
  const hasSaveFailed = useStore(sheet, (state) => state.hasSaveFailed);
  const hasOversizedText = useStore(sheet, (state) =>
    Object.values(state.oversizedTexts).some(Boolean),
  );

  return (
    <>
      {hasSaveFailed && (
        <View style={styles.notice}>
          <Notice
            icon="warning"
            tone="danger"
            title={t('sheet.saveFailedTitle')}
            message={t('sheet.saveFailedMessage')}
            action={{ label: t('common.tryAgain'), onPress: sheet.retrySave }}
          />
        </View>
      )}
      <LeaveGuard hasUnsavedChanges={hasSaveFailed || hasOversizedText} />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
