import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { radius, sizes } from '@/constants/theme';
import { useHaptics } from '@/hooks/useHaptics';
import { useSaveErrorHandler } from '@/hooks/useSaveErrorHandler';
import { useStores } from '@/hooks/useStores';
import { createThemedStyles } from '@/hooks/useTheme';
import { MAX_QUANTITY, type ListItem } from '@/services/lists/listItem';

import { openListItemForm } from './openListItemForm';

/** Pressing the number opens the row's form, where the quantity can be typed. */
export function QuantityStepper({ item }: { item: ListItem }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { listItems, snackbar } = useStores();
  const { playSelection } = useHaptics();
  const handleSaveError = useSaveErrorHandler();
  const { id, label: name, quantity } = item;

  function announceQuantity(): void {
    const savedQuantity = listItems.getRecord(id)?.quantity;
    if (savedQuantity !== 0) {
      AccessibilityInfo.announceForAccessibility(String(savedQuantity));
      return;
    }
    // The row has moved to the end of the list, which may be off screen.
    snackbar.showMessage({
      text: t('lists.noneLeftMessage', { name }),
      action: { label: t('common.undo'), onPress: () => changeQuantity(1) },
    });
  }

  function changeQuantity(delta: number): void {
    playSelection();
    listItems.changeQuantity(id, delta).then(announceQuantity, handleSaveError);
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        size={18}
        color="text"
        label={t('lists.decrement', { name })}
        isDisabled={quantity === 0}
        onPress={() => changeQuantity(-1)}
      />
      <Touchable
        aria-label={t('lists.quantityLabel', { name, quantity })}
        onPress={() => openListItemForm({ itemId: id, focusedField: 'quantity' })}
        style={styles.quantity}
      >
        <AppText variant="bodyStrong" align="center">
          {quantity}
        </AppText>
      </Touchable>
      <IconButton
        icon="add"
        size={18}
        color="text"
        label={t('lists.increment', { name })}
        isDisabled={quantity === MAX_QUANTITY}
        onPress={() => changeQuantity(1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.inputBackground,
  },
  quantity: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
}));
