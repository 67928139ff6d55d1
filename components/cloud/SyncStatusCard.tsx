import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useStores } from '@/hooks/useStores';
import { getArchiveStatus, type ArchiveStatus } from '@/services/sync/archiveStatus';

import { usePendingCount } from './usePendingCount';

// Fits each of the usual states, so that the buttons below stay in place while a sync runs.
const MIN_CARD_HEIGHT = 200;

const APPEARANCES: Record<ArchiveStatus, { icon: IconName; iconColor: ColorName }> = {
  upToDate: { icon: 'check', iconColor: 'success' },
  neverSynced: { icon: 'cloud', iconColor: 'primary' },
  waiting: { icon: 'upload', iconColor: 'primary' },
  syncing: { icon: 'sync', iconColor: 'primary' },
  offline: { icon: 'offline', iconColor: 'accentText' },
  conflict: { icon: 'clock', iconColor: 'accentText' },
  photoQuota: { icon: 'image', iconColor: 'danger' },
  serverError: { icon: 'warning', iconColor: 'danger' },
  storageError: { icon: 'warning', iconColor: 'danger' },
};

export function SyncStatusCard(): ReactElement {
  const { t } = useTranslation();
  const { sync } = useStores();
  const { activeOperation, progress, lastResult } = useStore(sync);
  const status = getArchiveStatus({
    isSyncing: activeOperation !== null,
    isOnline: useIsOnline(),
    lastStatus: lastResult?.status,
    pendingCount: usePendingCount(),
    lastSyncAt: useStore(sync.meta, (meta) => meta.lastSyncAt),
  });
  const title = t(`cloud.status.${status}.title`);
  const message = progress
    ? t(`cloud.progress.${progress.step}`, { ...progress })
    : t(`cloud.status.${status}.message`);
  // The screen stays mounted while another tab is open.
  useAnnouncement(useIsFocused() ? title : undefined);

  return (
    <Card style={styles.card}>
      <StatusMessage {...APPEARANCES[status]} title={title} message={message} />
      {progress?.totalCount ? (
        <ProgressBar label={message} fraction={progress.completedCount / progress.totalCount} />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: MIN_CARD_HEIGHT, padding: spacing.lg },
});
