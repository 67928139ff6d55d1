import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteListItem } from '@/components/lists/useDeleteListItem';
import { Button } from '@/components/ui/Button';
import { Group } from '@/components/ui/Group';
import { MenuRow } from '@/components/ui/MenuRow';
import { LeaveGuard } from '@/components/ui/navigation/LeaveGuard';
import { FormBody } from '@/components/ui/screen/FormBody';
import { Screen } from '@/components/ui/screen/Screen';
import type { ListItem, ListItemFields } from '@/services/lists/listItem';

import { CataloguePickerCard } from './CataloguePickerCard';
import { ListItemFieldGroups } from './ListItemFieldGroups';
import { useListItemForm } from './useListItemForm';

interface ListItemFormScreenProps {
  initialFields: ListItemFields;
  /** Undefined for a new row. */
  savedItem: ListItem | undefined;
  isQuantityFocused: boolean;
}

export function ListItemFormScreen({
  initialFields,
  savedItem,
  isQuantityFocused,
}: ListItemFormScreenProps): ReactElement {
  const { t } = useTranslation();
  const form = useListItemForm(initialFields, savedItem?.id);
  const deleteItem = useDeleteListItem();
  const { list } = initialFields;

  function deleteAndClose(item: ListItem): void {
    deleteItem(item);
    form.closeForm();
  }

  const submitButton = (
    <Button
      label={savedItem ? t('common.save') : t(`lists.${list}.add`)}
      isBusy={form.isSaving}
      onPress={form.submitItem}
    />
  );

  return (
    <Screen title={savedItem ? t('lists.form.editTitle') : t('lists.form.newTitle')}>
      <FormBody footer={submitButton}>
        <CataloguePickerCard control={form.control} onPick={form.applyPickerResult} />
        <ListItemFieldGroups
          control={form.control}
          list={list}
          isQuantityFocused={isQuantityFocused}
        />
        {savedItem && (
          <Group label={t(`lists.${list}.title`)}>
            <MenuRow
              icon="delete"
              label={t(`lists.${list}.delete`)}
              accessory={null}
              isDestructive
              onPress={() => deleteAndClose(savedItem)}
            />
          </Group>
        )}
      </FormBody>
      <LeaveGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}
