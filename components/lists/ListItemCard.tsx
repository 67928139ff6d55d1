import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CigarThumbnail } from '@/components/catalogue/CigarThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SummaryRow } from '@/components/ui/SummaryRow';
import { Touchable } from '@/components/ui/Touchable';
import { radius, sizes, spacing } from '@/constants/theme';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useFormatter } from '@/hooks/useFormatter';
import { useOpenCigar } from '@/hooks/useOpenCigar';
import { useServices } from '@/hooks/useServices';
import { useStartTasting } from '@/hooks/useStartTasting';
import type { CatalogueCigar } from '@/services/api/schema.gen';
import { isOutOfStock, type ListItem } from '@/services/lists/listItem';
import { describeDateAdded, describePriceAndNotes } from '@/services/lists/listItemText';
import { copyListItemDetails } from '@/services/tastings/prefill';

import { openListItemForm } from './openListItemForm';
import { QuantityStepper } from './QuantityStepper';
import { SwipeToDelete } from './SwipeToDelete';
import { useDeleteListItem } from './useDeleteListItem';

interface RowActionsProps {
  item: ListItem;
  cigar: CatalogueCigar | undefined;
}

function RowActions({ item, cigar }: RowActionsProps): ReactElement {
  const { t } = useTranslation();
  const openCigar = useOpenCigar();
  const startTasting = useStartTasting();

  return (
    <View style={styles.actions}>
      {item.list === 'humidor' && <QuantityStepper item={item} />}
      {item.list === 'toTry' && cigar && (
        <Button
          variant="plain"
          icon="info"
          label={t('lists.details')}
          onPress={() => openCigar(cigar)}
          style={styles.detailsButton}
        />
      )}
      {isOutOfStock(item) ? (
        <AppText variant="label" color="textSecondary" style={styles.noneLeft}>
          {t('lists.noneLeft')}
        </AppText>
      ) : (
        <Button
          variant="tonal"
          label={t('lists.markTasted')}
          onPress={() => startTasting({ listItemId: item.id })}
          style={styles.tastedButton}
        />
      )}
    </View>
  );
}

export const ListItemCard = memo(function ListItemCard({ item }: { item: ListItem }): ReactElement {
  const formatter = useFormatter();
  const { clock } = useServices();
  const deleteItem = useDeleteListItem();
  const cigar = useCatalogue().findCigar(item.catalogueCigarId);
  const drawnCigar = useMemo(() => cigar ?? copyListItemDetails(item, undefined), [item, cigar]);
  const priceAndNotes = describePriceAndNotes(item, formatter);

  const thumbnail = (
    <View style={isOutOfStock(item) && styles.dimmed}>
      <CigarThumbnail cigar={drawnCigar} />
    </View>
  );

  return (
    <SwipeToDelete onDelete={() => deleteItem(item)}>
      <Card>
        <Touchable
          accessibilityHint={formatter.t('lists.form.editTitle')}
          accessibilityActions={[{ name: 'delete', label: formatter.t('common.delete') }]}
          onAccessibilityAction={({ nativeEvent }) => {
            if (nativeEvent.actionName === 'delete') deleteItem(item);
          }}
          onPress={() => openListItemForm({ itemId: item.id })}
          style={styles.summary}
        >
          <SummaryRow
            thumbnail={thumbnail}
            overline={item.brand}
            title={item.label}
            caption={describeDateAdded(item, clock.now(), formatter)}
          />
          {priceAndNotes !== '' && (
            <AppText variant="caption" color="textSecondary" numberOfLines={2}>
              {priceAndNotes}
            </AppText>
          )}
        </Touchable>
        <RowActions item={item} cigar={cigar} />
      </Card>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  dimmed: { opacity: 0.4 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: spacing.sm },
  detailsButton: { paddingHorizontal: spacing.xs },
  tastedButton: { minHeight: sizes.touchTarget, marginLeft: 'auto', borderRadius: radius.pill },
  noneLeft: { marginLeft: 'auto', marginRight: spacing.sm },
});
