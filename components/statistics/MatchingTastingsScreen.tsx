import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TastingCard } from '@/components/tastings/TastingCard';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { goBack } from '@/components/ui/navigation/goBack';
import { ListBody } from '@/components/ui/screen/ListBody';
import { Screen } from '@/components/ui/screen/Screen';
import { TitleText } from '@/components/ui/TitleText';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useLiveRecords } from '@/hooks/useRecords';
import { useStores } from '@/hooks/useStores';
import { findMatchingTastings, type Facet } from '@/services/statistics/facets';
import { describeMatches, formatFacetValue } from '@/services/statistics/statisticsText';

interface MatchingTastingsScreenProps {
  facet: Facet;
  value: string;
}

/** The tastings behind one row of My taste. */
export function MatchingTastingsScreen({
  facet,
  value,
}: MatchingTastingsScreenProps): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const tastings = useLiveRecords(useStores().tastings);
  const matches = useMemo(
    () => findMatchingTastings(tastings, facet, value),
    [tastings, facet, value],
  );

  const header = (
    <View style={styles.header}>
      <TitleText variant="pageTitle" role="heading">
        {formatFacetValue(facet, value, formatter)}
      </TitleText>
      <AppText color="textSecondary">{describeMatches(matches, facet, formatter)}</AppText>
    </View>
  );

  return (
    <Screen title={t(`statistics.facets.${facet}.name`)}>
      <ListBody
        data={matches}
        keyExtractor={(tasting) => tasting.id}
        renderItem={({ item }) => <TastingCard tasting={item} />}
        ListHeaderComponent={matches.length > 0 ? header : null}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('statistics.matches.emptyTitle')}
            message={t('statistics.matches.emptyMessage')}
            action={{ label: t('statistics.matches.back'), onPress: goBack }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { margin: spacing.xs, marginBottom: spacing.md },
});
