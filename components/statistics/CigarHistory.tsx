import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useLiveRecords } from '@/hooks/useRecords';
import { useStores } from '@/hooks/useStores';
import type { CatalogueCigar } from '@/services/api/schema.gen';
import { identifyCatalogueCigar, type CigarIdentity } from '@/services/catalogue/cigarIdentity';
import { listCigarTastings, selectChartedTastings } from '@/services/statistics/cigarHistory';
import { describeTastings } from '@/services/statistics/statisticsText';
import type { Tasting } from '@/services/tastings/tasting';

import { ExpandableRows } from './ExpandableRows';
import { HistoryChart } from './HistoryChart';
import { HistoryRow } from './HistoryRow';
import { SERIES_STYLES } from './HistorySeries';

function useCigarTastings({ catalogueCigarId, brand, name }: CigarIdentity): Tasting[] {
  const tastings = useLiveRecords(useStores().tastings);
  return useMemo(
    () => listCigarTastings(tastings, { catalogueCigarId, brand, name }),
    [tastings, catalogueCigarId, brand, name],
  );
}

interface HistorySectionProps {
  title: string;
  history: readonly Tasting[];
  currentTastingId?: string;
}

function HistorySection({ title, history, currentTastingId }: HistorySectionProps): ReactElement {
  const formatter = useFormatter();
  const charted = selectChartedTastings(history, currentTastingId, SERIES_STYLES.length);

  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <Card style={styles.card}>
        <View style={styles.summary}>
          <AppText variant="label" color="accentText">
            {describeTastings(history, formatter)}
          </AppText>
          {charted.length > 0 && <HistoryChart tastings={charted} />}
        </View>
        <ExpandableRows>
          {history.map((tasting) => (
            <HistoryRow
              key={tasting.id}
              tasting={tasting}
              seriesStyle={SERIES_STYLES[charted.indexOf(tasting)]}
              isCurrent={tasting.id === currentTastingId}
            />
          ))}
        </ExpandableRows>
      </Card>
    </>
  );
}

/** The user's tastings of a catalogue cigar. Renders nothing if there are none. */
export function CigarHistory({ cigar }: { cigar: CatalogueCigar }): ReactElement | null {
  const { t } = useTranslation();
  const history = useCigarTastings(identifyCatalogueCigar(cigar));
  if (history.length === 0) return null;
  return <HistorySection title={t('statistics.history.cigarTitle')} history={history} />;
}

/** `tasting` among the other tastings of its cigar. Renders nothing if it is the only one. */
export function TastingHistory({ tasting }: { tasting: Tasting }): ReactElement | null {
  const { t } = useTranslation();
  const history = useCigarTastings(tasting);
  if (history.length < 2) return null;
  return (
    <HistorySection
      title={t('statistics.history.tastingTitle')}
      history={history}
      currentTastingId={tasting.id}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.xs },
  summary: { gap: spacing.xs, marginBottom: spacing.md },
});
