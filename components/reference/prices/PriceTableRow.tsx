import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FIXED_SIZE_FONT_SCALE, fonts, radius, spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import type { PriceRow } from '@/services/api/schema.gen';
import { ITALIAN_PRICE_CURRENCY } from '@/services/catalogue/cigars';
import { calculateUnitPriceCents } from '@/services/units/money';

const COLUMNS = ['packSize', 'packPrice', 'unitPrice'] as const;

/** Hidden from screen readers, because each row's label names its values. */
export function PriceTableHeader(): ReactElement {
  const { t } = useTranslation();

  return (
    <View aria-hidden style={[styles.columns, styles.header]}>
      {COLUMNS.map((column) => (
        <AppText
          key={column}
          variant="label"
          color="accentText"
          maxFontSizeMultiplier={FIXED_SIZE_FONT_SCALE}
          style={column === 'packSize' ? styles.packSize : styles.price}
        >
          {t(`reference.prices.columns.${column}`)}
        </AppText>
      ))}
    </View>
  );
}

// Memoized, because the list renders its mounted rows again on each keystroke.
export const PriceTableRow = memo(function PriceTableRow({ row }: { row: PriceRow }): ReactElement {
  const { t, formatPrice } = useFormatter();
  const unitPriceCents = calculateUnitPriceCents(row.packPriceCents, row.packSize);
  const packSize = t(`reference.prices.packSizes.${row.category}`, { count: row.packSize });
  const packPrice = formatPrice(row.packPriceCents, ITALIAN_PRICE_CURRENCY);
  const unitPrice = formatPrice(unitPriceCents, ITALIAN_PRICE_CURRENCY);

  return (
    <Card
      accessible
      aria-label={t('reference.prices.rowLabel', {
        name: row.name,
        packSize,
        packPrice,
        unitPrice,
      })}
      style={styles.row}
    >
      <AppText style={styles.name}>{row.name}</AppText>
      <View style={styles.columns}>
        <AppText variant="caption" color="textSecondary" style={styles.packSize}>
          {packSize}
        </AppText>
        <AppText color="textSecondary" style={styles.price}>
          {packPrice}
        </AppText>
        <AppText variant="bodyStrong" color="primary" style={styles.price}>
          {unitPrice}
        </AppText>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.card },
  row: { gap: 2, paddingVertical: spacing.sm, borderRadius: radius.input },
  name: { fontFamily: fonts.serifBold },
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    columnGap: spacing.xs,
  },
  packSize: { flexGrow: 1 },
  price: { minWidth: '29%', textAlign: 'right', fontVariant: ['tabular-nums'] },
});
