import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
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
        <ScrollView style={styles.frame} contentContainerStyle={styles.notice}>
          <Notice
            icon="warning"
            tone="danger"
            title={t('sheet.saveFailedTitle')}
            message={t('sheet.saveFailedMessage')}
            action={{ label: t('common.tryAgain'), onPress: sheet.retrySave }}
          />
        </ScrollView>
      )}
      <LeaveGuard hasUnsavedChanges={hasSaveFailed || hasOversizedText} />
    </>
  );
}

const styles = StyleSheet.create({
  // At large text sizes the notice would otherwise push the unsaved notes off the screen.
  frame: { flexGrow: 0, flexShrink: 0, maxHeight: '35%' },
  notice: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
