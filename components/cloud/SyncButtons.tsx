import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import type { IconName } from '@/constants/icons';
import { useHaptics } from '@/hooks/useHaptics';
import { useStores } from '@/hooks/useStores';
import type { SyncOperation } from '@/services/sync/syncResult';

interface OperationButtonProps {
  operation: SyncOperation;
  icon: IconName;
  variant: 'filled' | 'tonal';
}

function OperationButton({ operation, ...props }: OperationButtonProps): ReactElement {
  const { t } = useTranslation();
  const { playSuccess } = useHaptics();
  const { sync } = useStores();
  const activeOperation = useStore(sync, (state) => state.activeOperation);

  async function runOperation(): Promise<void> {
    const { status } = await sync[operation]();
    if (status === 'completed') playSuccess();
  }

  return (
    <Button
      {...props}
      label={t(`cloud.operations.${operation}`)}
      isBusy={activeOperation === operation}
      isDisabled={activeOperation !== null}
      onPress={runOperation}
    />
  );
}

export function SyncButtons(): ReactElement {
  return (
    <>
      <OperationButton operation="syncNow" icon="sync" variant="filled" />
      <ButtonRow>
        <OperationButton operation="upload" icon="upload" variant="tonal" />
        <OperationButton operation="download" icon="download" variant="tonal" />
      </ButtonRow>
    </>
  );
}
