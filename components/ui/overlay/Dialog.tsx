import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, type Action } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { Overlay, useCloseAndRun, type OverlayProps } from './Overlay';

interface DialogProps extends OverlayProps {
  title: string;
  message: string;
  /** Runs after the dialog has closed. */
  action?: Action;
  isDestructive?: boolean;
  closeLabel?: string;
  children?: ReactNode;
}

export function Dialog({
  isVisible,
  onClose,
  title,
  message,
  action,
  isDestructive,
  closeLabel,
  children,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { closeAndRun, onDismiss } = useCloseAndRun(onClose);

  return (
    <Overlay isVisible={isVisible} onClose={onClose} onDismiss={onDismiss} position="center">
      <View accessibilityViewIsModal style={styles.dialog}>
        <ScrollView bounces={false} contentContainerStyle={styles.texts}>
          <StatusMessage title={title} message={message} />
          {children}
        </ScrollView>
        <ButtonRow>
          <Button variant="tonal" label={closeLabel ?? t('common.cancel')} onPress={onClose} />
          {action && (
            <Button
              variant={isDestructive ? 'destructive' : 'filled'}
              label={action.label}
              onPress={() => closeAndRun(action.onPress)}
            />
          )}
        </ButtonRow>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dialog: {
    maxHeight: '85%',
    gap: spacing.lg,
    margin: spacing.xl,
    padding: spacing.lg,
    borderRadius: radius.sheet,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
    backgroundColor: colors.background,
  },
  texts: { gap: spacing.sm, padding: spacing.sm },
}));
