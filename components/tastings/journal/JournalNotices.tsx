import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { SyncPausedNotice } from '@/components/cloud/SyncPausedNotice';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { RowAccessory } from '@/components/ui/RowAccessory';
import { SummaryRow } from '@/components/ui/SummaryRow';
import { UnreadableNotice } from '@/components/ui/UnreadableNotice';
import { spacing } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import { createThemedStyles } from '@/hooks/useTheme';
import { findUnfinishedTasting } from '@/services/tastings/findTastings';
import { countScoredPhases } from '@/services/tastings/phases';
import type { Tasting } from '@/services/tastings/tasting';
import { toCalendarDate } from '@/services/units/calendarDate';

function DraftCards(): ReactElement[] {
  const { t } = useTranslation();
  const styles = useStyles();
  const drafts = useStore(useStores().drafts, (state) => state.drafts);

  return drafts.map(({ tastingId, values }) => (
    <Card
      key={tastingId}
      style={styles.resumeCard}
      onPress={() => router.navigate({ pathname: '/editor', params: { tastingId } })}
    >
      <SummaryRow
        thumbnail={<Icon name="edit" size={26} />}
        overline={t('journal.continueDraft')}
        title={values.name || t('editor.newTitle')}
        trailing={<RowAccessory kind="chevron" />}
      />
    </Card>
  ));
}

function UnfinishedTastingCard({ tasting }: { tasting: Tasting }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Card style={styles.resumeCard} onPress={() => router.navigate(`/sheet/${tasting.id}`)}>
      <SummaryRow
        thumbnail={<Icon name="flame" size={26} />}
        overline={t('journal.continueTasting')}
        title={tasting.name}
        caption={t('sheet.progress', { scoredCount: countScoredPhases(tasting.phases) })}
        trailing={<RowAccessory kind="chevron" />}
      />
    </Card>
  );
}

/** What needs the user's attention, above the list: unreadable records and unfinished work. */
export function JournalNotices({ tastings }: { tastings: readonly Tasting[] }): ReactElement {
  const { clock } = useServices();
  const unfinishedTasting = findUnfinishedTasting(tastings, toCalendarDate(clock.now()));

  return (
    <>
      <UnreadableNotice storeName="tastings" />
      <SyncPausedNotice />
      <DraftCards />
      {unfinishedTasting && <UnfinishedTastingCard tasting={unfinishedTasting} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  resumeCard: { marginBottom: spacing.sm, borderWidth: 1, borderColor: colors.accent },
}));
