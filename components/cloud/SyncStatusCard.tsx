import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { radius, spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useStores } from '@/hooks/useStores';
import { createThemedStyles } from '@/hooks/useTheme';
import { getArchiveStatus, type ArchiveStatus } from '@/services/sync/archiveStatus';

import { usePendingCount } from './usePendingCount';

// Fits each of the usual states, so that the buttons below stay in place while a sync runs.
const MIN_CARD_HEIGHT = 196;

const APPEARANCES: Record<ArchiveStatus, { icon: IconName; color: ColorName }> = {
  upToDate: { icon: 'check', color: 'success' },
  neverSynced: { icon: 'cloud', color: 'primary' },
  waiting: { icon: 'upload', color: 'primary' },
  syncing: { icon: 'sync', color: 'primary' },
  offline: { icon: 'offline', color: 'accentText' },
  conflict: { icon: 'clock', color: 'accentText' },
  photoQuota: { icon: 'image', color: 'danger' },
  serverError: { icon: 'warning', color: 'danger' },
  storageError: { icon: 'warning', color: 'danger' },
};

export function SyncStatusCard(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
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
      <View style={styles.iconCircle}>
        <Icon name={APPEARANCES[status].icon} color={APPEARANCES[status].color} size={32} />
      </View>
      <AppText variant="heading" align="center" role="heading">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      {progress?.totalCount ? (
        <ProgressBar label={message} fraction={progress.completedCount / progress.totalCount} />
      ) : null}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { minHeight: MIN_CARD_HEIGHT, padding: spacing.lg },
  iconCircle: {
    alignSelf: 'center',
    marginTop: spacing.xs,
    padding: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.inputBackground,
  },
}));
