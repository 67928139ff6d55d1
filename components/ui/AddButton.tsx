import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { radius, shadows, sizes, spacing } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useStores } from '@/hooks/useStores';
import { createThemedStyles } from '@/hooks/useTheme';

import type { Action } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The round "+" button that floats above a list. */
export function AddButton({ label, onPress }: Action): ReactElement {
  const styles = useStyles();
  const snackbarOffset = useStore(useStores().snackbar, ({ message, height }) =>
    message ? height + spacing.sm : 0,
  );
  const bottom = useBottomInset() + spacing.md + snackbarOffset;

  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.button, { bottom }]}>
      <Icon name="add" size={28} color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    position: 'absolute',
    right: sizes.tabBarMargin,
    width: sizes.addButton,
    height: sizes.addButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
}));
