import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { StatTiles } from '@/components/ui/StatTiles';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { calculateHumidorTotals } from '@/services/lists/humidorTotals';
import type { ListItem } from '@/services/lists/listItem';
import { calculateRestDuration } from '@/services/lists/restDuration';
import type { Fact } from '@/services/tastings/tastingFacts';

export function HumidorSummary({ items }: { items: readonly ListItem[] }): ReactElement {
  const { t, formatNumber, formatPrice } = useFormatter();
  const { clock } = useServices();
  const { cigarCount, kindCount, oldestAddedOn, pricedCigarCount, amountsPaid } = useMemo(
    () => calculateHumidorTotals(items),
    [items],
  );

  const facts: Fact[] = [
    { value: formatNumber(cigarCount), label: t('lists.totals.cigars', { count: cigarCount }) },
    { value: formatNumber(kindCount), label: t('lists.totals.kinds', { count: kindCount }) },
  ];
  if (oldestAddedOn !== null) {
    const { unit, count } = calculateRestDuration(oldestAddedOn, clock.now());
    facts.push({ value: formatNumber(count), label: t(`lists.totals.oldest.${unit}`, { count }) });
  }

  const amounts = amountsPaid
    .map(({ cents, currency }) => formatPrice(cents, currency))
    .join(' + ');
  const paidText =
    pricedCigarCount === cigarCount
      ? t('lists.totals.paid', { amounts })
      : t('lists.totals.paidInPart', {
          amounts,
          count: pricedCigarCount,
          formattedCount: formatNumber(pricedCigarCount),
        });

  return (
    <View style={styles.summary}>
      <StatTiles facts={facts} />
      {pricedCigarCount > 0 && (
        <AppText variant="caption" color="textSecondary" align="center">
          {paidText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, marginBottom: spacing.sm },
});
