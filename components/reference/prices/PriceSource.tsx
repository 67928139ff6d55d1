import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/theme';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useFormatter } from '@/hooks/useFormatter';

export function PriceSource(): ReactElement {
  const { t, formatLongDate } = useFormatter();
  const { validOn } = useCatalogue().italyPrices;

  return (
    <AppText variant="caption" color="textSecondary" style={styles.source}>
      {t('reference.prices.source', { date: formatLongDate(validOn) })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  source: { marginHorizontal: spacing.xs },
});
