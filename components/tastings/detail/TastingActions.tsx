import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/ui/Group';
import { MenuRow } from '@/components/ui/MenuRow';
import { Dialog } from '@/components/ui/overlay/Dialog';
import { useStartTasting } from '@/hooks/useStartTasting';
import type { Tasting } from '@/services/tastings/tasting';

import { useDeleteTasting } from './useDeleteTasting';

export function TastingActions({ tasting }: { tasting: Tasting }): ReactElement {
  const { t } = useTranslation();
  const startTasting = useStartTasting();
  const deleteTasting = useDeleteTasting(tasting.id);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  return (
    <>
      <Group label={t('detail.actionsGroup')}>
        <MenuRow
          icon="journal"
          label={t('detail.editSheet')}
          onPress={() => router.navigate(`/sheet/${tasting.id}`)}
        />
        <MenuRow
          icon="repeat"
          label={t('detail.tasteAgain')}
          onPress={() => startTasting({ copyOfId: tasting.id })}
        />
        <MenuRow
          icon="delete"
          label={t('detail.delete')}
          accessory={null}
          isDestructive
          onPress={() => setIsConfirmingDelete(true)}
        />
      </Group>
      <Dialog
        isVisible={isConfirmingDelete}
        title={t('detail.deleteTitle')}
        message={t('detail.deleteMessage', { name: tasting.name })}
        action={{ label: t('common.delete'), onPress: deleteTasting }}
        isDestructive
        onClose={() => setIsConfirmingDelete(false)}
      />
    </>
  );
}
