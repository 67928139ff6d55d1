import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { BackButton } from '@/components/ui/navigation/BackButton';
import { LeaveGuard } from '@/components/ui/navigation/LeaveGuard';
import { RowAccessory } from '@/components/ui/RowAccessory';
import { FormBody } from '@/components/ui/screen/FormBody';
import { Screen } from '@/components/ui/screen/Screen';
import { SummaryRow } from '@/components/ui/SummaryRow';
import { spacing } from '@/constants/theme';
import { useCigarPicker } from '@/hooks/useCigarPicker';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import type { EntryDraft } from '@/services/tastings/entryDraft';

import { EntryFieldGroups } from './EntryFieldGroups';
import { PhotoTile } from './PhotoTile';
import { useEntryForm } from './useEntryForm';

interface EntryEditorScreenProps {
  draft: EntryDraft;
  isNew: boolean;
}

export function EntryEditorScreen({ draft, isNew }: EntryEditorScreenProps): ReactElement {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const form = useEntryForm(draft);
  const openPicker = useCigarPicker(form.applyPickerResult);
  const [isImportingPhoto, setIsImportingPhoto] = useState(false);

  return (
    <Screen
      title={isNew ? t('editor.newTitle') : t('editor.editTitle')}
      leading={<BackButton icon="close" />}
    >
      <FormBody
        footer={
          <Button
            label={t('common.save')}
            isBusy={form.isSaving}
            isDisabled={isImportingPhoto}
            onPress={form.submitEntry}
          />
        }
      >
        <View style={[styles.shortcuts, !isTextLarge && styles.row]}>
          <PhotoTile
            form={form}
            isImporting={isImportingPhoto}
            onChangeImporting={setIsImportingPhoto}
          />
          <Card onPress={openPicker} style={!isTextLarge && styles.pickerCard}>
            <SummaryRow
              title={t('editor.pickFromCatalogue')}
              caption={t('editor.pickCaption')}
              trailing={<RowAccessory kind="chevron" />}
            />
          </Card>
        </View>
        <EntryFieldGroups control={form.control} lengthUnit={draft.lengthUnit} />
      </FormBody>
      <LeaveGuard hasUnsavedChanges={form.hasUnsavedChanges} onDiscard={form.discardDraft} />
      {form.isSaved && <Redirect href={`/sheet/${draft.tastingId}`} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  shortcuts: { gap: spacing.md },
  row: { flexDirection: 'row' },
  pickerCard: { flex: 1, justifyContent: 'center' },
});
