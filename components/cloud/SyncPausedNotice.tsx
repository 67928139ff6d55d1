import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/theme';
import { useIsPremium } from '@/hooks/usePremium';
import { useStores } from '@/hooks/useStores';
import { needsConsent } from '@/services/sync/syncMeta';

const ROUTES = { expired: '/sign-in', needsConsent: '/cloud' } as const;

/** Says, outside the Cloud archive screen, that automatic sync has stopped until the user acts. */
export function SyncPausedNotice(): ReactElement | null {
  const { t } = useTranslation();
  const stores = useStores();
  const isPremium = useIsPremium();
  const { session, hasExpired } = useStore(stores.session);
  const isConsentPending = useStore(
    stores.sync.meta,
    (meta) => session !== null && needsConsent(meta, session.user.id),
  );
  const isPaused = hasExpired || isConsentPending;
  if (!isPremium || !isPaused) return null;
  const cause = hasExpired ? 'expired' : 'needsConsent';

  return (
    <View style={styles.notice}>
      <Notice
        icon="cloud"
        title={t('cloud.paused.title')}
        message={t(`cloud.paused.${cause}.message`)}
        action={{
          label: t(`cloud.paused.${cause}.action`),
          onPress: () => router.navigate(ROUTES[cause], { withAnchor: true }),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.sm },
});
